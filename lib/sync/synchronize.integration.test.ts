import { subHours } from 'date-fns';

import { createAccount, createVerifiedAccount, waitUntil } from '@/dev/backend';
import { openSyncedPair, setUpBackend, syncInOrder } from '@/dev/testing/sync-backend';
import { openSyncDevice, type SyncDevice } from '@/dev/testing/sync-device';
import {
  addAthlete,
  addSession,
  addTrials,
  editAthlete,
  failRequest,
  readAthlete,
  readConflicts,
  readRecords,
  readSummary,
} from '@/dev/testing/sync-steps';
import { deleteAthlete } from '@/lib/database/athletes';
import { countUnsyncedRecords, getSessionSyncState } from '@/lib/database/backup-summary';
import { dismissConflict } from '@/lib/database/conflicts';
import { correctBodyMass, updateSessionNotes } from '@/lib/database/session-corrections';
import { deleteSession } from '@/lib/database/sessions';
import { createShare, revokeShare } from '@/lib/database/shares';
import { getSyncState } from '@/lib/database/sync-state';
import { createSyncEngine } from '@/lib/sync/engine';
import { openLiveUpdates } from '@/lib/sync/live-updates';
import { restoreConflict } from '@/lib/sync/restore-conflict';
import NodeWebSocket from 'ws';

const getBackend = setUpBackend();

const NO_RECORDS = { athlete: [], session: [], trial: [], report: [], share: [] };
const NOTHING_PENDING = { waitingCount: 0, rejectedCount: 0, conflictCount: 0 };
const INVALID_MASS_KG = 5;

/** Makes the next sync of every other device pull after its push. */
async function pushUnrelatedChange(device: SyncDevice) {
  await addAthlete(device);
  await device.sync();
}

describe('backup', () => {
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
    const readState = () =>
      phone.database.read((reader) => getSessionSyncState(reader, session.id));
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
});

describe('rejections', () => {
  it('uploads the records behind an invalid one', async () => {
    const { phone, tablet } = await openSyncedPair(getBackend());
    await addAthlete(phone, { massKg: INVALID_MASS_KG });
    const validAthlete = await addAthlete(phone);

    await syncInOrder(phone, tablet);

    expect(await readAthlete(tablet, validAthlete)).not.toBeNull();
    expect(await readSummary(phone)).toMatchObject({ waitingCount: 0, rejectedCount: 1 });
  });

  it('is not blocked by a note that contains NUL', async () => {
    const { phone, tablet, athlete } = await openSyncedPair(getBackend());
    await editAthlete(phone, athlete, { notes: 'Left\0ankle' });
    const laterAthlete = await addAthlete(phone);

    await syncInOrder(phone, tablet);

    expect(await readAthlete(tablet, laterAthlete)).not.toBeNull();
    expect(await readSummary(phone)).toMatchObject({ waitingCount: 0 });
  });

  it('uploads the sessions of a rejected athlete once the athlete is corrected', async () => {
    const { phone, tablet } = await openSyncedPair(getBackend());
    const athlete = await addAthlete(phone, { massKg: INVALID_MASS_KG });
    await addSession(phone, { ...athlete, massKg: 70 });
    await phone.sync();

    await editAthlete(phone, athlete, { massKg: 70 });
    await syncInOrder(phone, tablet);

    expect((await readRecords(tablet)).trial).toHaveLength(6);
    expect(await readSummary(phone)).toEqual(NOTHING_PENDING);
  });

  it('keeps a rejected edit as a conflict when another device changes the record', async () => {
    const { phone, tablet, athlete } = await openSyncedPair(getBackend());
    await editAthlete(phone, athlete, { massKg: INVALID_MASS_KG });
    await phone.sync();
    await editAthlete(tablet, athlete, { massKg: 75 });

    await syncInOrder(tablet, phone);

    expect(await readConflicts(phone)).toMatchObject([
      {
        reason: 'rejected_edit',
        currentVersion: { massKg: 75 },
        losingVersion: { massKg: INVALID_MASS_KG },
      },
    ]);
  });

  it('does not replace a rejected edit with the version that it started from', async () => {
    const { phone, tablet, athlete } = await openSyncedPair(getBackend());
    await pushUnrelatedChange(tablet);
    await editAthlete(phone, athlete, { notes: 'Acknowledged, but not pulled' });
    await expect(phone.sync({ pull: failRequest })).rejects.toThrow('lost');
    await editAthlete(phone, athlete, { massKg: INVALID_MASS_KG });

    await phone.sync();

    expect(await readAthlete(phone, athlete)).toMatchObject({ massKg: INVALID_MASS_KG });
    expect(await readSummary(phone)).toMatchObject({ rejectedCount: 1, conflictCount: 0 });
  });
});

describe('concurrent edits', () => {
  async function createConflict() {
    const pair = await openSyncedPair(getBackend());
    await editAthlete(pair.phone, pair.athlete, { notes: 'Older' });
    await pair.phone.sync();
    await editAthlete(pair.tablet, pair.athlete, { notes: 'Newer' });
    await syncInOrder(pair.tablet, pair.phone);
    const [conflict] = await readConflicts(pair.phone);
    return { ...pair, conflictId: conflict!.id };
  }

  it('uses the newer edit and lists the older one on both devices', async () => {
    const { phone, tablet } = await createConflict();

    const expected = [{ currentVersion: { notes: 'Newer' }, losingVersion: { notes: 'Older' } }];
    expect(await readConflicts(phone)).toMatchObject(expected);
    expect(await readConflicts(tablet)).toMatchObject(expected);
  });

  it('restores the losing version on every device', async () => {
    const { phone, tablet, athlete, conflictId } = await createConflict();

    await phone.database.write((transaction) => restoreConflict(transaction, conflictId));
    await syncInOrder(phone, tablet);

    expect(await readAthlete(tablet, athlete)).toMatchObject({ notes: 'Older' });
    expect(await readConflicts(tablet)).toEqual([]);
  });

  it('dismisses a conflict on every device', async () => {
    const { phone, tablet, athlete, conflictId } = await createConflict();

    await phone.database.write((transaction) => dismissConflict(transaction, conflictId));
    await syncInOrder(phone, tablet);

    expect(await readAthlete(tablet, athlete)).toMatchObject({ notes: 'Newer' });
    expect(await readConflicts(tablet)).toEqual([]);
  });

  it('recomputes energy when it restores the body mass of a session', async () => {
    const { phone, tablet, session } = await openSyncedPair(getBackend());
    const energyJ = (await readRecords(phone)).trial[0]?.energyJ;
    await phone.database.write((transaction) => updateSessionNotes(transaction, session.id, 'Wet'));
    await phone.sync();
    await tablet.database.write((transaction) => correctBodyMass(transaction, session.id, 90));
    await tablet.sync();
    const [conflict] = await readConflicts(tablet);

    await tablet.database.write((transaction) => restoreConflict(transaction, conflict!.id));

    expect((await readRecords(tablet)).trial).toMatchObject(Array(3).fill({ energyJ }));
  });

  it('does not let a page in flight overwrite a new edit', async () => {
    const { phone, tablet, athlete } = await openSyncedPair(getBackend());
    await editAthlete(tablet, athlete, { notes: 'Tablet' });
    await tablet.sync();
    const pull = jest.fn(phone.api.pull).mockImplementationOnce(async (query) => {
      const page = await phone.api.pull(query);
      await editAthlete(phone, athlete, { notes: 'Phone' });
      return page;
    });

    await phone.sync({ pull });

    expect(await readConflicts(phone)).toMatchObject([
      { currentVersion: { notes: 'Phone' }, losingVersion: { notes: 'Tablet' } },
    ]);
  });
});

describe('deletes', () => {
  it('erases an athlete and all descendants on every device', async () => {
    const { phone, tablet, athlete } = await openSyncedPair(getBackend());
    await phone.database.write((transaction) => deleteAthlete(transaction, athlete.id));

    await syncInOrder(phone, tablet);

    expect(await readRecords(phone)).toEqual(NO_RECORDS);
    expect(await readRecords(tablet)).toEqual(NO_RECORDS);
  });

  it('keeps an athlete deleted when a pull delivers the earlier version', async () => {
    const { phone, tablet } = await openSyncedPair(getBackend());
    await pushUnrelatedChange(tablet);
    const athlete = await addAthlete(phone);
    const pull = jest.fn(phone.api.pull).mockImplementationOnce(async (query) => {
      const page = await phone.api.pull(query);
      await phone.database.write((transaction) => deleteAthlete(transaction, athlete.id));
      return page;
    });

    await phone.sync({ pull });

    expect(await readAthlete(phone, athlete)).toBeNull();
    expect(await readSummary(phone)).toEqual(NOTHING_PENDING);
  });

  it('returns a deleted athlete who has a session that the device had not seen', async () => {
    const { phone, tablet, athlete } = await openSyncedPair(getBackend());
    await addSession(tablet, athlete);
    await tablet.sync();
    await phone.database.write((transaction) => deleteAthlete(transaction, athlete.id));

    await phone.sync();

    expect(await readConflicts(phone)).toMatchObject([
      { reason: 'delete_refused', athlete: { deleted: false } },
    ]);
    expect((await readRecords(phone)).trial).toHaveLength(6);
  });

  it('keeps nothing beneath a delete that this device made', async () => {
    const { phone, athlete } = await openSyncedPair(getBackend());
    await addSession(phone, athlete);
    await phone.database.write((transaction) => deleteAthlete(transaction, athlete.id));

    await phone.sync();

    expect(await phone.database.read(countUnsyncedRecords)).toBe(0);
  });

  it('restores unsynced sessions of a deleted athlete under one new athlete', async () => {
    const { phone, tablet, athlete } = await openSyncedPair(getBackend());
    await addSession(tablet, athlete, [{ flightMs: 601 }]);
    await addSession(tablet, athlete, [{ flightMs: 602 }]);
    await phone.database.write((transaction) => deleteAthlete(transaction, athlete.id));
    await syncInOrder(phone, tablet);
    const [conflict] = await readConflicts(tablet);

    await tablet.database.write((transaction) => restoreConflict(transaction, conflict!.id));
    await syncInOrder(tablet, phone);

    const records = await readRecords(phone);
    expect(records.athlete).toMatchObject([{ name: athlete.name }]);
    expect(records.athlete[0]?.id).not.toBe(athlete.id);
    expect(records.trial.map((trial) => trial.flightMs).sort()).toEqual([601, 602]);
  });

  it('restores a deleted session that had an unsynced trial to its athlete', async () => {
    const { phone, tablet, athlete, session } = await openSyncedPair(getBackend());
    await addTrials(tablet, session, [{ order: 3 }]);
    await phone.database.write((transaction) => deleteSession(transaction, session.id));
    await syncInOrder(phone, tablet);
    const [conflict] = await readConflicts(tablet);

    await tablet.database.write((transaction) => restoreConflict(transaction, conflict!.id));
    await syncInOrder(tablet, phone);

    expect((await readRecords(phone)).trial).toMatchObject(
      Array(4).fill({ athleteId: athlete.id }),
    );
  });

  it('keeps a trial that is recorded while the removal is in flight', async () => {
    const { phone, tablet, athlete, session } = await openSyncedPair(getBackend());
    await phone.database.write((transaction) => deleteAthlete(transaction, athlete.id));
    await phone.sync();

    await tablet.sync({
      pull: (query) =>
        addTrials(tablet, session, [{ order: 3 }]).then(() => tablet.api.pull(query)),
    });

    const [conflict] = await readConflicts(tablet);
    expect(conflict?.keptSessions[0]?.trials).toHaveLength(4);
    expect(await tablet.database.read(countUnsyncedRecords)).toBe(1);
  });
});

describe('sharing', () => {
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
});
