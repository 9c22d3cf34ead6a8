import { useLocalSearchParams } from 'expo-router';

import { MatchScreen } from '@/components/match/MatchScreen';
import { WithMatch } from '@/components/shared/WithMatch';

export default function MatchRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithMatch id={id}>{(match) => <MatchScreen match={match} />}</WithMatch>;
}
