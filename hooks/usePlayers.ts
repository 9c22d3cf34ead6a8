import { strings } from '@/constants/strings';
import { displayNames, recentFirst } from '@/domain/players';
import type { PlayersById } from '@/domain/records';
import { useRecords } from '@/store/recordsStore';
import { rememberLast } from '@/utils/rememberLast';

const namerFor = rememberLast((players: PlayersById) => {
  const names = displayNames(players.values());
  return (id: string | null) => names.get(id ?? '') ?? strings.none;
});

const recentOf = rememberLast((players: PlayersById) => recentFirst(players.values()));

/** What each player is called on screen. */
export const useNameOf = () => useRecords((state) => namerFor(state.players));

export const useRecentPlayers = () => useRecords((state) => recentOf(state.players));

export const useSelf = () => useRecords((state) => state.players.get(state.selfId));
