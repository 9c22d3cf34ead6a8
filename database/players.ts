import type { SQLiteDatabase } from 'expo-sqlite';

import type { Player } from '@/domain/records';

import { asBoolean, insertRows, readItems, readValue, run } from './sql';

const COLUMNS = [
  'id',
  'name',
  'is_self',
  'grade',
  'club',
  'hand',
  'style_notes',
  'archived',
  'last_used_at',
  'created_at',
];

/** In the order in which they were added. */
export const readPlayers = (db: SQLiteDatabase) =>
  readItems<Player>(
    db,
    `SELECT json_object(
       'id', id, 'name', name, 'isSelf', ${asBoolean('is_self')}, 'grade', grade, 'club', club, 'hand', hand,
       'styleNotes', style_notes, 'archived', ${asBoolean('archived')}, 'lastUsedAt', last_used_at, 'createdAt', created_at
     ) AS item FROM players ORDER BY rowid`,
  );

export const putPlayers = (db: SQLiteDatabase, players: readonly Player[]) =>
  insertRows(
    db,
    'players',
    COLUMNS,
    players.map((p) => [
      p.id,
      p.name,
      p.isSelf,
      p.grade,
      p.club,
      p.hand,
      p.styleNotes,
      p.archived,
      p.lastUsedAt,
      p.createdAt,
    ]),
    `ON CONFLICT (id) DO UPDATE SET ${COLUMNS.slice(1)
      .map((column) => `${column} = excluded.${column}`)
      .join()}`,
  );

/** Matches in their undo window count. */
export async function hasMatches(db: SQLiteDatabase, id: string): Promise<boolean> {
  const query = 'SELECT 1 FROM matches WHERE ? IN (partner_id, opponent1_id, opponent2_id) LIMIT 1';
  return (await readValue(db, query, id)) !== null;
}

export const erasePlayer = (db: SQLiteDatabase, id: string) => run(db, 'DELETE FROM players WHERE id = ?', id);
