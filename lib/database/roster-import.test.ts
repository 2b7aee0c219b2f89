import { buildAthleteProfile } from '@/dev/testing/builders';
import { openTestDatabase } from '@/dev/testing/test-database';
import { importAthletes, listExistingAthletes } from '@/lib/database/roster-import';

const PROFILES = Array.from({ length: 250 }, () => buildAthleteProfile());

it('reports progress after each batch', async () => {
  const database = await openTestDatabase();
  const onProgress = jest.fn();

  await database.write((transaction) => importAthletes(transaction, PROFILES, onProgress));

  expect(onProgress.mock.calls).toEqual([[0.4], [0.8], [1]]);
});

it('stores nothing when the last batch fails', async () => {
  const database = await openTestDatabase();
  // SQLite binds NaN as NULL, which the column refuses.
  const profiles = [...PROFILES, buildAthleteProfile({ massKg: NaN })];

  const result = database.write((transaction) => importAthletes(transaction, profiles, jest.fn()));

  await expect(result).rejects.toThrow('NOT NULL');
  expect(await database.read(listExistingAthletes)).toEqual([]);
});
