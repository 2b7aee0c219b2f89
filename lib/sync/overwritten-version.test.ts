import { openTestDatabase, storeAthlete } from '@/dev/testing/test-database';
import { getAthlete, updateAthlete } from '@/lib/database/athletes';
import { listConflictDetails } from '@/lib/database/conflicts';
import type { AthleteProfile } from '@/lib/records';
import { keepOverwrittenVersion } from '@/lib/sync/overwritten-version';
import { restoreConflict } from '@/lib/sync/restore-conflict';

async function saveAfterPull(pulled: Partial<AthleteProfile>, typed: Partial<AthleteProfile>) {
  const database = await openTestDatabase();
  const athlete = await storeAthlete(database, { notes: 'Setter' });
  const conflicts = await database.write(async (transaction) => {
    await updateAthlete(transaction, athlete.id, pulled);
    await keepOverwrittenVersion(transaction, 'athlete', athlete, typed);
    await updateAthlete(transaction, athlete.id, typed);
    return listConflictDetails(transaction, 10);
  });
  return { database, athlete, conflicts };
}

it('lets the assessor restore the overwritten value', async () => {
  const { database, athlete, conflicts } = await saveAfterPull(
    { notes: 'Sore knee' },
    { notes: 'Libero' },
  );

  await database.write((transaction) => restoreConflict(transaction, conflicts[0]!.id));

  const restoredAthlete = await database.read((reader) => getAthlete(reader, athlete.id));
  expect(restoredAthlete?.notes).toBe('Sore knee');
});

it.each([
  ['another field', { sport: 'Rugby' }],
  ['the same value', { notes: 'Libero' }],
])('keeps no conflict when %s was pulled', async (_description, pulled) => {
  const { conflicts } = await saveAfterPull(pulled, { notes: 'Libero' });

  expect(conflicts).toEqual([]);
});
