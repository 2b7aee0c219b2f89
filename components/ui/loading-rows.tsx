import { StyleSheet, View } from 'react-native';

import { radius, size, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/theme-context';

type LoadingRowsProps = { rowCount?: number; rowHeight?: number };

export function LoadingRows({ rowCount = 4, rowHeight = 68 }: LoadingRowsProps) {
  const styles = useStyles(createStyles);

  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, { height: rowHeight }]}>
          <View style={[styles.line, styles.titleLine]} />
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    rows: { gap: spacing.sm },
    line: {
      width: '28%',
      height: spacing.sm,
      borderRadius: radius.bar,
      backgroundColor: colors.separator,
    },
    titleLine: { width: '48%' },
    row: {
      gap: spacing.sm,
      padding: spacing.lg,
      borderRadius: radius.panel,
      borderWidth: size.edge,
      borderColor: colors.separator,
      backgroundColor: colors.panel,
    },
  });
