import { groupBy } from '@/utils/collections';
import { fail, succeed, type Outcome } from '@/utils/outcome';
import { characterCount, searchKey, tidy, tidyOrNull } from '@/utils/text';

import { TEXT_LIMITS, type Grade, type Hand, type Player } from './records';

export function newPlayer(id: string, name: string, now: Date): Player {
  const createdAt = now.toISOString();
  const blank = { isSelf: false, grade: null, club: null, hand: null, styleNotes: null, archived: false };
  return { id, name, ...blank, lastUsedAt: createdAt, createdAt };
}

export const isTooLong = (field: keyof typeof TEXT_LIMITS, text: string) =>
  characterCount(tidy(text)) > TEXT_LIMITS[field];

export function checkName(typed: string): Outcome<string, 'nameMissing' | 'nameTooLong'> {
  const name = tidy(typed).replace(/\s+/g, ' ');
  if (!name) return fail('nameMissing');
  return isTooLong('name', name) ? fail('nameTooLong') : succeed(name);
}

export interface ProfileDraft {
  name: string;
  grade: Grade | null;
  club: string;
  hand: Hand | null;
  styleNotes: string;
}

export type Profile = Pick<Player, keyof ProfileDraft>;
export type ProfileProblem = 'nameMissing' | 'nameTooLong' | 'clubTooLong' | 'styleNotesTooLong';

export const profileDraftOf = (player?: Player): ProfileDraft => ({
  name: player?.name ?? '',
  grade: player?.grade ?? null,
  club: player?.club ?? '',
  hand: player?.hand ?? null,
  styleNotes: player?.styleNotes ?? '',
});

export function checkProfile(draft: ProfileDraft): Outcome<Profile, ProfileProblem> {
  const name = checkName(draft.name);
  if (!name.ok) return name;
  if (isTooLong('club', draft.club)) return fail('clubTooLong');
  if (isTooLong('styleNotes', draft.styleNotes)) return fail('styleNotesTooLong');
  return succeed({
    ...draft,
    name: name.value,
    club: tidyOrNull(draft.club),
    styleNotes: tidyOrNull(draft.styleNotes),
  });
}

/** Who a picker may offer, the most recently used first; ties go to the newer player. */
export function recentFirst(players: Iterable<Player>): Player[] {
  return [...players]
    .filter((player) => !player.isSelf && !player.archived)
    .map((player) => ({ player, used: Date.parse(player.lastUsedAt ?? '') || 0, added: Date.parse(player.createdAt) }))
    .reverse()
    .sort((a, b) => b.used - a.used || b.added - a.added)
    .map(({ player }) => player);
}

let collator: Intl.Collator | undefined;

export const byName = (a: Player, b: Player) => (collator ??= new Intl.Collator('en')).compare(a.name, b.name);

const searchKeys = new WeakMap<Player, string>();

function keyOf(player: Player): string {
  let key = searchKeys.get(player);
  if (key === undefined) searchKeys.set(player, (key = searchKey(player.name)));
  return key;
}

/** From A to Z, whatever the case or accents. Not `byName`, which is slow on a phone for thousands. */
export const alphabetical = (players: readonly Player[]) =>
  [...players].sort((a, b) => Number(keyOf(a) > keyOf(b)) - Number(keyOf(a) < keyOf(b)));

export const isNamed = (player: Player, typed: string) => keyOf(player) === searchKey(typed);

/** The whole name first, then names with a word that starts so, then the rest; each in the order given. */
export function searchPlayers(players: readonly Player[], typed: string): readonly Player[] {
  const wanted = searchKey(typed);
  if (!wanted) return players;
  const found = groupBy(
    players.filter((player) => keyOf(player).includes(wanted)),
    (player) => (keyOf(player) === wanted ? 0 : ` ${keyOf(player)}`.includes(` ${wanted}`) ? 1 : 2),
  );
  return ([0, 1, 2] as const).flatMap((rank) => found.get(rank) ?? []);
}

/** What each player is called on screen: namesakes carry their club, or failing that a number. */
export function displayNames(players: Iterable<Player>): ReadonlyMap<string, string> {
  const names = new Map<string, string>();
  for (const [name, namesakes] of groupBy(players, (player) => player.name)) {
    const clubs = namesakes.length > 1 ? groupBy(namesakes, (player) => player.club) : null;
    namesakes.forEach(({ id, club }, index) => {
      const mark = club && clubs?.get(club)?.length === 1 ? club : index > 0 ? index + 1 : null;
      names.set(id, mark ? `${name} (${mark})` : name);
    });
  }
  return names;
}

export const usedAt = (players: readonly Player[], now: Date): Player[] =>
  players.map((player) => ({ ...player, lastUsedAt: now.toISOString() }));
