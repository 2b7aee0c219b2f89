import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useMatConnection, useMatState } from '@/context/mat-context';

/** Starts a scan whenever the focused screen is able to, and stops it on blur. */
export function useMatScan(): void {
  const connection = useMatConnection();
  const isFocused = useIsFocused();
  const canScan = useMatState(
    ({ bluetooth, isAppActive, status, isReconnecting }) =>
      bluetooth === 'ready' && isAppActive && status !== 'connecting' && !isReconnecting,
  );
  // A mat advertises again once it is disconnected, which calls for a new scan.
  const isDisconnected = useMatState(({ status }) => status === 'disconnected');

  useEffect(() => {
    if (!isFocused || !canScan) return;
    connection.startScan();
    return connection.stopScan;
  }, [connection, isFocused, canScan, isDisconnected]);
}
