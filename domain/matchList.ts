import { searchKey } from '@/utils/text';

import type { Match } from './records';

const rankOf = (match: Match) => ({ match, played: Date.parse(match.playedAt), created: Date.parse(match.createdAt) });
type Rank = ReturnType<typeof rankOf>;

const newestFirst = (a: Rank, b: Rank) =>
  b.played - a.played || b.created - a.created || Number(b.match.id > a.match.id) - Number(b.match.id < a.match.id);

/** Every list of matches in the app is in this order: newest first, by instant, then creation, then id. */
export const sortedMatches = (matches: readonly Match[]) =>
  matches
    .map(rankOf)
    .sort(newestFirst)
    .map(({ match }) => match);

export const withoutMatch = (matches: readonly Match[], id: string) => matches.filter((match) => match.id !== id);

/** The list with this match added, or put in place of its earlier version. */
export function withMatch(matches: readonly Match[], match: Match): Match[] {
  const others = withoutMatch(matches, match.id);
  const rank = rankOf(match);
  const place = others.findIndex((other) => newestFirst(rank, rankOf(other)) < 0);
  others.splice(place < 0 ? others.length : place, 0, match);
  return others;
}

/** Every venue played at, the most recent first. */
export function pastVenues(matches: readonly Match[]): string[] {
  const venues = new Set<string>();
  for (const { venue } of matches) if (venue) venues.add(venue);
  return [...venues];
}

export function searchVenues(venues: readonly string[], typed: string): string[] {
  const key = searchKey(typed);
  return venues.filter((venue) => searchKey(venue).includes(key));
}

/** The venues that the typed text could become. Once it names one in full, the others, to switch to. */
export const suggestVenues = (venues: readonly string[], typed: string) =>
  (venues.includes(typed) ? venues : searchVenues(venues, typed)).filter((venue) => venue !== typed);
