import { createTarget, createTestRecorder } from '@/dev/testing/test-recorder';
import { endSession } from '@/lib/database/recordings';
import { sessions } from '@/lib/database/schema/records';

describe('a landing', () => {
  it('is stored with every measure', async () => {
    const { athlete, readTrials } = await createTestRecorder();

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
    const { athlete, recorder } = await createTestRecorder();

    athlete.jump({ flightMs: 500 });

    expect(recorder.store.getState().trials).toHaveLength(1);
  });

  it('is reported after its commit', async () => {
    const { athlete, database, waitForLanding } = await createTestRecorder();
    const onCommit = jest.fn();
    database.subscribe(onCommit);

    athlete.jump({ flightMs: 500 });
    await waitForLanding();

    expect(onCommit).toHaveBeenCalledTimes(1);
  });

  it('is kept in order when 300 arrive faster than they are written', async () => {
    const { athlete, readTrials } = await createTestRecorder();
    const flightsMs = Array.from({ length: 300 }, (_, index) => 200 + index);

    for (const flightMs of flightsMs) {
      athlete.jump({ flightMs, contactMs: 100 });
      await Promise.resolve();
    }

    expect((await readTrials()).map(({ flightMs }) => flightMs)).toEqual(flightsMs);
  });

  it('belongs to the target at the time of landing', async () => {
    const { athlete, database, recorder, readTrials } = await createTestRecorder();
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
    const { athlete, database, readTrials } = await createTestRecorder();
    await database.write(({ db }) => db.delete(sessions), 'sync');

    athlete.jump({ flightMs: 500 });

    expect(await readTrials()).toEqual([]);
  });
});

describe('a jump in flight', () => {
  it('is dropped by a reset of the connection', async () => {
    const { athlete, recorder } = await createTestRecorder();

    athlete.takeoff(0);
    recorder.handleSignal({ type: 'reset' });
    athlete.landing(4000);

    expect(recorder.store.getState().trials).toEqual([]);
  });

  it('is dropped by a pause', async () => {
    const { athlete, recorder } = await createTestRecorder();

    athlete.takeoff(0);
    recorder.setPaused(true);
    recorder.setPaused(false);
    athlete.landing(4000);

    expect(recorder.store.getState().trials).toEqual([]);
  });

  it('is dropped by a change of session', async () => {
    const { athlete, database, recorder } = await createTestRecorder();
    const nextTarget = await createTarget(database, false);

    athlete.takeoff(0);
    recorder.setTarget(nextTarget);
    athlete.landing(4000);

    expect(recorder.store.getState().trials).toEqual([]);
  });
});

describe('relabelSet', () => {
  it('does not change earlier sets', async () => {
    const { athlete, recorder, readTrials } = await createTestRecorder();
    athlete.jump({ flightMs: 500 });
    await recorder.moveToSet({ gesture: 'custom', label: 'Hop', setIndex: 1 });
    athlete.jump({ flightMs: 500 });

    await recorder.relabelSet({ gesture: 'RJ', label: null });

    expect((await readTrials()).map(({ gesture }) => gesture)).toEqual(['SJ', 'RJ']);
  });

  it('includes a jump that lands during its write', async () => {
    const { athlete, database, recorder, readTrials } = await createTestRecorder();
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
    const { athlete, recorder, target } = await createTestRecorder();
    athlete.jump({ flightMs: 500 });

    const isKept = await recorder.finish((transaction) =>
      endSession(transaction, target.session.id, 'completed'),
    );

    expect(isKept).toBe(true);
  });

  it('ignores later jumps', async () => {
    const { athlete, recorder, readTrials } = await createTestRecorder();

    const finishing = recorder.finish(async () => {});
    athlete.jump({ flightMs: 500 });
    await finishing;

    expect(await readTrials()).toEqual([]);
  });

  it('records again after it fails', async () => {
    const { athlete, recorder, readTrials } = await createTestRecorder();
    await expect(recorder.finish(() => Promise.reject(new Error('refused')))).rejects.toThrow();

    athlete.jump({ flightMs: 500 });

    expect(await readTrials()).toHaveLength(1);
  });
});
