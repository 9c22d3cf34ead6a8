import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const isInView = (state: string | null | undefined) => state !== 'background' && state !== 'inactive';

/**
 * Whole seconds spent with the app in view and not `paused`. They are counted in ticks, not read
 * from the clock, so setting the clock forward skips nothing.
 */
export function useWatchedSeconds(paused: boolean): number {
  const [seconds, setSeconds] = useState(0);
  const [inView, setInView] = useState(isInView(AppState.currentState));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => setInView(isInView(state)));
    return () => subscription.remove();
  }, []);
  useEffect(() => {
    if (paused || !inView) return;
    const timer = setInterval(() => setSeconds((watched) => watched + 1), 1000);
    return () => clearInterval(timer);
  }, [paused, inView]);
  return seconds;
}
