import { screen, waitFor, within } from '@testing-library/react-native';

import { createTestDevice, renderApp, TEST_LOGIN, type TestDevice } from '@/dev/testing/render-app';
import {
  fillField,
  pressButton,
  pressDialogButton,
  toggleCheckbox,
} from '@/dev/testing/screen-steps';
import { buildSmartJumps, FULL_SESSION_HEIGHTS } from '@/dev/testing/smart-trials';
import { storeAthlete, storeSession } from '@/dev/testing/test-database';
import { getAthlete } from '@/lib/database/athletes';
import { enqueueReportEmail, listUnsentEmails } from '@/lib/database/report-emails';
import type { Athlete, Session } from '@/lib/records';

const RECIPIENT = 'nora@example.com';
const SHEET_TITLE = 'E-mail report';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

afterEach(() => jest.restoreAllMocks());

async function storeReport(profile: Partial<Athlete> = {}, fields: Partial<Session> = {}) {
  const athlete = await storeAthlete(device.database, profile);
  const trials = buildSmartJumps(FULL_SESSION_HEIGHTS);
  return storeSession(device.database, athlete, { protocol: 'smart', trials, ...fields });
}

async function openReport(profile: Partial<Athlete> = {}, fields: Partial<Session> = {}) {
  const session = await storeReport(profile, fields);
  await renderApp(device, { route: ['SmartReport', { sessionId: session.id }] });
  return session;
}

async function submitEmail(recipient = RECIPIENT) {
  await pressButton('E-mail');
  await fillField('Send to', recipient);
  await pressButton('Send report');
}

async function findSheetText(text: string | RegExp) {
  return within(await screen.findByLabelText(SHEET_TITLE)).findByText(text);
}

async function waitForSharedDocument() {
  const { files, fileContents } = device.services;
  await waitFor(() => expect(files.shareFile).toHaveBeenCalled());
  return fileContents.get(files.shareFile.mock.calls[0][0].uri);
}

describe('Export PDF', () => {
  it('shares a file named after the athlete and the date', async () => {
    await openReport({}, { startedAt: new Date(2027, 0, 11).toISOString() });

    await pressButton('Export PDF');

    await waitForSharedDocument();
    expect(device.services.files.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Nora Vidal 2027-01-11.pdf' }),
    );
  });

  it('omits the session notes by default', async () => {
    await openReport({}, { notes: 'Stiff ankle' });

    await pressButton('Export PDF');
    await pressDialogButton('PDF options', 'Export PDF');

    expect(await waitForSharedDocument()).not.toContain('Stiff ankle');
  });

  it('includes the session notes on request', async () => {
    await openReport({}, { notes: 'Stiff ankle' });

    await pressButton('Export PDF');
    await toggleCheckbox('Include session notes');
    await pressDialogButton('PDF options', 'Export PDF');

    expect(await waitForSharedDocument()).toContain('Stiff ankle');
  });

  it('exports a Manual session from its result', async () => {
    const session = await storeReport({}, { protocol: 'manual' });
    await renderApp(device, { route: ['SessionResult', { sessionId: session.id }] });

    await pressButton('Export PDF');

    expect(await waitForSharedDocument()).toContain('Manual protocol');
  });

  it('reports a failure', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(device.services.pdfRenderer, 'renderPdf').mockRejectedValue(new Error('Disk full'));
    await openReport();

    await pressButton('Export PDF');

    expect(await screen.findByText('The PDF wasn’t exported. Try again.')).toBeOnTheScreen();
  });

  it('is the only action of a colleague', async () => {
    await openReport({ ownerId: 'other' });

    expect(await screen.findByRole('button', { name: 'Export PDF' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'E-mail' })).toBeNull();
  });
});

describe('E-mail', () => {
  it('shows that the server accepted the report', async () => {
    const session = await openReport();

    await submitEmail();

    expect(await findSheetText(/^Accepted for delivery/)).toBeVisible();
    expect(device.server.reportMails).toMatchObject([
      { reportId: session.id, recipient: RECIPIENT },
    ]);
  });

  it('refuses an invalid address', async () => {
    await openReport();

    await submitEmail('nora@');

    expect(await findSheetText('Enter an address like name@example.com')).toBeVisible();
  });

  it('remembers the first address', async () => {
    const { athleteId } = await openReport();

    await submitEmail();

    await findSheetText(/^Accepted/);
    expect(await device.database.read((reader) => getAthlete(reader, athleteId))).toMatchObject({
      email: RECIPIENT,
    });
  });

  it('keeps a saved address when the report goes to another one', async () => {
    const { athleteId } = await openReport({ email: RECIPIENT });

    await submitEmail('physio@example.com');

    await findSheetText(/^Accepted/);
    expect(await device.database.read((reader) => getAthlete(reader, athleteId))).toMatchObject({
      email: RECIPIENT,
    });
  });

  it('asks before closing with a typed address', async () => {
    await openReport();
    await pressButton('E-mail');
    await fillField('Send to', RECIPIENT);

    await pressDialogButton(SHEET_TITLE, 'Close');

    expect(await screen.findByText('Discard changes?')).toBeVisible();
  });

  it('waits while offline', async () => {
    device.server.failRequests('offline');
    await openReport();

    await submitEmail();

    expect(await findSheetText('Waiting to send until you’re back online')).toBeVisible();
  });

  it('waits for an unverified sender', async () => {
    device = await createTestDevice({ isVerified: false });
    await openReport();

    await submitEmail();

    expect(await findSheetText('Waiting to send until you verify your own address')).toBeVisible();
  });

  it('sends a waiting request once the sender is verified', async () => {
    device = await createTestDevice({ isVerified: false });
    await openReport();
    await submitEmail();
    await findSheetText(/^Waiting to send/);

    await pressDialogButton(SHEET_TITLE, 'Verify');
    await fillField('Code', device.server.getCode(TEST_LOGIN.email));
    await pressButton('Verify');

    await waitFor(() => expect(device.server.reportMails).toHaveLength(1));
  });

  it('cancels a waiting request', async () => {
    device.server.failRequests('offline');
    await openReport();
    await submitEmail();
    await findSheetText(/^Waiting to send/);

    await pressDialogButton(SHEET_TITLE, `Cancel e-mail to ${RECIPIENT}`);

    await waitFor(async () => expect(await device.database.read(listUnsentEmails)).toEqual([]));
  });

  it('sends a failed request again', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest
      .spyOn(device.services.pdfRenderer, 'renderPdf')
      .mockRejectedValueOnce(new Error('Disk full'));
    await openReport();
    await submitEmail();
    await findSheetText('Not sent. The PDF couldn’t be created on this device.');

    await pressDialogButton(SHEET_TITLE, `Try again to e-mail ${RECIPIENT}`);

    expect(await findSheetText(/^Accepted/)).toBeVisible();
  });

  it('is listed in Pending uploads until it is sent', async () => {
    device.server.failRequests('offline');
    const email = {
      sessionId: (await storeReport()).id,
      recipient: RECIPIENT,
      includesNotes: false,
    };
    await device.database.write((transaction) => enqueueReportEmail(transaction, email));

    await renderApp(device, { route: ['PendingUploads', undefined] });

    expect(await screen.findByText(/nora@example.com\sWaiting to send/)).toBeVisible();
  });
});
