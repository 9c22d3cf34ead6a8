import type { RallyLog, Score } from '../records';

/** Our lead before the first rally and after each one. */
export function leads({ winners }: RallyLog): number[] {
  let lead = 0;
  return [0, ...[...winners].map((winner) => (lead += winner === 'U' ? 1 : -1))];
}

/** The rallies that we won and played, on our own serve and on theirs. */
export function serveRecord(logs: readonly RallyLog[]) {
  const record = { onServe: { won: 0, played: 0 }, onReceive: { won: 0, played: 0 } };
  for (const { winners, servers } of logs) {
    [...winners].forEach((winner, index) => {
      const line = servers[index] === 'U' ? record.onServe : record.onReceive;
      line.played += 1;
      line.won += Number(winner === 'U');
    });
  }
  return record;
}

export function ralliesAddUp({ winners, servers }: RallyLog, { ourScore, theirScore }: Score): boolean {
  const played = ourScore + theirScore;
  return winners.length === played && servers.length === played && winners.replace(/T/g, '').length === ourScore;
}
