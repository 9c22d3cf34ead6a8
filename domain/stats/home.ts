import type { Match } from '../records';
import { monthOf, monthsBefore } from '../time';
import { monthFigures } from './months';
import { currentStreak, currentStreakIsSettled } from './streaks';

const LATEST = 3;

export const homeFigures = (matches: readonly Match[], today: string) => ({
  streak: currentStreak(matches),
  month: monthFigures(matches, monthOf(today)),
  latest: matches.slice(0, LATEST),
});

/** Whether these newest matches give the same Home as the whole history would, so that it need not wait. */
export function settlesHome(newest: readonly Match[], today: string): boolean {
  const oldest = newest.at(-1);
  // Time zones can put a match of the 1st behind one of the days just before, but not behind the 27th.
  const beforeThisMonth = `${monthsBefore(monthOf(today), 1)}-27`;
  return !!oldest && newest.length >= LATEST && oldest.playedAt < beforeThisMonth && currentStreakIsSettled(newest);
}
