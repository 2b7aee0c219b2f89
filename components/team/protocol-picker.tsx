import { StyleSheet, View } from 'react-native';

import { AppText, Panel, Pictogram, SectionHeader, SegmentedControl } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { SMART_STEP_TITLES } from '@/lib/gestures';
import {
  getKeyGesture,
  getProtocolName,
  TEAM_PROTOCOLS,
  type TeamProtocol,
} from '@/lib/team/protocols';

const PICTOGRAM_WIDTH = 112;
const OPTIONS = TEAM_PROTOCOLS.map((value) => ({ value, label: getProtocolName(value) }));

type ProtocolPickerProps = { protocol: TeamProtocol; onChange: (protocol: TeamProtocol) => void };

export function ProtocolPicker({ protocol, onChange }: ProtocolPickerProps) {
  const isSmart = protocol === 'smart';
  const hasLargeText = useHasLargeText();

  return (
    <>
      <SectionHeader title="Test" />
      <SegmentedControl
        label="Test"
        isProportional
        options={OPTIONS}
        value={protocol}
        onChange={onChange}
      />
      <Panel style={styles.description}>
        {!hasLargeText && (
          <View style={styles.pictogram}>
            <Pictogram gesture={getKeyGesture(protocol)} maxWidth={PICTOGRAM_WIDTH} />
          </View>
        )}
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
  description: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  pictogram: { width: '30%', maxWidth: PICTOGRAM_WIDTH },
  texts: { flex: 1 },
});
