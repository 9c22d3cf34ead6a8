import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Labelled } from './Section';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Given for a chip that is one of a set of choices. */
  selected?: boolean;
  lead?: ReactNode;
}

export function Chip({ label, selected, lead, style, ...props }: ChipProps) {
  const theme = useTheme();
  const { accent } = theme.hues;
  const colours = selected
    ? { backgroundColor: accent.tint, borderColor: accent.solid }
    : { backgroundColor: theme.dark ? theme.inset : theme.card, borderColor: theme.border };
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      {...props}
      style={[styles.chip, colours, style]}
    >
      {lead}
      <Text variant="label" tone={selected ? 'accent' : undefined} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  label: string;
  values: readonly Value[];
  labelOf: (value: Value) => string;
  value: Value | null;
  onChange: (value: Value) => void;
  /** With this, tapping the chosen chip again clears the choice. */
  onClear?: () => void;
  /** Each chip's test id is this, a hyphen and its value. */
  testID: string;
  /** Sits between the label and the chips. */
  children?: ReactNode;
}

export function ChipGroup<Value extends string | number>(props: ChipGroupProps<Value>) {
  const { label, values, labelOf, value, onChange, onClear, testID, children } = props;
  return (
    <Labelled label={label}>
      {children}
      <Row wrap role="radiogroup" aria-label={label}>
        {values.map((option) => (
          <Chip
            key={option}
            testID={`${testID}-${option}`}
            label={labelOf(option)}
            selected={option === value}
            onPress={() => (option === value && onClear ? onClear() : onChange(option))}
          />
        ))}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.input,
  },
});
