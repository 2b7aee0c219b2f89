import { useStore } from 'zustand';

import { Notice } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { calculateHeightCm } from '@/lib/metrics/measures';
import type { Recorder } from '@/lib/recording/recorder';

/** Offers to count the flight that the recorder classified as a change of athletes. */
export function HeldJumpNotice({ recorder }: { recorder: Recorder }) {
  const heldJump = useStore(recorder.store, (state) => state.heldJump);
  const formatter = useFormatter();
  if (!heldJump) return null;

  const height = formatter.formatHeightWithUnit(calculateHeightCm(heldJump.flightMs));
  return (
    <Notice
      tone="caution"
      icon="swap-horizontal"
      message={`${height} not counted: it looked like athletes changing places.`}
      action={{ label: 'Count it', onPress: recorder.countHeldJump }}
    />
  );
}
