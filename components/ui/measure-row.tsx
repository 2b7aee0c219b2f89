import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { MeasureValue } from '@/components/ui/measure-value';
import { Separator } from '@/components/ui/separator';
import { spacing, type ColorName } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/use-has-large-text';

export type Measure = { label: string; value: string; unit?: string; color?: ColorName };

type MeasureRowProps = { measures: readonly Measure[] };

/** Two to four equal cells, for a `Panel` without padding. With large text, one line each. */
export function MeasureRow({ measures }: MeasureRowProps) {
  const isStacked = useHasLargeText();

  return (
    <View style={!isStacked && styles.row}>
      {measures.map(({ label, ...valueProps }, index) => (
        <Fragment key={label}>
          {index > 0 && <Separator isVertical={!isStacked} />}
          <View accessible style={isStacked ? styles.line : styles.cell}>
            <MeasureValue {...valueProps} />
            <AppText
              variant="overline"
              color="textTertiary"
              align={isStacked ? 'left' : 'center'}
              style={isStacked && styles.lineLabel}
            >
              {label}
            </AppText>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: 10 },
  cell: { flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: spacing.xs / 2 },
  line: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  lineLabel: { flex: 1 },
});
