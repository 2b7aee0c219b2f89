import { athleteSchema } from '@/lib/athletes/athlete-schema';
import { parseBirthDate } from '@/lib/csv/birth-dates';
import { isPlaceholder } from '@/lib/csv/cell-text';
import { parseLeg, parseSex } from '@/lib/csv/choices';
import { unescapeFormula } from '@/lib/csv/csv-format';
import { parseBareNumber, parseHeightCm, parseMassKg } from '@/lib/csv/measures';
import type { RosterColumn } from '@/lib/csv/roster-columns';
import { FIELD_LABELS, type ColumnFormat, type RosterField } from '@/lib/csv/roster-fields';
import type { RosterTable, TableRow } from '@/lib/csv/roster-table';
import type { AthleteProfile } from '@/lib/records';

type ProfileField = keyof AthleteProfile;

/** A field is null when it is missing, invalid or waits for an answer about its column. */
export type AthleteDraft = { [Field in ProfileField]: AthleteProfile[Field] | null };

export type RosterRow = {
  rowNumber: number;
  draft: AthleteDraft;
  /** `field` is null for a problem of the whole row. A missing mass is not listed. */
  problems: { field: ProfileField | null; message: string }[];
};

const MAX_QUOTED_LENGTH = 40;
const SPLIT_DECIMAL_PATTERN = /\t\d+\t\d\t/;

export function parseRosterRows(table: RosterTable, columns: RosterColumn[]): RosterRow[] {
  return table.rows.map((row) => parseRow(row, columns, table.headers.length));
}

function parseRow(row: TableRow, columns: RosterColumn[], columnCount: number): RosterRow {
  const problems: RosterRow['problems'] = [];

  function getText(field: RosterField, separator = ' '): string {
    return columns
      .filter((column) => column.field === field)
      .flatMap(({ index }) => unescapeFormula(row.cells[index] ?? '') || [])
      .join(separator);
  }

  function validateInput<Field extends ProfileField>(field: Field, input: string, cell = '') {
    const { data, error } = athleteSchema.shape[field].safeParse(input);
    if (!error) return data as AthleteProfile[Field];
    const suffix = cell === '' ? '' : `, not ${quoteCell(cell)}`;
    problems.push({ field, message: `${error.issues[0]?.message}${suffix}` });
    return null;
  }

  /** `parseCell` returns the form's input, or null for a cell that it cannot read. */
  function parseField<Field extends ProfileField>(
    field: Field,
    parseCell: (cell: string, format: ColumnFormat | null) => string | null,
  ) {
    const cell = getText(field);
    // Chronojump and other exports write 0 for an unknown mass or height.
    if (isPlaceholder(cell) || (isMeasure(field) && parseBareNumber(cell) === 0)) return null;
    const column = columns.find((candidate) => candidate.field === field);
    const readings = (column?.question?.options ?? [column?.format ?? null]).map((format) =>
      parseCell(cell, format),
    );
    if (new Set(readings).size > 1) return null;
    if (readings[0]) return validateInput(field, readings[0], cell);
    problems.push({ field, message: `${FIELD_LABELS[field]} ${quoteCell(cell)} can’t be read` });
    return null;
  }

  const name = cleanLine(
    getText('name') ||
      reverseName(getText('reversedName')) ||
      `${getText('firstName')} ${getText('lastName')}`,
  );
  if (name === '') problems.push({ field: 'name', message: 'The name is missing' });

  const draft: AthleteDraft = {
    name: name === '' ? null : validateInput('name', name),
    birthDate: parseField('birthDate', (cell, order) => parseBirthDate(cell, order ?? 'dayFirst')),
    sex: parseField('sex', parseSex),
    massKg: parseField('massKg', (cell, unit) => formatMeasure(parseMassKg(cell, unit))),
    heightCm: parseField('heightCm', (cell, unit) => formatMeasure(parseHeightCm(cell, unit))),
    sport: validateInput('sport', cleanLine(getText('sport'))),
    team: validateInput('team', cleanLine(getText('team'))),
    dominantLeg: parseField('dominantLeg', parseLeg),
    email: parseField('email', (cell) => cell),
    notes: validateInput('notes', getText('notes', '\n')),
  };

  if (hasSplitCell(row, columnCount)) {
    const message = 'It has more cells than headings. Put quotes around a value with a comma';
    problems.unshift({ field: null, message });
  }
  return { rowNumber: row.rowNumber, draft, problems };
}

/** An unquoted comma, as in 68,5, moves the later cells one column to the right. */
function hasSplitCell({ cells }: TableRow, columnCount: number): boolean {
  const extraCells = cells.slice(columnCount);
  if (extraCells.some(Boolean)) return true;
  return extraCells.length > 0 && SPLIT_DECIMAL_PATTERN.test(`\t${cells.join('\t')}\t`);
}

function isMeasure(field: ProfileField): boolean {
  return field === 'massKg' || field === 'heightCm';
}

function formatMeasure(value: number): string | null {
  return Number.isNaN(value) ? null : String(value);
}

/** "Okoro, Tess" becomes "Tess Okoro". */
function reverseName(text: string): string {
  return text.replace(/^([^,]*),\s*(.*)$/, '$2 $1');
}

/** Composes accents, and replaces line breaks, tabs and no-break spaces with a space. */
function cleanLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[^\S ]+/g, ' ')
    .trim();
}

function quoteCell(cell: string): string {
  return `“${cell.length > MAX_QUOTED_LENGTH ? `${cell.slice(0, MAX_QUOTED_LENGTH)}…` : cell}”`;
}
