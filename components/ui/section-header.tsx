import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { spacing } from '@/constants/theme';

type SectionHeaderProps = {
  title: string;
  detail?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function SectionHeader({ title, detail, trailing, style }: SectionHeaderProps) {
  return (
    <View style={[styles.header, style]}>
      <AppText variant="overline" color="textTertiary" role="heading" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="footnote" color="textTertiary">
          {detail}
        </AppText>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the header closer to its own section than to the previous one.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
