import { appendContactEdge } from '@/lib/mat/contact-signal';
import { advanceDetector, INITIAL_DETECTOR_STATE } from '@/lib/mat/jump-detector';
import type { MatStore } from '@/lib/mat/mat-state';
import { decodePacket, type MatEvent } from '@/lib/mat/packet';
import type { Unsubscribe } from '@/lib/services';

/** `reset` means that events may have been missed, so nothing may be computed across it. */
export type MatSignal = MatEvent | { type: 'reset' };

export type MatEvents = {
  /** `listener` is called synchronously, in order of arrival, duplicates included. */
  subscribe(listener: (signal: MatSignal) => void): Unsubscribe;
  handlePacket(packet: Uint8Array): void;
  reset(): void;
};

/** Delivers the mat's events to listeners, and keeps the store's contact state current. */
export function createMatEvents(store: MatStore): MatEvents {
  const listeners = new Set<(signal: MatSignal) => void>();
  // Used only to recognize duplicates. Each recording runs a detector of its own.
  let detectorState = INITIAL_DETECTOR_STATE;

  function updateContactState(event: MatEvent): void {
    const { state } = advanceDetector(detectorState, event);
    if (state === detectorState) return;

    detectorState = state;
    store.setState(({ contactEdges }) => ({
      isOnMat: event.type === 'landing',
      contactEdges: appendContactEdge(contactEdges, event, Date.now()),
    }));
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    handlePacket(packet) {
      const event = decodePacket(packet);
      if (event === null) return;

      listeners.forEach((listener) => listener(event));
      updateContactState(event);
    },
    reset() {
      detectorState = INITIAL_DETECTOR_STATE;
      listeners.forEach((listener) => listener({ type: 'reset' }));
    },
  };
}
