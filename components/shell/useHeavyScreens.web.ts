import { useEffect, useState } from 'react';

type Screens = typeof import('./heavyScreens');

let loaded: Screens | null = null;
const load = async () => (loaded = await import('./heavyScreens'));

/** A browser fetches these as a second file, so that it need not parse them before Home. Null until then. */
export function useHeavyScreens(): Screens | null {
  const [screens, setScreens] = useState<Screens | Error | null>(loaded);
  useEffect(() => {
    if (!screens) load().then(setScreens, setScreens);
  }, [screens]);
  if (screens instanceof Error) throw screens;
  return screens;
}
