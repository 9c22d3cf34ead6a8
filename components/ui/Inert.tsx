import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

/** While `inert`, what lies under an overlay is out of reach of screen readers and the keyboard. */
export function Inert({ inert, style, ...props }: ViewProps & { inert: boolean }) {
  const hidden = Platform.OS === 'web' ? { inert } : { 'aria-hidden': inert };
  return <View collapsable={false} {...hidden} {...props} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
