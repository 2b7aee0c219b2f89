import { ChipRow, ChoiceChip } from '@/components/ui';
import type { RosterTable } from '@/lib/csv/roster-table';

type SheetChipsProps = {
  tables: RosterTable[];
  selectedTable: RosterTable;
  onSelect: (table: RosterTable) => void;
};

export function SheetChips({ tables, selectedTable, onSelect }: SheetChipsProps) {
  if (tables.length < 2) return null;

  return (
    <ChipRow screenMargin={0}>
      {tables.map((table) => (
        <ChoiceChip
          key={table.sheetName}
          icon="grid-outline"
          label={table.sheetName ?? ''}
          count={table.rows.length}
          isSelected={table === selectedTable}
          onPress={() => table !== selectedTable && onSelect(table)}
        />
      ))}
    </ChipRow>
  );
}
