import { startTransition, useEffect, useState } from 'react';

import type { Recorder, RecorderState } from '@/lib/recording/recorder';

/**
 * The recorder's state, for tables and charts. It gains a trial once its write has ended, in a
 * render that the next landing can interrupt, so it delays neither the write nor the readout.
 */
export function useSavedRecorderState({ store, subscribeToLandings }: Recorder): RecorderState {
  const [state, setState] = useState(store.getState);

  useEffect(() => {
    const copyState = () => startTransition(() => setState(store.getState()));
    const unsubscribeFromLandings = subscribeToLandings(copyState);
    const unsubscribeFromStore = store.subscribe((next, previous) => {
      if (next.trials.length === previous.trials.length) copyState();
    });
    copyState();

    return () => {
      unsubscribeFromLandings();
      unsubscribeFromStore();
    };
  }, [store, subscribeToLandings]);

  return state;
}
