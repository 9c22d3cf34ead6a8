import * as v from 'valibot';

import { characterCount, tidy } from '@/utils/text';

import { DISCIPLINES, FEELINGS, GRADES, HANDS, MATCH_TYPES, RESULTS, STATUSES, TEXT_LIMITS } from '../records';
import { ACCENTS, CLOCK_TIME, DEFAULT_SETTINGS, THEMES } from '../settings';

export const SCHEMA_VERSION = 1;
export const MAX_BACKUP_MB = 64;

const STAMP =
  /^(\d{4})-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

function isStamp(text: string): boolean {
  if (!STAMP.test(text)) return false;
  const day = Number(text.slice(8, 10));
  return (
    day <= 28 || new Date(Date.UTC(Number(text.slice(0, 4)), Number(text.slice(5, 7)) - 1, day)).getUTCDate() === day
  );
}

const id = v.pipe(v.string(), v.nonEmpty(), v.maxLength(128));
const stamp = v.pipe(v.string(), v.check(isStamp));
const whole = v.pipe(v.number(), v.integer());
const letters = v.pipe(v.string(), v.regex(/^[UT]*$/));
const orNull = <Schema extends v.GenericSchema>(schema: Schema) => v.nullish(schema, null);
const upTo = (limit: number) =>
  v.pipe(
    v.string(),
    v.check((text) => text.length <= limit || characterCount(tidy(text)) <= limit),
  );

const player = v.object({
  id,
  name: v.pipe(upTo(TEXT_LIMITS.name), v.transform(tidy), v.nonEmpty()),
  isSelf: v.boolean(),
  grade: orNull(v.picklist(GRADES)),
  club: orNull(upTo(TEXT_LIMITS.club)),
  hand: orNull(v.picklist(HANDS)),
  styleNotes: orNull(upTo(TEXT_LIMITS.styleNotes)),
  archived: v.boolean(),
  lastUsedAt: orNull(stamp),
  createdAt: stamp,
});

const match = v.object({
  id,
  playedAt: stamp,
  matchType: v.picklist(MATCH_TYPES),
  discipline: v.picklist(DISCIPLINES),
  rulesId: id,
  partnerId: orNull(id),
  opponentIds: v.array(id),
  venue: orNull(upTo(TEXT_LIMITS.venue)),
  feeling: orNull(v.picklist(FEELINGS)),
  notes: orNull(upTo(TEXT_LIMITS.notes)),
  status: v.picklist(STATUSES),
  result: v.picklist(RESULTS),
  fromLive: v.boolean(),
  deletedAt: orNull(stamp),
  createdAt: stamp,
  updatedAt: stamp,
});

const game = v.object({
  id,
  matchId: id,
  index: v.picklist([1, 2, 3]),
  ourScore: whole,
  theirScore: whole,
  rallies: orNull(v.object({ winners: letters, servers: letters })),
});

const ruleSet = v.object({
  id,
  name: upTo(120),
  gamesToWin: v.picklist([1, 2]),
  target: whole,
  cap: whole,
  interval: orNull(whole),
  preset: v.boolean(),
});

// `isPro` and `adTrialUntil` are not here on purpose: a text editor must not grant Pro.
const settings = v.object({
  theme: v.optional(v.picklist(THEMES), DEFAULT_SETTINGS.theme),
  accent: v.optional(v.picklist(ACCENTS), DEFAULT_SETTINGS.accent),
  reminderOn: v.optional(v.boolean(), DEFAULT_SETTINGS.reminderOn),
  reminderTime: v.optional(v.pipe(v.string(), v.regex(CLOCK_TIME)), DEFAULT_SETTINGS.reminderTime),
  selfPlayerId: v.optional(id),
});

/** Version 1. Unknown fields are ignored. */
export const backupFile = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  exportedAt: stamp,
  players: v.array(player),
  matches: v.array(match),
  games: v.array(game),
  ruleSets: v.array(ruleSet),
  settings,
});

export type BackupFile = v.InferOutput<typeof backupFile>;
