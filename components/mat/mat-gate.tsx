import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { OpenSettingsButton } from '@/components/mat/open-settings-button';
import { ActionButton, MessageView } from '@/components/ui';
import { useMatConnection, useMatState } from '@/context/mat-context';
import { getBluetoothBlocker, type BluetoothBlocker } from '@/lib/mat/mat-state';

const BLOCKER_TEXTS: Record<BluetoothBlocker, { title: string; message: string }> = {
  denied: {
    title: 'Allow Bluetooth to measure',
    message: 'Saltus needs Bluetooth to reach the mat. Your history and reports still work.',
  },
  off: {
    title: 'Bluetooth is off',
    message: 'Turn it on to reach the mat. Every jump recorded so far is saved.',
  },
  unsupported: {
    title: 'This device cannot reach a mat',
    message:
      'It has no Bluetooth Low Energy. Measure with another phone or tablet. Your history and reports still work here.',
  },
};

type MatGateProps = { children: ReactNode };

/** Asks for Bluetooth, and replaces its children with the remedy while it is unavailable. */
export function MatGate({ children }: MatGateProps) {
  const connection = useMatConnection();
  const blocker = useMatState(getBluetoothBlocker);

  useEffect(() => {
    void connection.activateBluetooth();
  }, [connection]);

  if (blocker === null) return children;

  return (
    <MessageView icon="bluetooth" tone="caution" {...BLOCKER_TEXTS[blocker]}>
      {blocker === 'off' && <OpenSettingsButton method="openBluetoothSettings" />}
      {blocker === 'denied' && <OpenSettingsButton method="openAppSettings" />}
      {/* iOS shows its prompt only once. */}
      {blocker === 'denied' && Platform.OS === 'android' && (
        <ActionButton label="Ask again" variant="text" onPress={connection.requestPermission} />
      )}
    </MessageView>
  );
}
