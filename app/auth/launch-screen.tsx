import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Canvas, Logo } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

export function LaunchScreen() {
  const { colors } = useTheme();

  return (
    <Canvas>
      <View style={styles.content}>
        <Logo />
        <ActivityIndicator aria-label="Opening Saltus" color={colors.primary} />
      </View>
    </Canvas>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
});
