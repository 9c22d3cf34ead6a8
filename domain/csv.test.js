import { parse } from 'papaparse';

import { matchOf, playerOf } from '@/tests/support/records';
import { byId } from '@/utils/collections';

import { matchesAsCsv } from './csv';
import { PRESETS } from './rules';

const csv = (match, name = 'Chloé') => matchesAsCsv([match], byId([playerOf('bo', { name })]), byId(PRESETS));
const row = (...args) => parse(csv(...args), { header: true }).data[0];

test('the file starts with a byte-order mark and gives each score its own number column', () => {
  const match = matchOf({
    rulesId: '21x3',
    scores: [
      [21, 0],
      [19, 21],
      [22, 20],
    ],
    notes: 'Long, "hot"\nnight',
  });
  expect(csv(match)).toMatch(/^\ufeffDate,Time,/);
  expect(row(match)).toMatchObject({
    Date: '2026-03-10',
    Time: '19:00',
    'Opponent 1': 'Chloé',
    'Games won': '2',
    'Games lost': '1',
    'Game 1 them': '0',
    'Game 3 us': '22',
    Notes: 'Long, "hot"\nnight',
  });
});

test.each(['=1+1', '+44', '-x', '@cell', '=A1\nsecond line'])('%p stays text in a name, a venue or a note', (text) => {
  expect(row(matchOf({ notes: text, venue: text }), text)).toMatchObject({
    'Opponent 1': `'${text}`,
    Venue: `'${text}`,
    Notes: `'${text}`,
  });
});
