import { randomUUID } from 'node:crypto';

import { createSimulatedAthlete } from '@/dev/mat/simulated-athlete';
import { TEST_ASSESSOR_ID } from '@/dev/testing/builders';
import { createMemoryDriver } from '@/dev/testing/memory-driver';
import { setWritesRefused } from '@/dev/testing/refuse-writes';
import { storeAthlete } from '@/dev/testing/test-database';
import { openDatabase, type Database } from '@/lib/database/database';
import { endSession, getRecording, startRecording } from '@/lib/database/recordings';
import { sessions } from '@/lib/database/schema/records';
import { uploadQueue } from '@/lib/database/schema/sync';
import { listSessionTrials } from '@/lib/database/trials';
import { createRecorder, type Landing } from '@/lib/recording/recorder';
import { getSmartStepSet, type RecordingTarget } from '@/lib/recording/target';

async function createTarget(database: Database, isGuided: boolean): Promise<RecordingTarget> {
  const { id: athleteId } = await storeAthlete(database);
  const session = await database.write((transaction) =>
    startRecording(transaction, { athleteId, protocol: 'manual', massKgAtTest: 70, matId: null }),
  );
  return { session, isGuided, ...getSmartStepSet('SJ') };
}

async function setUp({ isGuided = false } = {}) {
  const driver = await createMemoryDriver();
  const open = () => openDatabase({ driver, assessorId: TEST_ASSESSOR_ID, createId: randomUUID });
  const database = await open();
  const target = await createTarget(database, isGuided);
  const recorder = createRecorder({
    database,
    createId: randomUUID,
    target,
    trials: [],
    personalBests: [],
  });

  return {
    driver,
    open,
    database,
    target,
    recorder,
    athlete: createSimulatedAthlete(recorder.handleSignal),
    waitForLanding: () => new Promise<Landing>((resolve) => recorder.subscribeToLandings(resolve)),
    async readTrials(sessionId = target.session.id) {
      await recorder.saveTrials();
      return database.read((reader) => listSessionTrials(reader, sessionId));
    },
  };
}

describe('a landing', () => {
  it('is stored with every measure', async () => {
    const { athlete, readTrials } = await setUp();

    athlete.jump({ flightMs: 500 });
    athlete.jump({ flightMs: 400, contactMs: 250 });

    expect((await readTrials())[1]).toMatchObject({
      order: 1,
      flightMs: 400,
      contactMs: 250,
      q: 1.6,
      heightCm: expect.closeTo(19.62),
      energyJ: expect.closeTo(134.73),
    });
  });

  it('is in the store before its write starts', async () => {
    const { athlete, recorder } = await setUp();

    athlete.jump({ flightMs: 500 });

    expect(recorder.store.getState().trials).toHaveLength(1);
  });

  it('is reported after its commit', async () => {
    const { athlete, database, waitForLanding } = await setUp();
    const onCommit = jest.fn();
    database.subscribe(onCommit);

    athlete.jump({ flightMs: 500 });
    await waitForLanding();

    expect(onCommit).toHaveBeenCalledTimes(1);
  });

  it('is kept in order when 300 arrive faster than they are written', async () => {
    const { athlete, readTrials } = await setUp();
    const flightsMs = Array.from({ length: 300 }, (_, index) => 200 + index);

    for (const flightMs of flightsMs) {
      athlete.jump({ flightMs, contactMs: 100 });
      await Promise.resolve();
    }

    expect((await readTrials()).map(({ flightMs }) => flightMs)).toEqual(flightsMs);
  });

  it('belongs to the target at the time of landing', async () => {
    const { athlete, database, recorder, readTrials } = await setUp();
    const nextTarget = await createTarget(database, false);

    athlete.jump({ flightMs: 400 });
    athlete.stepOff();
    recorder.setTarget(nextTarget);
    athlete.jump({ flightMs: 500 });

    expect(await readTrials()).toMatchObject([{ flightMs: 400, order: 0 }]);
    expect(await readTrials(nextTarget.session.id)).toMatchObject([
      { flightMs: 500, order: 0, athleteId: nextTarget.session.athleteId },
    ]);
  });

  it('is not stored under a session that a sync removed', async () => {
    const { athlete, database, readTrials } = await setUp();
    await database.write(({ db }) => db.delete(sessions), 'sync');

    athlete.jump({ flightMs: 500 });

    expect(await readTrials()).toEqual([]);
  });
});

describe('a jump in flight', () => {
  it('is dropped by a reset of the connection', async () => {
    const { athlete, recorder } = await setUp();

    athlete.takeoff(0);
    recorder.handleSignal({ type: 'reset' });
    athlete.landing(4000);

    expect(recorder.store.getState().trials).toEqual([]);
  });

  it('is dropped by a pause', async () => {
    const { athlete, recorder } = await setUp();

    athlete.takeoff(0);
    recorder.setPaused(true);
    recorder.setPaused(false);
    athlete.landing(4000);

    expect(recorder.store.getState().trials).toEqual([]);
  });

  it('is dropped by a change of session', async () => {
    const { athlete, database, recorder } = await setUp();
    const nextTarget = await createTarget(database, false);

    athlete.takeoff(0);
    recorder.setTarget(nextTarget);
    athlete.landing(4000);

    expect(recorder.store.getState().trials).toEqual([]);
  });
});

describe('a guided set', () => {
  it('stores no contact time and no Q', async () => {
    const { athlete, readTrials } = await setUp({ isGuided: true });

    athlete.dropJump({ flightMs: 500, contactMs: 300 });

    expect(await readTrials()).toMatchObject([{ contactMs: null, q: null }]);
  });

  it.each([
    { contactMs: 999, discardReason: 'rebound' },
    { contactMs: 1000, discardReason: null },
  ])('has discardReason $discardReason after $contactMs ms', async (example) => {
    const { athlete, readTrials } = await setUp({ isGuided: true });

    athlete.hopSeries({ count: 2, flightMs: 500, contactMs: example.contactMs });

    expect((await readTrials())[1]?.discardReason).toBe(example.discardReason);
  });

  it('stops after the third counted trial', async () => {
    const { athlete, readTrials } = await setUp({ isGuided: true });

    athlete.hopSeries({ count: 5, flightMs: 500, contactMs: 3000 });

    expect(await readTrials()).toHaveLength(3);
  });

  it('does not spend a trial on an invalid jump', async () => {
    const { athlete, readTrials } = await setUp({ isGuided: true });

    athlete.invalidJump();
    athlete.hopSeries({ count: 3, flightMs: 500, contactMs: 3000 });

    expect(await readTrials()).toHaveLength(4);
  });

  it('records again after a trial is discarded', async () => {
    const { athlete, recorder, readTrials } = await setUp({ isGuided: true });
    athlete.hopSeries({ count: 3, flightMs: 500, contactMs: 3000 });

    await recorder.setDiscarded(recorder.store.getState().trials[0]!.id, true);
    athlete.jump({ flightMs: 500 });

    expect((await readTrials()).map(({ discarded }) => discarded)).toEqual([
      true,
      false,
      false,
      false,
    ]);
  });
});

describe('a change of session while the athlete is on the mat', () => {
  async function setUpChangeover() {
    const context = await setUp({ isGuided: true });
    const nextTarget = await createTarget(context.database, true);
    context.athlete.jump({ flightMs: 500 });
    context.recorder.setTarget(nextTarget);
    return { ...context, readNextTrials: () => context.readTrials(nextTarget.session.id) };
  }

  it('holds a quick step off and on instead of recording it', async () => {
    const { athlete, recorder, readNextTrials } = await setUpChangeover();

    athlete.jump({ flightMs: 700 });

    expect(await readNextTrials()).toEqual([]);
    expect(recorder.store.getState().heldJump).toMatchObject({ flightMs: 700 });
  });

  it('holds it after switch bounce too', async () => {
    const { athlete, readNextTrials } = await setUpChangeover();

    athlete.jump({ flightMs: 5 });
    athlete.jump({ flightMs: 700 });

    expect(await readNextTrials()).toEqual([]);
  });

  it('records the held jump once when it is counted twice', async () => {
    const { athlete, recorder, readNextTrials } = await setUpChangeover();
    athlete.jump({ flightMs: 700 });

    recorder.countHeldJump();
    recorder.countHeldJump();

    expect(await readNextTrials()).toMatchObject([{ flightMs: 700 }]);
  });

  it('records the jump after the held one', async () => {
    const { athlete, readNextTrials } = await setUpChangeover();

    athlete.jump({ flightMs: 700 });
    athlete.jump({ flightMs: 450 });

    expect(await readNextTrials()).toMatchObject([{ flightMs: 450 }]);
  });

  it('records the first jump after a slow step off and on', async () => {
    const { athlete, readNextTrials } = await setUpChangeover();

    athlete.stepOff();
    athlete.jump({ flightMs: 450 });

    expect(await readNextTrials()).toMatchObject([{ flightMs: 450 }]);
  });
});

describe('relabelSet', () => {
  it('leaves earlier sets alone', async () => {
    const { athlete, recorder, readTrials } = await setUp();
    athlete.jump({ flightMs: 500 });
    await recorder.moveToSet({ gesture: 'custom', label: 'Hop', setIndex: 1 });
    athlete.jump({ flightMs: 500 });

    await recorder.relabelSet({ gesture: 'RJ', label: null });

    expect((await readTrials()).map(({ gesture }) => gesture)).toEqual(['SJ', 'RJ']);
  });

  it('includes a jump that lands during its write', async () => {
    const { athlete, database, recorder, readTrials } = await setUp();
    const unsubscribe = database.subscribe(() => {
      unsubscribe();
      athlete.jump({ flightMs: 500 });
    });

    await recorder.relabelSet({ gesture: 'RJ', label: null });

    expect(await readTrials()).toMatchObject([{ gesture: 'RJ' }]);
  });
});

describe('finish', () => {
  it('saves the last jump before it ends the session', async () => {
    const { athlete, recorder, target } = await setUp();
    athlete.jump({ flightMs: 500 });

    const isKept = await recorder.finish((transaction) =>
      endSession(transaction, target.session.id, 'completed'),
    );

    expect(isKept).toBe(true);
  });

  it('ignores later jumps', async () => {
    const { athlete, recorder, readTrials } = await setUp();

    const finishing = recorder.finish(async () => {});
    athlete.jump({ flightMs: 500 });
    await finishing;

    expect(await readTrials()).toEqual([]);
  });

  it('records again after it fails', async () => {
    const { athlete, recorder, readTrials } = await setUp();
    await expect(recorder.finish(() => Promise.reject(new Error('refused')))).rejects.toThrow();

    athlete.jump({ flightMs: 500 });

    expect(await readTrials()).toHaveLength(1);
  });
});

describe('when SQLite refuses a write', () => {
  beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation());
  afterEach(() => void jest.restoreAllMocks());

  async function setUpUnsavedTrial() {
    const context = await setUp();
    await setWritesRefused(context.database, true);
    context.athlete.jump({ flightMs: 500 });
    return { ...context, landing: await context.waitForLanding() };
  }

  it('keeps the trial and marks it unsaved', async () => {
    const { recorder, landing } = await setUpUnsavedTrial();

    expect(landing.isSaved).toBe(false);
    expect(recorder.store.getState()).toMatchObject({
      trials: [landing.trial],
      unsavedTrialIds: [landing.trial.id],
    });
  });

  it('saves the trial with the next landing', async () => {
    const { athlete, database, recorder, waitForLanding } = await setUpUnsavedTrial();
    await setWritesRefused(database, false);

    athlete.jump({ flightMs: 400 });
    await waitForLanding();

    expect(recorder.store.getState().unsavedTrialIds).toEqual([]);
  });

  it('does not finish without the trial', async () => {
    const { recorder } = await setUpUnsavedTrial();
    const operation = jest.fn();

    await expect(recorder.finish(operation)).rejects.toThrow('readonly');

    expect(operation).not.toHaveBeenCalled();
  });
});

describe('when the app is killed before a trial commits', () => {
  async function killDuringSecondTrial() {
    const context = await setUp();
    const { athlete, driver, recorder, target } = context;
    athlete.jump({ flightMs: 500 });
    await recorder.saveTrials();
    const onLanding = jest.fn();
    recorder.subscribeToLandings(onLanding);

    const execute = driver.execute;
    await new Promise<void>((reachCommit) => {
      driver.execute = (statement) =>
        statement === 'COMMIT' ? new Promise(() => reachCommit()) : execute(statement);
      athlete.jump({ flightMs: 400 });
    });
    // SQLite rolls back the open transaction of a dead process when the file is next opened.
    driver.execute = execute;
    await driver.execute('ROLLBACK');

    return { database: await context.open(), sessionId: target.session.id, onLanding };
  }

  it('never reported that trial', async () => {
    const { onLanding } = await killDuringSecondTrial();

    expect(onLanding).not.toHaveBeenCalled();
  });

  it('resumes with every reported trial', async () => {
    const { database, sessionId } = await killDuringSecondTrial();

    const recording = await database.read((reader) => getRecording(reader, sessionId));

    expect(recording?.trials).toMatchObject([{ flightMs: 500 }]);
  });

  it('queues no upload for that trial', async () => {
    const { database } = await killDuringSecondTrial();

    const entries = await database.read(({ db }) => db.select().from(uploadQueue));

    expect(entries.map(({ recordType }) => recordType)).toEqual(['session', 'trial']);
  });
});
