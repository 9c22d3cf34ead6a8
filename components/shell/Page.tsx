import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useStartup } from '@/store/startupStore';

// In a browser, screens out of sight stay in the page. They are hidden here with their layout kept,
// because a list whose rows measure nothing draws hundreds of them. The transparent presentation
// stops the stack from hiding them its own way.
const IN_BROWSER = Platform.OS === 'web';
export const PRESENTATION = IN_BROWSER ? 'transparentModal' : 'card';

interface PageProps {
  route: { name: string };
  children: ReactNode;
}

/** The navigators are built while the database opens. Only the screens in them wait for the records. */
function Page({ route, children }: PageProps) {
  const ready = useStartup((state) => state.phase === 'ready');
  const hidden = !useIsFocused() && IN_BROWSER;
  return <View style={[styles.page, hidden && styles.hidden]}>{(ready || route.name === '(tabs)') && children}</View>;
}

export const pageLayout = ({ route, children }: PageProps) => <Page route={route}>{children}</Page>;

const styles = StyleSheet.create({ page: { flex: 1 }, hidden: { visibility: 'hidden' } });
