import assert from 'node:assert/strict';

import { readBackup } from '@/domain/backup/readBackup';
import { sortedMatches } from '@/domain/matchList';
import { inPeriod, PERIODS } from '@/domain/period';
import { lastTwelveMonths } from '@/domain/stats/months';
import { periodStats } from '@/domain/stats/periodStats';
import { proStats } from '@/domain/stats/proStats';
import { streaks } from '@/domain/stats/streaks';
import { dayOf, monthOf } from '@/domain/time';
import { byId } from '@/utils/collections';

const TIME_ZONES = ['UTC', 'Asia/Seoul', 'America/Los_Angeles', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'];

/** As the reference files write figures: maps as objects, players by name. */
const plain = (figures) =>
  JSON.parse(
    JSON.stringify(figures, (_, value) => {
      if (value instanceof Map) return Object.fromEntries(value);
      return value?.player ? { name: value.player.name, wins: value.wins, losses: value.losses } : value;
    }),
  );

function statsOf(records, now) {
  const [matches, players, ruleSets] = [sortedMatches(records.matches), byId(records.players), byId(records.ruleSets)];
  const self = records.players.find((player) => player.isSelf);
  const periods = PERIODS.map((period) => {
    const counted = inPeriod(matches, period, dayOf(now));
    return [period, { ...periodStats(counted, players), ...proStats(counted, players, ruleSets, self.id) }];
  });
  return plain({
    now,
    streaks: streaks(matches),
    last12Months: lastTwelveMonths(matches, monthOf(now)),
    ...Object.fromEntries(periods),
  });
}

export function checkCareer(text, expected) {
  const backup = readBackup(text);
  assert.equal(backup.ok, true, backup.problem);
  const { records } = backup.value;
  if (!expected) return { 'matches read': records.matches.length };
  for (const zone of TIME_ZONES) {
    process.env.TZ = zone;
    assert.deepEqual(statsOf(records, expected.now), expected);
  }
  return { 'matches read': records.matches.length, 'time zones with every figure right': TIME_ZONES.length };
}
