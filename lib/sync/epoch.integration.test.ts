import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { createVerifiedAccount } from '@/dev/backend';
import { PYTHON_PATH, SERVER_DIRECTORY } from '@/dev/backend/paths';
import { removeDriverName } from '@/dev/backend/postgres';
import { openSyncedPair, setUpBackend, syncInOrder } from '@/dev/testing/sync-backend';
import { openSyncDevice } from '@/dev/testing/sync-device';
import {
  addAthlete,
  addSession,
  editAthlete,
  NOTHING_PENDING,
  readAthlete,
  readConflicts,
  readRecords,
  readSummary,
} from '@/dev/testing/sync-steps';
import { createShare, revokeShare } from '@/lib/database/shares';

const runProgram = promisify(execFile);
const getBackend = setUpBackend();

/** Dumps the database, and returns the function that restores it and starts a new epoch. */
async function backUpServer(): Promise<() => Promise<void>> {
  const { databaseUrl, startApi, stopApi } = getBackend();
  const databaseOption = `--dbname=${removeDriverName(databaseUrl)}`;
  const { stdout: dump } = await runProgram('pg_dump', ['--format=custom', databaseOption], {
    encoding: 'buffer',
  });

  return async () => {
    await stopApi();
    const restore = runProgram('pg_restore', ['--clean', '--single-transaction', databaseOption]);
    restore.child.stdin?.end(dump);
    await restore;
    await runProgram(PYTHON_PATH, ['-m', 'saltus.restore'], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL: databaseUrl },
    });
    await startApi();
  };
}

it('uploads what a restored backup lacks', async () => {
  const { account, phone, tablet, athlete } = await openSyncedPair(getBackend());
  const restoreServer = await backUpServer();
  await editAthlete(phone, athlete, { notes: 'After the backup' });
  await addSession(phone, await addAthlete(phone));
  await addSession(tablet, athlete);
  await syncInOrder(phone, tablet);

  await restoreServer();
  await syncInOrder(phone, tablet);

  const newDevice = await openSyncDevice(getBackend(), account);
  await newDevice.sync();
  expect((await readRecords(newDevice)).trial).toHaveLength(9);
  expect(await readAthlete(newDevice, athlete)).toMatchObject({ notes: 'After the backup' });
  expect(await readSummary(tablet)).toEqual(NOTHING_PENDING);
});

it('sends an athlete that the backup lacks before a session that was already queued', async () => {
  const { phone, tablet } = await openSyncedPair(getBackend());
  const restoreServer = await backUpServer();
  const athlete = await addAthlete(phone);
  await phone.sync();
  await addSession(phone, athlete);

  await restoreServer();
  await syncInOrder(phone, tablet);

  expect((await readRecords(tablet)).trial).toHaveLength(6);
});

it('keeps a conflict that the backup lacks', async () => {
  const { phone, tablet, athlete } = await openSyncedPair(getBackend());
  const restoreServer = await backUpServer();
  await editAthlete(phone, athlete, { notes: 'Older' });
  await phone.sync();
  await editAthlete(tablet, athlete, { notes: 'Newer' });
  await tablet.sync();

  await restoreServer();
  await tablet.sync();

  const deviceConflicts = (await readConflicts(tablet)).filter(({ changedAt }) => !changedAt);
  expect(deviceConflicts).toMatchObject([{ losingVersion: { notes: 'Older' } }]);
});

it('does not return access that was revoked after the backup', async () => {
  const { phone, tablet, athlete } = await openSyncedPair(getBackend());
  const colleagueAccount = await createVerifiedAccount(getBackend());
  const colleague = await openSyncDevice(getBackend(), colleagueAccount);
  const share = await phone.database.write((transaction) =>
    createShare(transaction, athlete.id, colleagueAccount.email),
  );
  await syncInOrder(phone, tablet, colleague);
  const restoreServer = await backUpServer();
  await phone.database.write((transaction) => revokeShare(transaction, share.id));
  await phone.sync();

  await restoreServer();
  await syncInOrder(tablet, colleague);

  expect(await readAthlete(colleague, athlete)).toBeNull();
});
