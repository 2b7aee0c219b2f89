import { buildAthleteProfile } from '@/dev/testing/builders';
import { openTestDatabase, storeAthlete } from '@/dev/testing/test-database';
import { listUnsentWork } from '@/lib/auth/unsent-work';
import { createAthletes } from '@/lib/database/athletes';
import { startRecording } from '@/lib/database/recordings';
import { uploadQueue } from '@/lib/database/schema/sync';

it('lists nothing when the server has every record', async () => {
  const database = await openTestDatabase();
  await storeAthlete(database);

  expect(await database.read(listUnsentWork)).toEqual([]);
});

it('lists queued changes', async () => {
  const database = await openTestDatabase();
  await database.write((transaction) =>
    createAthletes(transaction, [buildAthleteProfile(), buildAthleteProfile()]),
  );

  expect(await database.read(listUnsentWork)).toEqual(['2 changes']);
});

it('lists an uploaded session that only this device can resume', async () => {
  const database = await openTestDatabase();
  const { id: athleteId } = await storeAthlete(database);
  await database.write(async (transaction) => {
    await startRecording(transaction, {
      athleteId,
      protocol: 'manual',
      massKgAtTest: 70,
      matId: null,
    });
    await transaction.db.delete(uploadQueue);
  });

  expect(await database.read(listUnsentWork)).toEqual(['1 unfinished session']);
});
