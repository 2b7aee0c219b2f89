import { buildTrial } from '@/dev/testing/builders';
import { openTestDatabase, storeAthlete, storeSession } from '@/dev/testing/test-database';
import { deleteAthlete } from '@/lib/database/athletes';
import {
  endSession,
  getRecording,
  insertTrials,
  listUnfinishedSessions,
  startRecording,
  type EndStatus,
} from '@/lib/database/recordings';
import { reports } from '@/lib/database/schema/records';
import { getSessionDetail } from '@/lib/database/sessions';
import type { Trial } from '@/lib/records';

async function setUpRecording(trials: Partial<Trial>[] = []) {
  const database = await openTestDatabase();
  const athlete = await storeAthlete(database);
  const startSession = () =>
    database.write((transaction) =>
      startRecording(transaction, {
        athleteId: athlete.id,
        protocol: 'smart',
        massKgAtTest: 70,
        matId: null,
      }),
    );
  const { id: sessionId } = await startSession();
  const rows = trials.map((trial, order) => buildTrial({ sessionId, order, ...trial }));
  await database.write((transaction) => insertTrials(transaction, rows));

  return {
    database,
    athlete,
    sessionId,
    startSession,
    async endAndReadSession(status: EndStatus) {
      await database.write((transaction) => endSession(transaction, sessionId, status));
      return database.read((reader) => getSessionDetail(reader, sessionId));
    },
  };
}

describe('startRecording', () => {
  it('rejects an athlete that was deleted', async () => {
    const { database, athlete, startSession } = await setUpRecording();
    await database.write((transaction) => deleteAthlete(transaction, athlete.id));

    await expect(startSession()).rejects.toThrow('is deleted or missing');
  });
});

describe('listUnfinishedSessions', () => {
  it('lists a session with its athlete, set and trial count', async () => {
    const { database, sessionId } = await setUpRecording([{}, {}]);

    expect(await database.read(listUnfinishedSessions)).toMatchObject([
      {
        session: { id: sessionId },
        athleteName: 'Nora Vidal',
        currentSet: { gesture: 'SJ', setIndex: 0 },
        trialCount: 2,
      },
    ]);
  });

  it('leaves out a session in progress on another device', async () => {
    const database = await openTestDatabase();
    await storeSession(database, await storeAthlete(database), { status: 'in_progress' });

    expect(await database.read(listUnfinishedSessions)).toEqual([]);
  });

  it('leaves out the session of a deleted athlete', async () => {
    const { database, athlete } = await setUpRecording();

    await database.write((transaction) => deleteAthlete(transaction, athlete.id));

    expect(await database.read(listUnfinishedSessions)).toEqual([]);
  });
});

describe('getRecording', () => {
  it('takes personal bests from the counted trials of completed sessions', async () => {
    const { database, athlete, sessionId } = await setUpRecording();
    await storeSession(database, athlete, { status: 'abandoned', trials: [{ heightCm: 50 }] });
    await storeSession(database, athlete, { deleted: true, trials: [{ heightCm: 50 }] });
    await storeSession(database, athlete, {
      trials: [
        { heightCm: 33 },
        { heightCm: 34 },
        { heightCm: 50, discarded: true },
        { flightMs: 1500 },
      ],
    });

    const recording = await database.read((reader) => getRecording(reader, sessionId));

    expect(recording?.personalBests).toMatchObject([{ gesture: 'CMJ', heightCm: 34 }]);
  });
});

describe('endSession', () => {
  it('deletes a session without trials', async () => {
    const { endAndReadSession } = await setUpRecording();

    expect(await endAndReadSession('completed')).toBeNull();
  });

  it('marks the steps without a counted trial as skipped', async () => {
    const { endAndReadSession } = await setUpRecording([
      { gesture: 'SJ', discarded: true },
      { gesture: 'CMJ' },
    ]);

    const detail = await endAndReadSession('completed');

    expect(detail?.session.skippedGestures).toEqual(['SJ', 'CMJ_L', 'CMJ_R', 'ABK']);
  });

  it('ends the session at its last trial', async () => {
    const { endAndReadSession } = await setUpRecording([{}]);

    const detail = await endAndReadSession('completed');

    expect(detail?.session.endedAt).toBe(detail?.trials[0]?.updatedAt);
  });

  it.each([
    { status: 'completed', reportCount: 1 },
    { status: 'abandoned', reportCount: 0 },
  ] as const)('leaves $reportCount report when $status', async ({ status, reportCount }) => {
    const { database, endAndReadSession } = await setUpRecording([{}]);

    await endAndReadSession(status);

    expect(await database.read(({ db }) => db.$count(reports))).toBe(reportCount);
  });
});
