import { StyleSheet, View } from 'react-native';

import { radius, size, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/theme-context';

type LoadingRowsProps = { rowCount?: number; rowHeight?: number };

export function LoadingRows({ rowCount = 4, rowHeight = 68 }: LoadingRowsProps) {
  const styles = useStyles(createStyles);

  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, { height: rowHeight }]} />
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    rows: { gap: spacing.sm },
    row: {
      borderRadius: radius.panel,
      borderWidth: size.edge,
      borderColor: colors.separator,
      backgroundColor: colors.panel,
    },
  });
