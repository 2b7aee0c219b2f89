import { createAccount } from '@/dev/backend/accounts';
import { PDF_SAMPLES } from '@/dev/testing/pdf-samples';
import { fillFields, getButton, getDialog } from '@/e2e/support/form-steps';

import { test } from './fixtures';
import { openLatestSession, uploadAthlete } from './session-steps';

test('export and e-mail', async ({ backend, account, device, page, captureScreen }) => {
  const sheet = getDialog(page, 'E-mail report');
  async function sendReport(recipient: string, expectedState: string) {
    await fillFields(page, { 'Send to': recipient });
    await getButton(page, 'Send report').click();
    await sheet.getByText(expectedState).waitFor();
  }
  await uploadAthlete(backend, account, PDF_SAMPLES['all-steps']);
  await device.signIn(account);
  await openLatestSession(page, 'Nora Vidal');
  await getButton(page, 'Open report').click();

  await getButton(page, 'Export PDF').click();
  await captureScreen('export-notes');
  await getButton(page, 'Close').click();

  await getButton(page, 'E-mail').click();
  await captureScreen('email-form');
  await sendReport('nora.vidal@example.com', 'Accepted for delivery');
  await getButton(page, 'Send to another address').click();
  // The form accepts this reserved domain, and the server does not.
  await sendReport('nora@club.invalid', 'The address wasn’t accepted');
  await device.setOffline(true);
  await getButton(page, 'Send to another address').click();
  await sendReport('physiotherapy.department@volleyball-club.example.com', 'back online');
  await captureScreen('email-states');

  await getButton(sheet, 'Done').click();
  await captureScreen('email-report-unsent');

  await page.reload();
  await device.openTab('Settings');
  await captureScreen('email-settings');
  await page.getByRole('button', { name: 'Pending uploads' }).click();
  await captureScreen('email-pending-uploads');
});

test('unverified sender', async ({ backend, device, page, captureScreen }) => {
  const account = await createAccount(backend);
  await uploadAthlete(backend, account, PDF_SAMPLES['skipped-steps']);
  await device.signIn(account);
  await openLatestSession(page, 'Nora Vidal');
  await getButton(page, 'Open report').click();

  await getButton(page, 'E-mail').click();
  await fillFields(page, { 'Send to': 'nora.vidal@example.com' });
  await getButton(page, 'Send report').click();

  await captureScreen('email-unverified');
});

test('Manual session', async ({ backend, account, device, page, captureScreen }) => {
  await uploadAthlete(backend, account, PDF_SAMPLES['manual-reactive']);
  await device.signIn(account);

  await openLatestSession(page, 'Nora Vidal');

  await captureScreen('export-manual');
});
