import type { Reader, Transaction } from '@/lib/database/database';
import { listPersonalBests } from '@/lib/database/personal-bests';
import type { Participant, TeamTest } from '@/lib/database/schema/team-tests';
import { createSession, deleteSession } from '@/lib/database/sessions';
import {
  endTeamTest,
  getTeamTestDetail,
  listAthleteIds,
  listEarlierHeights,
  listTeamTestTrials,
  saveTeamTest,
} from '@/lib/database/team-tests';
import type { PersonalBest } from '@/lib/recording/highlight';
import type { RecordingTarget } from '@/lib/recording/target';
import type { Session, Trial } from '@/lib/records';
import { getStepGesture, listProtocolSteps } from '@/lib/team/protocols';
import type { EarlierHeights } from '@/lib/team/standings';
import {
  advancePastEmptyQueue,
  applyTurnChange,
  findParticipant,
  updateParticipant,
  type TurnChange,
} from '@/lib/team/turns';

/** A team test at one athlete's turn. The target's session is stored. */
export type TeamTurn = {
  test: TeamTest;
  athleteNames: Map<string, string>;
  target: RecordingTarget;
  /** The trials of every athlete at the start of the turn. */
  trials: Trial[];
};

export type TeamRecording = {
  turn: TeamTurn;
  personalBests: PersonalBest[];
  earlierHeights: EarlierHeights;
};

/**
 * Applies `change`, or without one opens the stored turn. The progress and the sessions that it
 * names change in one transaction. Resolves to null, and writes nothing, when no turn is left.
 */
export async function openTurn(
  transaction: Transaction,
  teamTestId: string,
  change?: TurnChange,
): Promise<TeamTurn | null> {
  const detail = await getTeamTestDetail(transaction, teamTestId);
  if (detail?.test.status !== 'in_progress') return null;
  const trials = await listTeamTestTrials(transaction, detail.test);

  let test = advancePastEmptyQueue(detail.test, trials);
  if (change) test = applyTurnChange(test, change, trials);
  const participant = findParticipant(test, test.queue[0]);
  if (!participant) return null;

  const openSessions = detail.sessions.filter(({ status }) => status === 'in_progress');
  const session =
    openSessions.find(({ id }) => id === participant.sessionId) ??
    (await createParticipantSession(transaction, test, participant));
  test = updateParticipant(test, participant.athleteId, { sessionId: session.id });

  // Only the current athlete may have a session without trials.
  for (const { id, athleteId } of openSessions) {
    if (id === session.id || trials.some(({ sessionId }) => sessionId === id)) continue;
    await deleteSession(transaction, id);
    test = updateParticipant(test, athleteId, { sessionId: null });
  }
  await saveTeamTest(transaction, test);

  const gesture = getStepGesture(test.protocol, test.stepIndex);
  return {
    test,
    trials,
    athleteNames: new Map(detail.athletes.map(({ id, name }) => [id, name])),
    target: { session, gesture, label: null, setIndex: test.stepIndex, isGuided: true },
  };
}

/** Resolves to null, after completing the test, when every athlete who had a turn left is deleted. */
export async function resumeTeamTest(
  transaction: Transaction,
  teamTestId: string,
): Promise<TeamRecording | null> {
  const turn = await openTurn(transaction, teamTestId);
  if (!turn) {
    await endTeamTest(transaction, teamTestId, 'completed');
    return null;
  }

  const earlierHeights: EarlierHeights = {};
  for (const gesture of listProtocolSteps(turn.test.protocol)) {
    earlierHeights[gesture] = await listEarlierHeights(transaction, turn.test, gesture);
  }
  return {
    turn,
    earlierHeights,
    personalBests: await listPersonalBests(transaction, listAthleteIds(turn.test)),
  };
}

/** True when one of the turn's athletes is deleted, or its session is deleted or has ended. */
export async function isTurnStale(reader: Reader, { test, target }: TeamTurn): Promise<boolean> {
  const detail = await getTeamTestDetail(reader, test.id);
  if (detail?.test.status !== 'in_progress') return false;
  const session = detail.sessions.find(({ id }) => id === target.session.id);
  return detail.athletes.length < test.participants.length || session?.status !== 'in_progress';
}

function createParticipantSession(
  transaction: Transaction,
  { protocol }: TeamTest,
  { athleteId, massKg }: Participant,
): Promise<Session> {
  return createSession(transaction, {
    athleteId,
    protocol: protocol === 'smart' ? 'smart' : 'manual',
    massKgAtTest: massKg,
    // The recorder assigns the connected mat.
    matId: null,
  });
}
