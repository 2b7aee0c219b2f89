import { readRosterFile } from '@/lib/csv/read-roster';
import { detectColumns, getColumnTitle, hasNameColumn } from '@/lib/csv/roster-columns';
import { RosterFileError } from '@/lib/csv/roster-file-error';
import { buildPreviewRows } from '@/lib/csv/roster-preview';
import { parseRosterRows, type AthleteDraft } from '@/lib/csv/roster-rows';
import type { RosterTable } from '@/lib/csv/roster-table';
import type { PickedFile } from '@/lib/services';

type RosterReport = {
  athletes: AthleteDraft[];
  errors: { message: string; rowNumber?: number }[];
};

/** What the import preview first shows for `file` in an empty account. */
export async function createRosterReport(file: PickedFile): Promise<RosterReport> {
  try {
    const [table] = await readRosterFile(file);
    return describeTable(table);
  } catch (error) {
    if (!(error instanceof RosterFileError)) throw error;
    return { athletes: [], errors: [{ message: error.message }] };
  }
}

function describeTable(table: RosterTable): RosterReport {
  const columns = detectColumns(table);
  if (!hasNameColumn(columns)) {
    return { athletes: [], errors: [{ message: 'No heading names the column of names' }] };
  }

  const report: RosterReport = { athletes: [], errors: [] };
  for (const column of columns) {
    if (!column.question) continue;
    report.errors.push({ message: `${getColumnTitle(column)}: ${column.question.text}` });
  }
  const isMassUndecided = columns.some(({ field, question }) => field === 'massKg' && question);

  for (const row of buildPreviewRows(parseRosterRows(table, columns), [], {})) {
    const { rowNumber, status, problems, duplicateReason } = row;
    if (status === 'ready' || status === 'needsMass') report.athletes.push(row.draft);
    report.errors.push(...problems.map(({ message }) => ({ rowNumber, message })));
    if (duplicateReason) report.errors.push({ rowNumber, message: duplicateReason });
    if (status === 'needsMass' && problems.length === 0 && !isMassUndecided) {
      report.errors.push({ rowNumber, message: 'Body mass is missing' });
    }
  }
  return report;
}
