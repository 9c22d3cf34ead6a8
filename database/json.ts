import type { SQLiteDatabase } from 'expo-sqlite';

// Rows cross the bridge as one JSON text a statement, which is many times faster than one call a row.

/** The rows of a query whose one column, `item`, is a JSON object. */
export async function readItems<Item>(db: SQLiteDatabase, query: string, ...params: number[]): Promise<Item[]> {
  const row = await db.getFirstAsync<{ items: string | null }>(
    `SELECT group_concat(item) AS items FROM (${query})`,
    params,
  );
  return JSON.parse(`[${row?.items ?? ''}]`) as Item[];
}

export const asBoolean = (column: string) => `json(iif(${column}, 'true', 'false'))`;

/** Inserts rows, each given as its values in the order of `columns`. `onConflict` may follow the rows. */
export async function insertRows(
  db: SQLiteDatabase,
  table: string,
  columns: readonly string[],
  rows: unknown[][],
  onConflict = '',
) {
  const values = columns.map((_, index) => `value ->> ${index}`);
  await db.runAsync(
    `INSERT INTO ${table} (${columns.join()}) SELECT ${values.join()} FROM json_each(?) WHERE true ${onConflict}`,
    JSON.stringify(rows),
  );
}
