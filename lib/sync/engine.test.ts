import { createTestDevice, TEST_LOGIN } from '@/dev/testing/render-app';
import { TEST_ASSESSOR_ID } from '@/dev/testing/builders';
import { addAthlete, readSummary } from '@/dev/testing/sync-steps';
import { createSyncApi, type SyncApi } from '@/lib/api/sync';
import { loadAuth } from '@/lib/auth/auth';
import { createSyncEngine } from '@/lib/sync/engine';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** An engine that has completed its first sync. Backoff delays are the shortest possible. */
async function startEngine(wrapApi = (api: SyncApi) => api) {
  const device = await createTestDevice();
  const { database, server } = device;
  const auth = await loadAuth(device.services);
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);

  const live = { reconnect: jest.fn(), close: jest.fn(), announceChange: () => {} };
  const engine = createSyncEngine({
    database,
    api: wrapApi(createSyncApi(auth.createConnection(TEST_ASSESSOR_ID).client)),
    openLiveUpdates: (onChange) => Object.assign(live, { announceChange: onChange }),
  });
  engine.start();
  await jest.advanceTimersByTimeAsync(0);
  server.requestLog.length = 0;

  const countPushes = () => server.requestLog.filter((line) => line.endsWith('/push')).length;
  return { device, server, auth, engine, live, countPushes };
}

describe('triggers', () => {
  it('uploads a write after two seconds', async () => {
    const { device } = await startEngine();
    await addAthlete(device);

    await jest.advanceTimersByTimeAsync(2000);

    expect((await readSummary(device)).waitingCount).toBe(0);
  });

  it('sends nothing between the landings of a hop series', async () => {
    const { device, server, live } = await startEngine();

    for (let hopCount = 0; hopCount < 20; hopCount += 1) {
      await addAthlete(device);
      live.announceChange();
      await jest.advanceTimersByTimeAsync(700);
    }

    expect(server.requestLog).toEqual([]);
  });

  it('uploads within 30 seconds although writes continue', async () => {
    const { device, countPushes } = await startEngine();

    for (let writeCount = 0; writeCount < 31; writeCount += 1) {
      await addAthlete(device);
      await jest.advanceTimersByTimeAsync(1000);
    }

    expect(countPushes()).toBe(1);
  });

  it('pulls when the server announces a change', async () => {
    const { server, live } = await startEngine();

    live.announceChange();
    await jest.advanceTimersByTimeAsync(0);

    expect(server.requestLog).toEqual(['GET /sync']);
  });

  it('pulls every five minutes without live updates', async () => {
    const { server } = await startEngine();

    await jest.advanceTimersByTimeAsync(600_000);

    expect(server.requestLog).toEqual(['GET /sync', 'GET /sync']);
  });

  it('merges the requests that arrive during a sync into one later sync', async () => {
    const { server, engine } = await startEngine();
    server.setDelay(100);

    const syncs = Promise.all([engine.syncNow(), engine.syncNow(), engine.syncNow()]);
    await jest.advanceTimersByTimeAsync(50);
    const requestCountInFlight = server.requestLog.length;
    await jest.advanceTimersByTimeAsync(1000);
    await syncs;

    expect([requestCountInFlight, server.requestLog.length]).toEqual([1, 2]);
  });
});

describe('a long download', () => {
  const PAGE_DELAY_MS = 100;

  function makeDownloadEndless(api: SyncApi): SyncApi {
    return {
      ...api,
      async pull(query, signal) {
        await new Promise((resolve) => setTimeout(resolve, PAGE_DELAY_MS));
        return { ...(await api.pull(query, signal)), hasMore: true };
      },
    };
  }

  async function startPausedDownload() {
    const started = await startEngine(makeDownloadEndless);
    await addAthlete(started.device);
    await jest.advanceTimersByTimeAsync(PAGE_DELAY_MS);
    started.server.requestLog.length = 0;
    return started;
  }

  it('pauses during a hop series', async () => {
    const { device, server } = await startPausedDownload();

    for (let hopCount = 0; hopCount < 20; hopCount += 1) {
      await addAthlete(device);
      await jest.advanceTimersByTimeAsync(700);
    }

    expect(server.requestLog).toEqual([]);
  });

  it('continues after the series has been sent', async () => {
    const { server } = await startPausedDownload();

    await jest.advanceTimersByTimeAsync(3000);

    expect(server.requestLog.join()).toContain('POST /sync/push,GET /sync');
  });

  it('does not delay a stop while it is paused', async () => {
    const { engine } = await startPausedDownload();

    void engine.stop();
    await jest.advanceTimersByTimeAsync(PAGE_DELAY_MS);

    expect(engine.store.getState().isSyncing).toBe(false);
  });
});

describe('failures', () => {
  it.each([
    ['no network', 'offline'],
    ['a lost response', 'lostResponse'],
    ['a captive portal', 'captivePortal'],
  ] as const)('keeps the queue and reports offline after %s', async (_name, failure) => {
    const { device, server, engine } = await startEngine();
    await addAthlete(device);
    server.failRequests(failure);

    await engine.syncNow();

    expect(engine.store.getState().failure).toBe('offline');
    expect(await readSummary(device)).toMatchObject({ waitingCount: 1, rejectedCount: 0 });
  });

  it('keeps the queue after a server fault', async () => {
    const { device, server, engine } = await startEngine();
    await addAthlete(device);
    server.refuseRequests({ status: 500, code: 'internal_error' });

    await engine.syncNow();

    expect(engine.store.getState().failure).toBe('server');
    expect(await readSummary(device)).toMatchObject({ waitingCount: 1, rejectedCount: 0 });
  });

  it('retries at growing intervals', async () => {
    const { server, engine } = await startEngine();
    server.failRequests('offline');
    await engine.syncNow();

    await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000 + 7999);

    expect(server.requestLog).toHaveLength(4);
  });

  it('waits as long as a rate limit asks', async () => {
    const { server, engine } = await startEngine();
    server.refuseRequests({ status: 429, code: 'rate_limited', retryAfterSeconds: 60 });
    await engine.syncNow();

    await jest.advanceTimersByTimeAsync(59_000);

    expect(server.requestLog).toHaveLength(1);
  });

  it('retries at once on request', async () => {
    const { server, engine } = await startEngine();
    server.failRequests('offline');
    await engine.syncNow();
    server.clearFault();

    await engine.syncNow();

    expect(engine.store.getState().failure).toBeNull();
  });

  it('keeps the queue through a refused refresh and uploads it after sign-in', async () => {
    const { device, server, auth, engine } = await startEngine();
    await addAthlete(device);
    server.refuseRequests({ status: 401, code: 'invalid_token' });
    await engine.syncNow();
    const { failure } = engine.store.getState();

    server.clearFault();
    await auth.signIn(TEST_LOGIN);
    await engine.syncNow();

    expect(failure).toBe('needs_sign_in');
    expect(server.records.listRecords('athlete')).toHaveLength(1);
  });

  it('keeps the queue when SQLite cannot store the response', async () => {
    const { device, engine } = await startEngine();
    await addAthlete(device);
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(device.database, 'write').mockRejectedValueOnce(new Error('disk is full'));

    await engine.syncNow();

    expect(engine.store.getState().failure).toBe('device');
    expect((await readSummary(device)).waitingCount).toBe(1);
  });
});

describe('stop', () => {
  it('leaves the database unused once it resolves', async () => {
    const { device, server, engine } = await startEngine();
    await addAthlete(device);
    server.setDelay(100);
    void engine.syncNow();
    await jest.advanceTimersByTimeAsync(50);

    await Promise.all([engine.stop(), jest.advanceTimersByTimeAsync(50)]);
    const read = jest.spyOn(device.database, 'read');
    await engine.syncNow();
    await jest.advanceTimersByTimeAsync(600_000);

    expect(read).not.toHaveBeenCalled();
  });

  it('closes the live connection', async () => {
    const { engine, live } = await startEngine();

    await engine.stop();

    expect(live.close).toHaveBeenCalled();
  });

  it('syncs when it is started again before the stop has resolved', async () => {
    const { device, server, engine } = await startEngine();
    await addAthlete(device);
    void engine.syncNow();

    void engine.stop();
    engine.start();
    await jest.advanceTimersByTimeAsync(0);

    expect(server.records.listRecords('athlete')).toHaveLength(1);
  });
});
