import { chromium } from '@playwright/test';
import express from 'express';
import { createServer } from 'node:http';

import { getChromiumLaunchOptions } from './chromium';
import { listen, type RunningServer } from './listen';

/** Replaces expo-print in the browser preview: POST an HTML document, receive a PDF. */
export function startPrintService(port: number): Promise<RunningServer> {
  const app = express();

  // The preview is served from another port.
  app.use((_request, response, next) => {
    response.set('Access-Control-Allow-Origin', '*');
    response.set('Access-Control-Allow-Headers', 'Content-Type');
    next();
  });

  app.post('/', express.text({ type: 'text/*', limit: '20mb' }), async (request, response) => {
    if (typeof request.body !== 'string') {
      response.status(415).send('The request body must be text/html.');
      return;
    }
    response.type('application/pdf').send(await renderPdf(request.body));
  });

  return listen(createServer(app), port);
}

async function renderPdf(html: string): Promise<Buffer> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    // As on a phone, the document must be self-contained.
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ format: 'A4', preferCSSPageSize: true, printBackground: true });
  } finally {
    await browser.close();
  }
}
