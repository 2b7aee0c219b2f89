import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice, renderApp } from '@/dev/testing/render-app';
import { fillField, pressButton, pressElement } from '@/dev/testing/screen-steps';
import { storeAthlete } from '@/dev/testing/test-database';
import { listUnfinishedSessions } from '@/lib/database/recordings';
import { loadSettingsStore, type Settings } from '@/lib/settings';

async function openSheet(bodyMassSource: Settings['bodyMassSource'], massKg = 68) {
  const device = await createTestDevice();
  const athlete = await storeAthlete(device.database, { massKg });
  (await loadSettingsStore(device.services.storage)).setState({ bodyMassSource });
  await renderApp(device, { route: ['AthleteDetail', { athleteId: athlete.id }] });
  await pressElement((await screen.findAllByRole('button', { name: 'New session' }))[0]!);
  return { listSessions: () => device.database.read(listUnfinishedSessions) };
}

it('starts a Smart session with the mass of the profile', async () => {
  await openSheet('profile');

  await pressButton(/^Smart\./);

  await screen.findByRole('heading', { name: 'Squat jump' });
  expect(screen.getByText('Nora Vidal · 68 kg')).toBeOnTheScreen();
});

it('creates one session for a double tap', async () => {
  const { listSessions } = await openSheet('profile');
  const option = await screen.findByRole('button', { name: /^Manual\./ });

  fireEvent.press(option);
  fireEvent.press(option);
  await screen.findByRole('button', { name: 'End session' });

  expect(await listSessions()).toHaveLength(1);
});

it('uses the typed mass under Always ask', async () => {
  await openSheet('ask');

  await fillField('Body mass today', '72,5');
  await pressButton(/^Manual\./);

  expect(await screen.findByText('Nora Vidal · 72.5 kg')).toBeOnTheScreen();
});

it('proposes the unrounded mass of the profile under Always ask', async () => {
  await openSheet('ask', 72.25);

  expect(await screen.findByLabelText('Body mass today')).toHaveDisplayValue('72.25');
});

it('starts no session with a mass out of range', async () => {
  const { listSessions } = await openSheet('ask');

  await fillField('Body mass today', '10');
  await pressButton(/^Manual\./);

  await screen.findByText('Mass must be 20–250 kg');
  expect(await listSessions()).toEqual([]);
});
