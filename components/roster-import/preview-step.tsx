import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImportBar } from '@/components/roster-import/import-bar';
import { ImportProgress } from '@/components/roster-import/import-progress';
import { PreviewList } from '@/components/roster-import/preview-list';
import { SheetChips } from '@/components/roster-import/sheet-chips';
import {
  ActionButton,
  DiscardDialog,
  ErrorView,
  LoadingRows,
  ScreenLayout,
  StackHeader,
} from '@/components/ui';
import { useRosterImport } from '@/hooks/roster-import/use-roster-import';
import { useRosterPreview } from '@/hooks/roster-import/use-roster-preview';
import type { RosterSource } from '@/hooks/roster-import/use-roster-source';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { RosterTable } from '@/lib/csv/roster-table';

type PreviewStepProps = {
  source: RosterSource;
  table: RosterTable;
  onSelectTable: (table: RosterTable) => void;
  onChangeSource: () => void;
  onClose: () => void;
};

export function PreviewStep(props: PreviewStepProps) {
  const { source, table, onSelectTable, onChangeSource, onClose } = props;
  const preview = useRosterPreview(table);
  const { importProfiles, progress } = useRosterImport(leaveAfterImport);
  const { dialogProps, allowRemoval } = useDiscardGuard(preview.hasEnteredMass || !!progress);
  const [pendingChange, setPendingChange] = useState<{ apply: () => void } | null>(null);
  const { rows } = preview;

  function leaveAfterImport() {
    allowRemoval();
    onClose();
  }

  /** Another file or sheet discards the masses that were typed for this one. */
  function requestChange(apply: () => void) {
    if (preview.hasEnteredMass) setPendingChange({ apply });
    else apply();
  }

  function renderContent() {
    if (preview.isError) return <ErrorView onRetry={preview.reload} />;
    if (!rows) return <LoadingRows rowCount={6} />;
    return (
      <PreviewList preview={preview} rows={rows}>
        <SheetChips
          tables={source.tables}
          selectedTable={table}
          onSelect={(nextTable) => requestChange(() => onSelectTable(nextTable))}
        />
      </PreviewList>
    );
  }

  if (progress) return <ImportProgress {...progress} />;

  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <StackHeader
          isModal
          title="Check the roster"
          subtitle={source.name}
          onBack={onClose}
          actions={
            <ActionButton
              variant="text"
              label="Change"
              aria-label="Change file"
              onPress={() => requestChange(onChangeSource)}
            />
          }
        />
      }
      actionBar={
        rows && (
          <ImportBar
            rows={rows}
            areColumnsSettled={preview.areColumnsSettled}
            onImport={importProfiles}
          />
        )
      }
    >
      <View style={styles.content}>{renderContent()}</View>
      <DiscardDialog {...dialogProps} />
      <DiscardDialog
        isVisible={pendingChange !== null}
        onConfirm={() => pendingChange?.apply()}
        onCancel={() => setPendingChange(null)}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
