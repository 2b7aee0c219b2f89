import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

const LONG_NAME =
  'María de los Ángeles Fernández-Villaverde y Rodríguez de la Santísima Trinidad Etxeberria Goikoetxea Wolfeschlegelstein';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function openAthlete(page: Page, name: string) {
  await page.getByRole('searchbox').fill(name);
  await getButton(page, new RegExp(`^${name},`)).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

test('a new account', async ({ device, account, page, captureScreen }) => {
  await device.signIn(account);
  await expect(page.getByText('Add your first athlete')).toBeVisible();
  await captureScreen('athletes-empty');

  await getButton(page, 'Add athlete').click();
  await captureScreen('athlete-form-new');

  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME);
  await page.getByRole('textbox', { name: 'Body mass' }).fill('72,5');
  await getButton(page, 'Close').click();
  await captureScreen('athlete-form-discard');

  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save athlete').click();
  await expect(page.getByText('No sessions yet').filter({ visible: true }).last()).toBeVisible();
  await captureScreen('athlete-detail-empty');

  await getButton(page, 'Back').click();
  await captureScreen('athletes-long-name');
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
  await page.getByRole('img', { name: /^Left and right leg chart/ }).click();
  await page.getByRole('img', { name: /^Symmetry chart/ }).scrollIntoViewIfNeeded();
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
