import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { MeasureValue } from '@/components/ui/measure-value';
import { Separator } from '@/components/ui/separator';
import { spacing, type ColorName } from '@/constants/theme';

export type Measure = { label: string; value: string; unit?: string; color?: ColorName };

type MeasureRowProps = { measures: readonly Measure[] };

/** Two to four equal cells, for a `Panel` without padding. */
export function MeasureRow({ measures }: MeasureRowProps) {
  return (
    <View style={styles.row}>
      {measures.map(({ label, ...valueProps }, index) => (
        <Fragment key={label}>
          {index > 0 && <Separator isVertical />}
          <View accessible style={styles.cell}>
            <MeasureValue {...valueProps} />
            <AppText variant="overline" color="textTertiary" align="center">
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
});
