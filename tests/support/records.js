import { newPlayer } from '@/domain/players';

export const playerOf = (id, changes) => ({ ...newPlayer(id, id, new Date(0)), ...changes });

/** A singles win by 21–15 over `bo`, but for the changes. `scores` are pairs, ours first. */
export function matchOf({ scores = [[21, 15]], ...changes } = {}) {
  const playedAt = changes.playedAt ?? '2026-03-10T19:00:00+01:00';
  return {
    id: playedAt,
    playedAt,
    matchType: 'clubNight',
    discipline: 'MS',
    rulesId: '21x1',
    partnerId: null,
    opponentIds: ['bo'],
    venue: null,
    feeling: null,
    notes: null,
    status: 'completed',
    result: 'win',
    fromLive: false,
    createdAt: playedAt,
    updatedAt: playedAt,
    games: scores.map(([ourScore, theirScore], index) => ({
      id: `game ${index}`,
      ourScore,
      theirScore,
      rallies: null,
    })),
    ...changes,
  };
}

/** A backup's records in a fixed order, without the time of export. */
export function recordsIn({ players, matches, games, ruleSets, settings }) {
  const sorted = (list) => [...list].sort((a, b) => (a.id < b.id ? -1 : 1));
  return JSON.parse(
    JSON.stringify({
      players: sorted(players),
      matches: sorted(matches),
      games: sorted(games),
      ruleSets: sorted(ruleSets),
      settings,
    }),
  );
}
