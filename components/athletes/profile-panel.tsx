import { StyleSheet } from 'react-native';

import { AthleteNotes } from '@/components/athletes/athlete-notes';
import { AppText, MeasureRow, Panel, Separator, type Measure } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { listIndicatorValues } from '@/lib/athletes/progress-charts';
import type { TrendPoint } from '@/lib/charts/trend';
import type { AthleteProgress } from '@/lib/database/athlete-progress';
import type { Formatter } from '@/lib/format/formatter';
import { formatProfileLine } from '@/lib/format/profile';
import { GESTURE_NAMES, type SmartGesture } from '@/lib/gestures';
import type { Athlete } from '@/lib/records';

type ProfilePanelProps = { athlete: Athlete; progress: AthleteProgress; isWide: boolean };

/** The profile, the latest results and the notes. */
export function ProfilePanel({ athlete, progress, isWide }: ProfilePanelProps) {
  const formatter = useFormatter();

  return (
    <Panel isPadded={false}>
      <AppText variant="small" color="textSecondary" align="center" style={styles.profile}>
        {formatProfileLine(athlete, formatter)}
      </AppText>
      <Separator />
      <MeasureRow measures={listLatestMeasures(progress, formatter, isWide)} />
      {athlete.notes !== null && (
        <>
          <Separator />
          <AthleteNotes notes={athlete.notes} />
        </>
      )}
    </Panel>
  );
}

function getLatestValue(points: TrendPoint[] = []): number | null {
  return points.at(-1)?.value ?? null;
}

function listLatestMeasures(
  progress: AthleteProgress,
  formatter: Formatter,
  isWide: boolean,
): Measure[] {
  function getHeightMeasure(gesture: SmartGesture): Measure {
    const heightCm = getLatestValue(progress.heights[gesture]);
    return {
      label: GESTURE_NAMES[gesture],
      value: formatter.formatHeight(heightCm),
      unit: heightCm === null ? undefined : formatter.heightUnit,
    };
  }

  const q = {
    label: 'Q index',
    value: formatter.formatRatio(getLatestValue(progress.q[0]?.points)),
  };
  if (isWide) return [getHeightMeasure('CMJ'), getHeightMeasure('SJ'), getHeightMeasure('ABK'), q];

  const symmetryPct = getLatestValue(listIndicatorValues(progress, 'symmetry'));
  const symmetry = {
    label: 'Symmetry',
    value: formatter.formatIndicator(symmetryPct),
    unit: symmetryPct === null ? undefined : '%',
  };
  return [getHeightMeasure('CMJ'), q, symmetry];
}

const styles = StyleSheet.create({
  profile: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
