import type { AthleteDraft, RosterRow } from '@/lib/csv/roster-rows';
import type { Athlete, AthleteProfile } from '@/lib/records';
import { normalizeSearchText } from '@/lib/search-text';

export type ExistingAthlete = Pick<Athlete, 'searchName' | 'birthDate'>;

/** What the assessor changed in the preview, by row number. */
export type RowEdits = Record<number, { massKg?: number; importsDuplicate?: boolean }>;

export type PreviewRow = RosterRow & {
  status: 'ready' | 'skipped' | 'needsMass' | 'invalid';
  /** Why the row is skipped by default; null for a new athlete. */
  duplicateReason: string | null;
  hasEnteredMass: boolean;
};

export function buildPreviewRows(
  rows: RosterRow[],
  existingAthletes: ExistingAthlete[],
  edits: RowEdits,
): PreviewRow[] {
  const isExisting = createExistingMatcher(existingAthletes);
  const firstRowNumbers = new Map<string, number>();

  // Two people can share a name, so only a row that is equal in every field repeats another.
  function findDuplicateReason({ rowNumber, draft, problems }: RosterRow): string | null {
    // An unreadable birth date may belong to another athlete of the same name.
    if (draft.name === null || problems.some(({ field }) => field === 'birthDate')) return null;
    if (isExisting(draft.name, draft.birthDate)) return 'Already in your roster';
    const key = JSON.stringify(draft);
    const firstRowNumber = firstRowNumbers.get(key);
    if (firstRowNumber !== undefined) return `Same as row ${firstRowNumber}`;
    firstRowNumbers.set(key, rowNumber);
    return null;
  }

  return rows.map((parsedRow) => {
    const { massKg, importsDuplicate } = edits[parsedRow.rowNumber] ?? {};
    const row = massKg === undefined ? parsedRow : applyMass(parsedRow, massKg);
    const duplicateReason = findDuplicateReason(parsedRow);
    const status = duplicateReason && !importsDuplicate ? 'skipped' : getRowStatus(row);
    return { ...row, status, duplicateReason, hasEnteredMass: massKg !== undefined };
  });
}

export function listReadyProfiles(rows: PreviewRow[]): AthleteProfile[] {
  return rows
    .filter((row) => row.status === 'ready')
    .map((row) => row.draft)
    .filter(isComplete);
}

export function needsFix({ status }: PreviewRow): boolean {
  return status === 'needsMass' || status === 'invalid';
}

function isComplete(draft: AthleteDraft): draft is AthleteProfile {
  return draft.name !== null && draft.massKg !== null;
}

function getRowStatus({ draft, problems }: RosterRow): PreviewRow['status'] {
  if (problems.some(({ field }) => field !== 'massKg')) return 'invalid';
  return draft.massKg === null ? 'needsMass' : 'ready';
}

function applyMass(row: RosterRow, massKg: number): RosterRow {
  const problems = row.problems.filter(({ field }) => field !== 'massKg');
  return { ...row, draft: { ...row.draft, massKg }, problems };
}

/** An athlete exists when the name is the same and the birth dates do not differ. */
function createExistingMatcher(athletes: ExistingAthlete[]) {
  const birthDatesByName = new Map<string, (string | null)[]>();
  for (const { searchName, birthDate } of athletes) {
    birthDatesByName.set(searchName, [...(birthDatesByName.get(searchName) ?? []), birthDate]);
  }
  return (name: string, birthDate: string | null): boolean =>
    (birthDatesByName.get(normalizeSearchText(name)) ?? []).some(
      (existingDate) => existingDate === null || birthDate === null || existingDate === birthDate,
    );
}
