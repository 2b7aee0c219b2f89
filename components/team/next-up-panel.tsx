import { StyleSheet, View } from 'react-native';

import { AppText, Avatar, MeasureValue, Panel } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import type { Standing } from '@/lib/team/standings';

export function NextUpPanel({ standing: { name, baselineCm } }: { standing: Standing }) {
  const formatter = useFormatter();

  return (
    <Panel accessible rail="primary" isPadded={false} style={styles.panel}>
      <Avatar name={name} />
      <View style={styles.titles}>
        <AppText variant="overline" color="primary">
          Next up
        </AppText>
        <AppText variant="heading2" numberOfLines={2}>
          {name}
        </AppText>
      </View>
      {baselineCm !== null && (
        <View style={styles.baseline}>
          <AppText variant="footnote" color="textTertiary">
            Baseline
          </AppText>
          <MeasureValue
            variant="numberSmall"
            value={formatter.formatHeight(baselineCm)}
            unit={formatter.heightUnit}
          />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  titles: { flex: 1 },
  baseline: { alignItems: 'flex-end' },
});
