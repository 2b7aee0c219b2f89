import { randomUUID } from 'node:crypto';

import { buildAthleteProfile, TEST_ASSESSOR_ID } from '@/dev/testing/builders';
import { createMemoryDriver } from '@/dev/testing/memory-driver';
import { openTestDatabase } from '@/dev/testing/test-database';
import { createAthlete } from '@/lib/database/athletes';
import { openDatabase, type Database, type Transaction } from '@/lib/database/database';
import { athletes } from '@/lib/database/schema/records';
import { syncState, uploadQueue } from '@/lib/database/schema/sync';

function listAthleteNames(database: Database) {
  return database.read(async ({ db }) =>
    (await db.select().from(athletes)).map(({ name }) => name),
  );
}

async function createAthleteThenFail(transaction: Transaction) {
  await createAthlete(transaction, buildAthleteProfile({ name: 'Rolled back' }));
  throw new Error('write failed');
}

it('rolls back the record and its queue entry together', async () => {
  const database = await openTestDatabase();

  await expect(database.write(createAthleteThenFail)).rejects.toThrow('write failed');

  expect(await listAthleteNames(database)).toEqual([]);
  expect(await database.read(({ db }) => db.$count(uploadQueue))).toBe(0);
});

it('keeps a write that overlaps a failing one', async () => {
  const database = await openTestDatabase();

  await Promise.allSettled([
    database.write(createAthleteThenFail),
    database.write((transaction) =>
      createAthlete(transaction, buildAthleteProfile({ name: 'Jo' })),
    ),
  ]);

  expect(await listAthleteNames(database)).toEqual(['Jo']);
});

it('notifies subscribers of a commit with its origin', async () => {
  const database = await openTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);

  await database.write(async () => {}, 'sync');

  expect(listener.mock.calls).toEqual([['sync']]);
});

it('does not notify subscribers of a rollback', async () => {
  const database = await openTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);

  await expect(database.write(createAthleteThenFail)).rejects.toThrow();

  expect(listener).not.toHaveBeenCalled();
});

it('keeps the device id when the file is reopened', async () => {
  const driver = await createMemoryDriver();
  const readDeviceIds = async () => {
    const options = { driver, assessorId: TEST_ASSESSOR_ID, createId: randomUUID };
    const database = await openDatabase(options);
    return database.read(({ db }) => db.select({ id: syncState.deviceId }).from(syncState));
  };
  const firstDeviceIds = await readDeviceIds();

  expect(await readDeviceIds()).toEqual(firstDeviceIds);
});
