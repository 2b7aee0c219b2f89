import { createStore } from 'zustand/vanilla';

import { openTestDatabase, storeAthlete, storeSession } from '@/dev/testing/test-database';
import { ApiError, type ErrorBody } from '@/lib/api/api-error';
import type { Database } from '@/lib/database/database';
import {
  claimNextEmail,
  enqueueReportEmail,
  listSessionEmails,
  type ReportEmail,
} from '@/lib/database/report-emails';
import { regenerateReport } from '@/lib/database/reports';
import { deleteSession } from '@/lib/database/sessions';
import { startEmailSender } from '@/lib/report-email/sender';
import type { SyncFailure, SyncStatus } from '@/lib/sync/engine';

const NETWORK_ERROR = new ApiError('No response');
const MAX_FIRST_BACKOFF_MS = 2_000;

const syncStore = createStore<SyncStatus>(() => ({
  isSyncing: false,
  progress: null,
  failure: null,
  lastSyncedAt: null,
}));
const sendEmail = jest.fn<Promise<void>, [ReportEmail, AbortSignal]>();
let database: Database;
let sessionId: string;
let syncFailure: SyncFailure | null;
let stopSender: (() => void) | undefined;

beforeEach(async () => {
  database = await openTestDatabase();
  sessionId = (await storeSession(database, await storeAthlete(database), { protocol: 'smart' }))
    .id;
  syncFailure = null;
  sendEmail.mockReset().mockResolvedValue();
  jest.useFakeTimers();
});

afterEach(() => {
  stopSender?.();
  jest.useRealTimers();
});

async function syncNow() {
  syncStore.setState({ isSyncing: true });
  syncStore.setState({ isSyncing: false, failure: syncFailure });
}

async function runSender(durationMs = 0) {
  stopSender = startEmailSender({ database, syncEngine: { store: syncStore, syncNow }, sendEmail });
  await jest.advanceTimersByTimeAsync(durationMs);
}

function enqueueEmail(recipient = 'nora@example.com') {
  return database.write((transaction) =>
    enqueueReportEmail(transaction, { sessionId, recipient, includesNotes: false }),
  );
}

function listEmails() {
  return database.read((reader) => listSessionEmails(reader, [sessionId]));
}

function buildRefusal(status: number, body: Omit<ErrorBody, 'message'>, retryAfterMs?: number) {
  return new ApiError('Refused', { status, body: { ...body, message: '' }, retryAfterMs });
}

it('marks a sent request as accepted', async () => {
  await enqueueEmail();

  await runSender();

  expect(await listEmails()).toMatchObject([{ status: 'accepted' }]);
});

it('does not send after a failed sync', async () => {
  await enqueueEmail();
  syncFailure = 'offline';

  await runSender();

  expect(sendEmail).not.toHaveBeenCalled();
});

it('does not send before the report is uploaded', async () => {
  await database.write((transaction) => regenerateReport(transaction, sessionId));
  await enqueueEmail();

  await runSender();
  await syncNow();
  await jest.advanceTimersByTimeAsync(0);

  expect(sendEmail).not.toHaveBeenCalled();
});

it('does not send the report of a deleted session', async () => {
  await enqueueEmail();
  await database.write((transaction) => deleteSession(transaction, sessionId));

  await runSender();

  expect(sendEmail).not.toHaveBeenCalled();
});

it('retries a network failure with the same idempotency key', async () => {
  await enqueueEmail();
  sendEmail.mockRejectedValueOnce(NETWORK_ERROR);

  await runSender(MAX_FIRST_BACKOFF_MS);

  const [email] = await listEmails();
  expect(sendEmail.mock.calls.map(([{ id }]) => id)).toEqual([email?.id, email?.id]);
});

it('waits for Retry-After, even when a sync succeeds meanwhile', async () => {
  await enqueueEmail();
  sendEmail.mockRejectedValue(buildRefusal(429, { code: 'rate_limited' }, 60_000));

  await runSender(30_000);
  await syncNow();
  await jest.advanceTimersByTimeAsync(29_000);

  expect(sendEmail).toHaveBeenCalledTimes(1);
});

it('sends the next request while the first keeps failing', async () => {
  await enqueueEmail('first@example.com');
  await enqueueEmail('second@example.com');
  sendEmail.mockImplementation(async ({ recipient }) => {
    if (recipient === 'first@example.com') throw NETWORK_ERROR;
  });

  await runSender(MAX_FIRST_BACKOFF_MS);

  expect(await listEmails()).toMatchObject([{ status: 'accepted' }, { status: 'waiting' }]);
});

it('resumes a request that a restart interrupted', async () => {
  await enqueueEmail();
  await database.write(claimNextEmail);

  await runSender();

  expect(await listEmails()).toMatchObject([{ status: 'accepted' }]);
});

it.each([
  ['too_large', buildRefusal(413, { code: 'body_too_large' })],
  ['refused', buildRefusal(404, { code: 'not_found' })],
  [
    'recipient',
    buildRefusal(422, {
      code: 'invalid_request',
      fields: [{ type: '', loc: ['body', 'recipient'], msg: '' }],
    }),
  ],
])('fails a request with the reason %s', async (failureReason, error) => {
  await enqueueEmail();
  sendEmail.mockRejectedValue(error);

  await runSender();

  expect(await listEmails()).toMatchObject([{ status: 'failed', failureReason }]);
});
