import { useEffect } from 'react';

import { useAccount, useAccountConnection } from '@/context/auth-context';
import { useSyncStatus } from '@/context/sync-context';
import { ApiError } from '@/lib/api/api-error';
import { getAssessor } from '@/lib/api/auth';

/** After each sync, checks whether an unverified address was verified on another device. */
export function useVerificationRefresh(): void {
  const { emailVerified } = useAccount().assessor;
  const { client, updateAssessor } = useAccountConnection();
  const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);

  useEffect(() => {
    if (emailVerified || lastSyncedAt === null) return;
    getAssessor(client)
      .then((assessor) => (assessor.emailVerified ? updateAssessor(assessor) : undefined))
      .catch((error: unknown) => {
        // Settings shows the state of the connection, and the next sync repeats the check.
        if (!(error instanceof ApiError)) console.warn('Refreshing the assessor failed', error);
      });
  }, [emailVerified, lastSyncedAt, client, updateAssessor]);
}
