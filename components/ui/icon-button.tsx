import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { radius, size, type ColorName, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/theme-context';

type IconButtonProps = {
  icon: IconName;
  /** The name that screen readers announce. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'filled' | 'outlined';
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'filled' ? 'onPrimary' : 'textPrimary',
  iconSize = 24,
  isDisabled,
  style,
}: IconButtonProps) {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      minWidth: size.touchTarget,
      minHeight: size.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.control,
    },
    filled: { backgroundColor: colors.primaryFill },
    outlined: {
      backgroundColor: colors.panel,
      borderWidth: size.edge,
      borderColor: colors.outline,
    },
  });
