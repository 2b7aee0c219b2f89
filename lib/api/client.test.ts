import { createInMemoryServer } from '@/dev/in-memory-server';
import { isTransientError } from '@/lib/api/api-error';
import { requestPasswordReset, signIn } from '@/lib/api/auth';
import { createApiClient } from '@/lib/api/client';

const LOGIN = { email: 'nobody@example.com', password: 'wrong-password' };

function createClient() {
  const server = createInMemoryServer();
  return { server, client: createApiClient(server.connection) };
}

it('reports a refusal with the status and code of the server', async () => {
  const { client } = createClient();

  await expect(signIn(client, LOGIN)).rejects.toMatchObject({
    kind: 'refused',
    status: 401,
    code: 'invalid_credentials',
  });
});

it('reports a missing response as a network failure', async () => {
  const { server, client } = createClient();
  server.failRequests('offline');

  await expect(signIn(client, LOGIN)).rejects.toMatchObject({ kind: 'network', code: null });
});

it.each([
  ['JSON', signIn],
  ['no content', requestPasswordReset],
])('reports a captive portal as a network failure where it expects %s', async (_, sendRequest) => {
  const { server, client } = createClient();
  server.failRequests('captivePortal');

  await expect(sendRequest(client, LOGIN)).rejects.toMatchObject({ kind: 'network', status: 200 });
});

it('reports a 401 from a proxy as a network failure', async () => {
  const client = createApiClient({
    url: 'http://saltus.test',
    httpAdapter: async (config) => ({
      status: 401,
      statusText: '',
      data: '<h1>Unauthorized</h1>',
      headers: {},
      config,
    }),
  });

  await expect(signIn(client, LOGIN)).rejects.toMatchObject({ kind: 'network', code: null });
});

it('converts Retry-After to milliseconds', async () => {
  const { server, client } = createClient();
  server.refuseRequests({ status: 429, code: 'rate_limited', retryAfterSeconds: 30 });

  await expect(signIn(client, LOGIN)).rejects.toMatchObject({ retryAfterMs: 30_000 });
});

it.each([
  [429, 'rate_limited', true],
  [503, 'unavailable', true],
  [403, 'forbidden', false],
] as const)('classifies status %i (%s) as transient: %s', async (status, code, expected) => {
  const { server, client } = createClient();
  server.refuseRequests({ status, code });

  const error = await signIn(client, LOGIN).catch((reason: unknown) => reason);

  expect(isTransientError(error)).toBe(expected);
});
