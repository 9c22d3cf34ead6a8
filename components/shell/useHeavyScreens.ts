import * as screens from './heavyScreens';

/** A phone has all of its code at hand. */
export const useHeavyScreens = (): typeof screens | null => screens;
