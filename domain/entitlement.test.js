import { allows, observedEnd, unlockEnd, unlockLeft } from './entitlement';

const DAY = 86_400_000;
const FEATURES = ['statCards', 'adFree', 'csv', 'monthlyCard', 'cleanShareCards', 'accents'];
const unlocked = { isPro: false, adTrialUntil: unlockEnd(DAY) };
const allowed = (entitlement, now) => FEATURES.filter((feature) => allows(entitlement, feature, now));

test('Pro opens everything, the unlock only the stat cards', () => {
  expect(allowed({ isPro: true, adTrialUntil: null }, DAY)).toEqual(FEATURES);
  expect(allowed(unlocked, DAY)).toEqual(['statCards']);
});

test('the unlock holds until, and not at, 24 hours', () => {
  expect([allowed(unlocked, 2 * DAY - 1), allowed(unlocked, 2 * DAY)]).toEqual([['statCards'], []]);
});

test('with the clock set back, no more than 24 hours are left, and they then run out', () => {
  expect(unlockLeft(unlocked, 0)).toBe(DAY);
  expect(observedEnd({ ...unlocked, adTrialUntil: observedEnd(unlocked, 0) }, DAY)).toBeNull();
});
