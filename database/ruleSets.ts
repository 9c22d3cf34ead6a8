import type { SQLiteDatabase } from 'expo-sqlite';

import type { RuleSet } from '@/domain/records';

import { asBoolean, insertRows, readItems } from './sql';

export const readRuleSets = (db: SQLiteDatabase) =>
  readItems<RuleSet>(
    db,
    `SELECT json_object(
       'id', id, 'name', name, 'gamesToWin', games_to_win, 'target', target, 'cap', cap,
       'interval', interval, 'preset', ${asBoolean('preset')}
     ) AS item FROM rule_sets ORDER BY rowid`,
  );

/** Adds only: a rule set never changes, since matches depend on it. */
export const putRuleSets = (db: SQLiteDatabase, ruleSets: readonly RuleSet[]) =>
  insertRows(
    db,
    'rule_sets',
    ['id', 'name', 'games_to_win', 'target', 'cap', 'interval', 'preset'],
    ruleSets.map((r) => [r.id, r.name, r.gamesToWin, r.target, r.cap, r.interval, r.preset]),
  );
