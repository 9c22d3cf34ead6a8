import DateTimePicker from '@react-native-community/datetimepicker';

import { useTheme } from '@/hooks/useTheme';

import { pickerProps, type ClockFieldProps } from './pickerProps';

/** A date or a time, through iOS's compact picker. */
export function ClockField(props: ClockFieldProps) {
  const { dark, hues } = useTheme();
  return (
    <DateTimePicker
      {...pickerProps(props)}
      display="compact"
      themeVariant={dark ? 'dark' : 'light'}
      accentColor={hues.accent.solid}
      accessibilityLabel={props.label}
      testID={props.testID}
    />
  );
}
