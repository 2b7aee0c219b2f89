import type { Page } from '@playwright/test';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { OUTPUT_DIRECTORY } from '@/dev/backend/paths';
import { PDF_SAMPLES, type PdfSample } from '@/dev/testing/pdf-samples';
import { getButton, getDialog } from '@/e2e/support/form-steps';
import {
  countPdfPages,
  downloadPdf,
  extractPdfText,
  listPdfFonts,
  savePdfImages,
} from '@/e2e/support/pdf';

import { expect, test } from './fixtures';
import { openLatestSession, uploadAthlete } from './session-steps';

const PDF_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots', 'pdf');

/** In a line of `pdffonts`, the first "yes" is the column "emb". */
const EMBEDDED_GEIST_PATTERN = /^\w+\+Geist.* yes +yes +yes /;

test.beforeAll(({}, { project }) => {
  test.skip(project.name !== 'phone', 'A PDF is the same on every device.');
  mkdirSync(PDF_DIRECTORY, { recursive: true });
});

async function exportSample(page: Page, { profile, sessions }: PdfSample): Promise<Buffer> {
  const { protocol, notes } = sessions.at(-1)!.session;
  await openLatestSession(page, profile.name!);
  if (protocol === 'smart') await getButton(page, 'Open report').click();
  if (!notes) return (await downloadPdf(getButton(page, 'Export PDF'))).pdf;

  await getButton(page, 'Export PDF').click();
  await page.getByRole('checkbox', { name: 'Include session notes' }).click();
  return (await downloadPdf(getButton(getDialog(page, 'PDF options'), 'Export PDF'))).pdf;
}

for (const [name, sample] of Object.entries(PDF_SAMPLES)) {
  test(`PDF ${name}`, async ({ backend, account, device, page }) => {
    await uploadAthlete(backend, account, sample);
    await device.signIn(account);

    const pdf = await exportSample(page, sample);

    savePdfImages(pdf, path.join(PDF_DIRECTORY, name));
    expect(extractPdfText(pdf)).toContain(sample.profile.name?.slice(0, 30));
    expect(countPdfPages(pdf)).toBe(sample.pageCount);
    for (const font of listPdfFonts(pdf)) expect(font).toMatch(EMBEDDED_GEIST_PATTERN);
  });
}

test.describe('with a decimal comma', () => {
  test.use({ locale: 'de-DE' });

  test('PDF in mm', async ({ backend, account, device, page }) => {
    await uploadAthlete(backend, account, PDF_SAMPLES['all-steps']);
    await device.signIn(account);
    await device.openTab('Settings');
    await page.getByRole('radio', { name: 'mm', exact: true }).click();
    await device.openTab('Athletes');

    const pdf = await exportSample(page, PDF_SAMPLES['all-steps']);

    savePdfImages(pdf, path.join(PDF_DIRECTORY, 'mm-decimal-comma'));
    expect(extractPdfText(pdf)).toContain('CMJ 333 344 339 339 344 1,6');
  });
});
