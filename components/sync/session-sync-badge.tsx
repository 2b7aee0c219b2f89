import type { ComponentProps } from 'react';

import { Badge } from '@/components/ui';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { getSessionSyncState, type SessionSyncState } from '@/lib/database/backup-summary';

const BADGES: Record<SessionSyncState, ComponentProps<typeof Badge>> = {
  local: { label: 'On this device', icon: 'cloud-upload-outline', tone: 'secondary' },
  synced: { label: 'Backed up', icon: 'cloud-done-outline', tone: 'neutral' },
  conflict: { label: 'Conflict in Settings', icon: 'git-compare-outline', tone: 'caution' },
};

export function SessionSyncBadge({ sessionId }: { sessionId: string }) {
  const { data: syncState } = useDatabaseQuery(['session-sync-state', sessionId], (reader) =>
    getSessionSyncState(reader, sessionId),
  );

  return syncState && <Badge {...BADGES[syncState]} />;
}
