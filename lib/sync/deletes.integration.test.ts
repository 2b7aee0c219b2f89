import {
  openSyncedPair,
  pushUnrelatedChange,
  setUpBackend,
  syncInOrder,
} from '@/dev/testing/sync-backend';
import {
  addAthlete,
  addSession,
  addTrials,
  NO_RECORDS,
  NOTHING_PENDING,
  readAthlete,
  readConflicts,
  readRecords,
  readSummary,
} from '@/dev/testing/sync-steps';
import { deleteAthlete } from '@/lib/database/athletes';
import { countUnsyncedRecords } from '@/lib/database/backup-summary';
import { deleteSession } from '@/lib/database/sessions';
import { restoreConflict } from '@/lib/sync/restore-conflict';

const getBackend = setUpBackend();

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

  expect((await readRecords(phone)).trial).toMatchObject(Array(4).fill({ athleteId: athlete.id }));
});

it('keeps a trial that is recorded while the removal is in flight', async () => {
  const { phone, tablet, athlete, session } = await openSyncedPair(getBackend());
  await phone.database.write((transaction) => deleteAthlete(transaction, athlete.id));
  await phone.sync();

  await tablet.sync({
    pull: (query) => addTrials(tablet, session, [{ order: 3 }]).then(() => tablet.api.pull(query)),
  });

  const [conflict] = await readConflicts(tablet);
  expect(conflict?.keptSessions[0]?.trials).toHaveLength(4);
  expect(await tablet.database.read(countUnsyncedRecords)).toBe(1);
});
