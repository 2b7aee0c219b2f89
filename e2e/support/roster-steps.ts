import type { FileChooser, Page } from '@playwright/test';

import { getButton } from './form-steps';

type FileInput = Parameters<FileChooser['setFiles']>[0];

export function createCsvFile(text: string, name = 'roster.csv'): FileInput {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(text) };
}

/** Starts on the first step of the import screen. */
export async function chooseRosterFile(page: Page, file: FileInput): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose file').click();
  await (await fileChooser).setFiles(file);
}
