import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartPanel } from '@/components/charts/chart-panel';
import { ChipRow, ChoiceChip } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { buildProgressCharts } from '@/lib/athletes/progress-charts';
import type { AthleteProgress } from '@/lib/database/athlete-progress';

type ProgressChartsProps = { progress: AthleteProgress; screenMargin: number };

export function ProgressCharts({ progress, screenMargin }: ProgressChartsProps) {
  const charts = useMemo(() => buildProgressCharts(progress), [progress]);
  const [requestedKeys, setRequestedKeys] = useState<string[]>([]);
  // The chart requested last comes first, directly under its chip.
  const requestedCharts = requestedKeys.flatMap(
    (key) => charts.optional.find((chart) => chart.key === key) ?? [],
  );

  function toggleChart(key: string) {
    setRequestedKeys((keys) =>
      keys.includes(key) ? keys.filter((other) => other !== key) : [key, ...keys],
    );
  }

  return (
    <>
      <View style={styles.grid}>
        <ChartPanel
          chart={charts.cmj}
          emptyMessage="No CMJ yet. Each completed session with a CMJ adds a point."
        />
        <ChartPanel
          chart={charts.q}
          emptyMessage="No Q index yet. It needs a contact time, so record repeated jumps or a drop jump in a Manual session."
        />
      </View>
      {charts.optional.length > 0 && (
        <ChipRow screenMargin={screenMargin}>
          {charts.optional.map(({ key, title, subtitle }) => (
            <ChoiceChip
              key={key}
              role="checkbox"
              label={subtitle === undefined ? title : `${title} · ${subtitle}`}
              icon={requestedKeys.includes(key) ? 'checkmark' : 'add'}
              isSelected={requestedKeys.includes(key)}
              onPress={() => toggleChart(key)}
            />
          ))}
        </ChipRow>
      )}
      {requestedCharts.length > 0 && (
        <View style={styles.grid}>
          {requestedCharts.map((chart) => (
            <ChartPanel key={chart.key} chart={chart} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
