import fc from 'fast-check';

import { encodePacket } from '@/dev/mat/encode-packet';
import { advanceDetector, INITIAL_DETECTOR_STATE, type Jump } from '@/lib/mat/jump-detector';
import { decodePacket, type MatEvent } from '@/lib/mat/packet';
import { TICK_MS } from '@/lib/metrics/measures';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 500 };

function detectJumps(events: MatEvent[]): Jump[] {
  let detectorState = INITIAL_DETECTOR_STATE;
  return events.flatMap((event) => {
    const { state, jump } = advanceDetector(detectorState, event);
    detectorState = state;
    return jump ?? [];
  });
}

function createTakeoff(timeMs: number): MatEvent {
  return { type: 'takeoff', tick: timeMs / TICK_MS };
}

function createLanding(timeMs: number): MatEvent {
  return { type: 'landing', tick: timeMs / TICK_MS };
}

function createJump(takeoffMs: number, flightMs: number): MatEvent[] {
  return [createTakeoff(takeoffMs), createLanding(takeoffMs + flightMs)];
}

describe('limits', () => {
  it.each([
    [19.875, 0],
    [20, 1],
    [2000, 1],
    [2000.125, 0],
  ])('gives a flight of %d ms %i rows', (flightMs, expectedRowCount) => {
    expect(detectJumps(createJump(0, flightMs))).toHaveLength(expectedRowCount);
  });

  it.each([
    [59.875, null],
    [60, 60],
    [2000, 2000],
    [2000.125, null],
  ])('reports %d ms between two jumps as contact %p', (contactMs, expected) => {
    const jumps = detectJumps([...createJump(0, 400), ...createJump(400 + contactMs, 400)]);

    expect(jumps[1]?.contactMs).toBe(expected);
  });

  it.each([
    [1000, 1000],
    [1000.125, null],
  ])('reports %d ms after a step-on as contact %p', (contactMs, expected) => {
    const jumps = detectJumps([createLanding(0), ...createJump(contactMs, 400)]);

    expect(jumps[0]?.contactMs).toBe(expected);
  });
});

describe('time since a valid landing', () => {
  it('runs from that landing to the takeoff', () => {
    const jumps = detectJumps([...createJump(0, 500), ...createJump(800, 150)]);

    expect(jumps[1]?.msSinceValidLanding).toBe(300);
  });

  it('does not start at a step-on', () => {
    const jumps = detectJumps([createLanding(0), ...createJump(300, 500)]);

    expect(jumps[0]?.msSinceValidLanding).toBeNull();
  });

  it('does not restart at an invalid landing', () => {
    const jumps = detectJumps([
      ...createJump(0, 500),
      ...createJump(5000, 50),
      ...createJump(5500, 500),
    ]);

    expect(jumps[2]?.msSinceValidLanding).toBe(5000);
  });
});

describe('any sequence', () => {
  // Uniform ticks almost never form a jump, so most steps are short, and some start near the wrap.
  const eventsArbitrary = fc
    .tuple(
      fc.oneof(fc.nat(), fc.integer({ min: 2 ** 32 - 50_000, max: 2 ** 32 - 1 })),
      fc.array(
        fc.record({
          type: fc.constantFrom('takeoff', 'landing'),
          tickDelta: fc.oneof(
            { arbitrary: fc.integer({ min: -200, max: 18_000 }), weight: 9 },
            { arbitrary: fc.integer(), weight: 1 },
          ),
        }),
        { maxLength: 60, size: 'max' },
      ),
    )
    .map(([firstTick, steps]) => {
      let tick = firstTick;
      return steps.map(({ type, tickDelta }): MatEvent => {
        tick = (tick + tickDelta) >>> 0;
        return { type, tick };
      });
    });

  it('yields only finite, non-negative values, whatever packets are mixed in', () => {
    const noiseArbitrary = fc.array(fc.uint8Array({ maxLength: 7 }));

    fc.assert(
      fc.property(eventsArbitrary, noiseArbitrary, (events, noise) => {
        const packets = events.flatMap((event, index) => [
          encodePacket(event),
          ...noise.slice(index, index + 1),
        ]);

        const jumps = detectJumps(packets.flatMap((packet) => decodePacket(packet) ?? []));

        const values = jumps.flatMap(({ isValid, ...measures }) => Object.values(measures));
        return values.every((value) => value === null || (Number.isFinite(value) && value >= 0));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('yields the same jumps when every packet arrives twice', () => {
    fc.assert(
      fc.property(eventsArbitrary, (events) => {
        const repeatedEvents = events.flatMap((event) => [event, event]);

        expect(detectJumps(repeatedEvents)).toEqual(detectJumps(events));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
