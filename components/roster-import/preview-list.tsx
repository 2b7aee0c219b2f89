import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColumnSection } from '@/components/roster-import/column-section';
import { MassSheet } from '@/components/roster-import/mass-sheet';
import { PreviewNotices } from '@/components/roster-import/preview-notices';
import { PreviewRowItem } from '@/components/roster-import/preview-row-item';
import { ChipRow, ChoiceChip, PanelRow, SectionHeader } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { RosterPreview } from '@/hooks/roster-import/use-roster-preview';
import { hasNameColumn } from '@/lib/csv/roster-columns';
import { needsFix, type PreviewRow } from '@/lib/csv/roster-preview';

const FILTERS = {
  All: () => true,
  'To fix': needsFix,
  Skipped: (row: PreviewRow) => row.status === 'skipped',
  Ready: (row: PreviewRow) => row.status === 'ready',
};

type FilterName = keyof typeof FILTERS;

type PreviewListProps = {
  preview: RosterPreview;
  rows: PreviewRow[];
  /** Rendered at the top of the list. */
  children: ReactNode;
};

export function PreviewList({ preview, rows, children }: PreviewListProps) {
  const [selectedFilter, setSelectedFilter] = useState<FilterName>('All');
  const [massRow, setMassRow] = useState<PreviewRow | null>(null);
  const hasNames = hasNameColumn(preview.columns);
  const filterName = rows.some(FILTERS[selectedFilter]) ? selectedFilter : 'All';
  const visibleRows = hasNames ? rows.filter(FILTERS[filterName]) : [];
  const rowsWithoutMass = rows.filter((row) => row.status === 'needsMass');
  const nextMassRow = massRow && rowsWithoutMass.find((row) => row.rowNumber > massRow.rowNumber);

  function saveMass(rowNumber: number, massKg: number) {
    preview.editRow(rowNumber, { massKg });
    setMassRow(nextMassRow ?? null);
  }

  const filterChips = (Object.keys(FILTERS) as FilterName[])
    .map((name) => ({ name, count: rows.filter(FILTERS[name]).length }))
    .filter(({ count }) => count > 0)
    .map(({ name, count }) => (
      <ChoiceChip
        key={name}
        label={name}
        count={count}
        isSelected={name === filterName}
        onPress={() => setSelectedFilter(name)}
      />
    ));

  return (
    <>
      <FlashList
        data={visibleRows}
        keyExtractor={(row) => String(row.rowNumber)}
        renderItem={({ item, index }) => (
          <PanelRow isFirst={index === 0} isLast={index === visibleRows.length - 1}>
            <PreviewRowItem
              row={item}
              canEditMass={preview.areColumnsSettled}
              onEditMass={() => setMassRow(item)}
              onToggleDuplicate={() =>
                preview.editRow(item.rowNumber, { importsDuplicate: item.status === 'skipped' })
              }
            />
          </PanelRow>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {children}
            <PreviewNotices
              preview={preview}
              rows={rows}
              onAddMasses={() => setMassRow(rowsWithoutMass[0] ?? null)}
            />
            <ColumnSection preview={preview} />
            {hasNames && <SectionHeader title="Athletes" />}
            {hasNames && <ChipRow screenMargin={0}>{filterChips}</ChipRow>}
          </View>
        }
        // When enabled, answering a question scrolls the next one out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
      {massRow && (
        <MassSheet
          row={massRow}
          hasNextRow={Boolean(nextMassRow)}
          onSave={(massKg) => saveMass(massRow.rowNumber, massKg)}
          onClose={() => setMassRow(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  list: { paddingBottom: spacing.lg },
});
