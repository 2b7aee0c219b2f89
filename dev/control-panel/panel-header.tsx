import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, Icon, Touchable } from '@/components/ui';
import { size, spacing } from '@/constants/theme';
import type { SimulatedMat } from '@/dev/mat/simulated-mat';

type PanelHeaderProps = {
  mat: SimulatedMat;
  isExpanded: boolean;
  /** Omitted when the panel cannot collapse. */
  onToggle?: () => void;
  children: ReactNode;
};

export function PanelHeader({ mat, isExpanded, onToggle, children }: PanelHeaderProps) {
  const isConnected = useStore(mat.store, ({ connectedMatId }) => connectedMatId !== null);

  const titles = (
    <View style={styles.titles}>
      <AppText variant="smallBold">Simulator</AppText>
      <AppText variant="footnote" color={isConnected ? 'positive' : 'textTertiary'}>
        {isConnected ? 'Sending to the app' : 'Connect in the Mat tab first'}
      </AppText>
    </View>
  );

  return (
    <View style={styles.header}>
      {onToggle ? (
        <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.toggle}>
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color="textSecondary" />
          {titles}
        </Touchable>
      ) : (
        titles
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  toggle: {
    flex: 1,
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  titles: { flex: 1 },
});
