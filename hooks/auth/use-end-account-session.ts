import { useAccountDatabases, useAuth } from '@/context/auth-context';
import { useDatabase } from '@/context/database-context';
import { useServices } from '@/context/services-context';
import { useSyncEngine } from '@/context/sync-context';
import type { Reader } from '@/lib/database/database';

/**
 * Returns a function that stops sync, signs out, removes exported and picked files, closes the
 * account's file and can remove it.
 */
export function useEndAccountSession(): (
  canRemoveFile: (reader: Reader) => Promise<boolean>,
) => Promise<void> {
  const { files } = useServices();
  const auth = useAuth();
  const databases = useAccountDatabases();
  const database = useDatabase();
  const syncEngine = useSyncEngine();

  return async (canRemoveFile) => {
    // A pull can create conflicts that exist only here, so the check follows the stop.
    await syncEngine.stop();
    const removesFile = await database.read(canRemoveFile).catch((error: unknown) => {
      console.warn('Checking for unsent work failed; the file is kept', error);
      return false;
    });
    try {
      await auth.signOut();
    } catch (error) {
      syncEngine.start();
      throw error;
    }
    await Promise.all([databases.close(database, { removesFile }), files.removeCachedFiles()]);
  };
}
