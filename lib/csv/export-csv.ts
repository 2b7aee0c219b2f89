import { iterateBatches, type ProgressListener } from '@/lib/batches';
import { BYTE_ORDER_MARK, formatCsvRows, type CsvValue } from '@/lib/csv/csv-format';
import {
  buildSessionRow,
  buildTrialRows,
  ROSTER_COLUMNS,
  SESSION_COLUMNS,
  TRIAL_COLUMNS,
  type ExportColumns,
} from '@/lib/csv/export-columns';
import type { Database } from '@/lib/database/database';
import {
  listExportAthletes,
  listExportSessionIds,
  listSessionDetails,
  type ExportScope,
} from '@/lib/database/exports';
import { formatCalendarDate } from '@/lib/format/calendar-date';
import type { DecimalSeparator } from '@/lib/format/decimal-separator';
import { sanitizeFileName } from '@/lib/format/file-name';

// A larger page of sessions blocks the JavaScript thread noticeably on a slow phone.
const RECORDS_PER_PAGE = 40;

const COLUMNS = { trials: TRIAL_COLUMNS, sessions: SESSION_COLUMNS, roster: ROSTER_COLUMNS };

export type ExportKind = keyof typeof COLUMNS;

export type ExportRequest = {
  kind: ExportKind;
  scope: ExportScope;
  decimalSeparator: DecimalSeparator;
  onProgress: ProgressListener;
  /** Ends the output after the current page. */
  signal?: AbortSignal;
};

/** Yields the file a page at a time. Each page is its own read, so other queries interleave. */
export async function* generateCsv(
  database: Database,
  request: ExportRequest,
): AsyncGenerator<string> {
  const { kind, decimalSeparator, signal } = request;
  yield BYTE_ORDER_MARK + formatCsvRows([Object.keys(COLUMNS[kind])], decimalSeparator);
  for await (const rows of generatePages(database, request)) {
    if (signal?.aborted) return;
    yield formatCsvRows(rows, decimalSeparator);
  }
}

export function createExportFileName(kind: ExportKind, subject: string, now = new Date()): string {
  return `${sanitizeFileName(subject)} ${kind} ${formatCalendarDate(now)}.csv`.trim();
}

async function* generatePages(
  database: Database,
  { kind, scope, onProgress }: ExportRequest,
): AsyncGenerator<CsvValue[][]> {
  if (kind === 'roster') {
    const athletes = await database.read((reader) => listExportAthletes(reader, scope));
    for await (const page of iterateBatches(athletes, RECORDS_PER_PAGE, onProgress)) {
      yield selectValues(ROSTER_COLUMNS, page);
    }
    return;
  }

  const sessionIds = await database.read((reader) => listExportSessionIds(reader, scope));
  for await (const pageIds of iterateBatches(sessionIds, RECORDS_PER_PAGE, onProgress)) {
    const details = await database.read((reader) => listSessionDetails(reader, pageIds));
    yield kind === 'trials'
      ? selectValues(TRIAL_COLUMNS, details.flatMap(buildTrialRows))
      : selectValues(SESSION_COLUMNS, details.map(buildSessionRow));
  }
}

function selectValues<Row>(columns: ExportColumns<Row>, rows: Row[]): CsvValue[][] {
  const selectors = Object.values(columns);
  return rows.map((row) => selectors.map((selectValue) => selectValue(row)));
}
