import { calculateFlightMs } from '@/dev/mat/flight-time';
import type { MatEvent } from '@/lib/mat/packet';
import { TICK_MS } from '@/lib/metrics/measures';

/** Long enough to make the next jump a standing start, and the next landing a step-on. */
const MIN_REST_MS = 2500;
const INVALID_FLIGHT_MS = 50;

export type JumpSize = { flightMs: number } | { heightCm: number };

/** Every call sends its events synchronously: durations are in the ticks, not in the timing. */
export type SimulatedAthlete = {
  takeoff(tick: number): void;
  landing(tick: number): void;
  /** A standing start, or `contactMs` after the previous landing. */
  jump(options: JumpSize & { contactMs?: number }): void;
  /** The first hop is a standing start. */
  hopSeries(options: JumpSize & { count: number; contactMs: number }): void;
  dropJump(options: JumpSize & { contactMs: number }): void;
  invalidJump(): void;
  stepOn(): void;
  stepOff(): void;
};

function getFlightMs(size: JumpSize): number {
  return 'flightMs' in size ? size.flightMs : calculateFlightMs(size.heightCm);
}

export function createSimulatedAthlete(sendEvent: (event: MatEvent) => void): SimulatedAthlete {
  let lastEvent: MatEvent | null = null;
  let lastEventTimeMs = Date.now();

  function send(event: MatEvent): void {
    lastEvent = event;
    lastEventTimeMs = Date.now();
    sendEvent(event);
  }

  function sendAfter(delayMs: number, type: MatEvent['type']): void {
    send({ type, tick: ((lastEvent?.tick ?? 0) + Math.round(delayMs / TICK_MS)) >>> 0 });
  }

  function getRestMs(): number {
    return Math.max(MIN_REST_MS, Date.now() - lastEventTimeMs);
  }

  function stepOn(): void {
    sendAfter(getRestMs(), 'landing');
  }

  function stepOff(): void {
    sendAfter(getRestMs(), 'takeoff');
  }

  function jump(options: JumpSize & { contactMs?: number }): void {
    if (lastEvent?.type !== 'landing') stepOn();
    sendAfter(options.contactMs ?? getRestMs(), 'takeoff');
    sendAfter(getFlightMs(options), 'landing');
  }

  return {
    takeoff: (tick) => send({ type: 'takeoff', tick }),
    landing: (tick) => send({ type: 'landing', tick }),
    jump,
    hopSeries({ count, contactMs, ...size }) {
      for (let index = 0; index < count; index += 1) {
        jump(index === 0 ? size : { ...size, contactMs });
      }
    },
    dropJump(options) {
      if (lastEvent?.type === 'landing') stepOff();
      jump(options);
    },
    invalidJump: () => jump({ flightMs: INVALID_FLIGHT_MS }),
    stepOn,
    stepOff,
  };
}
