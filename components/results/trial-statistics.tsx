import { StyleSheet } from 'react-native';

import { TrialCells } from '@/components/recording/trial-cells';
import { PanelRow } from '@/components/ui';
import type { Theme } from '@/constants/theme';
import { useStyles } from '@/context/theme-context';
import { useFormatter } from '@/hooks/use-formatter';
import { formatMeasureSummary } from '@/lib/format/measures';
import { summarizeMeasure } from '@/lib/metrics/summary';
import type { Trial } from '@/lib/records';

/** In the column order of `TrialCells`. */
const COLUMNS = [
  { measure: 'heightCm', name: 'height' },
  { measure: 'flightMs', name: 'flight' },
  { measure: 'contactMs', name: 'contact' },
  { measure: 'energyJ', name: 'energy' },
  { measure: 'q', name: 'Q' },
] as const;

const STATISTICS = [
  { label: 'Mean', index: 0 },
  { label: 'Best', index: 1 },
  { label: 'CV %', index: 2 },
] as const;

type TrialStatisticsProps = { groupName: string; trials: readonly Trial[] };

/** The last rows of a gesture's trial table. */
export function TrialStatistics({ groupName, trials }: TrialStatisticsProps) {
  const styles = useStyles(createStyles);
  const formatter = useFormatter();
  const columns = COLUMNS.map(({ measure, name }) => ({
    name,
    values: formatMeasureSummary(measure, summarizeMeasure(trials, measure), formatter),
  }));

  return (
    <PanelRow isFirst={false} isLast style={styles.rows}>
      {STATISTICS.map(({ label, index }) => (
        <TrialCells
          key={label}
          aria-label={`${label} of ${groupName}: ${columns.map(({ name, values }) => `${name} ${values[index]}`).join(', ')}`}
          leading={label}
          values={columns.map(({ values }) => values[index])}
        />
      ))}
    </PanelRow>
  );
}

const createStyles = ({ tones }: Theme) =>
  StyleSheet.create({ rows: { backgroundColor: tones.primary.tint } });
