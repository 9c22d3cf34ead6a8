import { Stack } from 'expo-router';

import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { useTheme } from '@/hooks/useTheme';
import { useWarmUp } from '@/hooks/useWarmUp';

import { pages } from './pages';

function Lifecycle() {
  useAppLifecycle();
  useWarmUp();
  return null;
}

export function Navigator() {
  const { page } = useTheme();
  return (
    <>
      <Stack
        screenLayout={pages.layout}
        screenOptions={{
          headerShown: false,
          presentation: pages.presentation,
          contentStyle: { backgroundColor: page },
        }}
      >
        <Stack.Screen name="(tabs)" />
        {/* A swipe across the board must never start to close it. */}
        <Stack.Screen name="live" options={{ gestureEnabled: false }} />
      </Stack>
      <Lifecycle />
    </>
  );
}
