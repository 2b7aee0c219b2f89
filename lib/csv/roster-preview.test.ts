import { readRosterText } from '@/lib/csv/read-roster';
import { detectColumns } from '@/lib/csv/roster-columns';
import { buildPreviewRows, type ExistingAthlete } from '@/lib/csv/roster-preview';
import { parseRosterRows } from '@/lib/csv/roster-rows';

function listStatuses(lines: string[], existingAthletes: ExistingAthlete[] = []) {
  const [table] = readRosterText(['Name,Mass,Born', ...lines].join('\n'));
  const rows = parseRosterRows(table, detectColumns(table));
  return buildPreviewRows(rows, existingAthletes, {}).map((row) => row.status);
}

it.each([
  ['2003-03-14', '2003-03-14', 'skipped'],
  ['2003-03-14', '', 'skipped'],
  [null, '2003-03-14', 'skipped'],
  ['2003-03-14', '2005-01-20', 'ready'],
  ['2003-03-14', '2005-02-31', 'invalid'],
])('with an existing birth date of %s, a namesake born "%s" is %s', (birthDate, cell, expected) => {
  const existingAthlete = { searchName: 'ines nunez', birthDate };

  expect(listStatuses([`INÉS NÚÑEZ,68,${cell}`], [existingAthlete])).toEqual([expected]);
});

it('skips a row that repeats an earlier one', () => {
  expect(listStatuses(['Jo Holt,68,', 'Jo Holt,68,'])).toEqual(['ready', 'skipped']);
});

it('keeps namesakes of one file that differ in any field', () => {
  expect(listStatuses(['Jo Holt,68,', 'Jo Holt,81,'])).toEqual(['ready', 'ready']);
});
