import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durationMs } from '@/constants/theme';

type FadeInProps = { children?: ReactNode; duration?: number; style?: StyleProp<ViewStyle> };

/** Fades in when it mounts. `withTiming` skips the animation under Reduce Motion. */
export function FadeIn({ children, duration = durationMs.enter, style }: FadeInProps) {
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(1, { duration, easing: Easing.out(Easing.quad) }));
  }, [opacity, duration]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
