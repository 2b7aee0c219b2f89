import { useState } from 'react';

import { ShareSheet } from '@/components/sharing/share-sheet';
import { ActionBar, ActionButton } from '@/components/ui';
import { useIsOwner } from '@/hooks/use-is-owner';
import type { ReportDetail } from '@/lib/database/report-detail';

type ReportActionBarProps = { detail: ReportDetail };

export function ReportActionBar({ detail }: ReportActionBarProps) {
  const isOwner = useIsOwner(detail.athlete);
  const [isSharing, setIsSharing] = useState(false);
  if (!isOwner) return null;

  return (
    <>
      <ActionBar>
        <ActionButton
          variant="outlined"
          icon="person-add-outline"
          label="Share"
          aria-label="Share with colleague"
          onPress={() => setIsSharing(true)}
        />
      </ActionBar>
      <ShareSheet
        athlete={detail.athlete}
        isVisible={isSharing}
        onClose={() => setIsSharing(false)}
      />
    </>
  );
}
