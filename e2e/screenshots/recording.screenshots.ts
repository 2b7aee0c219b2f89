import { getButton } from '@/e2e/support/form-steps';
import { startSession, waitForRecording } from '@/e2e/support/recording-steps';

import { expect, test } from './fixtures';

test.beforeEach(async ({ seededDevice, page }) => {
  await getButton(page, /^Nora Vidal,/).waitFor();
  await seededDevice.connectMat();
  await getButton(page, /^Nora Vidal,/).click();
});

test('Manual session', async ({ page, mat, captureScreen }) => {
  await getButton(page, 'New session').click();
  await captureScreen('new-session');
  await getButton(page, /^Manual\./).click();
  await waitForRecording(page);
  await captureScreen('manual-session-empty');

  await page.getByRole('radio', { name: 'Repeated jumps' }).click();
  await expect(getButton(page, 'Edit gesture, Repeated jumps')).toBeVisible();
  for (const heightCm of [32.1, 30.4, 33.3, 35, 34.1]) await mat.jump({ heightCm, contactMs: 210 });
  await mat.jump({ flightMs: 62, contactMs: 200 });
  await mat.jump({ heightCm: 33, contactMs: 216 });
  await mat.jump({ heightCm: 36.6, contactMs: 198 });
  await captureScreen('manual-session');

  await getButton(page, 'New gesture').click();
  await page.getByRole('radio', { name: 'Drop jump' }).click();
  await page.getByRole('textbox', { name: 'Box height' }).fill('30');
  await captureScreen('manual-session-new-gesture');
  await getButton(page, 'Start set').click();
  await waitForRecording(page);
  await mat.dropJump({ heightCm: 31, contactMs: 205 });
  await mat.dropJump({ flightMs: 860, contactMs: 240 });
  await captureScreen('manual-session-check-jump');

  await getButton(page, 'Pause').click();
  await captureScreen('manual-session-paused');
  await getButton(page, 'Delete jump 8').click();
  await captureScreen('manual-session-deleted');
  await getButton(page, 'Undo').click();

  await getButton(page, 'Back').click();
  await captureScreen('session-leave');
  await getButton(page, /^Continue later/).click();
  await captureScreen('session-unfinished');
});

test('Smart session', async ({ page, mat, captureScreen }) => {
  await startSession(page, 'Smart');
  await captureScreen('smart-session-start');
  for (const heightCm of [29.7, 30.5, 30]) await mat.jump({ heightCm });
  await captureScreen('smart-session-step-complete');

  await getButton(page, 'Next step').click();
  await expect(page.getByText('Step 2 of 5')).toBeVisible();
  for (const heightCm of [33.3, 36.4]) await mat.jump({ heightCm });
  await captureScreen('smart-session');
  await mat.jump({ heightCm: 3, contactMs: 300 });
  await mat.invalidJump();
  await captureScreen('smart-session-rebound');

  await getButton(page, /^CMJ, right leg/).click();
  await expect(page.getByText('Step 4 of 5')).toBeVisible();
  await mat.jump({ heightCm: 14.7 });
  await mat.setInRange(false);
  await captureScreen('smart-session-lost');

  await getButton(page, /^Abalakov jump,/).click();
  await expect(page.getByText('Step 5 of 5')).toBeVisible();
  await getButton(page, 'Skip step').click();
  await captureScreen('smart-session-skip-last');
  await getButton(page, 'Cancel').click();

  await mat.setBluetooth('denied');
  await captureScreen('smart-session-blocked');
});

test('Always ask for body mass', async ({ page, device, captureScreen }) => {
  await page.reload();
  await device.openTab('Settings');
  await page.getByRole('radio', { name: 'Always ask' }).click();
  await device.openTab('Athletes');
  await getButton(page, /^Nora Vidal,/).click();
  await getButton(page, 'New session').click();
  await captureScreen('new-session-body-mass');
});
