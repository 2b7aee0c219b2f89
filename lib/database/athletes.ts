import { and, eq } from 'drizzle-orm';

import type { Reader, Transaction } from '@/lib/database/database';
import {
  insertRecord,
  insertRecords,
  updateRecord,
  type NewRecord,
} from '@/lib/database/record-writes';
import { athletes } from '@/lib/database/schema/records';
import type { Athlete, AthleteProfile } from '@/lib/records';
import { normalizeSearchText } from '@/lib/search-text';

export async function getAthlete({ db }: Reader, athleteId: string): Promise<Athlete | null> {
  const [athlete] = await db
    .select()
    .from(athletes)
    .where(and(eq(athletes.id, athleteId), eq(athletes.deleted, false)));
  return athlete ?? null;
}

export function createAthlete(transaction: Transaction, profile: AthleteProfile): Promise<Athlete> {
  return insertRecord(transaction, 'athlete', buildNewAthlete(transaction, profile));
}

export function createAthletes(
  transaction: Transaction,
  profiles: AthleteProfile[],
): Promise<Athlete[]> {
  const records = profiles.map((profile) => buildNewAthlete(transaction, profile));
  return insertRecords(transaction, 'athlete', records);
}

export function updateAthlete(
  transaction: Transaction,
  athleteId: string,
  changes: Partial<AthleteProfile>,
): Promise<void> {
  const searchName = changes.name === undefined ? undefined : normalizeSearchText(changes.name);
  return updateRecord(transaction, 'athlete', athleteId, { ...changes, searchName });
}

/** Marks only the athlete. Queries hide the descendants until sync removes them. */
export function deleteAthlete(transaction: Transaction, athleteId: string): Promise<void> {
  return updateRecord(transaction, 'athlete', athleteId, { deleted: true });
}

function buildNewAthlete(transaction: Transaction, profile: AthleteProfile): NewRecord<'athlete'> {
  return {
    ...profile,
    id: transaction.createId(),
    searchName: normalizeSearchText(profile.name),
    ownerName: null,
    deleted: false,
  };
}
