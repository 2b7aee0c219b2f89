import { act, screen, waitFor } from '@testing-library/react-native';

import { emitAppState } from '@/dev/testing/app-state';
import { sendJumps } from '@/dev/testing/recording';
import { setWritesRefused } from '@/dev/testing/refuse-writes';
import { renderApp } from '@/dev/testing/render-app';
import { pressButton, pressDialogButton } from '@/dev/testing/screen-steps';
import {
  completeTurn,
  createTeamTestDevice,
  findCurrentAthlete,
  openTeamTest,
  renderTeamTest,
} from '@/dev/testing/team';
import { storeCmjHistory } from '@/dev/testing/team-database';
import { deleteAthlete } from '@/lib/database/athletes';

/** Alba jumps and is still on the mat when Bea is called. They change places in 700 ms. */
async function swapAthletesAfterNext() {
  const device = await openTeamTest('CMJ');
  await sendJumps(device, { heightCm: 30 });
  await pressButton('Next athlete');
  await findCurrentAthlete('Bea');
  await sendJumps(device, { flightMs: 700 });
  return device;
}

it('gives each jump to the athlete on the screen', async () => {
  const device = await openTeamTest('CMJ');

  await completeTurn(device, 'Alba', 'Next athlete', 31);
  await completeTurn(device, 'Bea', 'Next athlete', 32);

  await findCurrentAthlete('Cleo');
  expect(await device.readHeights()).toEqual({ Alba: [31], Bea: [32], Cleo: [] });
});

it('records no trial when two athletes change places quickly', async () => {
  const device = await swapAthletesAfterNext();

  await screen.findByText(/60.1 cm not counted/);

  expect(await device.readHeights()).toMatchObject({ Alba: [30], Bea: [] });
});

it('counts a flight that was taken for a change of places', async () => {
  const device = await swapAthletesAfterNext();

  await pressButton('Count it');

  await waitFor(async () => expect(await device.readHeights()).toMatchObject({ Bea: [60] }));
});

it('disables Next athlete until the athlete has jumped', async () => {
  await openTeamTest('CMJ');

  expect(screen.getByRole('button', { name: 'Next athlete' })).toBeDisabled();
});

it('moves an athlete to the end with Later', async () => {
  await openTeamTest('CMJ');

  await pressButton('Later');

  expect(await findCurrentAthlete('Bea')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call Alba, waiting' })).toBeOnTheScreen();
});

it('calls an absent athlete who arrives late', async () => {
  await openTeamTest('CMJ');
  await pressButton('Absent');

  await pressButton('Call Alba, absent');

  expect(await findCurrentAthlete('Alba')).toBeOnTheScreen();
});

it('asks before an absent last athlete finishes the test', async () => {
  const device = await openTeamTest('CMJ', [{ name: 'Alba' }, { name: 'Bea' }]);
  await completeTurn(device, 'Alba', 'Next athlete');
  await findCurrentAthlete('Bea');

  await pressButton('Absent');
  await pressDialogButton('Finish the team test?', 'Finish');

  expect(await screen.findByText('Team test summary')).toBeOnTheScreen();
});

it('takes the squad through a Smart step before the next one', async () => {
  const device = await openTeamTest('smart', [{ name: 'Alba' }, { name: 'Bea' }]);

  await completeTurn(device, 'Alba', 'Next athlete');
  await completeTurn(device, 'Bea', 'Next step');

  expect(await screen.findByText('CMJ · Athlete 1 of 2')).toBeOnTheScreen();
});

it('speaks the next athlete’s name', async () => {
  const device = await openTeamTest('CMJ');
  await pressButton('Turn voice on');

  await completeTurn(device, 'Alba', 'Next athlete');

  await waitFor(() => expect(device.services.speech.speak).toHaveBeenLastCalledWith('Bea'));
});

it('compares a jump with the athlete’s own baseline', async () => {
  const device = await createTeamTestDevice('CMJ');
  await storeCmjHistory(device.database, device.athletes[0]!, [30, 30, 30, 30]);
  await renderTeamTest(device);

  await sendJumps(device, { heightCm: 27 });

  expect(await screen.findByText('Below normal −10.0 %')).toBeOnTheScreen();
});

it('marks a personal best', async () => {
  const device = await createTeamTestDevice('CMJ');
  await storeCmjHistory(device.database, device.athletes[0]!, [30]);
  await renderTeamTest(device);

  await sendJumps(device, { heightCm: 33 });

  expect(await screen.findByLabelText('Trial 1: 33.0 cm, Personal best')).toBeOnTheScreen();
});

it('stays with the athlete when the change cannot be saved', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const device = await openTeamTest('CMJ');
  await setWritesRefused(device.database, true);

  await pressButton('Absent');

  expect(await screen.findByText('The athlete wasn’t changed. Try again.')).toBeOnTheScreen();
  expect(await findCurrentAthlete('Alba')).toBeOnTheScreen();
});

it('continues with the same athlete after a disconnect', async () => {
  const device = await openTeamTest('CMJ');
  await sendJumps(device, { heightCm: 30 });
  await act(async () => device.services.matTransport.dropConnection());
  await screen.findByText('Connected');

  await sendJumps(device, { heightCm: 31 });

  await waitFor(async () => expect(await device.readHeights()).toMatchObject({ Alba: [30, 31] }));
});

it('asks before going back', async () => {
  await sendJumps(await openTeamTest('CMJ'), { heightCm: 30 });

  await pressButton('Back');

  expect(await screen.findByText('Leave this team test?')).toBeOnTheScreen();
});

it('resumes from the Athletes tab after a restart', async () => {
  const device = await openTeamTest('CMJ');
  await completeTurn(device, 'Alba', 'Next athlete');
  await findCurrentAthlete('Bea');
  screen.unmount();
  await renderApp(device);

  await pressButton('Resume');

  expect(await findCurrentAthlete('Bea')).toBeOnTheScreen();
});

it('moves on when a sync finds the current athlete deleted', async () => {
  const device = await openTeamTest('CMJ');
  await device.database.write((transaction) => deleteAthlete(transaction, device.athletes[0]!.id));

  await emitAppState('active');

  expect(await findCurrentAthlete('Bea')).toBeOnTheScreen();
});
