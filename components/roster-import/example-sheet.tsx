import { StyleSheet, View } from 'react-native';

import { AppText, Panel } from '@/components/ui';
import { size, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/theme-context';

const ROWS = [
  ['Name', 'Mass', 'Born', 'Team'],
  ['Inés Núñez', '68.5', '14/03/03', 'Seniors'],
  ['Idris Bello', '180 lb', '25/01/99', 'Seniors'],
  ['Zoë Müller', '54.2', '30/11/08', 'U17'],
];
const COLUMN_WEIGHTS = [1.4, 0.9, 1.2, 1];

/** An illustration of a spreadsheet that imports as it is. */
export function ExampleSheet() {
  const styles = useStyles(createStyles);

  return (
    <Panel
      accessible
      role="img"
      aria-label="A spreadsheet with the columns Name, Mass, Born and Team"
      isPadded={false}
    >
      {ROWS.map((cells, rowIndex) => (
        <View
          key={rowIndex}
          aria-hidden
          style={[styles.row, rowIndex === 0 ? styles.header : styles.body]}
        >
          {cells.map((cell, columnIndex) => (
            <View
              key={columnIndex}
              style={[
                styles.cell,
                columnIndex > 0 && styles.innerCell,
                { flex: COLUMN_WEIGHTS[columnIndex] },
              ]}
            >
              <AppText
                variant="footnote"
                color={rowIndex === 0 ? 'primary' : 'textSecondary'}
                numberOfLines={1}
                allowFontScaling={false}
              >
                {cell}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </Panel>
  );
}

const createStyles = ({ colors, tones }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row' },
    header: { backgroundColor: tones.primary.tint },
    body: { borderTopWidth: size.edge, borderColor: colors.separator },
    cell: { paddingVertical: spacing.md, paddingLeft: spacing.md },
    innerCell: { borderLeftWidth: size.edge, borderColor: colors.separator },
  });
