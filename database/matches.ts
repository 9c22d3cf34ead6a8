import type { SQLiteDatabase } from 'expo-sqlite';

import type { Match } from '@/domain/records';

import { asBoolean, insertRows, readItems, readValue, run } from './sql';

const GAME = `json_object(
  'id', id, 'ourScore', our_score, 'theirScore', their_score,
  'rallies', iif(rally_winners IS NULL, NULL, json_object('winners', rally_winners, 'servers', rally_servers))
)`;

const MATCH = `json_object(
  'id', id, 'playedAt', played_at, 'matchType', match_type, 'discipline', discipline, 'rulesId', rules_id,
  'partnerId', partner_id,
  'opponentIds', iif(opponent2_id IS NULL, json_array(opponent1_id), json_array(opponent1_id, opponent2_id)),
  'venue', venue, 'feeling', feeling, 'notes', notes, 'status', status, 'result', result,
  'fromLive', ${asBoolean('from_live')}, 'createdAt', created_at, 'updatedAt', updated_at,
  'games', (SELECT json_group_array(${GAME} ORDER BY position) FROM games WHERE match_number = number)
)`;

/** A page of the matches that are not deleted, newest first. */
export const readMatches = (db: SQLiteDatabase, limit: number, offset: number) =>
  readItems<Match>(
    db,
    `SELECT ${MATCH} AS item FROM matches WHERE deleted_at IS NULL
     ORDER BY played_ms DESC, created_ms DESC, id DESC LIMIT ? OFFSET ?`,
    limit,
    offset,
  );

const MATCH_COLUMNS: Record<string, (match: Match) => unknown> = {
  id: (match) => match.id,
  played_at: (match) => match.playedAt,
  played_ms: (match) => Date.parse(match.playedAt),
  match_type: (match) => match.matchType,
  discipline: (match) => match.discipline,
  rules_id: (match) => match.rulesId,
  partner_id: (match) => match.partnerId,
  opponent1_id: (match) => match.opponentIds[0],
  opponent2_id: (match) => match.opponentIds[1],
  venue: (match) => match.venue,
  feeling: (match) => match.feeling,
  notes: (match) => match.notes,
  status: (match) => match.status,
  result: (match) => match.result,
  from_live: (match) => match.fromLive,
  created_at: (match) => match.createdAt,
  created_ms: (match) => Date.parse(match.createdAt),
  updated_at: (match) => match.updatedAt,
};

export async function addMatches(db: SQLiteDatabase, matches: readonly Match[]) {
  const highest = await readValue<number>(db, 'SELECT max(number) FROM matches');
  const first = (highest ?? 0) + 1;
  const fields = Object.values(MATCH_COLUMNS);
  const rows = matches.map((match, index) => [first + index, ...fields.map((field) => field(match))]);
  await insertRows(db, 'matches', ['number', ...Object.keys(MATCH_COLUMNS)], rows);
  await insertRows(
    db,
    'games',
    ['match_number', 'position', 'id', 'our_score', 'their_score', 'rally_winners', 'rally_servers'],
    matches.flatMap((match, index) =>
      match.games.map((g, place) => [
        first + index,
        place + 1,
        g.id,
        g.ourScore,
        g.theirScore,
        g.rallies?.winners,
        g.rallies?.servers,
      ]),
    ),
  );
}

/** Adds the match, or puts it in place of its earlier version. */
export async function putMatch(db: SQLiteDatabase, match: Match) {
  await run(db, 'DELETE FROM matches WHERE id = ?', match.id);
  await addMatches(db, [match]);
}

/** Hides a match for its undo window, or with null brings it back. Says whether the match was there. */
export async function markDeleted(db: SQLiteDatabase, id: string, deletedAt: string | null): Promise<boolean> {
  return (await run(db, 'UPDATE matches SET deleted_at = ? WHERE id = ?', deletedAt, id)) > 0;
}

export const purgeMatch = (db: SQLiteDatabase, id: string) =>
  run(db, 'DELETE FROM matches WHERE id = ? AND deleted_at IS NOT NULL', id);

export const purgeDeletedMatches = (db: SQLiteDatabase) => run(db, "DELETE FROM matches WHERE deleted_at > ''");
