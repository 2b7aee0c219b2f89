import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useMatState } from '@/context/mat-context';
import {
  getContactSegments,
  SIGNAL_WINDOW_MS,
  type ContactSegment,
} from '@/lib/mat/contact-signal';

const FRAME_INTERVAL_MS = 33;

/** Scrolls the live signal until its last edge has left the window. */
export function useContactSegments(): ContactSegment[] {
  const edges = useMatState(({ contactEdges }) => contactEdges);
  const [frameTimeMs, setFrameTimeMs] = useState(() => Date.now());
  const lastEdgeTimeMs = edges.at(-1)?.timeMs ?? 0;
  const nowMs = Math.max(frameTimeMs, lastEdgeTimeMs);
  // The tab stays mounted during a recording, where scrolling would compete with the landings.
  const isScrolling = useIsFocused() && nowMs - lastEdgeTimeMs < SIGNAL_WINDOW_MS;

  useEffect(() => {
    if (!isScrolling) return;
    const timer = setInterval(() => setFrameTimeMs(Date.now()), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isScrolling]);

  return getContactSegments(edges, nowMs);
}
