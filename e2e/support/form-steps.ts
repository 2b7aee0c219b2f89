import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export async function fillFields(page: Page, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

export function getDialog(page: Page, title: string): Locator {
  return page.getByRole('dialog', { name: title });
}

/** From the Athletes tab to the detail screen of a new athlete of 70 kg. */
export async function addAndOpenAthlete(page: Page, name: string): Promise<void> {
  await getButton(page, 'New athlete').click();
  await fillFields(page, { Name: name, 'Body mass': '70' });
  await getButton(page, 'Save athlete').click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

/** Starts and ends on the Athletes tab. */
export async function addAthlete(page: Page, name: string): Promise<void> {
  await addAndOpenAthlete(page, name);
  await getButton(page, 'Back').click();
}

export function getAthleteRow(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name},`) });
}
