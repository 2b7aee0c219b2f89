import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Separator } from '@/components/ui';
import { fontFamily, size, spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/use-has-large-text';

export type StatisticsRow = {
  key: string;
  name: string;
  /** Rendered below the name. */
  detail?: ReactNode;
  values: readonly string[];
};

type StatisticsTableProps = {
  nameHeading: string;
  valueHeadings: readonly string[];
  rows: readonly StatisticsRow[];
  /** The index of the value column that leads the table. */
  emphasizedIndex?: number;
  /** Larger names and leading values, for the main table of a screen. */
  isProminent?: boolean;
};

/** Named rows of three numbers, for a `Panel` without padding. With large text, a name has its own line. */
export function StatisticsTable({
  nameHeading,
  valueHeadings,
  rows,
  emphasizedIndex = 0,
  isProminent = false,
}: StatisticsTableProps) {
  const isStacked = useHasLargeText();

  return (
    <>
      <View aria-hidden style={styles.header}>
        {!isStacked && (
          <AppText variant="footnote" color="textTertiary" style={styles.name}>
            {nameHeading}
          </AppText>
        )}
        {valueHeadings.map((heading) => (
          <AppText
            key={heading}
            variant="footnote"
            color="textTertiary"
            align="right"
            style={styles.value}
          >
            {heading}
          </AppText>
        ))}
      </View>
      {rows.map(({ key, name, detail, values }) => (
        <View key={key}>
          <Separator />
          <View
            accessible
            role="group"
            aria-label={describeRow(name, valueHeadings, values)}
            style={[styles.row, isStacked && styles.stackedRow]}
          >
            <View style={isStacked ? styles.stackedName : styles.name}>
              <AppText variant={isProminent ? 'paragraphBold' : 'smallBold'}>{name}</AppText>
              {detail}
            </View>
            {values.map((value, index) => (
              <AppText
                key={valueHeadings[index]}
                variant="numberSmall"
                color={index === emphasizedIndex ? 'textPrimary' : 'textSecondary'}
                align="right"
                numberOfLines={1}
                adjustsFontSizeToFit
                style={[
                  styles.value,
                  index === emphasizedIndex && styles.emphasized,
                  index === emphasizedIndex && isProminent && styles.prominent,
                ]}
              >
                {value}
              </AppText>
            ))}
          </View>
        </View>
      ))}
    </>
  );
}

function describeRow(name: string, headings: readonly string[], values: readonly string[]): string {
  return `${name}: ${values.map((value, index) => `${headings[index]} ${value}`).join(', ')}`;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  name: { flex: 2, gap: spacing.sm },
  stackedRow: { flexWrap: 'wrap', rowGap: spacing.sm },
  stackedName: { width: '100%', gap: spacing.sm },
  value: { flex: 1, minWidth: 55 },
  prominent: { fontSize: 19, lineHeight: 24 },
  emphasized: { fontFamily: fontFamily.monoSemiBold },
});
