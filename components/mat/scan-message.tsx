import { ActivityIndicator, StyleSheet } from 'react-native';

import { OpenSettingsButton } from '@/components/mat/open-settings-button';
import { ActionButton, AppText, MessageView, Panel, type IconName } from '@/components/ui';
import { size } from '@/constants/theme';
import { useMatConnection } from '@/context/mat-context';
import { useTheme } from '@/context/theme-context';
import type { ScanStatus } from '@/lib/mat/mat-state';

type ScanText = { icon: IconName; title: string; message: string; summary: string };

const SEARCH_TEXT: ScanText = {
  icon: 'bluetooth',
  title: 'Looking for mats',
  message: 'Switch the mat on and keep it within a few metres.',
  summary: 'Mats that are switched on and nearby appear here.',
};

const SCAN_TEXTS: Record<ScanStatus, ScanText> = {
  idle: SEARCH_TEXT,
  scanning: SEARCH_TEXT,
  finished: {
    icon: 'search',
    title: 'No mat found',
    message: 'Check that the mat is switched on, nearby and not connected to another phone.',
    summary: 'No other mat found.',
  },
  locationOff: {
    icon: 'location-outline',
    title: 'Turn on Location to find mats',
    message:
      'This version of Android searches for Bluetooth devices only while Location is on. Saltus never reads your position.',
    summary: 'Turn on Location in the device settings to find other mats.',
  },
  failed: {
    icon: 'bluetooth',
    title: 'Could not search for mats',
    message: 'Bluetooth is busy. Wait half a minute, then scan again.',
    summary: 'Bluetooth is busy. Wait half a minute, then scan again.',
  },
};

type ScanMessageProps = { scanStatus: ScanStatus };

/** Fills the screen while there is no mat to show. */
export function ScanMessage({ scanStatus }: ScanMessageProps) {
  const { startScan } = useMatConnection();
  const { colors } = useTheme();
  const { summary, ...text } = SCAN_TEXTS[scanStatus];

  if (scanStatus === 'idle' || scanStatus === 'scanning') {
    return (
      <MessageView {...text} tone="primary">
        <ActivityIndicator aria-label="Scanning" color={colors.primary} style={styles.spinner} />
      </MessageView>
    );
  }
  if (scanStatus === 'locationOff') {
    return (
      <MessageView {...text} tone="caution">
        <OpenSettingsButton method="openLocationSettings" />
        <ActionButton label="Scan again" variant="text" onPress={startScan} />
      </MessageView>
    );
  }
  return (
    <MessageView
      {...text}
      tone="caution"
      action={{ label: 'Scan again', icon: 'refresh', onPress: startScan }}
    />
  );
}

/** Stands in for the list of other mats below the current one. */
export function ScanSummary({ scanStatus }: ScanMessageProps) {
  return (
    <Panel>
      <AppText variant="small" color="textSecondary">
        {SCAN_TEXTS[scanStatus].summary}
      </AppText>
    </Panel>
  );
}

// As high as the button that replaces it, so that the message does not move.
const styles = StyleSheet.create({ spinner: { height: size.largeButton } });
