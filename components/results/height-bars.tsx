import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HorizontalBar } from '@/components/results/horizontal-bar';
import { AppText, MeasureValue } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import type { HeightBar } from '@/lib/report/sections';

const LABEL_WIDTH = 44;
const VALUE_WIDTH = 66;

type HeightBarsProps = { bars: readonly HeightBar[] };

export function HeightBars({ bars }: HeightBarsProps) {
  const formatter = useFormatter();
  // Equal label and value widths give every bar the same origin and scale.
  const { fontScale } = useWindowDimensions();
  const maxHeightCm = Math.max(...bars.map((bar) => bar.heightCm));

  return (
    <View>
      {bars.map(({ label, heightCm, tone }) => (
        <View key={label} accessible style={styles.row}>
          <AppText variant="small" color="textSecondary" style={{ width: LABEL_WIDTH * fontScale }}>
            {label}
          </AppText>
          <View style={styles.track}>
            <HorizontalBar fraction={heightCm / maxHeightCm} tone={tone} thickness={10} />
          </View>
          <View style={[styles.value, { width: VALUE_WIDTH * fontScale }]}>
            <MeasureValue
              variant="numberSmall"
              value={formatter.formatHeight(heightCm)}
              unit={formatter.heightUnit}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  track: { flex: 1 },
  value: { alignItems: 'flex-end' },
});
