import { useDeferredValue } from 'react';

/** False for a screen's first paint only, so that what lies below the fold does not hold it up. */
export const useFirstPaintDone = () => useDeferredValue(true, false);
