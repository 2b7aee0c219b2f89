import { foldText } from '@/lib/csv/cell-text';
import { findHeaderRow, isCompleteHeader } from '@/lib/csv/headers';
import { findUnit } from '@/lib/csv/measures';

export type TableRow = {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  cells: string[];
};

export type RosterTable = {
  /** Null for text, which has no sheets. */
  sheetName: string | null;
  /** One for each column. All are empty when the table has no header row. */
  headers: string[];
  recognizedFieldCount: number;
  rows: TableRow[];
  /** The numbers of two header rows that differ, so that no one reading fits every athlete. */
  conflictingRowNumbers: [number, number] | null;
};

const BLANK_CELL_PATTERN = /^[\s`_=*-]*$/;
const SUMMARY_LABEL_PATTERN = /^(totals?|totales|sum|suma|average|mean|promedio):?$/;
const DATE_FORMAT_PATTERN = /^[dmya]{1,4}([/.-][dmya]{1,4}){2}$/;

/** Keeps the header and the athletes; drops titles, blank rows, totals and repeated headers. */
export function buildRosterTable(sheetName: string | null, grid: string[][]): RosterTable {
  const allRows = grid
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map((cell) => cell.trim()) }))
    .filter(({ cells }) => !cells.every((cell) => BLANK_CELL_PATTERN.test(cell)));
  const headerRow = findHeaderRow(allRows.map((row) => row.cells));
  if (!headerRow) {
    const columnCount = allRows.reduce((count, row) => Math.max(count, row.cells.length), 0);
    const headers = Array<string>(columnCount).fill('');
    return {
      sheetName,
      headers,
      recognizedFieldCount: 0,
      rows: allRows,
      conflictingRowNumbers: null,
    };
  }

  const headers = allRows[headerRow.index]?.cells ?? [];
  const bodyRows = allRows.slice(headerRow.index + 1);
  const units = bodyRows[0] && isUnitRow(bodyRows[0]) ? bodyRows[0].cells : [];
  return {
    sheetName,
    headers: headers.map((header, index) => `${header} ${units[index] ?? ''}`.trim()),
    recognizedFieldCount: headerRow.fieldCount,
    rows: bodyRows
      .slice(units.length > 0 ? 1 : 0)
      .filter((row) => !isSummaryRow(row) && row.cells.join() !== headers.join()),
    conflictingRowNumbers: findConflictingHeaders(allRows),
  };
}

function findConflictingHeaders(rows: TableRow[]): RosterTable['conflictingRowNumbers'] {
  const foldHeader = ({ cells }: TableRow) => foldText(cells.join('\n'));
  const [first, ...others] = rows.filter(({ cells }) => isCompleteHeader(cells));
  if (!first) return null;
  const other = others.find((row) => foldHeader(row) !== foldHeader(first));
  return other ? [first.rowNumber, other.rowNumber] : null;
}

function isUnitRow({ cells }: TableRow): boolean {
  return cells.every((cell) => {
    const text = foldText(cell).replace(/[()[\]]/g, '');
    return BLANK_CELL_PATTERN.test(text) || findUnit(text) || DATE_FORMAT_PATTERN.test(text);
  });
}

function isSummaryRow({ cells }: TableRow): boolean {
  const [label = '', ...values] = cells.filter(Boolean);
  return (
    SUMMARY_LABEL_PATTERN.test(label.toLowerCase()) &&
    !values.some((cell) => /[a-z]{3}/i.test(cell))
  );
}
