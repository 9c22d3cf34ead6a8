import { randomUUID } from 'expo-crypto';

import { strings } from '@/constants/strings';
import { enqueue } from '@/database/connection';
import { putRuleSets } from '@/database/ruleSets';
import type { Rules } from '@/domain/records';
import { sameRules } from '@/domain/rules';
import { succeed, type Outcome } from '@/utils/outcome';

import { attempt } from './attempt';
import { useRecords } from './recordsStore';

/** The id of a rule set with these rules, which is saved for reuse if it is new. */
export async function saveRules(rules: Rules): Promise<Outcome<string, string>> {
  const known = [...useRecords.getState().ruleSets.values()].find((ruleSet) => sameRules(ruleSet, rules));
  if (known) return succeed(known.id);
  const ruleSet = { id: randomUUID(), name: strings.rules.name(rules), ...rules, preset: false };
  const saved = await attempt(enqueue((db) => putRuleSets(db, [ruleSet])));
  if (!saved.ok) return saved;
  useRecords.setState(({ ruleSets }) => ({ ruleSets: new Map(ruleSets).set(ruleSet.id, ruleSet) }));
  return succeed(ruleSet.id);
}
