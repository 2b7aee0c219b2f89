import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { showToast } from '@/components/ui';
import { useServices } from '@/context/services-context';
import { useAction } from '@/hooks/use-action';
import type { Transaction } from '@/lib/database/database';
import type { EndStatus } from '@/lib/database/recordings';
import type { Recorder } from '@/lib/recording/recorder';

type SessionExitOptions = {
  /** Resolves to false when nothing was recorded, so that nothing is kept. */
  endRecording(transaction: Transaction, status: EndStatus): Promise<boolean>;
  /** Replaces the screen when the recording is completed. */
  resultRoute: { name: string; params: object };
};

export type SessionExit = {
  end(status: EndStatus): void;
  isEnding: boolean;
  /** Leaves the session in progress. */
  leave(): void;
  /** True after the back button or a swipe, until the assessor chooses. */
  isAsking: boolean;
  stay(): void;
};

/** The actions that close a session screen. None discards a trial without a confirmation. */
export function useSessionExit(
  recorder: Recorder,
  { endRecording, resultRoute }: SessionExitOptions,
): SessionExit {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const [isAsking, setIsAsking] = useState(false);
  const isRemovalAllowed = useRef(false);

  function allowRemoval() {
    isRemovalAllowed.current = true;
    setIsAsking(false);
  }

  function leave() {
    allowRemoval();
    navigation.goBack();
  }

  function showResult() {
    haptics.play('success');
    allowRemoval();
    navigation.dispatch(StackActions.replace(resultRoute.name, resultRoute.params));
  }

  const ending = useAction(
    async (status: EndStatus) => ({
      status,
      isKept: await recorder.finish((transaction) => endRecording(transaction, status)),
    }),
    {
      errorMessage: 'The session wasn’t saved and is still open. Try again.',
      onSuccess({ status, isKept }) {
        if (!isKept) showToast({ message: 'No jumps were recorded, so no session was kept.' });
        if (isKept && status === 'completed') showResult();
        else leave();
      },
    },
  );

  usePreventRemove(true, ({ data }) => {
    if (isRemovalAllowed.current) navigation.dispatch(data.action);
    else if (recorder.store.getState().trials.length > 0) setIsAsking(true);
    else ending.run('abandoned');
  });

  return {
    end: ending.run,
    isEnding: ending.isRunning,
    leave,
    isAsking,
    stay: () => setIsAsking(false),
  };
}
