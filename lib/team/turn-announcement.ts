import type { TeamTurn } from '@/lib/database/team-turns';
import { SMART_STEP_TITLES } from '@/lib/gestures';
import { getStepGesture } from '@/lib/team/protocols';

/** The athlete's name, after the step's title when the step is new. */
export function getTurnAnnouncement(turn: TeamTurn, previousTurn?: TeamTurn): string {
  const { test, athleteNames, target } = turn;
  const name = athleteNames.get(target.session.athleteId) ?? '';
  if (previousTurn?.test.stepIndex === test.stepIndex) return name;
  return `${SMART_STEP_TITLES[getStepGesture(test.protocol, test.stepIndex)]}. ${name}`;
}
