import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** A bar filled from 0 to 1. */
export function Meter({ fraction, ...props }: ViewProps & { fraction: number }) {
  const theme = useTheme();
  return (
    <View {...props} style={[styles.bar, { backgroundColor: theme.border }]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: theme.hues.accent.solid }]} />
    </View>
  );
}

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.round(fraction * 100);
  return (
    <Meter
      fraction={fraction}
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    />
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.pill } });
