import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartLegend } from '@/components/charts/chart-legend';
import { PointStepper } from '@/components/charts/point-stepper';
import { RangeBadge } from '@/components/charts/range-badge';
import { TrendChart } from '@/components/charts/trend-chart';
import { BandBadge } from '@/components/results/band-badge';
import { AppText, Panel } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import type { Chart } from '@/lib/charts/chart';

type ChartPanelProps = { chart: Chart; emptyMessage?: string };

export const ChartPanel = memo(function ChartPanel({ chart, emptyMessage }: ChartPanelProps) {
  const navigation = useNavigation();
  const chartHeight = useLayout() === 'phone' ? 124 : 164;
  const [selectedSessionId, setSelectedSessionId] = useState<string | null>(null);
  const { title, subtitle, series, reference } = chart;
  const hasPoints = series.some(({ points }) => points.length > 0);

  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <AppText variant="paragraphBold" role="heading" numberOfLines={2} style={styles.title}>
          {title}
          {subtitle !== undefined && (
            <AppText variant="small" color="textTertiary">{`  ${subtitle}`}</AppText>
          )}
        </AppText>
        {hasPoints && reference.kind === 'range' && (
          <RangeBadge status={reference.comparison?.status ?? null} />
        )}
        {reference.kind === 'band' && <BandBadge band={reference.band} />}
      </View>
      {hasPoints ? (
        <>
          <ChartLegend chart={chart} />
          <TrendChart
            chart={chart}
            height={chartHeight}
            selectedSessionId={selectedSessionId}
            onSelectSession={setSelectedSessionId}
          />
        </>
      ) : (
        <AppText variant="small" color="textSecondary">
          {emptyMessage}
        </AppText>
      )}
      {selectedSessionId !== null && (
        <PointStepper
          chart={chart}
          sessionId={selectedSessionId}
          onSelectSession={setSelectedSessionId}
          onOpenSession={(sessionId) => navigation.navigate('SessionResult', { sessionId })}
        />
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  // The basis puts two panels side by side in a wrapping row that is wide enough.
  panel: { flexGrow: 1, flexShrink: 1, flexBasis: 300, gap: spacing.xs },
  header: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
