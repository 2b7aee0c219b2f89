import { createVerifiedAccount, startTestBackend, type Backend } from '@/dev/backend';
import { openSyncDevice, type SyncDevice } from '@/dev/testing/sync-device';
import { addAthlete, addSession } from '@/dev/testing/sync-steps';

/** Starts one backend for the tests of the calling file. */
export function setUpBackend(): () => Backend {
  let backend: Backend;
  beforeAll(async () => {
    backend = await startTestBackend();
  });
  afterAll(() => backend.stop());
  return () => backend;
}

/** A new account on two devices that both hold one athlete with a session of three trials. */
export async function openSyncedPair(backend: Backend) {
  const account = await createVerifiedAccount(backend);
  const phone = await openSyncDevice(backend, account);
  const tablet = await openSyncDevice(backend, account);
  const athlete = await addAthlete(phone);
  const session = await addSession(phone, athlete);
  await syncInOrder(phone, tablet);
  return { account, phone, tablet, athlete, session };
}

export async function syncInOrder(...devices: SyncDevice[]): Promise<void> {
  for (const device of devices) await device.sync();
}

/** Makes the next sync of every other device pull after its push. */
export async function pushUnrelatedChange(device: SyncDevice) {
  await addAthlete(device);
  await device.sync();
}
