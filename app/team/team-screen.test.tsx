import { screen } from '@testing-library/react-native';

import { createTestDevice, renderTab } from '@/dev/testing/render-app';
import { pressButton, selectOption } from '@/dev/testing/screen-steps';
import { storeCmjHistory, storeTeamTest } from '@/dev/testing/team-database';
import { storeAthlete } from '@/dev/testing/test-database';

async function openSquad() {
  const device = await createTestDevice();
  const { database } = device;
  const alba = await storeAthlete(database, { name: 'Alba', team: 'Volleyball' });
  const bea = await storeAthlete(database, { name: 'Bea', team: 'Volleyball' });
  const owen = await storeAthlete(database, { name: 'Owen', team: 'Rugby', ownerId: 'colleague' });
  await storeCmjHistory(database, alba, [30, 30, 30, 30, 27]);
  await storeCmjHistory(database, bea, [35]);
  await storeCmjHistory(database, owen, [40]);
  return renderTab(device, 'Team');
}

it('asks for a first athlete on an empty account', async () => {
  await renderTab(await createTestDevice(), 'Team');

  expect(await screen.findByText('Add your first athlete')).toBeOnTheScreen();
});

it('ranks the first team by CMJ, against each athlete’s own baseline', async () => {
  await openSquad();

  expect(await screen.findByLabelText(/^Bea, rank 1, 35.0 cm, No baseline yet/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Alba, rank 2, 27.0 cm, Below normal, −10.0 %/)).toBeOnTheScreen();
});

it('sums up the team in the header', async () => {
  await openSquad();

  expect(await screen.findByText('Mean CMJ 31.0 cm · 1 athlete below normal')).toBeOnTheScreen();
});

it('offers no team test for a team of shared athletes', async () => {
  await openSquad();

  await selectOption('Rugby 1');

  expect(await screen.findByLabelText(/^Owen, rank 1/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start team test' })).toBeNull();
});

it('says how to get a measure that nobody has', async () => {
  await openSquad();

  await selectOption('RSI');

  expect(await screen.findByText(/Record drop jumps or repeated jumps/)).toBeOnTheScreen();
});

it('opens an athlete from the ranking', async () => {
  const { navigation } = await openSquad();

  await pressButton(/^Alba, rank/);

  expect(navigation.getCurrentRoute()?.name).toBe('AthleteDetail');
});

it('offers an unfinished team test instead of a new one', async () => {
  const device = await createTestDevice();
  await storeTeamTest(device.database, 'CMJ');

  await renderTab(device, 'Team');

  expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start team test' })).toBeNull();
});
