import { useState } from 'react';

/** The record with this id or, once it is deleted, its last version, for a screen that is sliding away. */
export function useLastSeen<Item extends { id: string }>(id: string, current: Item | undefined): Item | undefined {
  const [seen, setSeen] = useState(current);
  if (current && current !== seen) setSeen(current);
  return current ?? (seen?.id === id ? seen : undefined);
}
