import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui';
import { size, spacing, type TextVariant } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';

/** Height, flight, contact, energy and Q, in proportion to their longest values. */
const COLUMN_WEIGHTS = [1, 0.95, 1.1, 1.15, 0.95];
const MIN_REGULAR_WINDOW_WIDTH = 360;
/** Seven columns cannot wrap, so their text grows only this much. */
const MAX_FONT_SCALE = 1.3;

type TrialCellsProps = {
  /** The trial number, or a word such as "Mean". */
  leading: string;
  /** Height, flight, contact, energy and Q. */
  values: readonly string[];
  trailing?: ReactNode;
  isHeader?: boolean;
  /** Read by screen readers instead of the bare numbers. */
  'aria-label'?: string;
};

export function TrialCells({
  leading,
  values,
  trailing,
  isHeader = false,
  'aria-label': accessibleName,
}: TrialCellsProps) {
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  const variant: TextVariant = isHeader ? 'footnote' : 'numberSmall';

  return (
    <View style={styles.row}>
      <View accessible role="group" aria-label={accessibleName} style={styles.cells}>
        <LeadingCell text={leading} />
        {values.map((value, index) => (
          <AppText
            key={index}
            variant={variant}
            color={isHeader ? 'textTertiary' : 'textPrimary'}
            align="right"
            numberOfLines={isHeader ? 2 : 1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[
              { flex: COLUMN_WEIGHTS[index] },
              isNarrow && (isHeader ? styles.narrowHeader : styles.narrowValue),
            ]}
          >
            {value}
          </AppText>
        ))}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

export function LeadingCell({ text }: { text: string }) {
  return (
    <AppText
      variant="footnote"
      color="textTertiary"
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.leading}
    >
      {text}
    </AppText>
  );
}

export function TrialTableHeader() {
  const { heightUnit } = useFormatter();
  const titles = [`Height\n${heightUnit}`, 'Flight\nms', 'Contact\nms', 'Energy\nJ', 'Q\nindex'];
  return <TrialCells isHeader leading="#" values={titles} />;
}

const styles = StyleSheet.create({
  row: { minHeight: size.touchTarget, flexDirection: 'row', alignItems: 'center' },
  cells: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  leading: { width: 36, marginLeft: spacing.xs / 2 },
  narrowHeader: { letterSpacing: -0.5 },
  narrowValue: { fontSize: 14 },
  trailing: { width: size.touchTarget },
});
