import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderTitles } from '@/components/ui/header-titles';
import { IconButton } from '@/components/ui/icon-button';
import { spacing } from '@/constants/theme';

type StackHeaderProps = {
  title: string;
  subtitle?: string;
  onBack: () => void;
  /** Shows a Close cross instead of the Back chevron. */
  isModal?: boolean;
  actions?: ReactNode;
};

export function StackHeader({
  title,
  subtitle,
  onBack,
  isModal = false,
  actions,
}: StackHeaderProps) {
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? 'Close' : 'Back'}
        onPress={onBack}
        style={styles.back}
      />
      <View style={styles.titles}>
        <HeaderTitles title={title} subtitle={subtitle} />
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  back: { marginLeft: -spacing.md },
  titles: { flex: 1, paddingRight: spacing.sm },
});
