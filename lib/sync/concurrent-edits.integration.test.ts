import { openSyncedPair, setUpBackend, syncInOrder } from '@/dev/testing/sync-backend';
import { editAthlete, readAthlete, readConflicts, readRecords } from '@/dev/testing/sync-steps';
import { dismissConflict } from '@/lib/database/conflicts';
import { correctBodyMass, updateSessionNotes } from '@/lib/database/session-corrections';
import { restoreConflict } from '@/lib/sync/restore-conflict';

const getBackend = setUpBackend();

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
