import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { dayLabel } from '@/utils/dateLabels';

import { Chip } from './Chip';
import { Icon } from './Icon';
import { pickerProps, type ClockFieldProps } from './pickerProps';

/** A date or a time, through Android's picker dialog. */
export function ClockField(props: ClockFieldProps) {
  const { mode, label, value, testID } = props;
  const shown = mode === 'date' ? dayLabel(value) : value;
  return (
    <Chip
      label={shown}
      aria-label={`${label}: ${shown}`}
      lead={<Icon name={mode === 'date' ? 'calendar' : 'time'} />}
      testID={testID}
      onPress={() => DateTimePickerAndroid.open(pickerProps(props))}
    />
  );
}
