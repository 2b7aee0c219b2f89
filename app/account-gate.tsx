import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { AuthNavigator } from '@/app/auth/auth-navigator';
import { LaunchScreen } from '@/app/auth/launch-screen';
import { StorageErrorScreen } from '@/app/auth/storage-error-screen';
import {
  AccountDatabasesContext,
  AccountProvider,
  AuthContext,
  useAccount,
  useAccountDatabases,
  useAuth,
} from '@/context/auth-context';
import { DatabaseProvider } from '@/context/database-context';
import { useServices } from '@/context/services-context';
import { useResource } from '@/hooks/use-resource';
import { createAccountDatabases } from '@/lib/auth/account-databases';
import { loadAuth } from '@/lib/auth/auth';
import { ensureUniqueDeviceId } from '@/lib/sync/device-id';

type GateProps = { children: ReactNode };

/** Renders `children` once an assessor is signed in and their database is open. */
export function AccountGate({ children }: GateProps) {
  const services = useServices();
  const [databases] = useState(() => createAccountDatabases(services));
  const auth = useResource(() => loadAuth(services));

  if (auth.status === 'loading') return <LaunchScreen />;
  if (auth.status === 'failed') return <StorageErrorScreen onRetry={auth.retry} />;
  return (
    <AuthContext value={auth.value}>
      <AccountDatabasesContext value={databases}>
        <SignInGate>{children}</SignInGate>
      </AccountDatabasesContext>
    </AuthContext>
  );
}

function SignInGate({ children }: GateProps) {
  const { account } = useStore(useAuth().store);

  if (account === null) return <AuthNavigator />;
  // The key discards all state of one assessor before the next one renders.
  return (
    <AccountProvider key={account.assessor.id} account={account}>
      <DatabaseGate>{children}</DatabaseGate>
    </AccountProvider>
  );
}

function DatabaseGate({ children }: GateProps) {
  const { assessor } = useAccount();
  const databases = useAccountDatabases();
  const { storage } = useServices();
  const database = useResource(async () => {
    const openedDatabase = await databases.open(assessor.id);
    await ensureUniqueDeviceId(openedDatabase, storage);
    return openedDatabase;
  });

  if (database.status === 'loading') return <LaunchScreen />;
  if (database.status === 'failed') return <StorageErrorScreen onRetry={database.retry} />;
  return <DatabaseProvider database={database.value}>{children}</DatabaseProvider>;
}
