import { screen } from '@testing-library/react-native';

import { createTestDevice, renderApp } from '@/dev/testing/render-app';
import { fillElement, pressButton, selectOption, toggleCheckbox } from '@/dev/testing/screen-steps';
import { findCurrentAthlete } from '@/dev/testing/team';
import { storeAthlete } from '@/dev/testing/test-database';
import { getLatestTeamTest } from '@/lib/database/team-tests';
import { loadSettingsStore, type Settings } from '@/lib/settings';

async function openSetup(settings: Partial<Settings> = {}) {
  const device = await createTestDevice();
  const team = 'Volleyball';
  await storeAthlete(device.database, { name: 'Alba', team });
  await storeAthlete(device.database, { name: 'Bea', team });
  await storeAthlete(device.database, { name: 'Owen', team, ownerId: 'colleague' });
  await storeAthlete(device.database, { name: 'Idris', team: 'Sprint' });
  (await loadSettingsStore(device.services.storage)).setState(settings);
  await renderApp(device, { route: ['TeamTestSetup', { team }] });
  return device;
}

it('selects the team’s owned athletes', async () => {
  await openSetup();

  expect(await screen.findByRole('button', { name: 'Start with 2 athletes' })).toBeOnTheScreen();
});

it('starts the chosen test with the chosen athletes', async () => {
  await openSetup();
  await toggleCheckbox('Alba');
  await selectOption('SJ × 3');

  await pressButton('Start with 1 athlete');

  expect(await findCurrentAthlete('Bea')).toBeOnTheScreen();
  expect(screen.getByText('Volleyball · 1 athlete · SJ × 3')).toBeOnTheScreen();
});

it('cannot start without an athlete', async () => {
  await openSetup();

  await pressButton('Select none');

  expect(screen.getByRole('button', { name: 'Select an athlete' })).toBeDisabled();
});

it('uses the body masses entered under "Always ask"', async () => {
  const { database } = await openSetup({ bodyMassSource: 'ask' });
  await pressButton('Start with 2 athletes');
  await fillElement((await screen.findAllByDisplayValue('70'))[1]!, '72,5');

  await pressButton('Start test');

  await findCurrentAthlete('Alba');
  const test = await database.read(getLatestTeamTest);
  expect(test?.participants.map(({ massKg }) => massKg)).toEqual([70, 72.5]);
});

it('rejects a body mass outside the limits', async () => {
  await openSetup({ bodyMassSource: 'ask' });
  await pressButton('Start with 2 athletes');
  await fillElement((await screen.findAllByDisplayValue('70'))[0]!, '10');

  await pressButton('Start test');

  expect(await screen.findByText('Mass must be 20–250 kg')).toBeOnTheScreen();
});
