/** Renders the icons and splash images in assets/ from assets/logo-mark.svg. */
import { chromium } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY } from '@/dev/backend/paths';
import { getChromiumLaunchOptions } from '@/dev/chromium';

const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets');
const SIZE_PX = 1024;
const GRADIENT = 'linear-gradient(160deg, #3A2450, #17121F 55%, #070708)';

type Image = {
  fileName: string;
  /** The width of the mark as a percentage of the image's. */
  markWidthPct: number;
  background?: string;
  markCss?: string;
};

// Android masks an adaptive icon to a circle of 61 % of its width.
const IMAGES: Image[] = [
  { fileName: 'icon.png', markWidthPct: 68, background: GRADIENT },
  { fileName: 'adaptive-icon.png', markWidthPct: 44 },
  { fileName: 'adaptive-icon-background.png', markWidthPct: 0, background: GRADIENT },
  {
    fileName: 'adaptive-icon-monochrome.png',
    markWidthPct: 44,
    markCss: 'filter: brightness(0) invert(1)',
  },
  { fileName: 'splash-dark.png', markWidthPct: 80 },
  { fileName: 'splash-light.png', markWidthPct: 80, markCss: 'color: #17131F' },
];

function createHtml(markSvg: string, image: Image): string {
  return `<!doctype html>
    <style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${image.background ?? 'none'} }
      svg { width: ${image.markWidthPct}%; translate: 0 -4%; ${image.markCss ?? ''} }
    </style>
    ${markSvg}`;
}

async function generateIcons(): Promise<void> {
  const markSvg = await readFile(path.join(ASSET_DIRECTORY, 'logo-mark.svg'), 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
    for (const image of IMAGES) {
      await page.setContent(createHtml(markSvg, image));
      await page.screenshot({
        path: path.join(ASSET_DIRECTORY, image.fileName),
        omitBackground: image.background === undefined,
      });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
