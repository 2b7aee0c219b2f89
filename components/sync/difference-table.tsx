import { StyleSheet, View } from 'react-native';

import { AppText, Separator } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Difference } from '@/lib/sync/conflict-fields';

const EMPTY_VALUE = 'Not set';

export function DifferenceTable({ differences }: { differences: Difference[] }) {
  if (differences.length === 0) {
    return <AppText variant="smallBold">Both versions now have the same values.</AppText>;
  }

  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.columns}>
        <AppText variant="overline" color="textTertiary" style={styles.cell}>
          In use
        </AppText>
        <AppText variant="overline" color="caution" style={styles.cell}>
          Kept version
        </AppText>
      </View>
      {differences.map(({ label, currentValue, losingValue }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}. In use: ${currentValue ?? EMPTY_VALUE}. Kept version: ${losingValue ?? EMPTY_VALUE}.`}
          style={styles.table}
        >
          <Separator />
          <View>
            <AppText variant="footnote" color="textTertiary">
              {label}
            </AppText>
            <View style={styles.columns}>
              <ValueCell value={currentValue} />
              <ValueCell value={losingValue} />
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}

function ValueCell({ value }: { value: string | null }) {
  return (
    <AppText color={value === null ? 'textTertiary' : 'textPrimary'} style={styles.cell}>
      {value ?? EMPTY_VALUE}
    </AppText>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.sm },
  columns: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
});
