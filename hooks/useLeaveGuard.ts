import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { ask, type Question } from '@/store/dialogStore';

/** Asks before Back, a swipe or a link takes the screen away. Call the result just before leaving on purpose. */
export function useLeaveGuard(guarded: boolean, question: Question): () => void {
  const navigation = useNavigation();
  const waived = useRef(false);
  usePreventRemove(guarded, async ({ data }) => {
    if (waived.current || (await ask(question))) navigation.dispatch(data.action);
  });
  return () => {
    waived.current = true;
  };
}
