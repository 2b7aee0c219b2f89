import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui';
import { spacing } from '@/constants/theme';

type ControlGridProps = { controls: { label: string; onPress: () => void }[] };

export function ControlGrid({ controls }: ControlGridProps) {
  return (
    <View style={styles.grid}>
      {controls.map((control) => (
        <ActionButton
          key={control.label}
          {...control}
          variant="outlined"
          isCompact
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: 104, paddingHorizontal: spacing.xs },
});
