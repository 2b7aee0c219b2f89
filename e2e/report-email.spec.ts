import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { Backend } from '@/dev/backend';
import { expect, test as base } from '@/e2e/support/fixtures';
import { addAndOpenAthlete, fillFields, getButton, getDialog } from '@/e2e/support/form-steps';
import { countPdfPages, downloadPdf, extractPdfText } from '@/e2e/support/pdf';
import { pairMat, runSmartSession } from '@/e2e/support/recording-steps';

const ATHLETE_NAME = 'Zoë Núñez';
const HEIGHTS = {
  SJ: [30, 30, 30],
  CMJ: [33.6, 33.6, 33.6],
  CMJ_L: [15, 15, 15],
  CMJ_R: [12, 12, 12],
  ABK: [40, 40, 40],
};

const test = base.extend<{ recipient: string }>({
  recipient: async ({}, use) => use(`${randomUUID()}@example.com`),
});

// Each test starts offline, on the report of a session that was recorded offline.
test.beforeEach(async ({ device, page, account }) => {
  await device.signIn(account);
  await pairMat(device);
  await device.setOffline(true);
  await addAndOpenAthlete(page, ATHLETE_NAME);
  await runSmartSession(device, HEIGHTS);
});

function getEmailState(page: Page, state: string) {
  return getDialog(page, 'E-mail report').getByText(state);
}

async function queueEmail(page: Page, recipient: string): Promise<void> {
  await getButton(page, 'E-mail').click();
  await fillFields(page, { 'Send to': recipient });
  await getButton(page, 'Send report').click();
  await expect(getEmailState(page, 'Waiting to send')).toBeVisible();
}

/** Waits until the server has no further mail for `recipient`. */
async function listDeliveredMail(backend: Backend, recipient: string) {
  await expect
    .poll(() => backend.query('SELECT id FROM outbox WHERE recipient = $1', [recipient]))
    .toEqual([]);
  return backend.mailbox.listMail(recipient);
}

/** The result receives the status of the dropped response. `page.route` would lose the upload. */
async function dropFirstEmailResponse(page: Page): Promise<(number | undefined)[]> {
  const droppedStatuses: (number | undefined)[] = [];
  const session = await page.context().newCDPSession(page);
  session.once('Fetch.requestPaused', async ({ requestId, responseStatusCode }) => {
    droppedStatuses.push(responseStatusCode);
    await session.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' });
    await session.send('Fetch.disable');
  });
  await session.send('Fetch.enable', {
    patterns: [{ urlPattern: '*/reports/*/email', requestStage: 'Response' }],
  });
  return droppedStatuses;
}

test('a report e-mailed offline arrives once, with its PDF', async ({
  device,
  page,
  backend,
  recipient,
}) => {
  await queueEmail(page, recipient);

  await device.setOffline(false);

  await expect(getEmailState(page, 'Accepted for delivery')).toBeVisible();
  const mail = await backend.mailbox.waitForMail(recipient);
  expect(await listDeliveredMail(backend, recipient)).toHaveLength(1);
  expect(mail.attachments).toMatchObject([
    { filename: expect.stringMatching(/^Zoë Núñez \d{4}-\d\d-\d\d\.pdf$/) },
  ]);
  const text = extractPdfText(await backend.mailbox.readAttachment(mail, mail.attachments[0]!));
  expect(text).toContain(ATHLETE_NAME);
  expect(text).toMatch(/Symmetry 80 ?% Attention/);
  expect(text).toMatch(/Elasticity 12 ?% Good/);
  expect(text).toMatch(/Stability 100 ?% Good/);
});

test('a queued report is sent after a restart of the app', async ({
  device,
  page,
  backend,
  recipient,
}) => {
  await queueEmail(page, recipient);

  await page.reload();
  await device.setOffline(false);

  expect((await backend.mailbox.waitForMail(recipient)).subject).toContain(ATHLETE_NAME);
});

test('a report accepted while SMTP is down arrives after a server restart', async ({
  device,
  page,
  backend,
  recipient,
}) => {
  await queueEmail(page, recipient);
  await backend.stopSmtp();
  await device.setOffline(false);
  await expect(getEmailState(page, 'Accepted for delivery')).toBeVisible();

  await backend.stopApi();
  await backend.startSmtp();
  await backend.startApi();

  expect(await listDeliveredMail(backend, recipient)).toMatchObject([
    { attachments: [{ contentType: 'application/pdf' }] },
  ]);
});

test('a request whose response is lost sends one message', async ({
  device,
  page,
  backend,
  recipient,
}) => {
  await queueEmail(page, recipient);
  const droppedStatuses = await dropFirstEmailResponse(page);

  await device.setOffline(false);

  await expect(getEmailState(page, 'Accepted for delivery')).toBeVisible();
  expect(droppedStatuses).toEqual([202]);
  expect(await listDeliveredMail(backend, recipient)).toHaveLength(1);
});

test('Export PDF works offline', async ({ page }) => {
  const { name, pdf } = await downloadPdf(getButton(page, 'Export PDF'));

  expect(name).toContain(ATHLETE_NAME);
  expect(countPdfPages(pdf)).toBe(1);
  expect(extractPdfText(pdf)).toContain('Best countermovement jump 33.6 cm');
});
