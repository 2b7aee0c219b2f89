import { useState } from 'react';

import { ActionButton, ConfirmDialog, Icon, ListItem, type IconName } from '@/components/ui';
import type { ColorName } from '@/constants/theme';
import { useSyncEngine } from '@/context/sync-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { revokeShare, type ListedShare, type ShareState } from '@/lib/database/shares';
import { cancelRejectedShare } from '@/lib/sync/removals';

const STATE_VIEWS: Record<ShareState, { icon: IconName; color: ColorName; text: string }> = {
  active: { icon: 'checkmark-circle', color: 'positive', text: 'Has read-only access' },
  pending: { icon: 'time-outline', color: 'caution', text: 'Waiting for their verified account' },
  queued: { icon: 'cloud-upload-outline', color: 'secondary', text: 'Starts at the next sync' },
  revoking: {
    icon: 'cloud-upload-outline',
    color: 'caution',
    text: 'Access ends at the next sync',
  },
  rejected: { icon: 'warning', color: 'critical', text: 'Not accepted. Check the address.' },
};

type ShareRowProps = { share: ListedShare; athleteName: string };

export function ShareRow({ share, athleteName }: ShareRowProps) {
  const syncEngine = useSyncEngine();
  const [isConfirming, setIsConfirming] = useState(false);
  const endShare = share.state === 'rejected' ? cancelRejectedShare : revokeShare;
  const revocation = useDatabaseMutation(endShare, {
    errorMessage: 'Access wasn’t revoked. Try again.',
    onSuccess: () => void syncEngine.syncNow(),
  });
  const { icon, color, text } = STATE_VIEWS[share.state];

  function confirmRevocation() {
    setIsConfirming(false);
    revocation.run(share.id);
  }

  return (
    <>
      <ListItem
        title={share.colleagueEmail}
        subtitle={text}
        leading={<Icon name={icon} color={color} />}
        trailing={
          share.state !== 'revoking' && (
            <ActionButton
              variant="text"
              label="Revoke"
              aria-label={`Revoke ${share.colleagueEmail}`}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Revoke access?"
        message={`${athleteName} is removed from the devices of ${share.colleagueEmail} when they next sync.`}
        confirmLabel="Revoke"
        isDestructive
        onConfirm={confirmRevocation}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
