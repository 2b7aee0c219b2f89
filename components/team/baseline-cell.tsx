import { StyleSheet, View } from 'react-native';

import { BaselineChart } from '@/components/team/baseline-chart';
import { AppText } from '@/components/ui';
import type { ColorName } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useLayout } from '@/hooks/use-layout';
import { MISSING_VALUE } from '@/lib/format/formatter';
import type { AthleteResult } from '@/lib/team/ranking';

const CHANGE_WIDTH = 50;
const CELL_WIDTHS = { phone: 116, centered: 220, split: 400 } as const;

export function BaselineHeading() {
  const { width, hasChart } = useCellLayout();
  return (
    <AppText variant="footnote" color="textTertiary" align="right" style={{ minWidth: width }}>
      {hasChart ? 'vs own baseline, %' : '± %'}
    </AppText>
  );
}

type BaselineCellProps = { result: AthleteResult; color?: ColorName };

/** The change against the athlete's own baseline, as a chart and a number. */
export function BaselineCell({ result, color = 'textSecondary' }: BaselineCellProps) {
  const formatter = useFormatter();
  const { width, hasChart } = useCellLayout();
  const { value, comparison } = result;

  if (!comparison) {
    return (
      <AppText variant="footnote" color="textTertiary" align="right" style={{ minWidth: width }}>
        {value !== null && hasChart ? 'No baseline yet' : MISSING_VALUE}
      </AppText>
    );
  }
  return (
    <View style={[styles.cell, { minWidth: width }]}>
      {hasChart && (
        <View style={{ width: width - CHANGE_WIDTH }}>
          <BaselineChart comparison={comparison} />
        </View>
      )}
      <AppText
        variant="numberSmall"
        color={color}
        align="right"
        maxFontSizeMultiplier={1.3}
        style={styles.change}
      >
        {formatter.formatChange(comparison.changePct)}
      </AppText>
    </View>
  );
}

function useCellLayout(): { width: number; hasChart: boolean } {
  const layout = useLayout();
  const hasChart = !useIsCompact();
  return { hasChart, width: hasChart ? CELL_WIDTHS[layout] : CHANGE_WIDTH };
}

const styles = StyleSheet.create({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
  },
  change: { flexGrow: 1 },
});
