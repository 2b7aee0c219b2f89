import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { size, spacing, type TextVariant } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { MISSING_VALUE } from '@/lib/format/formatter';

/** Height, flight, contact, energy and Q, in proportion to their longest values. */
const COLUMN_WEIGHTS = [0.9, 0.9, 1.05, 1.25, 1];
/** Seven columns cannot wrap, so their text grows only this much. */
const MAX_FONT_SCALE = 1.1;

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
  const isNarrow = useIsNarrow();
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
            // Close to the next column, a dash would read as a minus sign.
            align={isNarrow && value === MISSING_VALUE ? 'center' : 'right'}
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
  const contact = useIsNarrow() ? 'Cont.' : 'Contact';
  const titles = [`Height\n${heightUnit}`, 'Flight\nms', `${contact}\nms`, 'Energy\nJ', 'Q\nindex'];
  return <TrialCells isHeader leading="#" values={titles} />;
}

const styles = StyleSheet.create({
  row: { minHeight: size.touchTarget, flexDirection: 'row', alignItems: 'center' },
  cells: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  leading: { width: 34, marginLeft: spacing.xs },
  narrowHeader: { letterSpacing: -0.5 },
  narrowValue: { fontSize: 14, letterSpacing: -0.8 },
  trailing: { width: size.touchTarget },
});
