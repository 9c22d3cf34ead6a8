import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { strings } from '@/constants/strings';
import { layout, radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export const TABS = [
  { route: 'index', icon: 'home', testID: 'tab-home' },
  { route: 'history', icon: 'history', testID: 'tab-history' },
  { route: 'stats', icon: 'chart', testID: 'tab-stats' },
  { route: 'players', icon: 'players', testID: 'tab-players' },
  { route: 'settings', icon: 'settings', testID: 'tab-settings' },
] as const;

/** A bar under the screen, or a rail beside a wide one. */
export function TabBar({ state, navigation, insets, rail }: BottomTabBarProps & { rail: boolean }) {
  const theme = useTheme();
  const padding = rail
    ? { paddingTop: insets.top + space.sm, paddingLeft: insets.left }
    : { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View
      role="tablist"
      style={[rail ? styles.rail : styles.bar, padding, { backgroundColor: theme.card, borderColor: theme.border }]}
    >
      {TABS.map(({ route, icon, testID }) => {
        const active = state.routes[state.index]?.name === route;
        const color = active ? theme.hues.accent.text : theme.secondary;
        return (
          <Touchable
            key={route}
            role="tab"
            aria-selected={active}
            testID={testID}
            onPress={() => navigation.navigate(route)}
            style={[styles.tab, rail ? styles.railTab : styles.barTab]}
          >
            <Icon name={icon} size={22} color={color} />
            <Text variant={active ? 'tag' : 'caption'} color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {strings.tabs[route]}
            </Text>
            <View style={[styles.dot, active && { backgroundColor: color }]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { borderRightWidth: 1 },
  tab: { height: layout.tabBarHeight, alignItems: 'center', gap: 2, paddingTop: space.xs },
  barTab: { flex: 1 },
  railTab: { width: 88 },
  dot: { width: 4, height: 4, borderRadius: radius.pill },
});
