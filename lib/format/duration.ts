import { differenceInSeconds, parseISO } from 'date-fns';
import { secondsInHour, secondsInMinute } from 'date-fns/constants';

import { MISSING_VALUE } from '@/lib/format/formatter';
import type { Session } from '@/lib/records';

const MAX_SECONDS_SHOWN_AS_MINUTES = 3 * secondsInHour;

export function formatSessionDuration({
  startedAt,
  endedAt,
}: Pick<Session, 'startedAt' | 'endedAt'>): { value: string; unit?: string } {
  if (endedAt === null) return { value: MISSING_VALUE };
  // The device clock can be set back during a session.
  const seconds = Math.max(differenceInSeconds(parseISO(endedAt), parseISO(startedAt)), 0);
  if (seconds < secondsInMinute) return { value: String(seconds), unit: 's' };
  if (seconds <= MAX_SECONDS_SHOWN_AS_MINUTES) {
    return { value: String(Math.round(seconds / secondsInMinute)), unit: 'min' };
  }
  return { value: String(Math.round(seconds / secondsInHour)), unit: 'h' };
}
