import { randomUUID } from 'node:crypto';

import { buildLogin, startTestBackend } from '@/dev/backend';
import { createInMemoryServer } from '@/dev/in-memory-server';
import { buildAthleteProfile, buildSession } from '@/dev/testing/builders';
import * as authApi from '@/lib/api/auth';
import { createApiClient, type ApiClient } from '@/lib/api/client';
import type { ApiSchemas } from '@/lib/api/types';
import type { AuthServices } from '@/lib/auth/auth';

// The same claims run against both servers, so component tests can rely on the in-memory one.

type Server = {
  connection: AuthServices['server'];
  waitForCode(email: string): Promise<string>;
  stop(): Promise<void>;
};

async function startInMemoryServer(): Promise<Server> {
  const { connection, getCode } = createInMemoryServer();
  return { connection, waitForCode: async (email) => getCode(email), stop: async () => {} };
}

async function startRealServer(): Promise<Server> {
  const { apiUrl, mailbox, stop } = await startTestBackend();
  return {
    connection: { url: apiUrl, httpAdapter: 'http' },
    waitForCode: mailbox.waitForCode,
    stop,
  };
}

const DEVICE_ID = randomUUID();
const NOW = new Date().toISOString();

let lastSequence = 0;

function pushRecord(client: ApiClient, type: string, record: object) {
  const change = { type, record, sequence: ++lastSequence, baseChangedAt: null };
  const data = { deviceId: DEVICE_ID, epoch: null, changes: [change] };
  return client.requestJson<ApiSchemas['PushResponse']>(
    { method: 'POST', url: '/sync/push', data },
    'results',
  );
}

function pullChanges(client: ApiClient, since?: string) {
  return client.requestJson<ApiSchemas['PullResponse']>(
    { url: '/sync', params: { since } },
    'changes',
  );
}

function createShare(client: ApiClient, data: ApiSchemas['CreateShareRequest']) {
  return client.requestJson<ApiSchemas['Share']>({ method: 'POST', url: '/shares', data }, 'id');
}

async function pushAthlete(client: ApiClient) {
  const athlete = { ...buildAthleteProfile(), id: randomUUID(), deleted: false, updatedAt: NOW };
  await pushRecord(client, 'athlete', athlete);
  return athlete;
}

async function pushReport(client: ApiClient) {
  const { id: athleteId } = await pushAthlete(client);
  const { ownerId, changedAt, ...session } = buildSession({ athleteId, protocol: 'smart' });
  await pushRecord(client, 'session', session);
  await pushRecord(client, 'report', {
    id: session.id,
    sessionId: session.id,
    athleteId,
    indicators: {
      elasticityPct: 13,
      armPct: 9,
      symmetryPct: 80,
      weakerLeg: 'left',
      stabilityPct: 96,
    },
    text: 'Report',
    generatedAt: NOW,
    updatedAt: NOW,
  });
  return session.id;
}

function emailReport(client: ApiClient, reportId: string, idempotencyKey: string) {
  const data = new FormData();
  data.append('file', new Blob(['%PDF-1.4\n'], { type: 'application/pdf' }), 'report.pdf');
  data.append('recipient', 'nora@example.com');
  data.append('idempotencyKey', idempotencyKey);
  return client.requestJson<ApiSchemas['ReportMailResponse']>(
    { method: 'POST', url: `/reports/${reportId}/email`, data },
    'mailId',
  );
}

describe.each([
  ['in-memory server', startInMemoryServer],
  ['real server', startRealServer],
])('%s', (_, startServer) => {
  let server: Server;
  let publicClient: ApiClient;

  beforeAll(async () => {
    server = await startServer();
    publicClient = createApiClient(server.connection);
  });

  afterAll(() => server.stop());

  function createClient(accessToken: string) {
    const tokens = { getAccessToken: () => accessToken, refreshAccessToken: async () => {} };
    return createApiClient(server.connection, tokens);
  }

  async function createAccount() {
    const login = buildLogin();
    const response = await authApi.signUp(publicClient, login);
    return { ...login, ...response, login, client: createClient(response.accessToken) };
  }

  async function createVerifiedAccount() {
    const account = await createAccount();
    const code = await server.waitForCode(account.email);
    await authApi.confirmVerification(account.client, { code });
    return account;
  }

  it('signs in to the account that signed up', async () => {
    const { email, password, assessor } = await createAccount();

    const response = await authApi.signIn(publicClient, { email, password });

    expect(response.assessor).toEqual({ ...assessor, emailVerified: false });
  });

  it('refuses a wrong password', async () => {
    const { email } = await createAccount();

    const request = authApi.signIn(publicClient, { email, password: 'wrong-password' });

    await expect(request).rejects.toMatchObject({ status: 401, code: 'invalid_credentials' });
  });

  it('refuses a second account for an address', async () => {
    const { login } = await createAccount();

    const request = authApi.signUp(publicClient, login);

    await expect(request).rejects.toMatchObject({ status: 409, code: 'email_taken' });
  });

  it('accepts a refresh token more than once', async () => {
    const { refreshToken, assessor } = await createAccount();
    await authApi.refreshAccessToken(publicClient, { refreshToken });

    const { accessToken } = await authApi.refreshAccessToken(publicClient, { refreshToken });

    expect(await authApi.getAssessor(createClient(accessToken))).toEqual(assessor);
  });

  it('refuses a refresh token after sign-out', async () => {
    const { refreshToken } = await createAccount();
    await authApi.revokeRefreshToken(publicClient, { refreshToken });

    const request = authApi.refreshAccessToken(publicClient, { refreshToken });

    await expect(request).rejects.toMatchObject({ status: 401, code: 'invalid_token' });
  });

  it('verifies an address with the mailed code', async () => {
    const { client } = await createVerifiedAccount();

    expect(await authApi.getAssessor(client)).toMatchObject({ emailVerified: true });
  });

  it('refuses a code that was not sent', async () => {
    const { email } = await createAccount();

    const data = { email, code: '000000', password: 'a-new-password' };

    await expect(authApi.confirmPasswordReset(publicClient, data)).rejects.toMatchObject({
      status: 400,
      code: 'invalid_code',
    });
  });

  it('ends earlier tokens with a password reset', async () => {
    const { email, client } = await createVerifiedAccount();
    await authApi.requestPasswordReset(publicClient, { email });
    const code = await server.waitForCode(email);

    await authApi.confirmPasswordReset(publicClient, { email, code, password: 'a-new-password' });

    await expect(authApi.getAssessor(client)).rejects.toMatchObject({ code: 'invalid_token' });
  });

  it('refuses a deletion with a wrong password', async () => {
    const { client } = await createAccount();

    const request = authApi.deleteAccount(client, { password: 'wrong-password' });

    await expect(request).rejects.toMatchObject({ status: 403, code: 'invalid_credentials' });
  });

  it('refuses a sign-in to a deleted account', async () => {
    const { client, email, password } = await createAccount();
    await authApi.deleteAccount(client, { password });

    const request = authApi.signIn(publicClient, { email, password });

    await expect(request).rejects.toMatchObject({ code: 'invalid_credentials' });
  });

  it('returns a pushed record with its owner and version', async () => {
    const { client, assessor } = await createAccount();
    const athlete = await pushAthlete(client);

    const { changes } = await pullChanges(client);

    const serverFields = {
      ownerId: assessor.id,
      ownerName: assessor.displayName,
      changedAt: expect.any(String),
    };
    expect(changes).toEqual([{ type: 'athlete', record: { ...athlete, ...serverFields } }]);
  });

  it('returns only what changed since the cursor', async () => {
    const { client } = await createAccount();
    await pushAthlete(client);
    const { nextSince } = await pullChanges(client);
    const { id } = await pushAthlete(client);

    const { changes } = await pullChanges(client, nextSince);

    expect(changes).toMatchObject([{ record: { id } }]);
  });

  it('returns a deleted record as a removal', async () => {
    const { client } = await createAccount();
    const athlete = await pushAthlete(client);
    const { nextSince } = await pullChanges(client);
    await pushRecord(client, 'athlete', { ...athlete, deleted: true });

    const page = await pullChanges(client, nextSince);

    expect(page).toMatchObject({ changes: [], removals: [{ type: 'athlete', id: athlete.id }] });
  });

  it('keeps a share pending until a verified account has the address', async () => {
    const [owner, colleague] = [await createAccount(), await createAccount()];
    const { id: athleteId } = await pushAthlete(owner.client);

    const share = await createShare(owner.client, { athleteId, colleagueEmail: colleague.email });

    expect(share).toMatchObject({ status: 'pending', colleagueId: null });
  });

  it('delivers an athlete who predates the colleague’s cursor', async () => {
    const [owner, colleague] = [await createAccount(), await createVerifiedAccount()];
    const { id: athleteId } = await pushAthlete(owner.client);
    const { nextSince } = await pullChanges(colleague.client);
    await createShare(owner.client, { athleteId, colleagueEmail: colleague.email });

    const { changes } = await pullChanges(colleague.client, nextSince);

    expect(changes).toMatchObject([{ type: 'athlete', record: { id: athleteId } }]);
  });

  it('removes the athlete from the colleague after a revocation', async () => {
    const [owner, colleague] = [await createAccount(), await createVerifiedAccount()];
    const { id: athleteId } = await pushAthlete(owner.client);
    const share = await createShare(owner.client, { athleteId, colleagueEmail: colleague.email });
    const { nextSince } = await pullChanges(colleague.client);
    await owner.client.requestNoContent({ method: 'DELETE', url: `/shares/${share.id}` });

    const { removals } = await pullChanges(colleague.client, nextSince);

    expect(removals).toEqual([{ type: 'athlete', id: athleteId }]);
  });

  it('accepts a repeated report mail once', async () => {
    const { client } = await createVerifiedAccount();
    const reportId = await pushReport(client);
    const idempotencyKey = randomUUID();
    const firstResponse = await emailReport(client, reportId, idempotencyKey);

    const secondResponse = await emailReport(client, reportId, idempotencyKey);

    expect(secondResponse).toEqual(firstResponse);
  });

  it('refuses a report mail from an unverified account', async () => {
    const { client } = await createAccount();

    const request = emailReport(client, await pushReport(client), randomUUID());

    await expect(request).rejects.toMatchObject({ status: 403, code: 'email_not_verified' });
  });
});
