import { useLocalSearchParams } from 'expo-router';

import { ProfileScreen } from '@/components/players/ProfileScreen';

/** Without an id, adds a player. */
export default function EditPlayerRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <ProfileScreen id={id} />;
}
