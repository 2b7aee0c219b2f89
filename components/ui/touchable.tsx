import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { opacity } from '@/constants/theme';

type TouchableProps = Omit<PressableProps, 'style' | 'disabled'> & {
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a button with pressed and disabled states. */
export function Touchable({ isDisabled = false, style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
