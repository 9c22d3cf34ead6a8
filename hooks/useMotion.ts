import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

let reduced = false;
const setReduced = (value: boolean) => void (reduced = value);
void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);

interface Motion {
  milliseconds: number;
  /** Also when the component first appears. */
  onMount?: boolean;
  linear?: boolean;
}

/** A value that runs from 0 to 1 whenever `trigger` changes. With reduced motion it stays at 1. */
export function useMotion(trigger: unknown, { milliseconds, onMount = false, linear = false }: Motion): Animated.Value {
  const [progress] = useState(() => new Animated.Value(onMount && !reduced ? 0 : 1));
  const due = useRef(onMount);
  useEffect(() => {
    const run = due.current && !reduced;
    due.current = true;
    if (!run) return;
    progress.setValue(0);
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: milliseconds,
      easing: linear ? Easing.linear : Easing.out(Easing.quad),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [trigger, progress, milliseconds, linear]);
  return progress;
}
