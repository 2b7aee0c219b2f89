import { randomUUID } from 'node:crypto';

import { TEST_ASSESSOR_ID } from '@/dev/testing/builders';
import { createMemoryDriver } from '@/dev/testing/memory-driver';
import { addAthlete, addSession, addTrials } from '@/dev/testing/sync-steps';
import { openDatabase } from '@/lib/database/database';
import type { SqlDriver } from '@/lib/database/driver';
import { trials } from '@/lib/database/schema/records';
import { listEntriesByRecordId } from '@/lib/database/upload-queue';

function openDriver(driver: SqlDriver) {
  return openDatabase({ driver, assessorId: TEST_ASSESSOR_ID, createId: randomUUID });
}

/** Stores one trial, and stops the write of a second one before the first matching statement. */
async function killDuringTrialWrite(driver: SqlDriver, statementPattern: RegExp, trialId: string) {
  const appDriver = { ...driver };
  const device = { database: await openDriver(appDriver) };
  const session = await addSession(device, await addAthlete(device), [{}]);

  await new Promise<void>((resolve, reject) => {
    function runUnlessKilled<Result>(statement: string, run: () => Promise<Result>) {
      if (!statementPattern.test(statement)) return run();
      resolve();
      // A killed process runs no error handler either.
      return new Promise<Result>(() => {});
    }
    appDriver.execute = (statement) => runUnlessKilled(statement, () => driver.execute(statement));
    appDriver.query = (statement, values) =>
      runUnlessKilled(statement, () => driver.query(statement, values));
    addTrials(device, session, [{ id: trialId }]).then(reject, reject);
  });
  // SQLite does this when it next opens the file.
  await driver.execute('ROLLBACK');
}

it.each([
  ['between the trial and its queue entry', /insert into "upload_queue"/],
  ['before the commit', /COMMIT/],
])('keeps only the earlier trial when the app is killed %s', async (_moment, statementPattern) => {
  const trialId = randomUUID();
  const driver = await createMemoryDriver();
  await killDuringTrialWrite(driver, statementPattern, trialId);

  const database = await openDriver(driver);

  expect(await database.read(({ db }) => db.$count(trials))).toBe(1);
  expect(await database.read((reader) => listEntriesByRecordId(reader, [trialId]))).toEqual([]);
});
