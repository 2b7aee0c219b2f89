import { useState } from 'react';

import { ExportSheet } from '@/components/export/export-sheet';
import { IconButton } from '@/components/ui';
import type { ExportScope } from '@/lib/database/exports';

type ExportButtonProps = { scope: ExportScope; subtitle: string };

/** A header action that opens `ExportSheet`. */
export function ExportButton(sheetProps: ExportButtonProps) {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <>
      <IconButton icon="share-outline" label="Export" onPress={() => setIsVisible(true)} />
      <ExportSheet {...sheetProps} isVisible={isVisible} onClose={() => setIsVisible(false)} />
    </>
  );
}
