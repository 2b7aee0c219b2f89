import { StyleSheet, View } from 'react-native';

import { AppText, ChoiceChip, Panel, Pictogram, SectionHeader } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { SMART_STEP_TITLES } from '@/lib/gestures';
import {
  getKeyGesture,
  getProtocolName,
  TEAM_PROTOCOLS,
  type TeamProtocol,
} from '@/lib/team/protocols';

const PICTOGRAM_WIDTH = 112;

type ProtocolPickerProps = { protocol: TeamProtocol; onChange: (protocol: TeamProtocol) => void };

export function ProtocolPicker({ protocol, onChange }: ProtocolPickerProps) {
  const isSmart = protocol === 'smart';

  return (
    <>
      <SectionHeader title="Test" />
      <View role="radiogroup" aria-label="Test" style={styles.chips}>
        {TEAM_PROTOCOLS.map((option) => (
          <ChoiceChip
            key={option}
            label={getProtocolName(option)}
            isSelected={option === protocol}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
      <Panel style={styles.description}>
        <View style={styles.pictogram}>
          <Pictogram gesture={getKeyGesture(protocol)} maxWidth={PICTOGRAM_WIDTH} />
        </View>
        <View style={styles.texts}>
          <AppText variant="paragraphBold">
            {isSmart ? 'Smart protocol' : SMART_STEP_TITLES[protocol]}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {isSmart
              ? 'Five steps, one at a time for the whole squad. Each athlete gets a report.'
              : 'Three jumps each. The best one counts.'}
          </AppText>
        </View>
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  description: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  pictogram: { width: PICTOGRAM_WIDTH },
  texts: { flex: 1 },
});
