import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { useLive } from '@/store/liveStore';
import { useRecords } from '@/store/recordsStore';

/** A store's state, held still while the screen is out of sight, so that a save or a point redraws only what shows. */
function heldOutOfSight<State extends object>(store: StoreApi<State>) {
  return function useWhileFocused(): State {
    'use no memo';
    const focused = useIsFocused();
    const current = useStore(store, (state) => (focused ? state : null));
    const [held, setHeld] = useState(store.getState);
    if (current && current !== held) setHeld(current);
    return current ?? held;
  };
}

export const useRecordsWhileFocused = heldOutOfSight(useRecords);
export const useLiveWhileFocused = heldOutOfSight(useLive);
