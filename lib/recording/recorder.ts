import { createStore, type StoreApi } from 'zustand';

import type { Database, Transaction } from '@/lib/database/database';
import { updateRecord } from '@/lib/database/record-writes';
import { insertTrials, saveCurrentSet } from '@/lib/database/recordings';
import { setTrialDiscarded } from '@/lib/database/trials';
import { advanceDetector, INITIAL_DETECTOR_STATE, type Jump } from '@/lib/mat/jump-detector';
import type { MatSignal } from '@/lib/mat/mat-events';
import { createMutex } from '@/lib/mutex';
import { buildTrialFromJump } from '@/lib/recording/build-trial';
import type { PersonalBest } from '@/lib/recording/highlight';
import {
  isInTargetSet,
  isTargetComplete,
  listSetTrials,
  type GestureLabel,
  type RecordedTrial,
  type RecordingTarget,
  type TrialSet,
} from '@/lib/recording/target';
import type { Unsubscribe } from '@/lib/services';

export type RecorderState = {
  target: RecordingTarget;
  /** The trials of every session that the recorder serves, in recording order per session. */
  trials: readonly RecordedTrial[];
  personalBests: readonly PersonalBest[];
  /** The trials whose write failed. They stay in `trials`, and every later write retries them. */
  unsavedTrialIds: readonly string[];
  /**
   * The first jump after a change of session, when the previous athlete had not left the mat. It
   * may be that athlete stepping off and the next one stepping on, so it is not recorded.
   */
  heldJump: Jump | null;
  isPaused: boolean;
};

export type Landing = { trial: RecordedTrial; isSaved: boolean };

export type Recorder = {
  store: StoreApi<RecorderState>;
  /** Synchronous, so that a jump belongs to the target at the time of its landing. */
  handleSignal(signal: MatSignal): void;
  /** Calls `listener` once per trial, after its write has committed or failed. */
  subscribeToLandings(listener: (landing: Landing) => void): Unsubscribe;
  /** Takes effect at once and stores nothing: the caller keeps its own progress. */
  setTarget(target: RecordingTarget): void;
  /** Stores `set` as the one where the target session resumes, then records into it. */
  moveToSet(set: TrialSet): Promise<void>;
  setPaused(isPaused: boolean): void;
  countHeldJump(): void;
  setDiscarded(trialId: string, isDiscarded: boolean): Promise<void>;
  /** Changes the gesture of the target set and of the trials that it already has. */
  relabelSet(gestureLabel: GestureLabel): Promise<void>;
  /** Resolves when every trial recorded so far is committed. */
  saveTrials(): Promise<void>;
  /** Stops recording, saves every trial and runs `operation`. A failure resumes recording. */
  finish<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
};

type RecorderOptions = Pick<RecorderState, 'target' | 'trials' | 'personalBests'> & {
  database: Database;
  createId(): string;
};

export function createRecorder({ database, createId, ...initial }: RecorderOptions): Recorder {
  const store = createStore<RecorderState>(() => ({
    ...initial,
    unsavedTrialIds: [],
    heldJump: null,
    isPaused: false,
  }));
  const landingListeners = new Set<(landing: Landing) => void>();
  const pendingTrialIds = new Set<string>();
  const runExclusive = createMutex();
  let detectorState = INITIAL_DETECTOR_STATE;
  let isFinished = false;
  /** The session of the last recorded landing, until its athlete leaves the mat. */
  let occupantSessionId: string | null = null;

  function handleSignal(signal: MatSignal): void {
    if (signal.type === 'reset' || store.getState().isPaused || isFinished) {
      detectorState = INITIAL_DETECTOR_STATE;
      if (signal.type !== 'landing') occupantSessionId = null;
      return;
    }
    const { state, jump } = advanceDetector(detectorState, signal);
    detectorState = state;
    if (state.contactStart?.cause === 'stepOn') occupantSessionId = null;
    if (jump) handleJump(jump);
  }

  function handleJump(jump: Jump): void {
    const isChangeover =
      occupantSessionId !== null && occupantSessionId !== store.getState().target.session.id;
    occupantSessionId = null;
    if (!isChangeover) recordJump(jump);
    else if (jump.isValid) store.setState({ heldJump: jump });
  }

  function recordJump(jump: Jump): void {
    const { target, trials } = store.getState();
    if (isTargetComplete(trials, target)) return;

    const order = trials.filter(({ sessionId }) => sessionId === target.session.id).length;
    const trial = buildTrialFromJump(jump, target, { id: createId(), order });
    pendingTrialIds.add(trial.id);
    occupantSessionId = trial.sessionId;
    store.setState({ trials: [...trials, trial], heldJump: null });

    runExclusive(writePendingTrials).then(
      () => emitLanding({ trial, isSaved: true }),
      (error: unknown) => {
        console.warn(`Writing trial id=${trial.id} failed`, error);
        emitLanding({ trial, isSaved: false });
      },
    );
  }

  function emitLanding(landing: Landing): void {
    landingListeners.forEach((listener) => listener(landing));
  }

  async function writePendingTrials(): Promise<void> {
    const batch = store.getState().trials.filter(({ id }) => pendingTrialIds.has(id));
    if (batch.length === 0) return;
    try {
      await database.write((transaction) => insertTrials(transaction, batch));
    } catch (error) {
      store.setState({ unsavedTrialIds: batch.map(({ id }) => id) });
      throw error;
    }
    batch.forEach(({ id }) => pendingTrialIds.delete(id));
    if (store.getState().unsavedTrialIds.length > 0) store.setState({ unsavedTrialIds: [] });
  }

  /** Runs `operation` when every earlier trial is committed, and before any later one is. */
  function runAfterSave<Result>(operation: () => Promise<Result>): Promise<Result> {
    return runExclusive(() => writePendingTrials().then(operation));
  }

  function patchTrials(
    isMatch: (trial: RecordedTrial) => boolean,
    changes: Partial<RecordedTrial>,
  ): void {
    store.setState(({ trials }) => ({
      trials: trials.map((trial) => (isMatch(trial) ? { ...trial, ...changes } : trial)),
    }));
  }

  return {
    store,
    handleSignal,
    subscribeToLandings(listener) {
      landingListeners.add(listener);
      return () => landingListeners.delete(listener);
    },
    setTarget(target) {
      if (target.session.id !== store.getState().target.session.id) {
        detectorState = INITIAL_DETECTOR_STATE;
      }
      store.setState({ target, heldJump: null });
    },
    async moveToSet(set) {
      const { target } = store.getState();
      await database.write((transaction) => saveCurrentSet(transaction, target.session.id, set));
      store.setState({ target: { ...target, ...set } });
    },
    setPaused(isPaused) {
      detectorState = INITIAL_DETECTOR_STATE;
      store.setState({ isPaused });
    },
    countHeldJump() {
      const { heldJump } = store.getState();
      if (heldJump) recordJump(heldJump);
    },
    setDiscarded: (trialId, discarded) =>
      runAfterSave(async () => {
        await database.write((transaction) => setTrialDiscarded(transaction, trialId, discarded));
        patchTrials(({ id }) => id === trialId, {
          discarded,
          discardReason: discarded ? 'assessor' : null,
        });
      }),
    relabelSet: (gestureLabel) =>
      runAfterSave(async () => {
        const { target, trials } = store.getState();
        const storedTrials = listSetTrials(trials, target).filter(
          ({ id }) => !pendingTrialIds.has(id),
        );
        const relabelledTarget = { ...target, ...gestureLabel };
        await database.write(async (transaction) => {
          for (const { id } of storedTrials) {
            await updateRecord(transaction, 'trial', id, gestureLabel);
          }
          await saveCurrentSet(transaction, target.session.id, relabelledTarget);
        });
        patchTrials((trial) => isInTargetSet(trial, target), gestureLabel);
        store.setState({ target: relabelledTarget });
      }),
    saveTrials: () => runExclusive(writePendingTrials),
    async finish(operation) {
      isFinished = true;
      try {
        return await runAfterSave(() => database.write(operation));
      } catch (error) {
        isFinished = false;
        throw error;
      }
    },
  };
}
