import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import type { SignalStrength } from '@/lib/mat/mat-labels';

const BAR_HEIGHTS = [5, 9, 13];

export function SignalLevel({ label, barCount }: SignalStrength) {
  const { colors } = useTheme();

  return (
    <View style={styles.level}>
      <View style={styles.bars}>
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={height}
            style={[
              styles.bar,
              { height, backgroundColor: index < barCount ? colors.textSecondary : colors.outline },
            ]}
          />
        ))}
      </View>
      <AppText variant="small" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  level: { minWidth: 68, flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 3.5, borderRadius: 1 },
});
