import { dateAt, dayOf, localDay, stampOf, timeOf } from '@/domain/time';

export interface ClockFieldProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string;
  onChange: (value: string) => void;
  testID: string;
}

// A day on which no country changes its clocks, so that every time exists.
const ANY_DAY = '2001-01-15';

/** What the system's picker needs to show and report the field's value. A date cannot be after today. */
export const pickerProps = ({ mode, value, onChange }: ClockFieldProps) => ({
  mode,
  value: mode === 'date' ? dateAt(value) : dateAt(ANY_DAY, value),
  maximumDate: mode === 'date' ? dateAt(localDay(new Date()), '23:59') : undefined,
  onValueChange: (_event: unknown, date: Date) => onChange((mode === 'date' ? dayOf : timeOf)(stampOf(date))),
});
