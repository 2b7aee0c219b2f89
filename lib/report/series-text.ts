import { formatCount } from '@/lib/format/text';
import {
  BEST_RSI_JUMP_COUNT,
  FAST_CONTACT_LIMIT_MS,
  MIN_JUMPS_FOR_HEIGHT_CHANGE,
  type SeriesSummary,
} from '@/lib/metrics/reactive';

const FAST_CONTACT = `contact under ${FAST_CONTACT_LIMIT_MS} ms`;

/** Says which jumps the best-five RSI rests on. */
export function describeBestFiveRsi({ bestFiveRsi: { jumpCount } }: SeriesSummary): string {
  if (jumpCount === 0) return `No jump had ${FAST_CONTACT}`;
  if (jumpCount < BEST_RSI_JUMP_COUNT)
    return `Only ${formatCount(jumpCount, 'jump')} had ${FAST_CONTACT}`;
  return `Jumps with ${FAST_CONTACT}`;
}

export function describeHeightChange({ heightChangePct }: SeriesSummary): string {
  return heightChangePct === null
    ? `Needs ${MIN_JUMPS_FOR_HEIGHT_CHANGE} valid jumps`
    : 'From the first third to the last';
}
