import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
  testID: string;
}

/** A switch whose whole row is the target. */
export function Toggle({ label, on, onChange, testID }: ToggleProps) {
  const { hues, card } = useTheme();
  return (
    <Touchable wide role="switch" aria-checked={on} testID={testID} onPress={() => onChange(!on)} style={styles.row}>
      <Text fill>{label}</Text>
      <View style={[styles.track, on && styles.on, { backgroundColor: hues[on ? 'accent' : 'grey'].solid }]}>
        <View style={[styles.knob, { backgroundColor: card }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  track: { width: 50, padding: 3, borderRadius: radius.pill },
  on: { alignItems: 'flex-end' },
  knob: { width: 24, height: 24, borderRadius: radius.pill },
});
