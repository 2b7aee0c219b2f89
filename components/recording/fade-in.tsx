import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { durationMs } from '@/constants/theme';

const KEYFRAMES = { from: { opacity: 0 }, to: { opacity: 1 } };

type FadeInProps = { children?: ReactNode; duration?: number; style?: StyleProp<ViewStyle> };

/** Fades in when it mounts. A keyframe animation runs no JavaScript per frame. */
export function FadeIn({ children, duration = durationMs.enter, style }: FadeInProps) {
  const animation = !useReducedMotion() && {
    animationName: KEYFRAMES,
    animationDuration: duration,
    animationTimingFunction: 'ease-out' as const,
  };

  return <Animated.View style={[style, animation]}>{children}</Animated.View>;
}
