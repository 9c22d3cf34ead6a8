import { mostGames, matchWinner, PRESETS, resultFor, winningScore } from '@/domain/rules';
import { range } from '@/utils/collections';

const FIRST_NAMES =
  'Ana Bo Chloé Dev Émile Farah Gus Hye-jin Ivo Jun Kiri Linh Mo Nadia Olu Priya Rui Søren Tomás Wei 김민준 이서연'.split(
    ' ',
  );
const SURNAMES =
  'Adams Berg Chen Diaz Evans Fox Gupta Holm Ito Jones Kim Lopez Meyer Novak Okafor Park Rossi Singh Tan Vogel'.split(
    ' ',
  );
const VENUES = ['North Hall', 'Riverside', 'Leisure Centre', null];
const HOUR = 3_600_000;

/** Numbers from 0 up to 1, the same ones for the same seed. */
export function seededRandom(seed) {
  let state = seed;
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

/** An invented version 1 backup whose matches end at `until` and go back `days`. Regulars play most. */
export function inventCareer({ matches: matchCount, players: playerCount, seed = 1, until = Date.now(), days = 3650 }) {
  const random = seededRandom(seed);
  const below = (limit) => Math.floor(random() * limit);
  const pick = (items) => items[below(items.length)];
  const uuid = () => 'xxxxxxxx-xxxx-4xxx-axxx-xxxxxxxxxxxx'.replace(/x/g, () => below(16).toString(16));
  const stamp = (time) => `${new Date(time).toISOString().slice(0, 19)}+00:00`;
  const start = until - days * 24 * HOUR;

  const players = range(playerCount + 1).map((index) => ({
    id: uuid(),
    name:
      index === 0
        ? 'Me'
        : index <= FIRST_NAMES.length
          ? FIRST_NAMES[index - 1]
          : `${pick(FIRST_NAMES)} ${pick(SURNAMES)} ${index}`,
    isSelf: index === 0,
    grade: index === 0 ? 'B' : pick(['A', 'B', 'B', 'C', 'C', 'D', 'Beginner', null]),
    club: pick([null, 'Riverside', 'North Hall']),
    hand: pick([null, 'right', 'left']),
    styleNotes: null,
    archived: false,
    lastUsedAt: null,
    createdAt: stamp(start),
  }));

  const games = [];
  const matches = range(matchCount).map((index) => {
    const id = uuid();
    const playedAt = stamp(start + ((until - start) * (index + random())) / matchCount);
    const discipline = pick(['MS', 'WS', 'MD', 'MD', 'WD', 'XD', 'XD']);
    const others = new Set();
    while (others.size < (discipline.endsWith('S') ? 1 : 3))
      others.add(players[1 + Math.floor(random() ** 3 * playerCount)]);
    for (const player of others) player.lastUsedAt = playedAt;
    const ids = [...others].map((player) => player.id);

    const rules = pick(PRESETS);
    const scores = [];
    while (!matchWinner(rules, scores) && scores.length < mostGames(rules)) {
      const loser = 6 + below(rules.target - 4);
      const winner = winningScore(rules, loser);
      scores.push(random() < 0.56 ? { ourScore: winner, theirScore: loser } : { ourScore: loser, theirScore: winner });
    }
    games.push(...scores.map((score, place) => ({ id: uuid(), matchId: id, index: place + 1, ...score })));
    const stopped = random() < 0.03;
    return {
      id,
      playedAt,
      matchType: pick(['clubNight', 'clubNight', 'friendly', 'tournament', 'lesson']),
      discipline,
      rulesId: rules.id,
      partnerId: ids.length === 3 ? ids[2] : null,
      opponentIds: ids.slice(0, 2),
      venue: pick(VENUES),
      feeling: pick([null, null, 3, 4, 5]),
      notes: random() < 0.1 ? 'Served short and kept the lifts deep.' : null,
      status: stopped ? 'stopped' : 'completed',
      result: stopped ? 'none' : resultFor(matchWinner(rules, scores)),
      fromLive: false,
      deletedAt: null,
      createdAt: playedAt,
      updatedAt: playedAt,
    };
  });

  const settings = {
    theme: 'system',
    accent: 'teal',
    reminderOn: false,
    reminderTime: '21:00',
    selfPlayerId: players[0].id,
  };
  return { schemaVersion: 1, exportedAt: stamp(until), players, matches, games, ruleSets: PRESETS, settings };
}
