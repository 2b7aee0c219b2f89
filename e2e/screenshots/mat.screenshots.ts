import { expect, test } from './fixtures';

test('mat connection', async ({ device, account, page, mat, captureScreen }) => {
  await device.signIn(account);
  await mat.setInRange(false);
  await device.openTab('Mat');
  await captureScreen('mat-scanning');

  await expect(page.getByText('No mat found')).toBeVisible();
  await captureScreen('mat-not-found');

  await mat.setInRange(true);
  await mat.setOtherMatsNearby(true);
  await page.getByRole('button', { name: 'Scan again' }).click();
  await captureScreen('mat-list');

  await mat.setConnectStalled(true);
  await page.getByRole('button', { name: 'Connect to Simulated mat' }).click();
  await captureScreen('mat-connecting');

  await mat.setConnectStalled(false);
  await captureScreen('mat-ready');

  await mat.hopSeries({ count: 2, flightMs: 520, contactMs: 1300 });
  await captureScreen('mat-connected');

  await mat.stepOff();
  await mat.setBatteryPct(12);
  await captureScreen('mat-off-mat-low-battery');

  await mat.setInRange(false);
  await captureScreen('mat-lost');
});

test('mat unavailable', async ({ device, account, mat, captureScreen }) => {
  await device.signIn(account);
  await mat.setLocationOn(false);
  await device.openTab('Mat');
  await captureScreen('mat-location-off');

  for (const status of ['denied', 'off', 'unsupported'] as const) {
    await mat.setBluetooth(status);
    await captureScreen(`mat-bluetooth-${status}`);
  }
});

test('mat banner', async ({ seededDevice, page, mat, captureScreen }) => {
  await seededDevice.openTab('Athletes');
  await page.getByRole('searchbox', { name: 'Search athletes' }).fill('Nora Vidal');
  await page.getByRole('button', { name: /^Nora Vidal,/ }).click();
  await page.getByRole('button', { name: 'New session' }).first().click();
  await captureScreen('mat-banner-disconnected');

  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await captureScreen('mat-connection-screen');

  await mat.setConnectStalled(true);
  await page.getByRole('button', { name: 'Connect to Simulated mat' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'New session' }).first().click();
  await captureScreen('mat-banner-connecting');

  await mat.setConnectStalled(false);
  await expect(page.getByRole('dialog')).toContainText('Connected');
  await mat.stepOn();
  await captureScreen('mat-banner-connected');
});

test('simulator', async ({ device, account, page, captureScreen }) => {
  await device.signIn(account);
  await device.connectMat();
  await page.goto(new URL('/', page.url()).href);
  await expect(page.getByText('Sending to the app')).toBeVisible();
  await device.openTab('Mat');
  await captureScreen('simulator-collapsed');

  await page.getByRole('button', { name: /^Simulator/ }).click();
  await captureScreen('simulator-expanded');

  await page.setViewportSize({ width: 1366, height: 900 });
  await captureScreen('simulator-beside');
});
