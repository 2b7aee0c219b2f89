import { screen, waitFor } from '@testing-library/react-native';

import { openSession, sendJumps } from '@/dev/testing/recording';
import { renderApp } from '@/dev/testing/render-app';
import { pressButton } from '@/dev/testing/screen-steps';

async function restartDuringSession() {
  const device = await openSession('smart');
  await sendJumps(device, { heightCm: 30 });
  screen.unmount();
  const { navigation } = await renderApp(device);
  await screen.findByText('Unfinished Smart session');
  return { ...device, navigation };
}

it('resumes the session with its trials', async () => {
  await restartDuringSession();

  await pressButton('Resume');

  expect(await screen.findByRole('button', { name: /^Trial 1: 30.0 cm/ })).toBeOnTheScreen();
});

it('finishes the session and opens its report', async () => {
  const { navigation } = await restartDuringSession();

  await pressButton('Finish');

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('SmartReport'));
});

it('abandons the session after a confirmation', async () => {
  const { readSession } = await restartDuringSession();

  await pressButton('Abandon');
  await pressButton('Yes, abandon');

  await waitFor(() => expect(screen.queryByText('Unfinished Smart session')).not.toBeOnTheScreen());
  expect((await readSession())?.session.status).toBe('abandoned');
});
