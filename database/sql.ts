import type { SQLiteBindValue, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

// Not `runAsync` and its kin: in a browser, finalizing a failed statement fails too and hides the cause.
async function prepared<Value>(db: SQLiteDatabase, sql: string, work: (statement: SQLiteStatement) => Promise<Value>) {
  const statement = await db.prepareAsync(sql);
  return work(statement).finally(() => statement.finalizeAsync().catch(() => {}));
}

/** Runs a statement and says how many rows it changed. */
export const run = (db: SQLiteDatabase, sql: string, ...params: SQLiteBindValue[]) =>
  prepared(db, sql, async (statement) => (await statement.executeAsync(params)).changes);

/** The first column of a query's first row. */
export const readValue = <Value>(db: SQLiteDatabase, sql: string, ...params: SQLiteBindValue[]) =>
  prepared(db, sql, async (statement) => {
    const row = await (await statement.executeAsync<Record<string, Value>>(params)).getFirstAsync();
    return Object.values(row ?? {})[0] ?? null;
  });

// Rows cross the bridge as one JSON text a statement, which is many times faster than one call a row.

/** The rows of a query whose one column, `item`, is a JSON object. */
export async function readItems<Item>(db: SQLiteDatabase, query: string, ...params: number[]): Promise<Item[]> {
  const items = await readValue<string>(db, `SELECT group_concat(item) FROM (${query})`, ...params);
  return JSON.parse(`[${items ?? ''}]`) as Item[];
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
  await run(
    db,
    `INSERT INTO ${table} (${columns.join()}) SELECT ${values.join()} FROM json_each(?) WHERE true ${onConflict}`,
    JSON.stringify(rows),
  );
}
