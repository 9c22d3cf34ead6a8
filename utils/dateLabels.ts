import { format } from 'date-fns/format';

// Noon is the one hour that no clock change skips.
const label = (day: string, pattern: string) => format(new Date(`${day}T12:00:00`), pattern);

/** For a day given as `YYYY-MM-DD`. */
export const dayLabel = (day: string) => label(day, 'EEE d MMM yyyy');

/** Without the weekday, and without the year if it is this one. */
export const shortDayLabel = (day: string, today: string) =>
  label(day, day.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM yyyy');

/** For a month given as `YYYY-MM`. */
export const monthLabel = (month: string) => label(`${month}-01`, 'MMMM yyyy');
export const shortMonthLabel = (month: string) => label(`${month}-01`, 'MMM');
