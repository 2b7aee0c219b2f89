import { ExportOptions } from '@/components/export/export-options';
import { BottomSheet } from '@/components/ui';
import type { ExportScope } from '@/lib/database/exports';

type ExportSheetProps = {
  scope: ExportScope;
  /** Names the scope, in the sheet and in the file name. */
  subtitle: string;
  isVisible: boolean;
  onClose: () => void;
};

export function ExportSheet({ scope, subtitle, isVisible, onClose }: ExportSheetProps) {
  return (
    <BottomSheet isVisible={isVisible} title="Export" subtitle={subtitle} onClose={onClose}>
      <ExportOptions scope={scope} subject={subtitle} />
    </BottomSheet>
  );
}
