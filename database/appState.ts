import type { SQLiteDatabase } from 'expo-sqlite';

import { readValue, run } from './sql';

/** The form's remembered choices and the live match's checkpoint, each as JSON. */
type StateKey = 'habits' | 'live';

export async function readAppState(db: SQLiteDatabase): Promise<Partial<Record<StateKey, string>>> {
  const state = await readValue<string>(db, 'SELECT json_group_object(key, value) FROM app_state');
  return JSON.parse(state ?? '{}') as Partial<Record<StateKey, string>>;
}

export const putAppState = (db: SQLiteDatabase, key: StateKey, value: string | null) =>
  value === null
    ? run(db, 'DELETE FROM app_state WHERE key = ?', key)
    : run(db, 'INSERT OR REPLACE INTO app_state (key, value) VALUES (?, ?)', key, value);
