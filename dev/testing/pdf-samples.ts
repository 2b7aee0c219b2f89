import { subWeeks } from 'date-fns';

import { buildSession, buildTrial } from '@/dev/testing/builders';
import {
  buildJump,
  buildSmartJumps,
  FULL_SESSION_HEIGHTS,
  type HeightsByStep,
} from '@/dev/testing/smart-trials';
import { LIMITS } from '@/constants/limits';
import { calculateQ } from '@/lib/metrics/measures';
import type { AthleteProfile, Session, Trial } from '@/lib/records';

type SampleSession = { session: Session; trials: Trial[] };

export type PdfSample = {
  profile: Partial<AthleteProfile>;
  /** Oldest first. The last one is exported, with its notes. */
  sessions: SampleSession[];
  pageCount: number;
};

const STARTED_AT = '2027-01-11T09:20:00.000Z';
const NOTES = 'Full warm-up, indoor court. Right ankle felt stiff on the one-leg jumps, no pain.';
const PROFILE: Partial<AthleteProfile> = {
  name: 'Nora Vidal',
  sport: 'Volleyball',
  sex: 'F',
  birthDate: '2003-03-14',
  heightCm: 178,
  dominantLeg: 'left',
};

function buildSample(jumps: Partial<Trial>[], fields: Partial<Session> = {}): SampleSession {
  return {
    session: buildSession({ startedAt: STARTED_AT, ...fields }),
    trials: jumps.map((jump, order) => buildTrial({ ...jump, order })),
  };
}

function buildSmartSample(heights: HeightsByStep, fields: Partial<Session> = {}): SampleSession {
  return buildSample(buildSmartJumps(heights), { protocol: 'smart', ...fields });
}

function buildHops(count: number, fields: Partial<Trial>): Partial<Trial>[] {
  return Array.from({ length: count }, (_, index) => {
    const jump = buildJump(33 - (index * 4) / count + (index % 3) * 0.7);
    const contactMs = 198 + ((index * 8) % 70);
    return { ...jump, contactMs, q: calculateQ(jump.flightMs, contactMs), ...fields };
  });
}

const HISTORY = [31.8, 32.4, 31.6, 32.7, 32.3, 33, 32.1, 32.9].map((bestCm, index, all) =>
  buildSmartSample(
    { ...FULL_SESSION_HEIGHTS, CMJ: [bestCm - 0.9, bestCm, bestCm - 0.4], CMJ_R: [14, 13.8, 14.6] },
    { startedAt: subWeeks(STARTED_AT, 2 * (all.length - index)).toISOString() },
  ),
);

export const PDF_SAMPLES = {
  'all-steps': {
    profile: PROFILE,
    sessions: [...HISTORY, buildSmartSample(FULL_SESSION_HEIGHTS, { notes: NOTES })],
    pageCount: 1,
  },
  'skipped-steps': {
    profile: PROFILE,
    sessions: [
      buildSmartSample(
        { SJ: [29.7, 30.5], CMJ: [33.3, 34.4, 33.9], CMJ_L: [16.9, 17.6, 16.5] },
        { skippedGestures: ['CMJ_R', 'ABK'] },
      ),
    ],
    pageCount: 1,
  },
  'negative-elasticity': {
    profile: PROFILE,
    sessions: [
      ...HISTORY,
      buildSmartSample({
        ...FULL_SESSION_HEIGHTS,
        SJ: [33, 34.6, 29],
        CMJ: [27, 30.4, 24],
        CMJ_R: [12, 9.5, 13],
        ABK: [29, 30, 26],
      }),
    ],
    pageCount: 1,
  },
  'long-name': {
    profile: {
      ...PROFILE,
      name: 'María de los Ángeles Fernández-Villaverde y Rodríguez '
        .repeat(3)
        .slice(0, LIMITS.nameLength),
    },
    sessions: [...HISTORY, buildSmartSample(FULL_SESSION_HEIGHTS)],
    pageCount: 1,
  },
  'long-notes': {
    profile: PROFILE,
    sessions: [
      ...HISTORY,
      buildSmartSample(FULL_SESSION_HEIGHTS, {
        notes: `${`${NOTES} `.repeat(6)}\n\n`.repeat(10).trim(),
      }),
    ],
    pageCount: 2,
  },
  'markup-name': {
    profile: { name: `<b>O'Brien & "Jo"</b>` },
    sessions: [
      buildSmartSample(FULL_SESSION_HEIGHTS, { notes: '<script>alert(1)</script> &amp;' }),
    ],
    pageCount: 1,
  },
  'manual-reactive': {
    profile: PROFILE,
    sessions: [
      buildSample(
        [
          ...buildSmartJumps({ CMJ: [33.3, 34.4, 33.9, 52] }),
          { ...buildJump(21), discarded: true, discardReason: 'assessor' },
          { flightMs: 62 },
          ...buildHops(3, { gesture: 'DJ', label: 'Drop jump 30 cm', setIndex: 1 }),
          ...buildHops(10, { gesture: 'RJ', setIndex: 2 }),
          ...buildHops(5, { gesture: 'RJ', setIndex: 3 }),
        ],
        { notes: NOTES },
      ),
    ],
    pageCount: 2,
  },
  'manual-300-trials': {
    profile: PROFILE,
    sessions: [buildSample(buildHops(300, { gesture: 'RJ' }))],
    pageCount: 7,
  },
} satisfies Record<string, PdfSample>;
