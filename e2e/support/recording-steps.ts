import { expect, type Page } from '@playwright/test';

import type { HeightsByStep } from '@/dev/testing/smart-trials';
import { SMART_GESTURES, TRIALS_PER_STEP } from '@/lib/gestures';

import type { Device } from './device';
import { getButton } from './form-steps';

/** Pairs the simulated mat on the Mat tab, then returns to the Athletes tab. */
export async function pairMat({ page, openTab }: Device): Promise<void> {
  await openTab('Mat');
  await getButton(page, /^Connect to Simulated mat,/).click();
  await expect(getButton(page, /^Disconnect/)).toBeVisible();
  await openTab('Athletes');
}

/** From an athlete's detail screen, with the mat connected, to the recording screen. */
export async function startSession(page: Page, protocol: 'Manual' | 'Smart'): Promise<void> {
  await getButton(page, 'New session').first().click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${protocol}\\.`) })
    .click();
  await waitForRecording(page);
}

export async function waitForRecording(page: Page): Promise<void> {
  await expect(getButton(page, 'Pause')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(
    page.getByText('Connected', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
}

/** From an athlete's detail screen to the Session result. */
export async function runManualSession({ page, mat }: Device, heightsCm: number[]): Promise<void> {
  await startSession(page, 'Manual');
  await page.getByRole('radio', { name: 'CMJ', exact: true }).click();
  await expect(getButton(page, 'Edit gesture, CMJ')).toBeVisible();
  for (const heightCm of heightsCm) await mat.jump({ heightCm });
  await getButton(page, 'End session').click();
  await expect(page.getByRole('heading', { name: 'Session result' })).toBeVisible();
}

/** From an athlete's detail screen to the Smart report. A step with under 3 heights is skipped. */
export async function runSmartSession(
  { page, mat }: Device,
  heightsByStep: HeightsByStep,
): Promise<void> {
  await startSession(page, 'Smart');
  for (const [index, gesture] of SMART_GESTURES.entries()) {
    const heightsCm = heightsByStep[gesture] ?? [];
    await expect(page.getByText(`Step ${index + 1} of 5`)).toBeVisible();
    for (const heightCm of heightsCm) await mat.jump({ heightCm });

    if (heightsCm.length < TRIALS_PER_STEP) await getButton(page, 'Skip step').click();
    else if (gesture !== SMART_GESTURES.at(-1)) await getButton(page, 'Next step').click();
  }
  await getButton(page, 'Finish').click();
  await expect(page.getByRole('heading', { name: 'Smart report' })).toBeVisible();
}
