import { playerOf } from '@/tests/support/records';

import { checkName, displayNames, recentFirst, searchPlayers } from './players';

const found = (names, typed) =>
  searchPlayers(
    names.map((name) => playerOf(name)),
    typed,
  ).map((player) => player.name);

test('a name is trimmed and composed, and holds 1 to 40 characters', () => {
  expect(checkName('  Chloe\u0301   B ').value).toBe('Chloé B');
  expect(checkName('🏸'.repeat(40)).ok).toBe(true);
  expect(checkName('x'.repeat(41)).problem).toBe('nameTooLong');
  expect(checkName(' \t').problem).toBe('nameMissing');
});

test.each([
  ['Émile Roux', ' emile   R'],
  ['Søren', 'soren'],
  ['Đức', 'duc'],
  ['김민준', '김민준'.normalize('NFD')],
])('%s is found by %p', (name, typed) => {
  expect(found([name, 'Other'], typed)).toEqual([name]);
});

test('a Hangul name is found at every keystroke of typing it', () => {
  for (const typed of ['ㅇ', '이', '잇', '이서', '이성', '이서여', '이서연'])
    expect(found(['이서연', '박지호'], typed)).toEqual(['이서연']);
});

test('the whole name comes first, then word starts, then the rest', () => {
  expect(found(['Diana', 'Bo Anand', 'Ana'], 'ana')).toEqual(['Ana', 'Bo Anand', 'Diana']);
});

test('recent first, ties to the newer player, and never self or the archived', () => {
  const players = [
    playerOf('me', { isSelf: true }),
    playerOf('never', { lastUsedAt: null }),
    playerOf('newer', { lastUsedAt: '2026-03-01T10:00:00Z', createdAt: '2026-02-01T00:00:00Z' }),
    playerOf('older', { lastUsedAt: '2026-03-01T19:00:00+09:00' }),
    playerOf('latest', { lastUsedAt: '2026-03-01T08:00:00-05:00' }),
    playerOf('archived', { archived: true }),
  ];
  expect(recentFirst(players).map(({ id }) => id)).toEqual(['latest', 'newer', 'older', 'never']);
});

test('namesakes are told apart by club, or else by number', () => {
  const players = [
    playerOf('a', { name: 'Sam' }),
    playerOf('b', { name: 'Sam' }),
    playerOf('c', { name: 'Sam', club: 'Riverside' }),
    playerOf('Bo', { club: 'Riverside' }),
  ];
  expect([...displayNames(players).values()]).toEqual(['Sam', 'Sam (2)', 'Sam (Riverside)', 'Bo']);
});
