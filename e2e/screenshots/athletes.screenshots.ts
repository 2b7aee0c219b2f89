import type { Page } from '@playwright/test';
import { subHours } from 'date-fns';

import { buildAthleteProfile, buildSession, buildTrial } from '@/dev/testing/builders';
import { buildJump } from '@/dev/testing/smart-trials';
import { openSyncDevice } from '@/dev/testing/sync-device';
import { getButton } from '@/e2e/support/form-steps';
import { createAthlete } from '@/lib/database/athletes';
import type { Transaction } from '@/lib/database/database';
import { insertRecord } from '@/lib/database/record-writes';

import { expect, getLoadingRows, test } from './fixtures';

const LONGEST_NAME =
  'María de los Ángeles Fernández-Villaverde y Rodríguez de la Santísima Trinidad Etxeberria Goikoetxea Wolfeschlegelstein';

async function openAthlete(page: Page, name: string) {
  await page.getByRole('searchbox').fill(name);
  await expect(getButton(page, /, (Owned|Shared)$/)).toHaveCount(1);
  await getButton(page, new RegExp(`^${name},`)).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

async function selectChartPoint(page: Page, title: string) {
  const chart = page.getByRole('img', { name: `${title} chart` });
  // A scroll cancels a touch, so hovering lets the scroll end before the click.
  await chart.hover();
  await chart.click();
  await getButton(page, /Open session/).scrollIntoViewIfNeeded();
}

async function insertCmjHistory(
  transaction: Transaction,
  name: string,
  heightsCm: number[],
  intervalHours: number,
) {
  const { id: athleteId } = await createAthlete(transaction, buildAthleteProfile({ name }));
  for (const [index, heightCm] of heightsCm.entries()) {
    const startedAt = subHours(
      new Date(),
      (heightsCm.length - index) * intervalHours,
    ).toISOString();
    const { id: sessionId } = await insertRecord(
      transaction,
      'session',
      buildSession({ athleteId, startedAt }),
    );
    await insertRecord(
      transaction,
      'trial',
      buildTrial({ athleteId, sessionId, ...buildJump(heightCm) }),
    );
  }
}

test('a new account', async ({ device, account, page, captureScreen }) => {
  await device.signIn(account);
  await expect(page.getByText('Add your first athlete')).toBeVisible();
  await captureScreen('athletes-empty');

  await getButton(page, 'Add athlete').click();
  await captureScreen('athlete-form-new');

  await page.getByRole('textbox', { name: 'Name' }).fill(LONGEST_NAME);
  await page.getByRole('textbox', { name: 'Body mass' }).fill('72,5');
  await page.locator('input[type=date]').fill('2003-03-14');
  await captureScreen('athlete-form-filled');

  await getButton(page, 'Close').click();
  await captureScreen('athlete-form-discard');

  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save athlete').click();
  await expect(page.getByText('No sessions yet').filter({ visible: true }).last()).toBeVisible();
  await captureScreen('athlete-detail-empty');

  await getButton(page, 'Back').click();
  await captureScreen('athletes-long-name');
});

test('the first download', async ({ device, account, page, captureScreen }) => {
  // The request is never answered.
  await page.route(
    ({ pathname }) => pathname === '/api/sync',
    () => undefined,
  );
  await device.signIn(account);
  await expect(getLoadingRows(page)).toBeVisible();
  await captureScreen('athletes-loading');
});

test('the list', async ({ seededDevice, page, captureScreen }) => {
  await seededDevice.connectMat();
  await expect(getButton(page, /^Alba Ferrer,/)).toBeVisible();
  await captureScreen('athletes');

  await page.getByRole('searchbox').fill('Quentin');
  await expect(page.getByText('No athlete matches')).toBeVisible();
  await captureScreen('athletes-no-match');

  await openAthlete(page, 'Lucas Brandt');
  await captureScreen('athlete-detail-shared');
});

test('an athlete', async ({ seededDevice: { page }, captureScreen }) => {
  await openAthlete(page, 'Nora Vidal');
  await captureScreen('athlete-detail');

  await page.getByRole('checkbox', { name: 'Symmetry' }).click();
  await page.getByRole('checkbox', { name: 'Left and right leg' }).click();
  await selectChartPoint(page, 'Left and right leg');
  await captureScreen('athlete-detail-more-charts');

  await page.mouse.wheel(0, 700);
  await captureScreen('athlete-detail-history');

  await getButton(page, 'Edit athlete').click();
  await page.getByRole('textbox', { name: 'Body mass' }).fill('10');
  await getButton(page, 'Save athlete').click();
  await captureScreen('athlete-form-invalid');

  await getButton(page, 'Delete athlete').click();
  await captureScreen('athlete-delete');
});

const CHART_CASES = [
  { name: 'one-point', heightsCm: [31.2], intervalHours: 24 },
  { name: 'equal-values', heightsCm: [30, 30], intervalHours: 1 },
  {
    name: '500-points',
    heightsCm: Array.from({ length: 500 }, (_, index) => 28 + index / 80 + Math.sin(index)),
    intervalHours: 48,
  },
];

for (const { name, heightsCm, intervalHours } of CHART_CASES) {
  test(`a chart with ${name}`, async ({ backend, account, device, page, captureScreen }) => {
    const { database, sync } = await openSyncDevice(backend, account);
    await database.write((transaction) =>
      insertCmjHistory(transaction, 'Nora Vidal', heightsCm, intervalHours),
    );
    await sync();
    await device.signIn(account);

    await openAthlete(page, 'Nora Vidal');
    await selectChartPoint(page, 'CMJ height');
    await captureScreen(`athlete-chart-${name}`);
  });
}
