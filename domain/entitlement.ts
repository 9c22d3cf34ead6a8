const UNLOCK_MS = 24 * 60 * 60 * 1000;

export interface Entitlement {
  isPro: boolean;
  /** When the ad unlock ends, in milliseconds since 1970, which no time zone or clock change moves. */
  adTrialUntil: number | null;
}

export type Feature = 'statCards' | 'adFree' | 'csv' | 'monthlyCard' | 'cleanShareCards' | 'accents';

export const unlockLeft = ({ adTrialUntil }: Entitlement, now: number) =>
  Math.min(UNLOCK_MS, Math.max(0, (adTrialUntil ?? 0) - now));

/** The one place that decides what a user may see. The ad unlock opens the stat cards and nothing else. */
export const allows = (entitlement: Entitlement, feature: Feature, now: number) =>
  entitlement.isPro || (feature === 'statCards' && unlockLeft(entitlement, now) > 0);

/** Grants do not add up: each one runs from the moment it is made. */
export const unlockEnd = (now: number) => now + UNLOCK_MS;

/**
 * The end to keep after a look at the clock. An unlock seen to expire is forgotten and one too far
 * ahead is cut to 24 hours, so setting the clock back neither revives nor stretches it.
 */
export function observedEnd(entitlement: Entitlement, now: number): number | null {
  const left = unlockLeft(entitlement, now);
  return left > 0 ? now + left : null;
}
