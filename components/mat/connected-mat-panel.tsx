import { StyleSheet, View } from 'react-native';

import { ContactSignalChart } from '@/components/mat/contact-signal-chart';
import { ContactStatus } from '@/components/mat/contact-status';
import {
  ActionButton,
  AppText,
  Badge,
  MeasureRow,
  Panel,
  Separator,
  type Measure,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useMatConnection, useMatState } from '@/context/mat-context';
import { useMatRssiDbm } from '@/hooks/mat/use-mat-rssi';
import { getSignalStrength, isBatteryLow } from '@/lib/mat/mat-labels';

function getBatteryMeasure(batteryPct: number | null): Measure {
  if (batteryPct === null) return { label: 'Battery', value: '–' };

  const measure = { label: 'Battery', value: String(batteryPct), unit: '%' };
  return isBatteryLow(batteryPct)
    ? { ...measure, label: 'Low battery', color: 'caution' }
    : measure;
}

function getSignalMeasure(rssiDbm: number | null): Measure {
  if (rssiDbm === null) return { label: 'Signal', value: '–' };

  const label = `${getSignalStrength(rssiDbm).label} signal`;
  return { label, value: String(rssiDbm).replace('-', '−'), unit: 'dBm' };
}

type ConnectedMatPanelProps = { matName: string };

export function ConnectedMatPanel({ matName }: ConnectedMatPanelProps) {
  const connection = useMatConnection();
  const batteryPct = useMatState((state) => state.batteryPct);
  const rssiDbm = useMatRssiDbm();

  return (
    <Panel rail="positive" isPadded={false}>
      <View style={styles.header}>
        <AppText variant="heading2" role="heading" style={styles.name}>
          {matName}
        </AppText>
        <Badge label="Connected" tone="positive" icon="checkmark-circle" />
      </View>
      <Separator />
      <View style={styles.contact}>
        <ContactStatus />
        <ContactSignalChart />
      </View>
      <Separator />
      <MeasureRow measures={[getBatteryMeasure(batteryPct), getSignalMeasure(rssiDbm)]} />
      <Separator />
      <ActionButton
        label="Disconnect"
        variant="text"
        onPress={connection.disconnect}
        style={styles.disconnect}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  contact: { gap: spacing.lg, padding: spacing.lg },
  disconnect: { minHeight: 52 },
});
