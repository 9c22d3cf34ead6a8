import { Stack } from 'expo-router';

import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { useTheme } from '@/hooks/useTheme';

function Lifecycle() {
  useAppLifecycle();
  return null;
}

export function Navigator() {
  const { page } = useTheme();
  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }}>
        <Stack.Screen name="(tabs)" />
        {/* A swipe across the board must never start to close it. */}
        <Stack.Screen name="live" options={{ gestureEnabled: false }} />
      </Stack>
      <Lifecycle />
    </>
  );
}
