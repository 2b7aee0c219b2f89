import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { radius, size, spacing, type Theme } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { useStyles } from '@/context/theme-context';

type ChoiceChipProps = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  count?: number;
  icon?: IconName;
  /** `radio` for one of several, `checkbox` for a toggle, `button` for a suggestion. */
  role?: 'radio' | 'checkbox' | 'button';
  isDisabled?: boolean;
};

export function ChoiceChip({
  label,
  onPress,
  isSelected = false,
  count,
  icon,
  role = 'radio',
  isDisabled,
}: ChoiceChipProps) {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  const color = isSelected ? 'textPrimary' : 'textSecondary';

  function selectChip() {
    haptics.play('selection');
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={count === undefined ? label : `${label} ${count}`}
      aria-checked={role === 'button' ? undefined : isSelected}
      isDisabled={isDisabled}
      onPress={selectChip}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="smallBold" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="smallBold" color={isSelected ? 'primary' : 'textTertiary'}>
          {count}
        </AppText>
      )}
    </Touchable>
  );
}

type ChipRowProps = { children: ReactNode; screenMargin?: number };

/** One line of chips that scrolls sideways through the screen margins. */
export function ChipRow({ children, screenMargin = spacing.lg }: ChipRowProps) {
  const styles = useStyles(createStyles);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, { marginHorizontal: -screenMargin }]}
      contentContainerStyle={{ gap: spacing.sm, paddingHorizontal: screenMargin }}
    >
      {children}
    </ScrollView>
  );
}

const createStyles = ({ colors, tones }: Theme) =>
  StyleSheet.create({
    chip: {
      minHeight: size.touchTarget,
      minWidth: size.touchTarget,
      maxWidth: 280,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 14,
      borderRadius: radius.full,
      borderWidth: size.edge,
      borderColor: colors.separator,
      backgroundColor: colors.panel,
    },
    selected: { borderColor: colors.primary, backgroundColor: tones.primary.tint },
    label: { flexShrink: 1 },
    row: { flexGrow: 0, flexShrink: 0 },
  });
