import { StyleSheet, View, type ViewProps } from 'react-native';

import { Rail } from '@/components/ui/rail';
import { radius, size, spacing, type Theme, type Tone } from '@/constants/theme';
import { useStyles, useTheme } from '@/context/theme-context';

type PanelProps = ViewProps & {
  rail?: Tone;
  tint?: Tone;
  /** Pass false for rows that reach the panel's edges. */
  isPadded?: boolean;
};

export function Panel({ rail, tint, isPadded = true, style, children, ...viewProps }: PanelProps) {
  const styles = useStyles(createStyles);
  const { tones } = useTheme();

  return (
    <View {...viewProps} style={[styles.panel, isPadded && styles.padded, style]}>
      {/* Over the panel's fill, because the canvas's violet would change the tint's hue. */}
      {tint && <View style={[StyleSheet.absoluteFill, { backgroundColor: tones[tint].tint }]} />}
      {children}
      {rail && <Rail tone={rail} />}
    </View>
  );
}

type PanelRowProps = ViewProps & { isFirst: boolean; isLast: boolean };

/** One row of a virtualized list. Consecutive rows look like one `Panel` with separators. */
export function PanelRow({ isFirst, isLast, style, ...viewProps }: PanelRowProps) {
  const styles = useStyles(createStyles);

  return (
    <View
      {...viewProps}
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow, style]}
    />
  );
}

const createStyles = ({ colors }: Theme) => {
  const surface = {
    backgroundColor: colors.panel,
    borderColor: colors.separator,
    borderWidth: size.edge,
    overflow: 'hidden',
  } as const;

  return StyleSheet.create({
    panel: { ...surface, borderRadius: radius.panel },
    padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    // FlashList ignores height differences of 1 pt, so only the last row may have an extra edge.
    row: { ...surface, borderBottomWidth: 0 },
    firstRow: {
      borderTopLeftRadius: radius.panel,
      borderTopRightRadius: radius.panel,
    },
    lastRow: {
      borderBottomWidth: size.edge,
      borderBottomLeftRadius: radius.panel,
      borderBottomRightRadius: radius.panel,
    },
  });
};
