import { useLocalSearchParams } from 'expo-router';

import { MatchCardScreen } from '@/components/share/MatchCardScreen';
import { MonthlyCardScreen } from '@/components/share/MonthlyCardScreen';
import { WithMatch } from '@/components/shared/WithMatch';

/** The card of one match, or without one the monthly report. */
export default function ShareRoute() {
  const { match: id } = useLocalSearchParams<{ match?: string }>();
  return id ? <WithMatch id={id}>{(match) => <MatchCardScreen match={match} />}</WithMatch> : <MonthlyCardScreen />;
}
