import { LIMITS } from '@/constants/limits';
import { buildAthleteProfile } from '@/dev/testing/builders';
import { addAthlete, addSession, editAthlete } from '@/dev/testing/sync-steps';
import { openTestDatabase } from '@/dev/testing/test-database';
import { createAthletes, deleteAthlete } from '@/lib/database/athletes';
import type { Database } from '@/lib/database/database';
import { updateSyncState } from '@/lib/database/sync-state';
import { readPushBatch } from '@/lib/sync/push-batch';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function readRequest() {
  return (await database.read((reader) => readPushBatch(reader, 0))).request;
}

it('holds at most 500 changes', async () => {
  await addSession({ database }, await addAthlete({ database }), Array(600).fill({}));

  expect((await readRequest()).changes).toHaveLength(500);
});

it('stays under 1 MB with notes of three-byte characters', async () => {
  const profile = buildAthleteProfile({ notes: '跳'.repeat(LIMITS.notesLength) });
  await database.write((transaction) => createAthletes(transaction, Array(60).fill(profile)));

  const request = await readRequest();

  expect(Buffer.byteLength(JSON.stringify(request))).toBeLessThan(1_000_000);
  expect(request.changes.length).toBeGreaterThan(1);
});

it('keeps an athlete before its session when the athlete is edited later', async () => {
  const athlete = await addAthlete({ database });
  await addSession({ database }, athlete, []);
  await editAthlete({ database }, athlete, { massKg: 71 });

  expect((await readRequest()).changes).toMatchObject([
    { type: 'athlete', record: { massKg: 71 } },
    { type: 'session' },
  ]);
});

it('sends the cursor at the time of a delete, not a later one', async () => {
  const athlete = await addAthlete({ database });
  await database.write(async (transaction) => {
    await updateSyncState(transaction, { cursor: '2027-01-11T09:00:00.000Z' });
    await deleteAthlete(transaction, athlete.id);
    await updateSyncState(transaction, { cursor: '2027-01-11T10:00:00.000Z' });
  });

  expect((await readRequest()).changes).toMatchObject([{ seenUntil: '2027-01-11T09:00:00.000Z' }]);
});
