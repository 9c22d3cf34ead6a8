import { useLocalSearchParams } from 'expo-router';

import { PlayerScreen } from '@/components/players/PlayerScreen';

export default function PlayerRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlayerScreen id={id} />;
}
