import { StyleSheet, View } from 'react-native';

import { RANGE_STATUS_APPEARANCE } from '@/components/charts/range-badge';
import { BaselineCell, BaselineHeading } from '@/components/team/baseline-cell';
import { AppText, Icon, PanelRow, Rail, Touchable } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import { useFormatter } from '@/hooks/use-formatter';
import type { Formatter } from '@/lib/format/formatter';
import { RANGE_STATUS_LABELS } from '@/lib/metrics/normal-range';
import {
  formatResult,
  formatResultWithUnit,
  isReactiveMeasure,
  MEASURE_NAMES,
  type Ranked,
  type RankingMeasure,
} from '@/lib/team/ranking';

const MAX_NUMBER_SCALE = 1.3;

export function RankingHeading({ measure }: { measure: RankingMeasure }) {
  const { heightUnit } = useFormatter();
  const unit = isReactiveMeasure(measure) ? '' : `, ${heightUnit}`;
  const textProps = { variant: 'footnote', color: 'textTertiary' } as const;

  return (
    <PanelRow isFirst isLast={false} style={styles.heading}>
      <AppText {...textProps} style={styles.athlete}>
        Athlete
      </AppText>
      <AppText {...textProps}>{`${MEASURE_NAMES[measure]}${unit}`}</AppText>
      <BaselineHeading />
    </PanelRow>
  );
}

type RankingRowProps = {
  measure: RankingMeasure;
  result: Ranked;
  isLast: boolean;
  onPress?: () => void;
};

export function RankingRow({ result, measure, isLast, onPress }: RankingRowProps) {
  const formatter = useFormatter();
  const { tones } = useTheme();
  const { rank, name, value, comparison, caption } = result;
  const outlier =
    comparison && comparison.status !== 'within'
      ? {
          ...RANGE_STATUS_APPEARANCE[comparison.status],
          label: RANGE_STATUS_LABELS[comparison.status],
        }
      : null;
  const outlierColor = outlier ? tones[outlier.tone].text : undefined;

  const props = {
    'aria-label': formatRowLabel(result, measure, formatter),
    style: styles.row,
    children: (
      <>
        <AppText
          variant="numberSmall"
          color="textTertiary"
          maxFontSizeMultiplier={MAX_NUMBER_SCALE}
          style={styles.rank}
        >
          {rank}
        </AppText>
        <View style={styles.athlete}>
          <AppText variant="paragraphBold" numberOfLines={2}>
            {name}
          </AppText>
          <View style={styles.captions}>
            {outlier && (
              <AppText variant="footnote" color={outlierColor}>
                <Icon name={outlier.icon} size={12} color={outlierColor} /> {outlier.label}
              </AppText>
            )}
            <AppText variant="footnote" color="textTertiary">
              {caption}
            </AppText>
          </View>
        </View>
        <AppText
          variant="numberLarge"
          color={value === null ? 'textTertiary' : 'textPrimary'}
          maxFontSizeMultiplier={MAX_NUMBER_SCALE}
        >
          {formatResult(measure, value, formatter)}
        </AppText>
        <BaselineCell result={result} color={outlierColor} />
        {outlier && <Rail tone={outlier.tone} />}
      </>
    ),
  };

  return (
    <PanelRow isFirst={false} isLast={isLast}>
      {onPress ? (
        <Touchable {...props} onPress={onPress} />
      ) : (
        <View {...props} accessible role="group" />
      )}
    </PanelRow>
  );
}

function formatRowLabel(result: Ranked, measure: RankingMeasure, formatter: Formatter): string {
  const { rank, name, value, comparison, caption } = result;
  if (value === null) return `${name}, ${caption}`;
  const status = comparison
    ? `${RANGE_STATUS_LABELS[comparison.status]}, ${formatter.formatChange(comparison.changePct)} %`
    : 'No baseline yet';
  const valueText = formatResultWithUnit(measure, value, formatter);
  return `${name}, rank ${rank}, ${valueText}, ${status}, ${caption}`;
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  rank: { minWidth: 20 },
  athlete: { flex: 1 },
  captions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
