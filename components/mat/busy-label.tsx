import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

type BusyLabelProps = { label: string };

export function BusyLabel({ label }: BusyLabelProps) {
  const { colors } = useTheme();

  return (
    <View aria-live="polite" style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText variant="small" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
