import type { Locator } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

// Reads PDFs with poppler-utils. "-" is their name for standard input and output.

function runPoppler(command: string, args: string[], pdf: Buffer): string {
  return execFileSync(command, args, { input: pdf, encoding: 'utf8' });
}

/** Presses `exportButton`. The preview's share sheet is a download. */
export async function downloadPdf(exportButton: Locator): Promise<{ name: string; pdf: Buffer }> {
  const [download] = await Promise.all([
    exportButton.page().waitForEvent('download'),
    exportButton.click(),
  ]);
  return { name: download.suggestedFilename(), pdf: await readFile(await download.path()) };
}

/** In the order of the document, with each run of white space as one space. */
export function extractPdfText(pdf: Buffer): string {
  return runPoppler('pdftotext', ['-raw', '-', '-'], pdf).replace(/\s+/g, ' ');
}

export function countPdfPages(pdf: Buffer): number {
  return Number(runPoppler('pdfinfo', ['-'], pdf).match(/^Pages:\s+(\d+)/m)?.[1]);
}

/** One line of `pdffonts` per font: its name, type, encoding and whether it is embedded. */
export function listPdfFonts(pdf: Buffer): string[] {
  return runPoppler('pdffonts', ['-'], pdf).trim().split('\n').slice(2);
}

/** Writes PATH_PREFIX-PAGE.png for each page. */
export function savePdfImages(pdf: Buffer, pathPrefix: string): void {
  runPoppler('pdftoppm', ['-png', '-r', '110', '-', pathPrefix], pdf);
}
