import { expect, type Page } from '@playwright/test';

import type { Device } from './device';
import { getButton } from './form-steps';
import { waitForRecording } from './recording-steps';

/** From the Team tab, with the mat connected, to the first athlete's turn. */
export async function startTeamTest(page: Page, protocolName: string): Promise<void> {
  await getButton(page, 'Start team test').click();
  await page.getByRole('radio', { name: protocolName }).click();
  await getButton(page, /^Start with/).click();
  await waitForRecording(page);
}

/** Waits until the screen names the athlete, who then steps on the mat and jumps. */
export async function performJumps(
  { page, mat }: Device,
  athleteName: string,
  heightsCm: number[],
): Promise<void> {
  await expect(page.getByRole('heading', { name: athleteName, exact: true })).toBeVisible();
  for (const heightCm of heightsCm) await mat.jump({ heightCm });
}

/** The athlete jumps and steps off, and the assessor moves on. */
export async function completeTurn(
  device: Device,
  athleteName: string,
  heightsCm: number[],
): Promise<void> {
  await performJumps(device, athleteName, heightsCm);
  await device.mat.stepOff();
  await getButton(device.page, /^(Next athlete|Next step|Finish test)$/).click();
}

export async function waitForSummary(page: Page): Promise<void> {
  await expect(page.getByText('Tested', { exact: true })).toBeVisible();
}
