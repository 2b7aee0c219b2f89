import {
  openSyncedPair,
  pushUnrelatedChange,
  setUpBackend,
  syncInOrder,
} from '@/dev/testing/sync-backend';
import {
  addAthlete,
  addSession,
  editAthlete,
  failRequest,
  NOTHING_PENDING,
  readAthlete,
  readConflicts,
  readRecords,
  readSummary,
} from '@/dev/testing/sync-steps';

const getBackend = setUpBackend();

const INVALID_MASS_KG = 5;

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
