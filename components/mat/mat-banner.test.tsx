import { act, screen } from '@testing-library/react-native';

import { createRecordingDevice, openSession } from '@/dev/testing/recording';
import { renderApp } from '@/dev/testing/render-app';
import { pressButton } from '@/dev/testing/screen-steps';

async function loseConnection() {
  const device = await openSession('manual');
  await act(async () => device.services.matTransport.setInRange(false));
  await screen.findByText('Mat connection lost');
  return device;
}

it('leads to Mat connection while no mat is connected', async () => {
  const device = await createRecordingDevice('manual');
  await renderApp(device, { route: ['ManualSession', { sessionId: device.session.id }] });
  await screen.findByText('No mat connected');

  await pressButton('Connect');

  expect(await screen.findByRole('heading', { name: 'Connect a mat' })).toBeOnTheScreen();
});

it('warns of a low battery', async () => {
  const { services } = await openSession('manual');

  await act(async () => services.matTransport.setBatteryPct(12));

  expect(screen.getByLabelText('Battery 12 % · Low')).toBeOnTheScreen();
});

it('vibrates once when the connection is lost', async () => {
  const { services } = await loseConnection();

  expect(services.haptics.play.mock.calls).toEqual([['error']]);
});

it('offers another mat after Reconnect has failed', async () => {
  await loseConnection();

  await pressButton('Reconnect');

  expect(await screen.findByRole('button', { name: 'Choose a mat' })).toBeOnTheScreen();
});
