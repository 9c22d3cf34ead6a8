import { randomUUID } from 'expo-crypto';

import { strings } from '@/constants/strings';
import { enqueue } from '@/database/connection';
import { erasePlayer, hasMatches, putPlayers } from '@/database/players';
import { newPlayer, type Profile } from '@/domain/players';
import { involves, type Player } from '@/domain/records';

import { attempt } from './attempt';
import { ask } from './dialogStore';
import { useLive } from './liveStore';
import { useRecords, withPlayers } from './recordsStore';
import { showProblem, showToast } from './toastStore';

const publish = (player: Player) => useRecords.setState(({ players }) => ({ players: withPlayers(players, [player]) }));
const write = (player: Player) => attempt(enqueue((db) => putPlayers(db, [player])));

/** The picker does not wait for the disk. If this write fails, saving the match stores the player with it. */
export function addPlayerAtOnce(name: string): Player {
  const player = newPlayer(randomUUID(), name, new Date());
  publish(player);
  void write(player).then((written) => written.ok || showProblem(written.problem));
  return player;
}

async function savePlayer(player: Player) {
  const written = await write(player);
  if (written.ok) publish(player);
  return written;
}

export const saveProfile = (profile: Profile, player: Player | undefined) =>
  savePlayer({ ...(player ?? newPlayer(randomUUID(), profile.name, new Date())), ...profile });

export async function setArchived(player: Player, archived: boolean) {
  const saved = await savePlayer({ ...player, archived });
  if (!saved.ok) return showProblem(saved.problem);
  showToast({ tone: 'done', message: strings.players[archived ? 'wasArchived' : 'wasUnarchived'](player.name) });
}

/** After asking, deletes a player who has no matches and archives one who has. Says whether they were deleted. */
export async function removePlayer(player: Player): Promise<boolean> {
  const played = await attempt(enqueue((db) => hasMatches(db, player.id)));
  if (!played.ok) {
    showProblem(played.problem);
    return false;
  }
  const live = useLive.getState().session;
  if (played.value || (live && involves(live.setup, player.id))) {
    if (await ask(strings.players.askArchive(player.name))) await setArchived(player, true);
    return false;
  }
  if (!(await ask(strings.players.askDelete(player.name)))) return false;
  const erased = await attempt(enqueue((db) => erasePlayer(db, player.id)));
  if (erased.ok)
    useRecords.setState(({ players }) => ({ players: new Map([...players].filter(([id]) => id !== player.id)) }));
  else showProblem(erased.problem);
  return erased.ok;
}
