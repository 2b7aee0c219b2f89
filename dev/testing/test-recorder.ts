import { randomUUID } from 'node:crypto';

import { createSimulatedAthlete } from '@/dev/mat/simulated-athlete';
import { TEST_ASSESSOR_ID } from '@/dev/testing/builders';
import { createMemoryDriver } from '@/dev/testing/memory-driver';
import { storeAthlete } from '@/dev/testing/test-database';
import { openDatabase, type Database } from '@/lib/database/database';
import { startRecording } from '@/lib/database/recordings';
import { listSessionTrials } from '@/lib/database/trials';
import { createRecorder, type Landing } from '@/lib/recording/recorder';
import { getSmartStepSet, type RecordingTarget } from '@/lib/recording/target';

export async function createTarget(
  database: Database,
  isGuided: boolean,
): Promise<RecordingTarget> {
  const { id: athleteId } = await storeAthlete(database);
  const session = await database.write((transaction) =>
    startRecording(transaction, { athleteId, protocol: 'manual', massKgAtTest: 70, matId: null }),
  );
  return { session, isGuided, ...getSmartStepSet('SJ') };
}

/** A recorder on real SQLite, with a simulated athlete as its event source. */
export async function createTestRecorder({ isGuided = false } = {}) {
  const driver = await createMemoryDriver();
  const openFile = () =>
    openDatabase({ driver, assessorId: TEST_ASSESSOR_ID, createId: randomUUID });
  const database = await openFile();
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
    openFile,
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
