import { expect, test } from '@/e2e/support/fixtures';
import { addAndOpenAthlete, getButton } from '@/e2e/support/form-steps';
import {
  pairMat,
  runSmartSession,
  startSession,
  waitForRecording,
} from '@/e2e/support/recording-steps';

const TICKS_PER_MS = 8;

test.beforeEach(({ device, account }) => device.signIn(account));

test('check 1: new account', async ({ page }) => {
  await expect(page.getByText('Add your first athlete')).toBeVisible();
  await expect(getButton(page, 'Add athlete')).toBeVisible();
});

test('check 2: mass validation', async ({ page }) => {
  await getButton(page, 'Add athlete').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Nora Vidal');

  await page.getByRole('textbox', { name: 'Body mass' }).fill('10');
  await getButton(page, 'Save athlete').click();

  await expect(page.getByText('Mass must be 20–250 kg')).toBeVisible();
});

test.describe('with a mat and a 70 kg athlete', () => {
  test.beforeEach(async ({ device, page }) => {
    await pairMat(device);
    await addAndOpenAthlete(page, 'Nora Vidal');
  });

  test('check 3: height from flight time', async ({ page, mat }) => {
    await startSession(page, 'Manual');

    await mat.takeoff(0);
    await mat.landing(4000);

    await expect(page.getByRole('group', { name: /^Jump 1:/ })).toHaveText(/^1\s*30\.7\s*500/);
  });

  test('check 4: Q index', async ({ page, mat }) => {
    await startSession(page, 'Manual');
    await mat.takeoff(0);
    await mat.landing(4000);

    await mat.takeoff(4000 + 250 * TICKS_PER_MS);
    await mat.landing(4000 + (250 + 400) * TICKS_PER_MS);

    // ½ · 70 · (9.81 · 0.4 / 2)² is 134.7 J; 137 J follows only from a height rounded to 0.20 m.
    await expect(page.getByRole('group', { name: /^Jump 2:/ }).locator('> *')).toHaveText([
      '2',
      '19.6',
      '400',
      '250',
      '134.7',
      '1.60',
    ]);
  });

  test('check 5: invalid trial', async ({ page, mat }) => {
    await startSession(page, 'Manual');
    await mat.jump({ flightMs: 500 });

    await mat.jump({ flightMs: 50 });

    await expect(page.getByText('Invalid', { exact: true })).toBeVisible();
    await expect(page.getByText('Mean 30.7 · 1 of 2 valid')).toBeVisible();
    await getButton(page, 'End session').click();
    await expect(page.getByRole('group', { name: /^Mean of Jump:/ })).toContainText('30.7');
  });

  test('check 6: elasticity', async ({ device, page }) => {
    await runSmartSession(device, {
      SJ: [29, 30, 29.5],
      // 34 cm lies halfway between 4,212 and 4,213 ticks. This is the lower one, shown as 34.0.
      CMJ: [33, 33.99, 33.5],
      CMJ_L: [16, 16, 16],
      CMJ_R: [16, 16, 16],
      ABK: [38, 39, 38],
    });

    const elasticity = page.getByRole('group', { name: 'Elasticity' });
    await expect(elasticity.getByText('13.3 %', { exact: true })).toBeVisible();
    await expect(elasticity.getByText('Good', { exact: true })).toBeVisible();
  });

  test('check 7: symmetry', async ({ device, page }) => {
    await runSmartSession(device, { CMJ_L: [14, 15, 16], CMJ_R: [11, 12, 13] });

    const symmetry = page.getByRole('group', { name: 'Symmetry' });
    await expect(symmetry.getByText('80 %', { exact: true })).toBeVisible();
    await expect(symmetry.getByText('Attention', { exact: true })).toBeVisible();
    await expect(symmetry).toContainText('right leg was weaker');
  });

  test('check 10: disconnect', async ({ page, mat }) => {
    await startSession(page, 'Smart');
    await mat.jump({ heightCm: 30 });

    await mat.setInRange(false);

    await expect(page.getByRole('alert').getByText('Mat connection lost')).toBeVisible();
    await expect(getButton(page, /^Reconnect/)).toBeVisible();
    await expect(getButton(page, /^Trial 1: 30.0 cm/)).toBeVisible();

    await mat.setInRange(true);
    await waitForRecording(page);
    await mat.jump({ heightCm: 31 });

    await expect(getButton(page, /^Trial 2: 31.0 cm/)).toBeVisible();
  });

  test('a Smart session resumes at its step and trial after a reload', async ({ page, mat }) => {
    await startSession(page, 'Smart');
    await mat.hopSeries({ count: 3, heightCm: 30, contactMs: 3000 });
    await getButton(page, 'Next step').click();
    await expect(page.getByText('Step 2 of 5')).toBeVisible();
    await mat.hopSeries({ count: 2, heightCm: 34, contactMs: 3000 });
    // A slot opens again only after the discard and every earlier write have committed.
    await getButton(page, 'Redo trial 2').click();
    await expect(page.getByText('Trial 2 of 3')).toBeVisible();

    await page.reload();
    await getButton(page, 'Resume').click();

    await expect(page.getByText('Step 2 of 5 · Trial 2 of 3')).toBeVisible();
    await expect(getButton(page, /^Trial 1: 34.0 cm/)).toBeVisible();
  });

  test('rotating a tablet loses no jump and no typed label', async ({ page, mat }) => {
    await page.setViewportSize({ width: 820, height: 1180 });
    await startSession(page, 'Manual');
    await mat.jump({ heightCm: 30 });
    await getButton(page, 'New gesture').click();
    await page.getByRole('textbox', { name: 'Gesture' }).fill('Spike approach');

    await page.setViewportSize({ width: 1180, height: 820 });
    await getButton(page, 'Start set').click();

    await expect(getButton(page, 'Edit gesture, Spike approach')).toBeVisible();
    await expect(page.getByRole('group', { name: /^Jump 1: 30.0 cm/ })).toBeVisible();
  });

  test('a session closes when its athlete is deleted on another device', async ({
    page,
    account,
    createDevice,
  }) => {
    await startSession(page, 'Manual');
    const secondDevice = await createDevice();
    await secondDevice.signIn(account);

    await getButton(secondDevice.page, /^Nora Vidal,/).click();
    await getButton(secondDevice.page, 'Edit athlete').click();
    await getButton(secondDevice.page, 'Delete athlete').click();
    await getButton(secondDevice.page, 'Delete').click();

    await expect(page.getByRole('heading', { name: 'Add your first athlete' })).toBeVisible();
  });
});
