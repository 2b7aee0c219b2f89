import { useMemo, type ReactNode } from 'react';

import { createRequiredContext } from '@/context/create-required-context';
import type { AccountDatabases } from '@/lib/auth/account-databases';
import type { AccountConnection, Auth } from '@/lib/auth/auth';
import type { CachedAccount } from '@/lib/auth/credential-storage';

type Account = Pick<CachedAccount, 'assessor' | 'needsSignIn'>;

const [AuthContext, useAuth] = createRequiredContext<Auth>('AuthContext');
const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');
const [AccountConnectionContext, useAccountConnection] = createRequiredContext<AccountConnection>(
  'AccountConnectionContext',
);
const [AccountDatabasesContext, useAccountDatabases] =
  createRequiredContext<AccountDatabases>('AccountDatabasesContext');

export {
  AccountDatabasesContext,
  AuthContext,
  useAccount,
  useAccountConnection,
  useAccountDatabases,
  useAuth,
};

type AccountProviderProps = { account: Account; children: ReactNode };

/** Provides `useAccount` and `useAccountConnection`. The connection is stable per assessor. */
export function AccountProvider({ account, children }: AccountProviderProps) {
  const auth = useAuth();
  const assessorId = account.assessor.id;
  const connection = useMemo(() => auth.createConnection(assessorId), [auth, assessorId]);

  return (
    <AccountContext value={account}>
      <AccountConnectionContext value={connection}>{children}</AccountConnectionContext>
    </AccountContext>
  );
}
