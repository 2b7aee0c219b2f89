import type { TeamTest } from '@/lib/database/schema/team-tests';
import { formatCount, joinDetails } from '@/lib/format/text';
import { GESTURE_NAMES, SMART_GESTURES, TRIALS_PER_STEP, type SmartGesture } from '@/lib/gestures';

export const TEAM_PROTOCOLS = ['CMJ', 'SJ', 'ABK', 'smart'] as const;

export type TeamProtocol = (typeof TEAM_PROTOCOLS)[number];

/** A team test keeps every trial in memory, and its body mass form is not virtualized. */
export const MAX_PARTICIPANT_COUNT = 100;

export function getProtocolName(protocol: TeamProtocol): string {
  return protocol === 'smart' ? 'Smart' : `${GESTURE_NAMES[protocol]} × ${TRIALS_PER_STEP}`;
}

export function listProtocolSteps(protocol: TeamProtocol): readonly SmartGesture[] {
  return protocol === 'smart' ? SMART_GESTURES : [protocol];
}

export function getStepGesture(protocol: TeamProtocol, stepIndex: number): SmartGesture {
  const gesture = listProtocolSteps(protocol)[stepIndex];
  if (!gesture) throw new Error(`protocol=${protocol} has no stepIndex=${stepIndex}`);
  return gesture;
}

/** The gesture by which the summary ranks the athletes. */
export function getKeyGesture(protocol: TeamProtocol): SmartGesture {
  return protocol === 'smart' ? 'CMJ' : protocol;
}

/** "Volleyball · 6 athletes · CMJ × 3" */
export function formatTeamTestSubtitle({ team, participants, protocol }: TeamTest): string {
  const parts = [team, formatCount(participants.length, 'athlete'), getProtocolName(protocol)];
  return joinDetails(parts);
}
