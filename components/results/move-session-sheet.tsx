import { useState } from 'react';

import { AthletePicker } from '@/components/results/athlete-picker';
import { ActionButton, AppText, BottomSheet } from '@/components/ui';
import { useMoveSession } from '@/hooks/results/use-session-corrections';
import { useFormatter } from '@/hooks/use-formatter';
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

  const confirmation = target && (
    <>
      <AppText variant="small" color="textSecondary">
        The session moves to the history of {target.name}. Its energy values will use a body mass of{' '}
        {formatBodyMeasure(selectMovedMassKg(detail, target))} kg.
      </AppText>
      <ActionButton
        label="Move session"
        icon="swap-horizontal"
        isBusy={move.isRunning}
        onPress={() => move.run(target)}
      />
    </>
  );

  return (
    <BottomSheet
      isVisible
      title="Move to another athlete"
      subtitle={`Recorded under ${detail.athlete.name}`}
      onClose={onClose}
      footer={confirmation}
    >
      <AthletePicker
        excludedAthleteId={detail.athlete.id}
        selectedAthleteId={target?.id ?? null}
        onSelect={setTarget}
      />
    </BottomSheet>
  );
}
