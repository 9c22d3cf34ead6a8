import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** Each motion as evenly spaced values of one transform. */
export const MOTIONS = {
  pop: { transform: 'scale', values: [1.15, 1.04, 1], onMount: false },
  shake: { transform: 'translateX', values: [0, -6, 6, -3, 0], onMount: true },
  drain: { transform: 'scaleX', values: [1, 0], onMount: true },
} as const;

export interface MotionProps {
  kind: keyof typeof MOTIONS;
  /** The motion plays whenever this changes, unless it is undefined or the user asks for reduced motion. */
  trigger: string | number | undefined;
  milliseconds?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export const BRIEF_MS = 200;
