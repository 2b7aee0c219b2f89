import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColumnSheet } from '@/components/roster-import/column-sheet';
import { AppText, Icon, SectionHeader, Touchable } from '@/components/ui';
import { radius, size, spacing, type ColorName, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/theme-context';
import type { RosterPreview } from '@/hooks/roster-import/use-roster-preview';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { getColumnTitle, type RosterColumn } from '@/lib/csv/roster-columns';
import { FIELD_LABELS, type ColumnFormat } from '@/lib/csv/roster-fields';
import { joinDetails } from '@/lib/format/text';

const SHORT_FORMAT_LABELS: Record<ColumnFormat, string | null> = {
  kg: 'kg',
  lb: 'lb',
  st: 'st',
  cm: 'cm',
  m: 'm',
  in: 'in',
  dayFirst: 'd/m/y',
  monthFirst: 'm/d/y',
  yearFirst: 'y/m/d',
  mIsMale: null,
  mIsFemale: 'M is mujer',
};

type ColumnSectionProps = { preview: RosterPreview };

export function ColumnSection({ preview }: ColumnSectionProps) {
  const styles = useStyles(createStyles);
  const hasLargeText = useHasLargeText();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const { columns } = preview;
  const openColumn = columns.find(({ index }) => index === openIndex);
  const readCount = columns.filter(({ field }) => field !== null).length;

  return (
    <>
      <SectionHeader title="Columns" detail={`${readCount} of ${columns.length} read`} />
      <View style={styles.tiles}>
        {columns.map((column) => (
          <Touchable
            key={column.index}
            aria-label={`${getColumnTitle(column)}: ${describeReading(column)}`}
            onPress={() => setOpenIndex(column.index)}
            style={[
              styles.tile,
              hasLargeText && styles.fullWidthTile,
              column.field === null && styles.ignoredTile,
            ]}
          >
            <View style={styles.texts}>
              <AppText variant="footnote" color="textTertiary" numberOfLines={1}>
                {column.header || column.example}
              </AppText>
              <AppText variant="smallBold" color={getReadingColor(column)}>
                {describeReading(column)}
              </AppText>
            </View>
            <Icon name="chevron-down" size={14} color="textTertiary" />
          </Touchable>
        ))}
      </View>
      {openColumn && (
        <ColumnSheet
          column={openColumn}
          onChangeField={(field) => preview.setField(openColumn.index, field)}
          onChangeFormat={(format) => preview.setFormat(openColumn.index, format)}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}

function describeReading({ field, format }: RosterColumn): string {
  if (field === null) return 'Not imported';
  return joinDetails([FIELD_LABELS[field], format && SHORT_FORMAT_LABELS[format]]);
}

function getReadingColor({ field, question }: RosterColumn): ColorName {
  if (question) return 'caution';
  return field === null ? 'textTertiary' : 'textPrimary';
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tile: {
      flexGrow: 1,
      flexBasis: '40%',
      minHeight: size.field,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.xs,
      paddingHorizontal: spacing.md,
      borderRadius: radius.control,
      borderWidth: size.edge,
      borderColor: colors.separator,
      backgroundColor: colors.panel,
    },
    fullWidthTile: { flexBasis: '100%' },
    ignoredTile: {
      borderStyle: 'dashed',
      borderColor: colors.outline,
      backgroundColor: colors.transparent,
    },
    texts: { flex: 1 },
  });
