import { setWritesRefused } from '@/dev/testing/refuse-writes';
import { createTestRecorder } from '@/dev/testing/test-recorder';
import { getRecording } from '@/lib/database/recordings';
import { uploadQueue } from '@/lib/database/schema/sync';

describe('when SQLite refuses a write', () => {
  beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation());
  afterEach(() => void jest.restoreAllMocks());

  async function setUpUnsavedTrial() {
    const context = await createTestRecorder();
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
    const context = await createTestRecorder();
    const { athlete, driver, recorder, target } = context;
    athlete.jump({ flightMs: 500 });
    await recorder.saveTrials();
    const onLanding = jest.fn();
    recorder.subscribeToLandings(onLanding);

    const execute = driver.execute;
    await new Promise<void>((resolve) => {
      driver.execute = (statement) =>
        statement === 'COMMIT' ? new Promise(() => resolve()) : execute(statement);
      athlete.jump({ flightMs: 400 });
    });
    // SQLite rolls back the open transaction of a dead process when the file is next opened.
    driver.execute = execute;
    await driver.execute('ROLLBACK');

    return { database: await context.openFile(), sessionId: target.session.id, onLanding };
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
