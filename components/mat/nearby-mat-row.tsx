import { StyleSheet, View } from 'react-native';

import { BatteryLevel } from '@/components/mat/battery-level';
import { BusyLabel } from '@/components/mat/busy-label';
import { SignalLevel } from '@/components/mat/signal-level';
import { AppText, showToast, Touchable } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useMatConnection, useMatState } from '@/context/mat-context';
import {
  formatBattery,
  getBatteryReading,
  getMatName,
  getSignalStrength,
} from '@/lib/mat/mat-labels';
import type { MatAdvertisement } from '@/lib/mat/transport';

type NearbyMatRowProps = { mat: MatAdvertisement };

export function NearbyMatRow({ mat }: NearbyMatRowProps) {
  const connection = useMatConnection();
  const rememberedMats = useMatState((state) => state.rememberedMats);
  const isConnecting = useMatState(
    (state) => state.status === 'connecting' && state.mat.id === mat.id,
  );
  const name = getMatName(mat);
  const signal = getSignalStrength(mat.rssiDbm);
  const battery = getBatteryReading(mat, rememberedMats);
  const action = isConnecting ? 'Connecting to' : 'Connect to';

  async function connect() {
    if ((await connection.connect({ id: mat.id, name })) !== 'failed') return;
    showToast({
      tone: 'critical',
      message: `Could not connect to ${name}. Check that it is on and not in use by another phone.`,
    });
  }

  return (
    <Touchable
      aria-label={`${action} ${name}, ${signal.label} signal, battery ${formatBattery(battery)}`}
      aria-busy={isConnecting}
      onPress={isConnecting ? undefined : connect}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="paragraphBold">{name}</AppText>
        <View style={styles.levels}>
          <SignalLevel {...signal} />
          <BatteryLevel {...battery} />
        </View>
      </View>
      {isConnecting ? (
        <BusyLabel label="Connecting" />
      ) : (
        <AppText variant="paragraphBold" color="primary">
          Connect
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  levels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
