import { z } from 'zod';

import { encodePacket } from '@/dev/mat/encode-packet';
import { SMART_GESTURES } from '@/lib/gestures';
import { advanceDetector, INITIAL_DETECTOR_STATE, type Jump } from '@/lib/mat/jump-detector';
import { decodePacket } from '@/lib/mat/packet';
import { getBand, type BandedIndicator } from '@/lib/metrics/bands';
import { calculateIndicators } from '@/lib/metrics/indicators';
import { calculateEnergyJ, calculateHeightCm, TICK_MS } from '@/lib/metrics/measures';
import { roundPct, roundToDecimals } from '@/lib/metrics/rounding';

const MEASURE_DECIMAL_COUNT = 4;

const tickSchema = z.uint32();

const eventSchema = z.union(
  [z.tuple([z.enum(['takeoff', 'landing']), tickSchema]), z.tuple([z.literal('reconnect')])],
  'Expected ["takeoff", tick], ["landing", tick] or ["reconnect"], with a uint32 tick',
);

const eventCaseSchema = z.object({ massKg: z.number().positive(), events: z.array(eventSchema) });

const indicatorCaseSchema = z.object({
  flightTicks: z.partialRecord(z.enum(SMART_GESTURES), z.array(tickSchema)),
});

/** One result per case of `script`. Throws when `script` has another shape. */
export function replayTickScript(script: unknown): unknown[] {
  if (!Array.isArray(script)) throw new Error('Expected a JSON array of cases');
  return script.map((testCase: unknown, caseIndex) =>
    typeof testCase === 'object' && testCase !== null && 'flightTicks' in testCase
      ? replayIndicatorCase(parseCase(indicatorCaseSchema, testCase, caseIndex))
      : replayEventCase(parseCase(eventCaseSchema, testCase, caseIndex)),
  );
}

function parseCase<Case>(schema: z.ZodType<Case>, testCase: unknown, caseIndex: number): Case {
  const result = schema.safeParse(testCase);
  if (result.success) return result.data;
  throw new Error(`Invalid case at index ${caseIndex}\n${z.prettifyError(result.error)}`);
}

function replayEventCase({ massKg, events }: z.infer<typeof eventCaseSchema>) {
  return detectJumps(events).map(({ flightMs, contactMs, q, isValid }) => ({
    flightMs,
    contactMs,
    heightCm: roundToDecimals(calculateHeightCm(flightMs), MEASURE_DECIMAL_COUNT),
    energyJ: roundToDecimals(calculateEnergyJ(flightMs, massKg), MEASURE_DECIMAL_COUNT),
    q,
    valid: isValid,
  }));
}

function detectJumps(events: z.infer<typeof eventSchema>[]): Jump[] {
  const jumps: Jump[] = [];
  let state = INITIAL_DETECTOR_STATE;
  for (const [type, tick] of events) {
    if (type === 'reconnect') {
      state = INITIAL_DETECTOR_STATE;
      continue;
    }
    const event = decodePacket(encodePacket({ type, tick }));
    if (!event) throw new Error(`decodePacket rejected the encoded ${type} at tick ${tick}`);
    const result = advanceDetector(state, event);
    state = result.state;
    if (result.jump) jumps.push(result.jump);
  }
  return jumps;
}

function replayIndicatorCase({ flightTicks }: z.infer<typeof indicatorCaseSchema>) {
  const trials = SMART_GESTURES.flatMap((gesture) =>
    (flightTicks[gesture] ?? []).map((tickCount) => {
      const flightMs = tickCount * TICK_MS;
      return { gesture, flightMs, heightCm: calculateHeightCm(flightMs), discarded: false };
    }),
  );
  const { elasticityPct, armPct, symmetryPct, weakerLeg, stabilityPct } =
    calculateIndicators(trials);
  return {
    elasticityPct: roundIndicator(elasticityPct),
    elasticityBand: getBandName('elasticity', elasticityPct),
    armPct: roundIndicator(armPct),
    symmetryPct: roundIndicator(symmetryPct),
    symmetryBand: getBandName('symmetry', symmetryPct),
    weakerLeg,
    stabilityPct: roundIndicator(stabilityPct),
    stabilityBand: getBandName('stability', stabilityPct),
  };
}

function roundIndicator(valuePct: number | null): number | null {
  return valuePct === null ? null : roundPct(valuePct);
}

function getBandName(indicator: BandedIndicator, valuePct: number | null): string | null {
  return valuePct === null ? null : getBand(indicator, valuePct).name;
}
