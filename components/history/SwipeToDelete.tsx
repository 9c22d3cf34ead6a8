import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '@/components/ui/Text';
import { strings } from '@/constants/strings';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const DELETE_DISTANCE = 96;
const SETTLE = { duration: 150 };

interface SwipeToDeleteProps {
  /** The list reuses rows, and one that gets another item starts at rest. */
  itemId: string;
  /** Says whether the item was deleted. */
  onDelete: () => Promise<boolean>;
  children: ReactNode;
}

export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps) {
  const { solid, onSolid } = useTheme().hues.red;
  const offset = useSharedValue(0);
  useLayoutEffect(() => offset.set(0), [itemId, offset]);

  const finish = () => void onDelete().then((deleted) => deleted || offset.set(withTiming(0, SETTLE)));
  const swipe = Gesture.Pan()
    .withTestId(`swipe-${itemId}`)
    .activeOffsetX(-12)
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, completed) => {
      if (completed && translationX < -DELETE_DISTANCE) scheduleOnRN(finish);
      else offset.set(withTiming(0, SETTLE));
    });

  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <View style={styles.frame}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={slide}>
          {children}
          <View aria-hidden style={[styles.trail, { backgroundColor: solid }]}>
            <Text variant="strong" color={onSolid}>
              {strings.delete}
            </Text>
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  trail: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: '100%',
    justifyContent: 'center',
    paddingLeft: space.xxl,
  },
});
