import { useState } from 'react';

import { EmailSheet } from '@/components/report-export/email-sheet';
import { ExportPdfButton } from '@/components/report-export/export-pdf-button';
import { ShareSheet } from '@/components/sharing/share-sheet';
import { ActionBar, ActionButton } from '@/components/ui';
import { useIsOwner } from '@/hooks/use-is-owner';
import type { SessionDetail } from '@/lib/database/sessions';

type ReportActionBarProps = { detail: SessionDetail };

export function ReportActionBar({ detail }: ReportActionBarProps) {
  const isOwner = useIsOwner(detail.athlete);
  const [sheetName, setSheetName] = useState<'email' | 'share' | null>(null);
  const closeSheet = () => setSheetName(null);

  return (
    <>
      <ActionBar>
        <ExportPdfButton detail={detail} />
        {isOwner && (
          <>
            <ActionButton
              variant="outlined"
              icon="mail-outline"
              label="E-mail"
              onPress={() => setSheetName('email')}
            />
            <ActionButton
              variant="outlined"
              icon="person-add-outline"
              label="Share"
              aria-label="Share with colleague"
              onPress={() => setSheetName('share')}
            />
          </>
        )}
      </ActionBar>
      {sheetName === 'email' && <EmailSheet detail={detail} onClose={closeSheet} />}
      {isOwner && (
        <ShareSheet
          athlete={detail.athlete}
          isVisible={sheetName === 'share'}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
