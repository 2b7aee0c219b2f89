import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { hideActionToast } from '@/components/ui';
import { useDatabase } from '@/context/database-context';
import { useMatConnection, useMatState } from '@/context/mat-context';
import { useServices } from '@/context/services-context';
import { useLandingFeedback } from '@/hooks/recording/use-landing-feedback';
import { setSessionMat } from '@/lib/database/recordings';
import { createRecorder, type Recorder, type RecorderState } from '@/lib/recording/recorder';

/**
 * A recorder that listens to the mat and keeps the screen awake while its screen is focused.
 * `initialState` is read once; the recorder's store is the source of truth afterwards.
 */
export function useRecorder(
  initialState: Pick<RecorderState, 'target' | 'trials' | 'personalBests'>,
): Recorder {
  const database = useDatabase();
  const connection = useMatConnection();
  const { createId, keepAwake } = useServices();
  const [recorder] = useState(() => createRecorder({ ...initialState, database, createId }));

  useFocusEffect(
    useCallback(() => {
      recorder.handleSignal({ type: 'reset' });
      return connection.subscribeToEvents(recorder.handleSignal);
    }, [connection, recorder]),
  );
  useFocusEffect(useCallback(() => keepAwake.activate(), [keepAwake]));
  useEffect(() => () => hideActionToast(), []);
  useLandingFeedback(recorder);
  useMatAssignment(recorder);

  return recorder;
}

function useMatAssignment(recorder: Recorder): void {
  const database = useDatabase();
  const matId = useMatState(({ status, mat }) => (status === 'connected' ? mat?.id : undefined));
  const sessionId = useStore(recorder.store, ({ target: { session } }) =>
    session.matId === null ? session.id : undefined,
  );

  useEffect(() => {
    if (matId === undefined || sessionId === undefined) return;
    database
      .write((transaction) => setSessionMat(transaction, sessionId, matId))
      // No result depends on `matId`, so its loss does not interrupt the recording.
      .catch((error: unknown) => console.warn(`Setting matId of ${sessionId} failed`, error));
  }, [database, matId, sessionId]);
}
