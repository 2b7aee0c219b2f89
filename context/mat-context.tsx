import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { createRequiredContext } from '@/context/create-required-context';
import { useServices } from '@/context/services-context';
import { createMatConnection, type MatConnection } from '@/lib/mat/mat-connection';
import { getBluetoothBlocker, type MatState } from '@/lib/mat/mat-state';

const [MatContext, useMatConnection] = createRequiredContext<MatConnection>('MatContext');

export { useMatConnection };

type MatProviderProps = { children: ReactNode };

export function MatProvider({ children }: MatProviderProps) {
  const { matTransport, storage } = useServices();
  const [connection] = useState(() => createMatConnection(matTransport, storage));

  useEffect(() => connection.start(), [connection]);

  useEffect(() => {
    // iOS reports `inactive` under Control Centre and prompts, where events keep arriving.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'inactive') void connection.setAppActive(appState === 'active');
    });
    return () => subscription.remove();
  }, [connection]);

  return <MatContext value={connection}>{children}</MatContext>;
}

export function useMatState<Value>(selector: (state: MatState) => Value): Value {
  return useStore(useMatConnection().store, selector);
}

/** True while `MatGate` shows a message instead of its children. */
export function useIsMatBlocked(): boolean {
  return useMatState(getBluetoothBlocker) !== null;
}
