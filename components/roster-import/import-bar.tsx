import { useState } from 'react';

import { ActionBar, ActionButton, ConfirmDialog } from '@/components/ui';
import { listReadyProfiles, needsFix, type PreviewRow } from '@/lib/csv/roster-preview';
import { formatCount } from '@/lib/format/text';
import type { AthleteProfile } from '@/lib/records';

type ImportBarProps = {
  rows: PreviewRow[];
  areColumnsSettled: boolean;
  onImport: (profiles: AthleteProfile[]) => void;
};

export function ImportBar({ rows, areColumnsSettled, onImport }: ImportBarProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const profiles = listReadyProfiles(rows);
  const problemCount = rows.filter(needsFix).length;

  function getLabel(): string {
    if (!areColumnsSettled) return 'Answer above to import';
    if (profiles.length === 0) return 'Nothing to import';
    return `Import ${formatCount(profiles.length, 'athlete')}`;
  }

  function startImport() {
    setIsConfirming(false);
    onImport(profiles);
  }

  return (
    <>
      <ActionBar>
        <ActionButton
          label={getLabel()}
          isDisabled={!areColumnsSettled || profiles.length === 0}
          onPress={problemCount > 0 ? () => setIsConfirming(true) : startImport}
        />
      </ActionBar>
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Leave out ${formatCount(problemCount, 'row')}?`}
        message="Rows that need a fix aren’t imported. You can correct the file and import it again: athletes you already have are skipped."
        confirmLabel="Import the rest"
        onConfirm={startImport}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
