import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import { formatBattery, isBatteryLow, type BatteryReading } from '@/lib/mat/mat-labels';

const FULL_WIDTH = 14;

export function BatteryLevel(reading: BatteryReading) {
  const { colors } = useTheme();
  const colorName = isBatteryLow(reading.batteryPct) ? 'caution' : 'textSecondary';
  const color = colors[colorName];
  const label = formatBattery(reading);

  return (
    <View accessible role="img" aria-label={`Battery ${label}`} style={styles.level}>
      <Svg width={22} height={12}>
        <Rect x={0.6} y={0.6} width={17.8} height={10.8} rx={2.5} stroke={color} fill="none" />
        <Rect x={20} y={4} width={1.5} height={4} rx={0.75} fill={color} />
        <Rect
          x={2.5}
          y={2.5}
          width={(FULL_WIDTH * (reading.batteryPct ?? 0)) / 100}
          height={7}
          rx={1}
          fill={color}
        />
      </Svg>
      <AppText variant="small" color={colorName} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  level: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
