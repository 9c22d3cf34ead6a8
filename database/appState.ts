import type { SQLiteDatabase } from 'expo-sqlite';

/** The form's remembered choices and the live match's checkpoint, each as JSON. */
type StateKey = 'habits' | 'live';

export async function readAppState(db: SQLiteDatabase): Promise<Partial<Record<StateKey, string>>> {
  const rows = await db.getAllAsync<{ key: StateKey; value: string }>('SELECT key, value FROM app_state');
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
}

export const putAppState = (db: SQLiteDatabase, key: StateKey, value: string | null) =>
  value === null
    ? db.runAsync('DELETE FROM app_state WHERE key = ?', key)
    : db.runAsync('INSERT OR REPLACE INTO app_state (key, value) VALUES (?, ?)', key, value);
