import { subHours } from 'date-fns';

import { createAccount, waitUntil } from '@/dev/backend';
import {
  openSyncedPair,
  pushUnrelatedChange,
  setUpBackend,
  syncInOrder,
} from '@/dev/testing/sync-backend';
import { openSyncDevice } from '@/dev/testing/sync-device';
import {
  addAthlete,
  addSession,
  addTrials,
  editAthlete,
  failRequest,
  NOTHING_PENDING,
  readAthlete,
  readConflicts,
  readRecords,
  readSummary,
} from '@/dev/testing/sync-steps';
import { getSessionSyncState } from '@/lib/database/backup-summary';
import { getSyncState } from '@/lib/database/sync-state';
import { createSyncEngine } from '@/lib/sync/engine';
import { openLiveUpdates } from '@/lib/sync/live-updates';
import NodeWebSocket from 'ws';

const getBackend = setUpBackend();

it('delivers team, e-mail, reactive gestures and sets to a second device', async () => {
  const { phone, tablet } = await openSyncedPair(getBackend());
  const athlete = await addAthlete(phone, { team: 'Sprint', email: 'idris@example.com' });
  const trials = [
    { gesture: 'DJ', label: 'Drop jump 30 cm', setIndex: 1, contactMs: 210.125, q: 2.38 },
    { gesture: 'RJ', setIndex: 2, discarded: true, discardReason: 'rebound' },
  ] as const;
  await addSession(phone, athlete, [...trials]);

  await syncInOrder(phone, tablet);

  expect(await readAthlete(tablet, athlete)).toMatchObject({
    team: 'Sprint',
    email: 'idris@example.com',
  });
  expect((await readRecords(tablet)).trial).toEqual(
    expect.arrayContaining(trials.map((trial) => expect.objectContaining(trial))),
  );
});

it('transfers a history of several batches and pages unchanged', async () => {
  const { phone, tablet, athlete } = await openSyncedPair(getBackend());
  await addSession(
    phone,
    athlete,
    Array.from({ length: 2200 }, (_, index) => ({ flightMs: 300 + index / 8 })),
  );

  await syncInOrder(phone, tablet);

  const records = await readRecords(tablet);
  expect(records.trial).toHaveLength(2203);
  expect(records).toEqual(await readRecords(phone));
});

it('does not download the batches that it uploaded', async () => {
  const { phone, athlete } = await openSyncedPair(getBackend());
  await addSession(phone, athlete, Array(1100).fill({}));
  const pull = jest.fn(phone.api.pull);

  await phone.sync({ pull });
  await phone.sync({ pull });

  expect(pull).toHaveBeenCalledTimes(1);
  await expect(pull.mock.results[0]?.value).resolves.toMatchObject({ changes: [] });
});

it('downloads what another device wrote between two of its batches', async () => {
  const { phone, tablet, athlete } = await openSyncedPair(getBackend());
  await addSession(phone, athlete, Array(1100).fill({}));
  const push = jest.fn(phone.api.push).mockImplementationOnce(async (request) => {
    const response = await phone.api.push(request);
    await pushUnrelatedChange(tablet);
    return response;
  });

  await phone.sync({ push });

  expect((await readRecords(phone)).athlete).toHaveLength(2);
});

it('records the time of a sync that needed no pull', async () => {
  const phone = await openSyncDevice(getBackend(), await createAccount(getBackend()));
  await addAthlete(phone);

  await phone.sync({ pull: failRequest });

  expect((await phone.database.read(getSyncState)).lastSyncedAt).not.toBeNull();
});

it('repeats a push whose response was lost without a conflict', async () => {
  const { phone, athlete } = await openSyncedPair(getBackend());
  await editAthlete(phone, athlete, { massKg: 71 });
  const lostPush = phone.sync({ push: (request) => phone.api.push(request).then(failRequest) });
  await expect(lostPush).rejects.toThrow('lost');

  await phone.sync();

  expect(await readSummary(phone)).toEqual(NOTHING_PENDING);
});

it('uploads an edit that is made before the push response arrives', async () => {
  const { phone, tablet, athlete } = await openSyncedPair(getBackend());
  await editAthlete(phone, athlete, { notes: 'First' });
  const push = jest.fn(phone.api.push).mockImplementationOnce(async (request) => {
    await editAthlete(phone, athlete, { notes: 'Second' });
    return phone.api.push(request);
  });

  await phone.sync({ push });
  await tablet.sync();

  expect(await readAthlete(tablet, athlete)).toMatchObject({ notes: 'Second' });
  expect(await readConflicts(tablet)).toEqual([]);
});

it('keeps the edit of a device whose clock is an hour slow', async () => {
  const { account, phone, athlete } = await openSyncedPair(getBackend());
  const slowPhone = await openSyncDevice(getBackend(), account, {
    getCurrentTime: () => subHours(new Date(), 1),
  });
  await slowPhone.sync();
  await editAthlete(slowPhone, athlete, { massKg: 72 });

  await syncInOrder(slowPhone, phone);

  expect(await readAthlete(phone, athlete)).toMatchObject({ massKg: 72 });
});

it('saves a landing once while a large pull is applied', async () => {
  const { phone, tablet, athlete, session } = await openSyncedPair(getBackend());
  await addSession(phone, athlete, Array(2200).fill({}));
  await phone.sync();
  const landings: Promise<unknown>[] = [];

  await tablet.sync({
    async pull(query) {
      const page = await tablet.api.pull(query);
      if (landings.length === 0) landings.push(addTrials(tablet, session, [{ flightMs: 612 }]));
      return page;
    },
  });
  await Promise.all(landings);
  await phone.sync();

  const { trial: trials } = await readRecords(phone);
  expect(trials.filter((trial) => trial.flightMs === 612)).toHaveLength(1);
  expect((await readRecords(tablet)).trial).toHaveLength(2204);
});

it('marks a session local until its last trial is acknowledged', async () => {
  const { phone, session } = await openSyncedPair(getBackend());
  const readState = () => phone.database.read((reader) => getSessionSyncState(reader, session.id));
  await addTrials(phone, session, [{}]);

  const stateBefore = await readState();
  await phone.sync();

  expect([stateBefore, await readState()]).toEqual(['local', 'synced']);
});

it('pulls a change as soon as the server announces it', async () => {
  const { phone, tablet, athlete } = await openSyncedPair(getBackend());
  const server = {
    url: getBackend().apiUrl,
    openWebSocket: (url: string) => new NodeWebSocket(url) as unknown as WebSocket,
  };
  const engine = createSyncEngine({
    ...tablet,
    openLiveUpdates: (onChange) => openLiveUpdates(server, tablet.connection, onChange),
  });
  engine.start();
  await engine.syncNow();

  await editAthlete(phone, athlete, { notes: 'Live' });
  await phone.sync();

  const notes = waitUntil('the edit arrives', async () => {
    return (await readAthlete(tablet, athlete))?.notes ?? false;
  });
  await expect(notes.finally(engine.stop)).resolves.toBe('Live');
});
