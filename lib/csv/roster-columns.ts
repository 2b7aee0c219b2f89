import { foldText } from '@/lib/csv/cell-text';
import { detectFormat, type FormatQuestion } from '@/lib/csv/column-formats';
import { recognizeHeader } from '@/lib/csv/headers';
import { isFeetAndInches } from '@/lib/csv/measures';
import {
  NAME_FIELDS,
  REPEATABLE_FIELDS,
  type ColumnFormat,
  type RosterField,
} from '@/lib/csv/roster-fields';
import type { RosterTable } from '@/lib/csv/roster-table';

export type RosterColumn = {
  index: number;
  /** Empty when the file has none. */
  header: string;
  /** The first value of the column; empty when it has none. */
  example: string;
  /** Null for a column that is not imported. */
  field: RosterField | null;
  /** Null for a field without formats, and while `question` is unanswered. */
  format: ColumnFormat | null;
  question?: FormatQuestion;
};

/** Omits the columns that have neither a header nor a value. */
export function detectColumns(table: RosterTable): RosterColumn[] {
  const fields = recognizeFields(table);
  return fields
    .map((field, index) => buildColumn(table, index, field))
    .filter(({ header, example }) => header !== '' || example !== '');
}

/** Takes `field` away from the column that had it, unless several columns can hold it. */
export function assignField(
  table: RosterTable,
  columns: RosterColumn[],
  columnIndex: number,
  field: RosterField | null,
): RosterColumn[] {
  return columns.map((column) => {
    if (column.index === columnIndex) return buildColumn(table, columnIndex, field);
    const isReplaced = field && column.field === field && !REPEATABLE_FIELDS.includes(field);
    return isReplaced ? buildColumn(table, column.index, null) : column;
  });
}

export function assignFormat(
  columns: RosterColumn[],
  columnIndex: number,
  format: ColumnFormat,
): RosterColumn[] {
  return columns.map((column) =>
    column.index === columnIndex ? { ...column, format, question: undefined } : column,
  );
}

export function hasNameColumn(columns: RosterColumn[]): boolean {
  return columns.some(({ field }) => field !== null && NAME_FIELDS.includes(field));
}

export function getColumnTitle({ header, index }: RosterColumn): string {
  return header || `Column ${index + 1}`;
}

function recognizeFields(table: RosterTable): (RosterField | null)[] {
  const headers = table.headers.map(foldText);
  const headerFields = table.headers.map(recognizeHeader);
  const fields = headerFields.map((field, index) =>
    field === 'name' && holdsFirstNames(table, headerFields, index) ? 'firstName' : field,
  );

  // Registration forms repeat the name headers for a parent.
  const isRepeated = (index: number) => headers.indexOf(headers[index] ?? '') < index;
  const hasSecondPerson = fields.some((field, index) => field === 'firstName' && isRepeated(index));
  return fields.map((field, index) => {
    if (hasSecondPerson && isRepeated(index)) return null;
    const isAllowed =
      field && (fields.indexOf(field) === index || REPEATABLE_FIELDS.includes(field));
    return isAllowed ? field : null;
  });
}

/** Beside a surname column, a name column holds first names unless most include the surname. */
function holdsFirstNames(
  { rows }: RosterTable,
  fields: (RosterField | null)[],
  nameIndex: number,
): boolean {
  const surnameIndex = fields.indexOf('lastName');
  if (surnameIndex === -1 || fields.includes('firstName')) return false;
  const fullNameRows = rows.filter(({ cells }) => {
    const surname = foldText(cells[surnameIndex] ?? '');
    return surname !== '' && foldText(cells[nameIndex] ?? '').includes(surname);
  });
  return fullNameRows.length <= rows.length / 2;
}

function buildColumn(table: RosterTable, index: number, field: RosterField | null): RosterColumn {
  const header = table.headers[index] ?? '';
  const cells = listCells(table, index);
  const hasImperialHeights = field === 'massKg' && detectImperialHeights(table);
  const detection = detectFormat(field, { header, cells, hasImperialHeights });
  return { index, header, example: cells[0] ?? '', field, ...detection };
}

function detectImperialHeights(table: RosterTable): boolean {
  const index = table.headers.findIndex((header) => recognizeHeader(header) === 'heightCm');
  if (index === -1) return false;
  const { format, question } = buildColumn(table, index, 'heightCm');
  return format === 'in' || question !== undefined || listCells(table, index).some(isFeetAndInches);
}

function listCells({ rows }: RosterTable, columnIndex: number): string[] {
  return rows.flatMap(({ cells }) => cells[columnIndex] || []);
}
