import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExampleSheet } from '@/components/roster-import/example-sheet';
import { PasteSheet } from '@/components/roster-import/paste-sheet';
import {
  ActionBar,
  ActionButton,
  AppText,
  Icon,
  Notice,
  ScreenLayout,
  StackHeader,
  type IconName,
} from '@/components/ui';
import { size, spacing } from '@/constants/theme';
import type { RosterSourceLoader } from '@/hooks/roster-import/use-roster-source';
import { ROSTER_LIMIT_LABELS } from '@/lib/csv/roster-limits';

const HINTS: { icon: IconName; text: string }[] = [
  {
    icon: 'document-text-outline',
    text: `Excel (.xlsx), CSV or TSV files of up to ${ROSTER_LIMIT_LABELS.rows} and ${ROSTER_LIMIT_LABELS.size}.`,
  },
  {
    icon: 'language-outline',
    text: 'Headings in English or Spanish, in any order. Pounds and inches are converted.',
  },
  { icon: 'eye-outline', text: 'You check every row before anything is saved.' },
];

type SourceStepProps = { loader: RosterSourceLoader; onClose: () => void };

export function SourceStep({ loader, onClose }: SourceStepProps) {
  const { refusal, isLoading } = loader;
  const [isPasting, setIsPasting] = useState(false);

  function openPasteSheet() {
    loader.clear();
    setIsPasting(true);
  }

  return (
    <ScreenLayout
      width="form"
      header={<StackHeader isModal title="Import a roster" onBack={onClose} />}
      actionBar={
        <ActionBar maxWidth={size.formWidth}>
          <ActionButton
            variant="outlined"
            icon="clipboard-outline"
            label="Paste cells"
            onPress={openPasteSheet}
          />
          <ActionButton
            icon="folder-open-outline"
            label="Choose file"
            isBusy={isLoading}
            onPress={loader.pickFile}
          />
        </ActionBar>
      }
    >
      {refusal && !isPasting && (
        <Notice
          tone="critical"
          title={`${refusal.sourceName} wasn’t read`}
          message={refusal.message}
        />
      )}
      <View style={styles.introduction}>
        <AppText variant="heading1">Add a whole squad</AppText>
        <AppText color="textSecondary">
          Use the spreadsheet you already have. Each athlete needs a row with a name and a body
          mass.
        </AppText>
      </View>
      <ExampleSheet />
      <View style={styles.hints}>
        {HINTS.map(({ icon, text }) => (
          <View key={icon} style={styles.hint}>
            <Icon name={icon} color="primary" />
            <AppText variant="small" color="textSecondary" style={styles.hintText}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
      {isPasting && (
        <PasteSheet
          error={refusal?.message}
          onSubmit={loader.loadText}
          onClose={() => setIsPasting(false)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingVertical: spacing.md },
  hints: { gap: spacing.lg, paddingTop: spacing.md },
  hint: { flexDirection: 'row', gap: spacing.md },
  hintText: { flex: 1 },
});
