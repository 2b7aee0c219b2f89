import { screen, waitFor } from '@testing-library/react-native';

import { createTestDevice, renderApp, TEST_LOGIN } from '@/dev/testing/render-app';
import { pressButton, fillField, pressDialogButton } from '@/dev/testing/screen-steps';

async function renderDeleteAccount() {
  const device = await createTestDevice();
  await renderApp(device, { route: ['DeleteAccount', undefined] });
  return device;
}

async function submitDeletion(password: string) {
  await fillField('Password', password);
  await pressButton('Delete my account');
  await pressDialogButton('Delete everything?', 'Delete');
}

it('erases the account and its file', async () => {
  const { server, services } = await renderDeleteAccount();

  await submitDeletion(TEST_LOGIN.password);

  await screen.findByText('Your account was deleted');
  expect(server.accounts.findAccount(TEST_LOGIN.email)).toBeUndefined();
  expect(services.databaseFiles.listFileNames()).toEqual([]);
});

it('erases exported files', async () => {
  const { services } = await renderDeleteAccount();
  await services.pdfRenderer.renderPdf('<p>Nora Vidal</p>', 'report.pdf');

  await submitDeletion(TEST_LOGIN.password);

  await waitFor(() => expect(services.fileContents.size).toBe(0));
});

it('reports a wrong password', async () => {
  await renderDeleteAccount();

  await submitDeletion('wrong-password');

  expect(await screen.findByText('Wrong password. Nothing was deleted.')).toBeOnTheScreen();
});

it('keeps the file when a captive portal responds', async () => {
  const { server, services } = await renderDeleteAccount();
  server.failRequests('captivePortal');

  await submitDeletion(TEST_LOGIN.password);

  await screen.findByText(/Can’t reach Saltus/);
  expect(services.databaseFiles.listFileNames()).toHaveLength(1);
});
