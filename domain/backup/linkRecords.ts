import { strings } from '@/constants/strings';
import { byId, groupBy } from '@/utils/collections';
import { fail, succeed, type Outcome } from '@/utils/outcome';

import { teamsFit } from '../lineup';
import { ralliesAddUp } from '../live/runOfPlay';
import { playerIdsOf, type Match, type PlayersById, type Records, type RuleSetsById } from '../records';
import { faultyRule, gameFault, matchWinner, PRESETS, resultFor, sameRules } from '../rules';
import { dayOf, timeOf } from '../time';
import type { BackupFile } from './format';

const say = strings.backupProblem;

function repeatedId(items: readonly { id: string }[]): string | undefined {
  const seen = new Set<string>();
  return items.find(({ id }) => seen.size === seen.add(id).size)?.id;
}

const labelOf = ({ playedAt }: Pick<Match, 'playedAt'>) => `${dayOf(playedAt)} ${timeOf(playedAt)}`;

function matchProblem(match: Match, players: PlayersById, ruleSets: RuleSetsById, selfId: string): string | null {
  if (!playerIdsOf(match).every((id) => players.has(id))) return say.playerMissing(labelOf(match));
  if (!teamsFit(match, match.discipline, selfId)) return say.wrongPlayers(labelOf(match));
  const rules = ruleSets.get(match.rulesId);
  if (!rules) return say.rulesMissing(labelOf(match));
  for (const [index, game] of match.games.entries()) {
    const fault = gameFault(rules, match.status, match.games, index);
    if (fault) return say[fault](labelOf(match), strings.score(game));
    if (game.rallies && !ralliesAddUp(game.rallies, game)) return say.ralliesWrong(labelOf(match));
  }
  if (match.status !== 'completed') return null;
  const winner = matchWinner(rules, match.games);
  return winner && resultFor(winner) === match.result ? null : say.resultWrong(labelOf(match));
}

/** Joins a file's lists into records, checking every id, reference, score and result on the way. */
export function linkRecords(file: BackupFile): Outcome<Records, string> {
  for (const list of ['players', 'matches', 'games', 'ruleSets'] as const) {
    const id = repeatedId(file[list]);
    if (id) return fail(say.idRepeated(list, id));
  }

  const [self, secondSelf] = file.players.filter((player) => player.isSelf);
  if (!self || secondSelf || self.archived || (file.settings.selfPlayerId ?? self.id) !== self.id)
    return fail(say.self);

  const presets: RuleSetsById = byId(PRESETS);
  for (const rules of file.ruleSets) {
    if (faultyRule(rules) || !sameRules(rules, presets.get(rules.id) ?? rules))
      return fail(say.rulesInvalid(rules.name));
  }
  const custom = file.ruleSets.filter(({ id }) => !presets.has(id)).map((rules) => ({ ...rules, preset: false }));
  const ruleSets = [...PRESETS, ...custom];

  const [playersById, ruleSetsById] = [byId(file.players), byId(ruleSets)];
  const gamesByMatch = groupBy(file.games, (game) => game.matchId);
  const matches: Match[] = [];
  for (const { deletedAt, ...fields } of file.matches) {
    const numbered = (gamesByMatch.get(fields.id) ?? []).sort((a, b) => a.index - b.index);
    gamesByMatch.delete(fields.id);
    if (deletedAt) continue;
    if (numbered.some((game, place) => game.index !== place + 1)) return fail(say.gamesMisnumbered(labelOf(fields)));
    const games = numbered.map(({ id, ourScore, theirScore, rallies }) => ({ id, ourScore, theirScore, rallies }));
    const match = { ...fields, games };
    const problem = matchProblem(match, playersById, ruleSetsById, self.id);
    if (problem) return fail(problem);
    matches.push(match);
  }
  return gamesByMatch.size ? fail(say.matchMissing) : succeed({ players: file.players, ruleSets, matches });
}
