import { useState } from 'react';

import { OptionRow } from '@/components/report-export/option-row';
import { ActionButton, AppText, BottomSheet } from '@/components/ui';
import { useServices } from '@/context/services-context';
import { useCreatePdf } from '@/hooks/report-export/use-create-pdf';
import { useAction } from '@/hooks/use-action';
import type { SessionDetail } from '@/lib/database/sessions';

type ExportPdfButtonProps = { detail: SessionDetail; variant?: 'filled' | 'outlined' };

/** Exports at once, unless the session has notes to ask about. */
export function ExportPdfButton({ detail: { athlete, session }, variant }: ExportPdfButtonProps) {
  const { files } = useServices();
  const createPdf = useCreatePdf();
  const [isAsking, setIsAsking] = useState(false);
  const [includesNotes, setIncludesNotes] = useState(false);

  function closeSheet() {
    setIsAsking(false);
    setIncludesNotes(false);
  }

  // The sheet closes last, because iOS cannot present the share sheet from a closing modal.
  const pdfExport = useAction(
    async () => files.shareFile(await createPdf({ sessionId: session.id, includesNotes })),
    { errorMessage: 'The PDF wasn’t exported. Try again.', onSuccess: closeSheet },
  );
  const buttonProps = { icon: 'download-outline', label: 'Export PDF' } as const;

  return (
    <>
      <ActionButton
        {...buttonProps}
        isBusy={pdfExport.isRunning && !isAsking}
        onPress={session.notes ? () => setIsAsking(true) : pdfExport.run}
        variant={variant}
      />
      <BottomSheet
        isVisible={isAsking}
        title="PDF options"
        subtitle={athlete.name}
        onClose={closeSheet}
        footer={
          <ActionButton {...buttonProps} isBusy={pdfExport.isRunning} onPress={pdfExport.run} />
        }
      >
        <OptionRow
          title="Include session notes"
          subtitle={session.notes ?? undefined}
          isChecked={includesNotes}
          onChange={setIncludesNotes}
        />
        <AppText variant="small" color="textSecondary">
          The notes in the athlete’s profile are never included.
        </AppText>
      </BottomSheet>
    </>
  );
}
