import { useEffect, useState, type ReactNode } from 'react';

import { DatabaseProvider } from '@/context/database-context';
import { useServices } from '@/context/services-context';
import { openDatabase, type Database } from '@/lib/database/database';

const assessorId = '00000000-0000-4000-8000-000000000001';

export function AccountGate({ children }: { children: ReactNode }) {
  const { databaseFiles, createId } = useServices();
  const [database, setDatabase] = useState<Database>();
  useEffect(() => {
    void databaseFiles
      .open(`saltus-${assessorId}.db`)
      .then((driver) => openDatabase({ driver, assessorId, createId }))
      .then(setDatabase);
  }, [databaseFiles, createId]);
  return database && <DatabaseProvider database={database}>{children}</DatabaseProvider>;
}
