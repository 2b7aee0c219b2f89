import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Rail } from '@/components/ui/rail';
import { Touchable } from '@/components/ui/touchable';
import { spacing, type ColorName, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/theme-context';
import { useHasLargeText } from '@/hooks/use-has-large-text';

type ListItemProps = Pick<PressableProps, 'role' | 'aria-label' | 'aria-checked'> & {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** The line limit of the title and of the subtitle. */
  numberOfLines?: number;
  leading?: ReactNode;
  /** Must not contain a control when `onPress` is set. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
};

export function ListItem({
  title,
  titleColor,
  subtitle,
  numberOfLines,
  leading,
  trailing,
  hasChevron = false,
  isSelected = false,
  isDisabled,
  onPress,
  ...accessibilityProps
}: ListItemProps) {
  const styles = useStyles(createStyles);
  const hasLargeText = useHasLargeText();
  const style = [styles.item, isSelected && styles.selected];

  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.titles, hasLargeText && styles.wideTitles]}>
          <AppText variant="paragraphBold" color={titleColor} numberOfLines={numberOfLines}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="small" color="textSecondary" numberOfLines={numberOfLines}>
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} color="textTertiary" />}
      {isSelected && <Rail tone="primary" />}
    </>
  );

  if (!onPress)
    return (
      <View {...accessibilityProps} style={style}>
        {content}
      </View>
    );

  return (
    <Touchable
      {...accessibilityProps}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const createStyles = ({ tones }: Theme) =>
  StyleSheet.create({
    item: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
    },
    selected: { backgroundColor: tones.primary.tint },
    body: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.md,
      rowGap: spacing.xs,
    },
    titles: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
    // Moves a trailing badge or button to its own line.
    wideTitles: { flexBasis: 200 },
  });
