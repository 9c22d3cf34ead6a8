import BottomSheet, { BottomSheetBackdrop, BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

// The screens with a sheet, a swipe or a long list. Their libraries are a third of the app's code, and Home needs none.
export { EntryScreen } from '@/components/entry/EntryScreen';
export { HistoryScreen } from '@/components/history/HistoryScreen';
export { SetupScreen } from '@/components/live/SetupScreen';
export { PlayersScreen } from '@/components/players/PlayersScreen';

const AFTER_HOME_MS = 300;

// A module runs when one of its exports is first named.
const LIBRARIES = [
  () => [Animated.View, useAnimatedStyle, withTiming],
  () => [Gesture, GestureDetector, GestureHandlerRootView],
  () => [BottomSheet, BottomSheetBackdrop, BottomSheetFlatList],
  () => [FlashList],
];

/** Runs the libraries one by one while the player looks at Home, not under a later tap. */
export function warmUp() {
  LIBRARIES.forEach((run, index) => setTimeout(run, AFTER_HOME_MS + index * 50));
}
