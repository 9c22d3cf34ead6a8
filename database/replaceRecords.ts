import type { Records } from '@/domain/records';
import { chunks } from '@/utils/collections';

import { transaction } from './connection';
import { addMatches } from './matches';
import { putPlayers } from './players';
import { putRuleSets } from './ruleSets';

/** Replaces every record, the remembered choices and the live match, all or nothing. */
export const replaceRecords = ({ players, ruleSets, matches }: Records, onProgress: (fraction: number) => void) =>
  transaction(async (db) => {
    await db.execAsync(
      'DELETE FROM games; DELETE FROM matches; DELETE FROM players; DELETE FROM rule_sets; DELETE FROM app_state;',
    );
    await putPlayers(db, players);
    await putRuleSets(db, ruleSets);
    const batches = chunks(matches, 2000);
    for (const [index, batch] of batches.entries()) {
      await addMatches(db, batch);
      onProgress((index + 1) / batches.length);
    }
  });
