import { useSyncNow } from '@/context/sync-context';
import { useAction } from '@/hooks/use-action';

/** Pull to refresh, which syncs. */
export function useSyncRefresh(): { isRefreshing: boolean; onRefresh(): void } {
  const sync = useAction(useSyncNow(), { errorMessage: 'The sync didn’t finish. Try again.' });
  return { isRefreshing: sync.isRunning, onRefresh: sync.run };
}
