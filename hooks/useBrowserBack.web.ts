import { useEffect, useEffectEvent } from 'react';

/** The browser's Back passes the navigator by. While `isHeld`, this undoes it unseen and calls `onHeld` instead. */
export function useBrowserBack(isHeld: () => boolean, onHeld: () => void) {
  const held = useEffectEvent(isHeld);
  const tell = useEffectEvent(onHeld);
  useEffect(() => {
    let returning = false;
    function intercept(event: PopStateEvent) {
      if (!returning && !held()) return;
      event.stopImmediatePropagation();
      returning = !returning;
      if (returning) history.forward();
      else tell();
    }
    addEventListener('popstate', intercept, true);
    return () => removeEventListener('popstate', intercept, true);
  }, []);
}
