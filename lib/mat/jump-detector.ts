import type { MatEvent } from '@/lib/mat/packet';
import { getElapsedMs, isClockRestart } from '@/lib/mat/ticks';
import { calculateQ, isValidFlight } from '@/lib/metrics/measures';

const DUPLICATE_WINDOW_SIZE = 8;
/** A shorter flight is switch bounce. */
const MIN_FLIGHT_MS = 20;
/** A longer flight means that the athlete left the mat. */
const MAX_FLIGHT_MS = 2000;
const MIN_CONTACT_MS = 60;
/** A longer contact is rest before a standing start. */
const MAX_CONTACT_MS = { jump: 2000, stepOn: 1000 } as const;

export type Jump = {
  flightMs: number;
  /** Null for a standing start and for an invalid jump. */
  contactMs: number | null;
  q: number | null;
  isValid: boolean;
  /** From the last valid jump's landing to this takeoff. Null without one since the reset. */
  msSinceValidLanding: number | null;
};

type ContactStart = { tick: number; cause: keyof typeof MAX_CONTACT_MS };

export type DetectorState = {
  /** The last accepted events, oldest first. */
  recentEvents: readonly MatEvent[];
  takeoffTick: number | null;
  contactStart: ContactStart | null;
  validLandingTick: number | null;
};

export type DetectorResult = { state: DetectorState; jump: Jump | null };

/** Returning to this state is a reset: nothing is computed across it. */
export const INITIAL_DETECTOR_STATE: DetectorState = {
  recentEvents: [],
  takeoffTick: null,
  contactStart: null,
  validLandingTick: null,
};

/** Returns `state` itself for a duplicate notification. */
export function advanceDetector(state: DetectorState, event: MatEvent): DetectorResult {
  if (state.recentEvents.some(({ type, tick }) => type === event.type && tick === event.tick)) {
    return { state, jump: null };
  }

  const previousEvent = state.recentEvents.at(-1);
  const hasRestarted = previousEvent && isClockRestart(previousEvent.tick, event.tick);
  const currentState = hasRestarted ? INITIAL_DETECTOR_STATE : state;
  const recentEvents = [...currentState.recentEvents, event].slice(-DUPLICATE_WINDOW_SIZE);

  const handleEvent = event.type === 'takeoff' ? handleTakeoff : handleLanding;
  return handleEvent({ ...currentState, recentEvents }, event.tick);
}

function handleTakeoff(state: DetectorState, tick: number): DetectorResult {
  // After two takeoffs in a row, the landing between them is unknown.
  const contactStart = state.takeoffTick === null ? state.contactStart : null;
  return { state: { ...state, takeoffTick: tick, contactStart }, jump: null };
}

function handleLanding(state: DetectorState, tick: number): DetectorResult {
  const { takeoffTick, validLandingTick } = state;
  const landedState = { ...state, takeoffTick: null };

  if (takeoffTick === null || getElapsedMs(takeoffTick, tick) > MAX_FLIGHT_MS) {
    return { state: { ...landedState, contactStart: { tick, cause: 'stepOn' } }, jump: null };
  }

  const flightMs = getElapsedMs(takeoffTick, tick);
  if (flightMs < MIN_FLIGHT_MS) return { state: landedState, jump: null };

  const isValid = isValidFlight(flightMs);
  const contactMs = isValid ? getContactMs(state.contactStart, takeoffTick) : null;
  const jump: Jump = {
    flightMs,
    contactMs,
    q: contactMs === null ? null : calculateQ(flightMs, contactMs),
    isValid,
    msSinceValidLanding:
      validLandingTick === null ? null : getElapsedMs(validLandingTick, takeoffTick),
  };

  if (!isValid) return { state: { ...landedState, contactStart: null }, jump };
  return {
    state: { ...landedState, contactStart: { tick, cause: 'jump' }, validLandingTick: tick },
    jump,
  };
}

function getContactMs(contactStart: ContactStart | null, takeoffTick: number): number | null {
  if (contactStart === null) return null;

  const contactMs = getElapsedMs(contactStart.tick, takeoffTick);
  const isMeasurable =
    contactMs >= MIN_CONTACT_MS && contactMs <= MAX_CONTACT_MS[contactStart.cause];
  return isMeasurable ? contactMs : null;
}
