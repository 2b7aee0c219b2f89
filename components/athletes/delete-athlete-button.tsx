import { useState } from 'react';

import { ActionButton, ConfirmDialog, showToast } from '@/components/ui';
import { useRemovalMessage } from '@/hooks/athletes/use-removal-message';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { deleteAthlete } from '@/lib/database/athletes';
import { countSessions } from '@/lib/database/session-history';
import type { Athlete } from '@/lib/records';

type DeleteAthleteButtonProps = { athlete: Athlete; onDeleted: () => void };

export function DeleteAthleteButton({ athlete, onDeleted }: DeleteAthleteButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const removalMessage = useRemovalMessage(athlete);
  const { data: sessionCount } = useDatabaseQuery(['session-count', athlete.id], (reader) =>
    countSessions(reader, athlete.id),
  );
  const deletion = useDatabaseMutation((transaction) => deleteAthlete(transaction, athlete.id), {
    errorMessage: 'The athlete wasn’t deleted. Try again.',
    onSuccess() {
      setIsConfirming(false);
      onDeleted();
      showToast({ tone: 'caution', message: removalMessage });
    },
  });

  return (
    <>
      <ActionButton
        variant="destructive"
        icon="trash-outline"
        label="Delete"
        aria-label="Delete athlete"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Delete ${athlete.name}?`}
        message={`${describeDeletion(sessionCount)}, for you and your colleagues. It cannot be undone.`}
        confirmLabel="Delete"
        confirmIcon="trash-outline"
        isDestructive
        isBusy={deletion.isRunning}
        onConfirm={deletion.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

/** `sessionCount` is undefined until it has loaded. */
function describeDeletion(sessionCount: number | undefined): string {
  if (sessionCount === 0) return 'This deletes the profile';
  if (sessionCount === 1) return 'This also deletes 1 session and its results';
  return `This also deletes ${sessionCount ?? 'all'} sessions and their reports`;
}
