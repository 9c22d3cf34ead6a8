import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { StoreApi, UseBoundStore } from 'zustand';

/** A store's state, held still while the screen is out of sight, so that a save or a point redraws only what shows. */
export function useWhileFocused<State extends object>(useStore: UseBoundStore<StoreApi<State>>): State {
  const focused = useIsFocused();
  const current = useStore((state) => (focused ? state : null));
  const [held, setHeld] = useState(useStore.getState);
  if (current && current !== held) setHeld(current);
  return current ?? held;
}
