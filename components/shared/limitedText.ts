import { strings } from '@/constants/strings';
import { isTooLong } from '@/domain/players';
import { TEXT_LIMITS } from '@/domain/records';

/** The props of a `Field` for one of a record's texts, flagged as soon as it passes its limit. */
export const limitedText = (name: keyof typeof TEXT_LIMITS, value: string) => ({
  label: strings.field[name],
  value,
  error: isTooLong(name, value) && strings.tooLong(TEXT_LIMITS[name]),
});
