import { openTestDatabase, storeAthlete, storeSession } from '@/dev/testing/test-database';
import { listUnsentWork } from '@/lib/auth/unsent-work';
import type { Database } from '@/lib/database/database';
import {
  cancelReportEmail,
  claimNextEmail,
  enqueueReportEmail,
  listSessionEmails,
} from '@/lib/database/report-emails';

let database: Database;
let sessionId: string;

beforeEach(async () => {
  database = await openTestDatabase();
  const athlete = await storeAthlete(database);
  sessionId = (await storeSession(database, athlete, { protocol: 'smart' })).id;
});

function enqueueEmail() {
  return database.write((transaction) =>
    enqueueReportEmail(transaction, {
      sessionId,
      recipient: 'nora@example.com',
      includesNotes: false,
    }),
  );
}

function listEmails() {
  return database.read((reader) => listSessionEmails(reader, [sessionId]));
}

it('holds one request per report and recipient', async () => {
  await enqueueEmail();
  await enqueueEmail();

  expect(await listEmails()).toHaveLength(1);
});

it('refuses the report of a shared athlete', async () => {
  const athlete = await storeAthlete(database, { ownerId: 'other' });
  sessionId = (await storeSession(database, athlete, { protocol: 'smart' })).id;

  await expect(enqueueEmail()).rejects.toThrow('no report that this assessor owns');
});

it('counts a request as unsent work', async () => {
  await enqueueEmail();

  expect(await database.read(listUnsentWork)).toEqual(['1 unsent e-mail']);
});

it('does not cancel a request that is being sent', async () => {
  await enqueueEmail();
  const email = await database.write(claimNextEmail);

  await database.write((transaction) => cancelReportEmail(transaction, email!.id));

  expect(await listEmails()).toHaveLength(1);
});
