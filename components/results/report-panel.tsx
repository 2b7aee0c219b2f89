import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Panel } from '@/components/ui';
import { spacing, type Tone } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/use-has-large-text';

type ReportPanelProps = {
  title: string;
  /** A smaller title, for a result that has no band. */
  isMinor?: boolean;
  rail?: Tone;
  /** Follows the title. */
  badge?: ReactNode;
  /** At the end of the title's line. */
  trailing?: ReactNode;
  children: ReactNode;
};

export function ReportPanel({
  title,
  isMinor = false,
  rail,
  badge,
  trailing,
  children,
}: ReportPanelProps) {
  const isStacked = useHasLargeText();

  return (
    <Panel role="group" aria-label={title} rail={rail} style={styles.panel}>
      <View style={isStacked ? styles.stackedHeader : styles.header}>
        <View style={[styles.titles, !isStacked && styles.inlineTitles]}>
          <AppText
            variant={isMinor ? 'paragraphBold' : 'heading2'}
            role="heading"
            style={styles.title}
          >
            {title}
          </AppText>
          {badge}
        </View>
        {trailing}
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedHeader: { gap: spacing.xs },
  inlineTitles: { flex: 1 },
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
