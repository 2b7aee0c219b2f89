import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { createTestDevice, renderApp, type TestDevice } from '@/dev/testing/render-app';
import { pressButton, pressDialogButton } from '@/dev/testing/screen-steps';
import { addSession, readAthlete, readConflicts, readRecords } from '@/dev/testing/sync-steps';
import { storeAthlete, storeSession } from '@/dev/testing/test-database';
import { deleteAthlete } from '@/lib/database/athletes';
import { saveConflict, type Conflict } from '@/lib/database/conflicts';
import type { Athlete } from '@/lib/records';
import { removeRecords } from '@/lib/sync/removals';

const CHANGED_AT = '2027-01-11T09:30:00.000Z';

let device: TestDevice;
let athlete: Athlete;

beforeEach(async () => {
  device = await createTestDevice();
  device.server.failRequests('offline');
  athlete = await storeAthlete(device.database, { massKg: 68, team: 'Volleyball' });
});

function renderScreen() {
  return renderApp(device, { route: ['Conflicts', undefined] });
}

function storeConflict(overrides: Partial<Conflict> = {}) {
  const conflict: Conflict = {
    id: randomUUID(),
    reason: 'concurrent_edit',
    recordType: 'athlete',
    recordId: athlete.id,
    athleteId: athlete.id,
    sessionId: null,
    losingVersion: { ...athlete, massKg: 66.5 },
    keptSessions: [],
    createdAt: CHANGED_AT,
    changedAt: CHANGED_AT,
    ...overrides,
  };
  return device.database.write((transaction) => saveConflict(transaction, conflict));
}

async function storeKeptWork() {
  await addSession(device, athlete);
  await device.database.write((transaction) =>
    removeRecords(transaction, [{ type: 'athlete', id: athlete.id }]),
  );
}

function findEmptyState() {
  return screen.findByRole('heading', { name: 'No conflicts' });
}

it('shows only the fields that differ', async () => {
  await storeConflict();

  await renderScreen();

  expect(
    await screen.findByLabelText('Body mass. In use: 68 kg. Kept version: 66.5 kg.'),
  ).toBeVisible();
  expect(screen.queryByLabelText(/^Team\./)).toBeNull();
});

it('restores the kept version', async () => {
  await storeConflict();
  await renderScreen();

  await pressButton('Restore');

  await findEmptyState();
  expect(await readAthlete(device, athlete)).toMatchObject({ massKg: 66.5 });
});

it('keeps the current version on Dismiss', async () => {
  await storeConflict();
  await renderScreen();

  await pressButton('Dismiss');

  await findEmptyState();
  expect(await readAthlete(device, athlete)).toMatchObject({ massKg: 68 });
});

it('counts a trial again when its kept version was counted', async () => {
  const session = await storeSession(device.database, athlete, { trials: [{ discarded: true }] });
  const trial = (await readRecords(device)).trial[0]!;
  await storeConflict({
    recordType: 'trial',
    recordId: trial.id,
    sessionId: session.id,
    losingVersion: { ...trial, discarded: false },
  });
  await renderScreen();

  await pressButton('Restore');

  await findEmptyState();
  expect((await readRecords(device)).trial).toMatchObject([{ discarded: false }]);
});

it('offers no Restore when the versions have become equal', async () => {
  await storeConflict({ losingVersion: athlete });

  await renderScreen();

  expect(await screen.findByText('Both versions now have the same values.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
});

it('explains a delete that lost', async () => {
  await storeConflict({ reason: 'delete_refused' });

  await renderScreen();

  expect(await screen.findByText(/^This athlete wasn’t deleted, because/)).toBeVisible();
});

it('hides the conflicts of an athlete whose delete is waiting', async () => {
  await storeConflict();
  await device.database.write((transaction) => deleteAthlete(transaction, athlete.id));

  await renderScreen();

  expect(await findEmptyState()).toBeVisible();
});

it('restores the jumps of an athlete who was deleted elsewhere', async () => {
  await storeKeptWork();
  await renderScreen();

  await pressButton('Restore');

  await findEmptyState();
  expect((await readRecords(device)).trial).toHaveLength(3);
});

it('asks before it discards the only copy of a session', async () => {
  await storeKeptWork();
  await renderScreen();

  await pressButton('Dismiss');
  await pressDialogButton('Discard this work?', 'Cancel');

  expect(await readConflicts(device)).toHaveLength(1);
});

it('discards kept work after confirmation', async () => {
  await storeKeptWork();
  await renderScreen();

  await pressButton('Dismiss');
  await pressDialogButton('Discard this work?', 'Discard');

  expect(await findEmptyState()).toBeVisible();
});
