import { createTarget, createTestRecorder } from '@/dev/testing/test-recorder';

describe('a guided set', () => {
  it('stores no contact time and no Q', async () => {
    const { athlete, readTrials } = await createTestRecorder({ isGuided: true });

    athlete.dropJump({ flightMs: 500, contactMs: 300 });

    expect(await readTrials()).toMatchObject([{ contactMs: null, q: null }]);
  });

  it.each([
    { contactMs: 999, discardReason: 'rebound' },
    { contactMs: 1000, discardReason: null },
  ])('has discardReason $discardReason after $contactMs ms', async (example) => {
    const { athlete, readTrials } = await createTestRecorder({ isGuided: true });

    athlete.hopSeries({ count: 2, flightMs: 500, contactMs: example.contactMs });

    expect((await readTrials())[1]?.discardReason).toBe(example.discardReason);
  });

  it('stops after the third counted trial', async () => {
    const { athlete, readTrials } = await createTestRecorder({ isGuided: true });

    athlete.hopSeries({ count: 5, flightMs: 500, contactMs: 3000 });

    expect(await readTrials()).toHaveLength(3);
  });

  it('does not count an invalid jump towards its three trials', async () => {
    const { athlete, readTrials } = await createTestRecorder({ isGuided: true });

    athlete.invalidJump();
    athlete.hopSeries({ count: 3, flightMs: 500, contactMs: 3000 });

    expect(await readTrials()).toHaveLength(4);
  });

  it('records again after a trial is discarded', async () => {
    const { athlete, recorder, readTrials } = await createTestRecorder({ isGuided: true });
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
    const context = await createTestRecorder({ isGuided: true });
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
