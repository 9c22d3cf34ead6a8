import { create } from 'zustand';

import { localDay } from '@/domain/time';

/** The device's date, so that "this month" turns over on a screen that stays open. */
export const useToday = create<string>(() => localDay(new Date()));

export const checkToday = () => useToday.setState(localDay(new Date()), true);
