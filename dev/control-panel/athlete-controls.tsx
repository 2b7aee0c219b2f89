import { StyleSheet } from 'react-native';

import { AppText, IconButton, MeasureValue, Panel, SectionHeader } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { ControlGrid } from '@/dev/control-panel/control-grid';
import type { SimulatedMat } from '@/dev/mat/simulated-mat';

const MIN_HEIGHT_CM = 2;

type AthleteControlsProps = {
  mat: SimulatedMat;
  heightCm: number;
  onHeightChange: (heightCm: number) => void;
};

export function AthleteControls({ mat, heightCm, onHeightChange }: AthleteControlsProps) {
  return (
    <>
      <SectionHeader title="Athlete" />
      <Panel isPadded={false} style={styles.stepper}>
        <AppText variant="small" style={styles.label}>
          Height
        </AppText>
        <IconButton
          icon="remove"
          label="Lower"
          onPress={() => onHeightChange(Math.max(MIN_HEIGHT_CM, heightCm - 1))}
        />
        <MeasureValue value={String(heightCm)} unit="cm" variant="numberSmall" />
        <IconButton icon="add" label="Higher" onPress={() => onHeightChange(heightCm + 1)} />
      </Panel>
      <ControlGrid
        controls={[
          {
            label: 'Hop series',
            onPress: () => mat.hopSeries({ count: 5, heightCm, contactMs: 220 }),
          },
          { label: 'Drop jump', onPress: () => mat.dropJump({ heightCm, contactMs: 200 }) },
          { label: 'Step on', onPress: mat.stepOn },
          { label: 'Step off', onPress: mat.stepOff },
          { label: 'Invalid jump', onPress: mat.invalidJump },
          { label: 'Drop connection', onPress: mat.dropConnection },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  label: { flex: 1 },
});
