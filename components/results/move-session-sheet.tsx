import { useState } from 'react';

import { AthletePicker } from '@/components/results/athlete-picker';
import { BottomSheet, ConfirmDialog } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { useMoveSession } from '@/hooks/use-session-corrections';
import { selectMovedMassKg } from '@/lib/database/session-corrections';
import type { SessionDetail } from '@/lib/database/sessions';
import type { Athlete } from '@/lib/records';

type MoveSessionSheetProps = {
  detail: SessionDetail;
  onClose: () => void;
  onMoved: (newSessionId: string) => void;
};

export function MoveSessionSheet({ detail, onClose, onMoved }: MoveSessionSheetProps) {
  const { formatBodyMeasure } = useFormatter();
  const [target, setTarget] = useState<Athlete | null>(null);
  const move = useMoveSession(detail.session.id, onMoved);

  return (
    <BottomSheet
      isVisible
      title="Move to another athlete"
      subtitle={`Recorded under ${detail.athlete.name}`}
      onClose={onClose}
    >
      <AthletePicker excludedAthleteId={detail.athlete.id} onSelect={setTarget} />
      {target && (
        <ConfirmDialog
          isVisible
          title={`Move to ${target.name}?`}
          message={
            `The session leaves the history of ${detail.athlete.name}. Its energy values will use ` +
            `a body mass of ${formatBodyMeasure(selectMovedMassKg(detail, target))} kg.`
          }
          confirmLabel="Move"
          isBusy={move.isRunning}
          onConfirm={() => move.run(target)}
          onCancel={() => setTarget(null)}
        />
      )}
    </BottomSheet>
  );
}
