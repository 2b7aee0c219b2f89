import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Panel, SectionHeader, SegmentedControl, Separator } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useSetting, useUpdateSettings } from '@/context/settings-context';

const LABEL_WIDTH = 96;
const CONTROL_WIDTH = 210;

export function PreferencesSection() {
  const updateSettings = useUpdateSettings();
  const heightUnit = useSetting('heightUnit');
  const bodyMassSource = useSetting('bodyMassSource');
  const theme = useSetting('theme');
  const isVoiceEnabled = useSetting('isVoiceEnabled');

  return (
    <>
      <SectionHeader title="Preferences" />
      <Panel isPadded={false}>
        <PreferenceRow
          label="Height unit"
          options={[
            { value: 'cm', label: 'cm' },
            { value: 'mm', label: 'mm' },
          ]}
          value={heightUnit}
          onChange={(value) => updateSettings({ heightUnit: value })}
        />
        <Separator />
        <PreferenceRow
          label="Body mass"
          options={[
            { value: 'profile', label: 'From profile' },
            { value: 'ask', label: 'Always ask' },
          ]}
          value={bodyMassSource}
          onChange={(value) => updateSettings({ bodyMassSource: value })}
        />
        <Separator />
        <PreferenceRow
          label="Theme"
          options={[
            { value: 'dark', label: 'Dark' },
            { value: 'light', label: 'Light' },
            { value: 'auto', label: 'Auto' },
          ]}
          value={theme}
          onChange={(value) => updateSettings({ theme: value })}
        />
        <Separator />
        <PreferenceRow
          label="Voice"
          options={[
            { value: 'off', label: 'Off' },
            { value: 'on', label: 'Read aloud' },
          ]}
          value={isVoiceEnabled ? 'on' : 'off'}
          onChange={(value) => updateSettings({ isVoiceEnabled: value === 'on' })}
        />
      </Panel>
    </>
  );
}

type PreferenceRowProps<Value extends string> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** On a narrow screen or with large text, the control wraps below its label. */
function PreferenceRow<Value extends string>(props: PreferenceRowProps<Value>) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      <AppText variant="paragraphBold" style={[styles.cell, { width: LABEL_WIDTH * fontScale }]}>
        {props.label}
      </AppText>
      <SegmentedControl {...props} style={[styles.cell, { width: CONTROL_WIDTH * fontScale }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
