import { openDatabase, type Database } from '@/lib/database/database';
import { createMutex } from '@/lib/mutex';
import type { Services } from '@/lib/services';

/** The SQLite files of the accounts on this device, with at most one connection to each. */
export type AccountDatabases = {
  /** Returns the same promise until the file is closed or opening it has failed. */
  open(assessorId: string): Promise<Database>;
  close(database: Database, options: { removesFile: boolean }): Promise<void>;
};

export function getDatabaseFileName(assessorId: string): string {
  return `saltus-${assessorId}.db`;
}

export function createAccountDatabases({
  databaseFiles,
  createId,
}: Pick<Services, 'databaseFiles' | 'createId'>): AccountDatabases {
  const openPromises = new Map<string, Promise<Database>>();
  // A sign-in must not open a file that the previous sign-out is still removing.
  const runExclusive = createMutex();

  async function openFile(assessorId: string) {
    try {
      const driver = await databaseFiles.open(getDatabaseFileName(assessorId));
      return await openDatabase({ driver, assessorId, createId });
    } catch (error) {
      openPromises.delete(assessorId);
      throw error;
    }
  }

  return {
    open(assessorId) {
      const promise = openPromises.get(assessorId) ?? runExclusive(() => openFile(assessorId));
      openPromises.set(assessorId, promise);
      return promise;
    },
    close(database, { removesFile }) {
      openPromises.delete(database.assessorId);
      return runExclusive(async () => {
        await database.close();
        if (removesFile) await databaseFiles.remove(getDatabaseFileName(database.assessorId));
      });
    },
  };
}
