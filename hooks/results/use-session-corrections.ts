import { useState } from 'react';

import { showToast } from '@/components/ui';
import type { Action } from '@/hooks/use-action';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { endSession } from '@/lib/database/recordings';
import {
  correctBodyMass,
  correctTrial,
  moveSession,
  updateSessionNotes,
} from '@/lib/database/session-corrections';
import { deleteSession } from '@/lib/database/sessions';
import type { Athlete, Session, Trial } from '@/lib/records';
import { keepOverwrittenVersion } from '@/lib/sync/overwritten-version';

/** Mount it with the editor: `session` is read once, as the version that the assessor saw. */
export function useSaveNotes(session: Session, onSaved: () => void): Action<string | null> {
  const [openedSession] = useState(session);
  return useDatabaseMutation(
    async (transaction, notes: string | null) => {
      if (notes === openedSession.notes) return;
      await keepOverwrittenVersion(transaction, 'session', openedSession, { notes });
      await updateSessionNotes(transaction, openedSession.id, notes);
    },
    { errorMessage: 'The notes were not saved. Try again.', onSuccess: onSaved },
  );
}

export function useCorrectBodyMass(sessionId: string, onSaved: () => void): Action<number> {
  return useDatabaseMutation(
    (transaction, massKg: number) => correctBodyMass(transaction, sessionId, massKg),
    { errorMessage: 'The body mass was not saved. Try again.', onSuccess: onSaved },
  );
}

type TrialCorrection = { trial: Trial; discarded: boolean };

export function useCorrectTrial(): Action<TrialCorrection> {
  return useDatabaseMutation(
    (transaction, { trial, discarded }: TrialCorrection) =>
      correctTrial(transaction, trial, discarded),
    { errorMessage: 'The trial was not changed. Try again.' },
  );
}

export function useMoveSession(
  sessionId: string,
  onMoved: (newSessionId: string) => void,
): Action<Athlete> {
  return useDatabaseMutation(
    (transaction, target: Athlete) => moveSession(transaction, sessionId, target),
    {
      errorMessage: 'The session was not moved. Try again.',
      onSuccess(newSessionId) {
        onMoved(newSessionId);
        showToast({ tone: 'positive', message: 'Session moved' });
      },
    },
  );
}

export function useFinishSession(sessionId: string, onFinished: () => void): Action<void> {
  return useDatabaseMutation((transaction) => endSession(transaction, sessionId, 'completed'), {
    errorMessage: 'The session was not finished. Try again.',
    onSuccess: onFinished,
  });
}

export function useDeleteSession(sessionId: string, onDeleted: () => void): Action<void> {
  return useDatabaseMutation((transaction) => deleteSession(transaction, sessionId), {
    errorMessage: 'The session was not deleted. Try again.',
    onSuccess() {
      onDeleted();
      showToast({ message: 'Session deleted' });
    },
  });
}
