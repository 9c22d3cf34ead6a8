import { useLocalSearchParams } from 'expo-router';

import { EntryScreen } from '@/components/entry/EntryScreen';
import { WithMatch } from '@/components/shared/WithMatch';
import type { EntryParams } from '@/hooks/useEntryForm';

export default function LogRoute() {
  const params = useLocalSearchParams<EntryParams>();
  if (!params.match) return <EntryScreen params={params} />;
  return <WithMatch id={params.match}>{(match) => <EntryScreen params={params} source={match} />}</WithMatch>;
}
