import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** The record with this id or, while the screen that deleted it slides away, its last version. */
export function useLastSeen<Item extends { id: string }>(id: string, current: Item | undefined): Item | undefined {
  const focused = useIsFocused();
  const [seen, setSeen] = useState({ item: current, focused });
  const cameBack = focused && !seen.focused;
  const item = current ?? (seen.item?.id === id && !cameBack ? seen.item : undefined);
  if (item !== seen.item || focused !== seen.focused) setSeen({ item, focused });
  return item;
}
