import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

function WebPage({ children }: { children: ReactNode }) {
  return <View style={[styles.page, !useIsFocused() && styles.hidden]}>{children}</View>;
}

/**
 * In a browser, screens out of sight stay in the page. They are hidden with their layout kept,
 * because a list whose rows measure nothing draws thousands of them. The transparent presentation
 * stops the stack from hiding them its own way.
 */
export const pages =
  Platform.OS === 'web'
    ? ({
        layout: ({ children }: { children: ReactNode }) => <WebPage>{children}</WebPage>,
        presentation: 'transparentModal',
      } as const)
    : ({ layout: undefined, presentation: 'card' } as const);

const styles = StyleSheet.create({ page: { flex: 1 }, hidden: { visibility: 'hidden' } });
