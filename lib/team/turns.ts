import type { Participant, TeamTest } from '@/lib/database/schema/team-tests';
import { TRIALS_PER_STEP } from '@/lib/gestures';
import { isCountedTrial } from '@/lib/metrics/trials';
import type { RecordedTrial } from '@/lib/recording/target';
import { listProtocolSteps } from '@/lib/team/protocols';

export type TurnChange =
  | { type: 'next' | 'later' | 'absent' }
  | { type: 'selectAthlete'; athleteId: string }
  | { type: 'selectStep'; stepIndex: number };

type Trials = readonly RecordedTrial[];

/** An empty queue in the result means that the test has no turn left. */
export function applyTurnChange(test: TeamTest, change: TurnChange, trials: Trials): TeamTest {
  const [currentId, ...waitingIds] = test.queue;
  if (currentId === undefined) return test;

  switch (change.type) {
    case 'next':
      return advancePastEmptyQueue({ ...test, queue: waitingIds }, trials);
    case 'later':
      return { ...test, queue: [...waitingIds, currentId] };
    case 'absent': {
      const updatedTest = updateParticipant(test, currentId, { isAbsent: true });
      return advancePastEmptyQueue({ ...updatedTest, queue: waitingIds }, trials);
    }
    case 'selectAthlete':
      return selectAthlete(test, change.athleteId, trials);
    case 'selectStep':
      return startStep(test, change.stepIndex, trials);
  }
}

/** Starts the next step, if there is one, when no athlete is left in the current step. */
export function advancePastEmptyQueue(test: TeamTest, trials: Trials): TeamTest {
  if (test.queue.length > 0 || isLastStep(test)) return test;
  return startStep(test, test.stepIndex + 1, trials);
}

export function isLastStep({ protocol, stepIndex }: TeamTest): boolean {
  return stepIndex === listProtocolSteps(protocol).length - 1;
}

export function countPresentAthletes({ participants }: TeamTest): number {
  return participants.filter(({ isAbsent }) => !isAbsent).length;
}

/** The current athlete's number among those present, from 1. */
export function getTurnNumber(test: TeamTest): number {
  return countPresentAthletes(test) - test.queue.length + 1;
}

/** True during the first turn of a Smart step, when the squad needs its instructions. */
export function isSmartStepStart(test: TeamTest): boolean {
  return test.protocol === 'smart' && getTurnNumber(test) === 1;
}

export function updateParticipant(
  test: TeamTest,
  athleteId: string,
  changes: Partial<Participant>,
): TeamTest {
  const participants = test.participants.map((participant) =>
    participant.athleteId === athleteId ? { ...participant, ...changes } : participant,
  );
  return { ...test, participants };
}

export function findParticipant(test: TeamTest, athleteId?: string): Participant | undefined {
  return test.participants.find((participant) => participant.athleteId === athleteId);
}

/** The counted trials of one athlete in the test's current step. */
export function listStepTrials(test: TeamTest, athleteId: string, trials: Trials): Trials {
  const sessionId = findParticipant(test, athleteId)?.sessionId;
  return trials.filter(
    (trial) =>
      trial.sessionId === sessionId && trial.setIndex === test.stepIndex && isCountedTrial(trial),
  );
}

function hasOpenTrials(test: TeamTest, athleteId: string, trials: Trials): boolean {
  return listStepTrials(test, athleteId, trials).length < TRIALS_PER_STEP;
}

/** The interrupted athlete is next, unless their step is complete. */
function selectAthlete(test: TeamTest, athleteId: string, trials: Trials): TeamTest {
  if (!findParticipant(test, athleteId)) return test;
  const otherIds = test.queue.filter(
    (id, index) => id !== athleteId && (index > 0 || hasOpenTrials(test, id, trials)),
  );
  const updatedTest = updateParticipant(test, athleteId, { isAbsent: false });
  return { ...updatedTest, queue: [athleteId, ...otherIds] };
}

/** Queues the athletes with open trials, or everyone present when the step is already complete. */
function startStep(test: TeamTest, stepIndex: number, trials: Trials): TeamTest {
  const movedTest = { ...test, stepIndex };
  const presentIds = test.participants
    .filter(({ isAbsent }) => !isAbsent)
    .map(({ athleteId }) => athleteId);
  const openIds = presentIds.filter((id) => hasOpenTrials(movedTest, id, trials));
  return { ...movedTest, queue: openIds.length > 0 ? openIds : presentIds };
}
