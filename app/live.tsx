import { useLocalSearchParams } from 'expo-router';

import { BoardScreen } from '@/components/live/BoardScreen';
import { SetupScreen } from '@/components/live/SetupScreen';
import { useLive } from '@/store/liveStore';

/** The board of the match in progress. `setup` asks for a new match instead: "new", or the id of one to replay. */
export default function LiveRoute() {
  const { setup } = useLocalSearchParams<{ setup?: string }>();
  const inProgress = useLive((state) => state.session !== null);
  return inProgress && !setup ? <BoardScreen /> : <SetupScreen rematchOf={setup} />;
}
