import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { strings } from '@/constants/strings';
import { newPlayer } from '@/domain/players';
import { PRESETS } from '@/domain/rules';

import { NewerDatabaseError } from './faults';
import { MIGRATIONS } from './migrations';
import { putPlayers } from './players';
import { putRuleSets } from './ruleSets';
import { readValue } from './sql';

const DATABASE_NAME = 'records.db';

type Job<Value> = (db: SQLiteDatabase) => Promise<Value>;

// Not `withTransactionAsync`: after a full disk SQLite has already rolled back, and that
// function's own ROLLBACK then fails and hides the cause.
async function allOrNothing<Value>(db: SQLiteDatabase, job: Job<Value>): Promise<Value> {
  await db.execAsync('BEGIN IMMEDIATE');
  try {
    const value = await job(db);
    await db.execAsync('COMMIT');
    return value;
  } catch (error) {
    await db.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function open(): Promise<SQLiteDatabase> {
  const db = await openDatabaseAsync(DATABASE_NAME);
  await db.execAsync('PRAGMA foreign_keys = ON');
  const version = (await readValue<number>(db, 'PRAGMA user_version')) ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError();
  if (version === MIGRATIONS.length) return db;
  await allOrNothing(db, async () => {
    await db.execAsync(`${MIGRATIONS.slice(version).join('\n')} PRAGMA user_version = ${MIGRATIONS.length};`);
    if (version > 0) return;
    await putRuleSets(db, PRESETS);
    await putPlayers(db, [
      { ...newPlayer(randomUUID(), strings.selfName, new Date()), isSelf: true, lastUsedAt: null },
    ]);
  });
  return db;
}

let connection: Promise<SQLiteDatabase> | undefined;
let lastJob: Promise<unknown> = Promise.resolve();

/** All database work waits in this one queue, so no statement can land inside another job's transaction. */
export function enqueue<Value>(job: Job<Value>): Promise<Value> {
  const done = lastJob.then(() => (connection ??= open())).then(job);
  lastJob = done.catch(() => {});
  return done;
}

export const transaction = <Value>(job: Job<Value>) => enqueue((db) => allOrNothing(db, job));
