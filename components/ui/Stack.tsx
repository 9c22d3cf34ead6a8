import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the rest of its parent. */
  fill?: boolean;
}

export function Column({ gap = 'md', fill, style, ...props }: StackProps) {
  return <View {...props} style={[gaps[gap], fill && styles.fill, style]} />;
}

export function Row({ gap = 'sm', fill, wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return <View {...props} style={[styles.row, gaps[gap], fill && styles.fill, wrap && styles.wrap, style]} />;
}

const gaps = StyleSheet.create(Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
});
