import { StyleSheet, View } from 'react-native';

import { AppText, Icon, type IconName } from '@/components/ui';
import { useMatState } from '@/context/mat-context';
import { isBatteryLow } from '@/lib/mat/mat-labels';

const MIN_FULL_BATTERY_PCT = 70;

/** The battery level of the connected mat, for the tablet's side bar. */
export function SideBarBattery() {
  const batteryPct = useMatState((state) =>
    state.status === 'connected' ? state.batteryPct : null,
  );
  if (batteryPct === null) return null;
  const color = isBatteryLow(batteryPct) ? 'caution' : 'positive';

  return (
    <View accessible role="img" aria-label={`Mat battery ${batteryPct} %`} style={styles.battery}>
      <Icon name={getBatteryIcon(batteryPct)} size={24} color={color} />
      <AppText
        variant="footnote"
        color="textSecondary"
        maxFontSizeMultiplier={1.2}
      >{`Mat ${batteryPct} %`}</AppText>
    </View>
  );
}

function getBatteryIcon(batteryPct: number): IconName {
  if (isBatteryLow(batteryPct)) return 'battery-dead';
  return batteryPct < MIN_FULL_BATTERY_PCT ? 'battery-half' : 'battery-full';
}

const styles = StyleSheet.create({ battery: { alignItems: 'center' } });
