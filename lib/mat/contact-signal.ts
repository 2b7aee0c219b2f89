import type { MatEvent } from '@/lib/mat/packet';
import { getElapsedMs, isClockRestart } from '@/lib/mat/ticks';

export const SIGNAL_WINDOW_MS = 5000;

/** An event placed on the phone's clock. For display only: measures come from ticks. */
export type ContactEdge = MatEvent & { timeMs: number };

/** `position` runs from 0, the start of the window, to 1, now. */
export type ContactSegment = { isOnMat: boolean; startPosition: number; endPosition: number };

/** Appends an event that arrived at `nowMs`, and drops the edges that left the window. */
export function appendContactEdge(
  edges: readonly ContactEdge[],
  event: MatEvent,
  nowMs: number,
): ContactEdge[] {
  const newEdge = { ...event, timeMs: nowMs };
  const lastEdge = edges.at(-1);
  if (!lastEdge || isClockRestart(lastEdge.tick, event.tick)) return [newEdge];

  // Notifications can arrive in a batch, so the ticks decide how far back the earlier edges lie.
  const shiftMs = nowMs - getElapsedMs(lastEdge.tick, event.tick) - lastEdge.timeMs;
  const allEdges = [...edges.map((edge) => ({ ...edge, timeMs: edge.timeMs + shiftMs })), newEdge];

  // The last edge before the window stays, because it gives the level at the window's start.
  const firstVisibleIndex = allEdges.findIndex(({ timeMs }) => timeMs > nowMs - SIGNAL_WINDOW_MS);
  return allEdges.slice(Math.max(0, firstVisibleIndex - 1));
}

/** Returns the levels within the window that ends at `nowMs`, oldest first. */
export function getContactSegments(edges: readonly ContactEdge[], nowMs: number): ContactSegment[] {
  function getPosition(timeMs: number): number {
    return Math.min(1, Math.max(0, 1 - (nowMs - timeMs) / SIGNAL_WINDOW_MS));
  }

  return edges
    .map((edge, index) => ({
      isOnMat: edge.type === 'landing',
      startPosition: getPosition(edge.timeMs),
      endPosition: getPosition(edges[index + 1]?.timeMs ?? nowMs),
    }))
    .filter(({ endPosition }) => endPosition > 0);
}
