import { screen } from '@testing-library/react-native';

import { pressButton, pressDialogButton } from '@/dev/testing/screen-steps';
import { completeTurn, findCurrentAthlete, openTeamTest } from '@/dev/testing/team';
import { listUnsentEmails } from '@/lib/database/report-emails';
import type { TeamProtocol } from '@/lib/team/protocols';

/** Offline. Alba and Bea jump, Cleo is absent, and Dina is not reached. Bea has no address. */
async function openSummary(protocol: TeamProtocol) {
  const device = await openTeamTest(protocol, [
    { name: 'Cleo', email: 'cleo@example.com' },
    { name: 'Alba', email: 'alba@example.com' },
    { name: 'Bea' },
    { name: 'Dina' },
  ]);
  device.server.failRequests('offline');
  await pressButton('Absent');
  await completeTurn(device, 'Alba', 'Next athlete', 30);
  await completeTurn(device, 'Bea', 'Next athlete', 34);
  await findCurrentAthlete('Dina');
  await pressButton('End test');
  await pressDialogButton('Finish the team test?', 'Finish');
  await screen.findByText('Tested');
  return device;
}

it('ranks the results and says why an athlete has none', async () => {
  await openSummary('CMJ');

  expect(screen.getByLabelText(/^Bea, rank 1, 34.0 cm/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Cleo, Absent')).toBeOnTheScreen();
  expect(screen.getByLabelText('Dina, Not tested')).toBeOnTheScreen();
});

it.each([
  ['CMJ', 'Session result'],
  ['smart', 'Smart report'],
] as const)('opens a session of a %s test in the %s', async (protocol, title) => {
  await openSummary(protocol);

  await pressButton(/^Alba,/);

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

it('offers no e-mail for a single gesture, which has no report', async () => {
  await openSummary('CMJ');

  expect(screen.queryByRole('button', { name: /^E-mail/ })).toBeNull();
});

it('queues each Smart report for its own athlete', async () => {
  const { database } = await openSummary('smart');

  await pressButton('E-mail 1 report');

  await screen.findByText('1 report waiting to send');
  expect(await database.read(listUnsentEmails)).toMatchObject([
    { athleteName: 'Alba', recipient: 'alba@example.com' },
  ]);
});

it('names the tested athletes without an address', async () => {
  await openSummary('smart');

  expect(screen.getByText('No e-mail address for Bea')).toBeOnTheScreen();
});
