import { createAccount, createVerifiedAccount } from '@/dev/backend';
import { openSyncedPair, setUpBackend, syncInOrder } from '@/dev/testing/sync-backend';
import { openSyncDevice } from '@/dev/testing/sync-device';
import {
  addAthlete,
  addSession,
  NO_RECORDS,
  readConflicts,
  readRecords,
} from '@/dev/testing/sync-steps';
import { createShare, revokeShare } from '@/lib/database/shares';

const getBackend = setUpBackend();

async function shareAthlete(createColleagueAccount = createVerifiedAccount) {
  const pair = await openSyncedPair(getBackend());
  const colleagueAccount = await createColleagueAccount(getBackend());
  const colleague = await openSyncDevice(getBackend(), colleagueAccount);
  await addSession(pair.phone, await addAthlete(pair.phone, { name: 'Not shared' }));
  await syncInOrder(pair.phone, colleague);
  const share = await pair.phone.database.write((transaction) =>
    createShare(transaction, pair.athlete.id, colleagueAccount.email),
  );
  await syncInOrder(pair.phone, colleague);
  return { ...pair, colleague, share };
}

it('delivers the whole history of the shared athlete, and no other', async () => {
  const { colleague, athlete, session } = await shareAthlete();

  expect(await readRecords(colleague)).toMatchObject({
    athlete: [{ id: athlete.id }],
    session: [{ id: session.id }],
    trial: Array(3).fill({ sessionId: session.id }),
    share: [],
  });
});

it('removes the whole history when the share is revoked', async () => {
  const { phone, colleague, share } = await shareAthlete();
  await phone.database.write((transaction) => revokeShare(transaction, share.id));

  await syncInOrder(phone, colleague);

  expect(await readRecords(colleague)).toEqual(NO_RECORDS);
  expect(await readConflicts(colleague)).toEqual([]);
});

it('delivers nothing to an unverified address', async () => {
  const { colleague } = await shareAthlete(createAccount);

  expect(await readRecords(colleague)).toEqual(NO_RECORDS);
});
