import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { createInMemoryServer } from '@/dev/in-memory-server';
import { createMemoryStorage } from '@/dev/testing/memory-storage';
import { createTestServices } from '@/dev/testing/test-services';
import { confirmVerification, getAssessor } from '@/lib/api/auth';
import { emailReport } from '@/lib/api/reports';
import { createSyncApi } from '@/lib/api/sync';
import { AccountMismatchError, loadAuth } from '@/lib/auth/auth';

const DANA = { email: 'dana@example.com', password: 'correct-horse', displayName: 'Dana' };
const OMAR = { email: 'omar@example.com', password: 'battery-staple', displayName: 'Omar' };

async function createSignedInDevice() {
  const server = createInMemoryServer();
  const services = {
    server: server.connection,
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
  };
  const auth = await loadAuth(services);
  await auth.signUp(DANA);
  const getAccount = () => auth.store.getState().account;
  const { client } = auth.createConnection(getAccount()!.assessor.id);
  return { server, services, auth, client, getAccount };
}

describe('launch', () => {
  it('restores the account without the network or the keychain', async () => {
    const { server, services } = await createSignedInDevice();
    server.failRequests('offline');
    jest.spyOn(services.secureStorage, 'getItem').mockRejectedValue(new Error('Locked'));

    const auth = await loadAuth(services);

    expect(auth.store.getState().account?.assessor.email).toBe(DANA.email);
  });

  it('removes the refresh token of an earlier installation', async () => {
    const { services } = await createSignedInDevice();

    await loadAuth({ ...services, storage: createMemoryStorage() });

    expect(await services.secureStorage.getItem('refresh-token')).toBeNull();
  });
});

describe('token refresh', () => {
  it('refreshes once for concurrent requests, and repeats them all', async () => {
    const { server, client } = await createSignedInDevice();
    server.accounts.expireAccessTokens();

    const assessors = await Promise.all([1, 2, 3].map(() => getAssessor(client)));

    expect(assessors.map(({ email }) => email)).toEqual([DANA.email, DANA.email, DANA.email]);
    expect(server.requestLog.filter((request) => request === 'POST /auth/refresh')).toHaveLength(1);
  });

  it('repeats a push, a pull and an e-mail that are refused together', async () => {
    const { server, client } = await createSignedInDevice();
    await confirmVerification(client, { code: server.getCode(DANA.email) });
    const syncApi = createSyncApi(client);
    const mail = {
      reportId: randomUUID(),
      recipient: 'nora@example.com',
      idempotencyKey: randomUUID(),
      pdf: { uri: 'file:///cache/report.pdf', name: 'report.pdf', mimeType: 'application/pdf' },
      signal: new AbortController().signal,
    };
    server.accounts.expireAccessTokens();

    const results = await Promise.allSettled([
      syncApi.push({ deviceId: randomUUID(), epoch: null, changes: [] }),
      syncApi.pull({ since: null, limit: 1 }),
      emailReport(client, createTestServices().files, mail),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'fulfilled']);
    expect(server.requestLog.filter((request) => request === 'POST /auth/refresh')).toHaveLength(1);
  });

  it.each(['lostResponse', 'captivePortal'] as const)(
    'succeeds at the next attempt after %s',
    async (failure) => {
      const { server, client } = await createSignedInDevice();
      server.accounts.expireAccessTokens();
      server.failRequests(failure, '/auth/refresh');
      await expect(getAssessor(client)).rejects.toMatchObject({ kind: 'network' });

      server.clearFault();

      await expect(getAssessor(client)).resolves.toMatchObject({ email: DANA.email });
    },
  );

  it('succeeds at the next attempt after the keychain was locked', async () => {
    const { server, services, client } = await createSignedInDevice();
    server.accounts.expireAccessTokens();
    jest.spyOn(services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Locked'));

    await expect(getAssessor(client)).rejects.toThrow('Locked');

    await expect(getAssessor(client)).resolves.toMatchObject({ email: DANA.email });
  });

  it('keeps the account and asks for sign-in after a refusal', async () => {
    const { server, client, getAccount } = await createSignedInDevice();
    server.accounts.revokeTokens(DANA.email);

    await expect(getAssessor(client)).rejects.toMatchObject({ code: 'invalid_token' });

    expect(getAccount()).toMatchObject({ assessor: { email: DANA.email }, needsSignIn: true });
  });

  it('asks for sign-in when the keychain has lost the token', async () => {
    const { server, services, client, getAccount } = await createSignedInDevice();
    server.accounts.expireAccessTokens();
    await services.secureStorage.removeItem('refresh-token');

    await expect(getAssessor(client)).rejects.toMatchObject({ code: 'invalid_token' });

    expect(getAccount()?.needsSignIn).toBe(true);
  });

  it('does not restore an account that signed out during the refresh', async () => {
    const { services, auth, getAccount } = await createSignedInDevice();
    const connection = auth.createConnection(getAccount()!.assessor.id);

    await Promise.allSettled([connection.refreshAccessToken(), auth.signOut()]);

    expect((await loadAuth(services)).store.getState().account).toBeNull();
  });
});

describe('another assessor', () => {
  it('cannot replace the one who is signed in', async () => {
    const { server, auth, getAccount } = await createSignedInDevice();
    server.accounts.signUp(OMAR);

    await expect(auth.signIn(OMAR)).rejects.toBeInstanceOf(AccountMismatchError);

    expect(getAccount()?.assessor.email).toBe(DANA.email);
  });

  it('does not authorize the client of the previous assessor', async () => {
    const { auth, client } = await createSignedInDevice();

    await auth.signOut();
    await auth.signUp(OMAR);

    await expect(getAssessor(client)).rejects.toMatchObject({ code: 'invalid_token' });
  });
});

describe('sign-out', () => {
  it('asks the server to revoke the refresh token', async () => {
    const { server, auth } = await createSignedInDevice();

    await auth.signOut();
    await setImmediate();

    expect(server.requestLog).toContain('POST /auth/signout');
  });

  it('removes the refresh token while offline', async () => {
    const { server, services, auth } = await createSignedInDevice();
    server.failRequests('offline');

    await auth.signOut();

    expect(await services.secureStorage.getItem('refresh-token')).toBeNull();
  });
});
