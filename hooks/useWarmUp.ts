import BottomSheet, { BottomSheetBackdrop, BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const AFTER_HOME_MS = 400;

// A module runs when one of its exports is first named.
const LIBRARIES = [
  () => [Animated.View, useAnimatedStyle, withTiming],
  () => [Gesture, GestureDetector, GestureHandlerRootView],
  () => [BottomSheet, BottomSheetBackdrop, BottomSheetFlatList],
  () => [FlashList],
];

/** Home needs none of these. They load one by one while the player looks at it, not under a later tap. */
export function useWarmUp() {
  useEffect(() => {
    const timers = LIBRARIES.map((load, index) => setTimeout(load, AFTER_HOME_MS + index * 50));
    return () => timers.forEach(clearTimeout);
  }, []);
}
