import { router, useSegments } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { strings } from '@/constants/strings';
import { layout, radius, shadows, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { pageLayout } from './Page';
import { TabBar, TABS } from './TabBar';

function FloatingButtons({ rail }: { rail: boolean }) {
  const theme = useTheme();
  const { right, bottom } = useSafeAreaInsets();
  const onSettings = (useSegments() as string[]).includes('settings');
  if (onSettings) return null;
  return (
    <Row
      gap="md"
      style={[
        styles.floating,
        { right: right + space.lg, bottom: bottom + space.lg + (rail ? 0 : layout.tabBarHeight) },
      ]}
    >
      <Button
        kind="grey"
        icon="live"
        label={strings.home.liveShort}
        aria-label={strings.home.live}
        testID="live-scoreboard"
        onPress={() => router.navigate('/live?setup=new')}
        style={[styles.round, styles.live, { backgroundColor: theme.card, borderColor: theme.hues.accent.solid }]}
      />
      <Touchable
        aria-label={strings.home.logMatch}
        testID="log-match"
        onPress={() => router.navigate('/log')}
        style={[styles.round, styles.add, { backgroundColor: theme.hues.accent.solid }]}
      >
        <Icon name="add" size={28} color={theme.hues.accent.onSolid} />
      </Touchable>
    </Row>
  );
}

export function TabsFrame() {
  const rail = useWindowDimensions().width >= layout.railFromWidth;
  const { page } = useTheme();
  return (
    <View style={styles.fill}>
      <Tabs
        tabBar={(props) => <TabBar {...props} rail={rail} />}
        screenLayout={pageLayout}
        screenOptions={{
          headerShown: false,
          tabBarPosition: rail ? 'left' : 'bottom',
          sceneStyle: { backgroundColor: page },
        }}
      >
        {TABS.map(({ route }) => (
          <Tabs.Screen key={route} name={route} />
        ))}
      </Tabs>
      <FloatingButtons rail={rail} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  floating: { position: 'absolute', pointerEvents: 'box-none' },
  round: { borderRadius: radius.pill, boxShadow: shadows.floating },
  live: { paddingHorizontal: space.lg },
  add: { width: 56, height: 56, alignItems: 'center' },
});
