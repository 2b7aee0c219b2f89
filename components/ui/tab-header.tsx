import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { CompactText } from '@/components/ui/compact-text';
import { radius, size, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/theme-context';

type TabHeaderProps = { title: string; subtitle?: string; actions?: ReactNode };

export function TabHeader({ title, subtitle, actions }: TabHeaderProps) {
  const styles = useStyles(createStyles);

  return (
    <CompactText>
      <View style={styles.header}>
        <View style={styles.rail} />
        <View style={styles.titles}>
          <AppText variant="heading1" role="heading">
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="small" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
        {actions}
      </View>
    </CompactText>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingTop: spacing.sm,
      paddingBottom: spacing.lg,
    },
    rail: {
      alignSelf: 'stretch',
      width: size.rail,
      borderRadius: radius.bar,
      backgroundColor: colors.primary,
    },
    titles: { flex: 1, paddingLeft: spacing.xs },
  });
