import { useMemo, useState } from 'react';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import {
  assignField,
  assignFormat,
  detectColumns,
  hasNameColumn,
  type RosterColumn,
} from '@/lib/csv/roster-columns';
import type { ColumnFormat, RosterField } from '@/lib/csv/roster-fields';
import { buildPreviewRows, type PreviewRow, type RowEdits } from '@/lib/csv/roster-preview';
import { parseRosterRows } from '@/lib/csv/roster-rows';
import type { RosterTable } from '@/lib/csv/roster-table';
import { listExistingAthletes } from '@/lib/database/roster-import';

export type RosterPreview = {
  columns: RosterColumn[];
  /** Null until the existing athletes have loaded. */
  rows: PreviewRow[] | null;
  isError: boolean;
  /** False while a column has an unanswered question or no column holds the names. */
  areColumnsSettled: boolean;
  hasEnteredMass: boolean;
  reload(): void;
  setField(columnIndex: number, field: RosterField | null): void;
  setFormat(columnIndex: number, format: ColumnFormat): void;
  editRow(rowNumber: number, edit: RowEdits[number]): void;
};

/** The state belongs to one `table`, so remount the caller when it changes. */
export function useRosterPreview(table: RosterTable): RosterPreview {
  const [columns, setColumns] = useState(() => detectColumns(table));
  const [edits, setEdits] = useState<RowEdits>({});
  const {
    data: existingAthletes,
    isError,
    refetch,
  } = useDatabaseQuery(['existing-athletes'], listExistingAthletes);
  const parsedRows = useMemo(() => parseRosterRows(table, columns), [table, columns]);
  const rows = useMemo(
    () => (existingAthletes ? buildPreviewRows(parsedRows, existingAthletes, edits) : null),
    [parsedRows, existingAthletes, edits],
  );

  return {
    columns,
    rows,
    isError,
    areColumnsSettled: hasNameColumn(columns) && columns.every(({ question }) => !question),
    hasEnteredMass: Object.values(edits).some(({ massKg }) => massKg !== undefined),
    reload: () => void refetch(),
    setField: (columnIndex, field) => setColumns(assignField(table, columns, columnIndex, field)),
    setFormat: (columnIndex, format) => setColumns(assignFormat(columns, columnIndex, format)),
    editRow: (rowNumber, edit) =>
      setEdits((current) => ({ ...current, [rowNumber]: { ...current[rowNumber], ...edit } })),
  };
}
