import { buildSmartJumps } from '@/dev/testing/smart-trials';
import { openTestDatabase, storeAthlete, storeSession } from '@/dev/testing/test-database';
import { getReport, regenerateReport } from '@/lib/database/reports';
import { uploadQueue } from '@/lib/database/schema/sync';
import type { Session } from '@/lib/records';

async function setUpSession(overrides: Partial<Session> = {}) {
  const database = await openTestDatabase();
  const trials = buildSmartJumps({ SJ: [30], CMJ: [33] });
  const athlete = await storeAthlete(database);
  const { id } = await storeSession(database, athlete, { protocol: 'smart', trials, ...overrides });
  return {
    database,
    writeReport: () => database.write((transaction) => regenerateReport(transaction, id)),
    readReport: () => database.read((reader) => getReport(reader, id)),
  };
}

it('stores the indicators and the text of a completed Smart session', async () => {
  const { writeReport, readReport } = await setUpSession();

  await writeReport();

  expect(await readReport()).toMatchObject({
    indicators: { elasticityPct: 10, symmetryPct: null },
    text: expect.stringContaining('Elasticity 10 %.'),
  });
});

it.each<Partial<Session>>([
  { protocol: 'manual' },
  { status: 'in_progress' },
  { status: 'abandoned' },
  { deleted: true },
  { ownerId: 'colleague' },
])('stores no report for a session with %j', async (overrides) => {
  const { writeReport, readReport } = await setUpSession(overrides);

  await writeReport();

  expect(await readReport()).toBeNull();
});

it('does not queue an unchanged report again', async () => {
  const { database, writeReport } = await setUpSession();
  await writeReport();
  await database.write(async ({ db }) => await db.delete(uploadQueue));

  await writeReport();

  expect(await database.read(async ({ db }) => await db.$count(uploadQueue))).toBe(0);
});
