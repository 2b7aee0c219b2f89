import { useContext } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IsInButtonRowContext } from '@/components/ui/button-row';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { radius, size, spacing, type ColorName, type Theme } from '@/constants/theme';
import { useStyles, useTheme } from '@/context/theme-context';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsNarrow } from '@/hooks/use-is-narrow';

type ButtonVariant = 'filled' | 'outlined' | 'text' | 'destructive';

export type ButtonAction = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isBusy?: boolean;
};

type ActionButtonProps = ButtonAction & {
  variant?: ButtonVariant;
  /** 44 pt high instead of 56. The `text` variant is always compact. */
  isCompact?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  filled: 'onPrimary',
  outlined: 'textPrimary',
  text: 'primary',
  destructive: 'critical',
};

export function ActionButton({
  label,
  onPress,
  icon,
  variant = 'filled',
  isCompact = variant === 'text',
  isBusy = false,
  isDisabled = false,
  'aria-label': accessibleName = label,
  style,
}: ActionButtonProps) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const isInRow = useContext(IsInButtonRowContext);
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrow();
  // Without their icons, the buttons of a crowded row still fit side by side.
  const showsIcon = !isBusy && !(isInRow && (hasLargeText || isNarrow));
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        isInRow && styles.inRow,
        styles[variant],
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {showsIcon && icon && <Icon name={icon} size={isCompact ? 18 : 20} color={color} />}
      <AppText
        variant={isCompact ? 'smallBold' : 'paragraphBold'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors, tones }: Theme) =>
  StyleSheet.create({
    button: {
      minHeight: size.largeButton,
      minWidth: size.touchTarget,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderRadius: radius.control,
    },
    compact: { minHeight: size.touchTarget },
    inRow: { flexGrow: 1, paddingHorizontal: spacing.sm },
    label: { flexShrink: 1 },
    filled: { backgroundColor: colors.primaryFill },
    outlined: {
      backgroundColor: colors.panel,
      borderWidth: size.edge,
      borderColor: colors.outline,
    },
    text: { paddingHorizontal: spacing.xs },
    destructive: { backgroundColor: tones.critical.tint },
  });
