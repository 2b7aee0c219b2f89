import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useMatConnection } from '@/context/mat-context';

const POLL_INTERVAL_MS = 2000;

/** Polls only while the screen is focused, so that a recording has the radio to itself. */
export function useMatRssiDbm(): number | null {
  const connection = useMatConnection();
  const isFocused = useIsFocused();
  const [rssiDbm, setRssiDbm] = useState<number | null>(null);

  useEffect(() => {
    if (!isFocused) return;

    function refreshRssi() {
      void connection.readRssiDbm().then(setRssiDbm);
    }
    refreshRssi();
    const timer = setInterval(refreshRssi, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [connection, isFocused]);

  return rssiDbm;
}
