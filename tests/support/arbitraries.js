import * as fc from 'fast-check';

import { PRESETS } from '@/domain/rules';

import { inventCareer } from './career';

const customRules = fc.integer({ min: 5, max: 30 }).chain((target) =>
  fc.record({
    gamesToWin: fc.constantFrom(1, 2),
    target: fc.constant(target),
    cap: fc.oneof(fc.constant(target), fc.integer({ min: target, max: 99 })),
    interval: fc.option(fc.integer({ min: 1, max: target - 1 }), { freq: 3 }),
  }),
);

/** The presets and custom rules, sudden death and no interval among them. */
export const anyRules = fc.oneof(fc.constantFrom(...PRESETS), customRules, customRules);

const awkward = fc.constantFrom(
  '=1+1',
  "Robert'); DROP TABLE players;--",
  '"quoted", \\ slash',
  '김민준',
  '🏸',
  'two\r\nlines',
  'nul\u0000l',
  '007',
  'null',
  '[1]',
);
const text = (maxLength) => fc.oneof(awkward, fc.string({ unit: 'binary', minLength: 1, maxLength }));

/** A version 1 backup with awkward text, several time zones, custom rules and rallies. */
export const anyBackup = fc
  .record({
    seed: fc.nat(),
    matches: fc.integer({ min: 0, max: 90 }),
    name: text(12).map((name) => `x${name}x`.normalize('NFC')),
    note: text(100),
    offset: fc.constantFrom('+09:00', '-08:00', '+05:45', 'Z'),
    rules: customRules,
  })
  .map(({ seed, matches, name, note, offset, rules }) => {
    const backup = inventCareer({ seed, matches, players: 6, days: 90, until: Date.UTC(2026, 5, 1) });
    Object.assign(backup.players[1], { name, club: note, styleNotes: note, archived: true });
    backup.matches.forEach((match, index) => {
      if (index % 2)
        Object.assign(match, {
          notes: note,
          venue: name,
          fromLive: true,
          playedAt: match.playedAt.slice(0, 19) + offset,
        });
    });
    backup.games.forEach((game, index) => {
      const winners = 'U'.repeat(game.ourScore) + 'T'.repeat(game.theirScore);
      if (index % 3 === 0) game.rallies = { winners, servers: `T${winners.slice(0, -1)}` };
    });
    return { ...backup, ruleSets: [...backup.ruleSets, { id: 'house', name: 'House rules', ...rules, preset: false }] };
  });
