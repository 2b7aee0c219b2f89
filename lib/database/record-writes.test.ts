import { buildAthleteProfile } from '@/dev/testing/builders';
import { openTestDatabase, storeAthlete } from '@/dev/testing/test-database';
import { createAthletes, getAthlete, updateAthlete } from '@/lib/database/athletes';
import type { Database } from '@/lib/database/database';
import { uploadQueue } from '@/lib/database/schema/sync';

const CHANGED_AT = '2027-01-10T08:00:00.000Z';

function listQueue(database: Database) {
  return database.read(({ db }) => db.select().from(uploadQueue).orderBy(uploadQueue.position));
}

function setSport(database: Database, athleteId: string, sport: string) {
  return database.write((transaction) => updateAthlete(transaction, athleteId, { sport }));
}

it('queues new records in the order given', async () => {
  const database = await openTestDatabase();
  const profiles = Array.from({ length: 600 }, () => buildAthleteProfile());

  const athletes = await database.write((transaction) => createAthletes(transaction, profiles));

  const queue = await listQueue(database);
  expect(queue.map((entry) => entry.recordId)).toEqual(athletes.map((athlete) => athlete.id));
});

it('keeps one entry per record, at the position of its first change', async () => {
  const database = await openTestDatabase();
  const first = await storeAthlete(database);
  const second = await storeAthlete(database);
  await setSport(database, first.id, 'Rugby');
  await setSport(database, second.id, 'Rugby');

  await setSport(database, first.id, 'Sprint');

  expect(await listQueue(database)).toMatchObject([
    { recordId: first.id, sequence: 3 },
    { recordId: second.id, sequence: 2 },
  ]);
});

it('records the version that an edit started from', async () => {
  const database = await openTestDatabase();
  const athlete = await storeAthlete(database, { changedAt: CHANGED_AT });

  await setSport(database, athlete.id, 'Rugby');

  expect(await listQueue(database)).toMatchObject([{ baseChangedAt: CHANGED_AT }]);
});

it('changes only the given fields', async () => {
  const database = await openTestDatabase();
  const athlete = await storeAthlete(database, { notes: 'Outside hitter' });

  await setSport(database, athlete.id, 'Rugby');

  expect(await database.read((reader) => getAthlete(reader, athlete.id))).toEqual({
    ...athlete,
    sport: 'Rugby',
    updatedAt: expect.any(String),
  });
});

it('refuses to change a shared record', async () => {
  const database = await openTestDatabase();
  const athlete = await storeAthlete(database, { ownerId: 'colleague' });

  await expect(setSport(database, athlete.id, 'Rugby')).rejects.toThrow('another assessor');
});
