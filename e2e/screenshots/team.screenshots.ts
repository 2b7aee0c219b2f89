import { addAndOpenAthlete, getButton } from '@/e2e/support/form-steps';
import { waitForRecording } from '@/e2e/support/recording-steps';
import {
  completeTurn,
  performJumps,
  startTeamTest,
  waitForSummary,
} from '@/e2e/support/team-steps';

import { expect, test } from './fixtures';

test('Team tab without athletes', async ({ device, account, page, captureScreen }) => {
  await device.signIn(account);
  await device.openTab('Team');
  await expect(page.getByText('Rank your squad')).toBeVisible();
  await captureScreen('team-empty');
});

test('Team tab without results', async ({ device, account, page, captureScreen }) => {
  await device.signIn(account);
  await addAndOpenAthlete(page, 'Maria Fernanda Wolfeschlegelsteinhausen-Bergerdorff de la Cruz');
  await device.connectMat();
  await device.openTab('Team');
  await expect(page.getByText('No CMJ ranking yet')).toBeVisible();
  await captureScreen('team-no-results');

  await startTeamTest(page, 'Smart');
  await device.mat.jump({ heightCm: 30 });
  await captureScreen('team-test-long-name');
  await getButton(page, 'End test').click();
  await captureScreen('team-test-end');
  await getButton(page, 'Finish').click();
  await waitForSummary(page);
  await captureScreen('team-test-summary-no-address');
});

test.describe('with a squad', () => {
  test.beforeEach(async ({ seededDevice, page }) => {
    await expect(getButton(page, /^Alba Ferrer,.*latest CMJ/)).toBeVisible();
    await seededDevice.connectMat();
    await seededDevice.openTab('Team');
    await expect(getButton(page, /^Maren Holt, rank 1/)).toBeVisible();
  });

  test('Team tab and a CMJ team test', async ({ device, page, mat, captureScreen }) => {
    await captureScreen('team');
    await page.getByRole('radio', { name: 'RSI' }).click();
    await captureScreen('team-rsi');
    await page.getByRole('radio', { name: 'CMJ', exact: true }).click();

    await getButton(page, 'Start team test').click();
    await captureScreen('team-test-setup');
    await getButton(page, /^Start with/).click();
    await waitForRecording(page);
    await captureScreen('team-test-start');

    await completeTurn(device, 'Alba Ferrer', [31.2, 31.9, 31.4]);
    await performJumps(device, 'Maren Holt', []);
    await getButton(page, 'Absent').click();
    await performJumps(device, 'Nora Vidal', [33.2, 35.9]);
    await captureScreen('team-test');
    await getButton(page, 'Next athlete').click();
    await performJumps(device, 'Priya Nair', []);
    await mat.jump({ flightMs: 700 });
    await captureScreen('team-test-changeover');
    await performJumps(device, 'Priya Nair', [29.8]);
    await getButton(page, /^Call Maren Holt/).scrollIntoViewIfNeeded();
    await captureScreen('team-test-queue');

    await getButton(page, 'Back').click();
    await captureScreen('team-test-leave');
    await getButton(page, /^Continue later/).click();
    await captureScreen('team-unfinished');
    await getButton(page, 'Finish').click();
    await waitForSummary(page);
    await captureScreen('team-test-summary');
  });

  test('Smart team test', async ({ device, page, mat, captureScreen }) => {
    await startTeamTest(page, 'Smart');
    await captureScreen('team-test-smart-start');
    await completeTurn(device, 'Alba Ferrer', [31.2, 31.9, 31.4]);
    await performJumps(device, 'Maren Holt', [34.1]);
    await getButton(page, /^Countermovement jump,/).click();
    await completeTurn(device, 'Alba Ferrer', [35.2, 35.9, 35.4]);
    await performJumps(device, 'Maren Holt', [38.1, 38.4]);
    await captureScreen('team-test-smart');
    await mat.setInRange(false);
    await captureScreen('team-test-lost');

    await getButton(page, 'Back').click();
    await getButton(page, /^Finish now/).click();
    await waitForSummary(page);
    await captureScreen('team-test-summary-smart');
    await device.setOffline(true);
    await getButton(page, 'E-mail 2 reports').click();
    await captureScreen('team-test-summary-queued');
    await getButton(page, 'Details').click();
    await captureScreen('team-test-summary-emails');
  });

  test('Body mass before a team test', async ({ device, page, captureScreen }) => {
    await device.openTab('Settings');
    await page.getByRole('radio', { name: 'Always ask' }).click();
    await device.openTab('Team');
    await getButton(page, 'Start team test').click();
    await getButton(page, /^Start with/).click();
    await captureScreen('team-test-weigh-in');
  });
});
