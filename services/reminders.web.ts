import type { Reminders } from './reminderTypes';

/** A web page cannot notify at a set time once it is closed. */
export const reminders: Reminders | null = null;
