import { eq } from 'drizzle-orm';

import { iterateBatches, type ProgressListener } from '@/lib/batches';
import type { ExistingAthlete } from '@/lib/csv/roster-preview';
import { createAthletes } from '@/lib/database/athletes';
import type { Reader, Transaction } from '@/lib/database/database';
import { athletes } from '@/lib/database/schema/records';
import type { AthleteProfile } from '@/lib/records';

const ATHLETES_PER_BATCH = 100;

export function listExistingAthletes({ db }: Reader): Promise<ExistingAthlete[]> {
  return db
    .select({ searchName: athletes.searchName, birthDate: athletes.birthDate })
    .from(athletes)
    .where(eq(athletes.deleted, false));
}

export async function importAthletes(
  transaction: Transaction,
  profiles: AthleteProfile[],
  onProgress: ProgressListener,
): Promise<void> {
  for await (const batch of iterateBatches(profiles, ATHLETES_PER_BATCH, onProgress)) {
    await createAthletes(transaction, batch);
  }
}
