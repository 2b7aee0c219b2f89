import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect as detectEncoding } from 'chardet';

import { readWorkbook } from '@/lib/csv/read-workbook';
import { RosterFileError } from '@/lib/csv/roster-file-error';
import { MAX_ROSTER_BYTES, MAX_ROSTER_ROWS, ROSTER_LIMIT_LABELS } from '@/lib/csv/roster-limits';
import { buildRosterTable, type RosterTable } from '@/lib/csv/roster-table';
import { splitText } from '@/lib/csv/split-text';
import type { PickedFile } from '@/lib/services';

/** The sheets that can hold a roster, the likeliest first. */
export type RosterTables = [RosterTable, ...RosterTable[]];

const WORKBOOK_NAME_PATTERN = /\.(xls[xmb]?|ods|numbers)$/i;

export async function readRosterFile(file: PickedFile): Promise<RosterTables> {
  checkSize(file.byteCount);
  const bytes = await file.readBytes();
  if (WORKBOOK_NAME_PATTERN.test(file.name)) {
    const sheets = await readWorkbook(bytes);
    return rankTables(sheets.map(({ name, grid }) => buildRosterTable(name, grid)));
  }
  return readRosterText(legacyHookDecode(bytes, detectEncoding(bytes) ?? undefined));
}

export function readRosterText(text: string): RosterTables {
  checkSize(text.length);
  const table = buildRosterTable(null, splitText(text));
  if (table.recognizedFieldCount === 0 && text.includes('\u0000')) {
    throw new RosterFileError('This file isn’t a spreadsheet. Choose a CSV, TSV or .xlsx file.');
  }
  return rankTables([table]);
}

function checkSize(byteCount: number): void {
  if (byteCount <= MAX_ROSTER_BYTES) return;
  throw new RosterFileError(
    `This roster is larger than the limit of ${ROSTER_LIMIT_LABELS.size}. Split it into smaller files.`,
  );
}

function rankTables(tables: RosterTable[]): RosterTables {
  const [bestTable, ...otherTables] = tables
    .filter(({ rows }) => rows.length > 0)
    .sort((first, second) => second.recognizedFieldCount - first.recognizedFieldCount);
  if (!bestTable) {
    throw new RosterFileError('There are no athletes in it. Put one on each row, under headings.');
  }
  if (bestTable.rows.length > MAX_ROSTER_ROWS) {
    throw new RosterFileError(
      `This roster has ${bestTable.rows.length.toLocaleString('en')} rows, and the limit is ${ROSTER_LIMIT_LABELS.rows}. Split it into smaller files.`,
    );
  }
  if (bestTable.conflictingRowNumbers) {
    throw new RosterFileError(
      `Rows ${bestTable.conflictingRowNumbers.join(' and ')} have different headings. Keep one row of headings, or import each table by itself.`,
    );
  }
  const usableTables = otherTables.filter(
    (table) => table.rows.length <= MAX_ROSTER_ROWS && !table.conflictingRowNumbers,
  );
  return [bestTable, ...usableTables];
}
