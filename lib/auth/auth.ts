import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, hasErrorCode } from '@/lib/api/api-error';
import * as authApi from '@/lib/api/auth';
import { createApiClient, type ApiClient, type TokenProvider } from '@/lib/api/client';
import type { ApiSchemas, Assessor } from '@/lib/api/types';
import { createCredentialStorage, type CachedAccount } from '@/lib/auth/credential-storage';
import { createMutex } from '@/lib/mutex';
import type { Services } from '@/lib/services';

export type AuthServices = Pick<Services, 'storage' | 'secureStorage'> & {
  server: Pick<Services['server'], 'url' | 'httpAdapter'>;
};

/** The server access of one assessor. Once they sign out, it fails with `invalid_token`. */
export type AccountConnection = TokenProvider & {
  client: ApiClient;
  /** Caches the assessor as the server returned them. */
  updateAssessor(assessor: Assessor): Promise<void>;
};

export type Auth = {
  store: StoreApi<{ account: CachedAccount | null }>;
  /** For the routes that need no token. */
  publicClient: ApiClient;
  signUp(request: ApiSchemas['SignUpRequest']): Promise<void>;
  /** Rejects with `AccountMismatchError` while another assessor is signed in. */
  signIn(request: ApiSchemas['SignInRequest']): Promise<void>;
  /** Works offline. */
  signOut(): Promise<void>;
  createConnection(assessorId: string): AccountConnection;
};

export class AccountMismatchError extends Error {}

/** Restores the cached account. It uses neither the network nor the stored refresh token. */
export async function loadAuth(services: AuthServices): Promise<Auth> {
  const credentials = createCredentialStorage(services);
  const publicClient = createApiClient(services.server);
  const cachedAccount = await credentials.readAccount();
  const store: Auth['store'] = createStore(() => ({ account: cachedAccount }));
  // Serializes writes, so that a late response cannot store an account again after its sign-out.
  const runExclusive = createMutex();

  async function saveAccount(account: CachedAccount) {
    await credentials.writeAccount(account);
    store.setState({ account });
  }

  function updateAccount(
    isCurrent: (account: CachedAccount) => boolean,
    changes: Partial<CachedAccount>,
  ) {
    return runExclusive(async () => {
      const { account } = store.getState();
      if (account && isCurrent(account)) await saveAccount({ ...account, ...changes });
    });
  }

  function storeSignIn({ assessor, accessToken, refreshToken }: authApi.SignInResponse) {
    return runExclusive(async () => {
      const currentId = store.getState().account?.assessor.id ?? assessor.id;
      if (currentId !== assessor.id) {
        throw new AccountMismatchError(`Expected assessorId=${currentId}, got ${assessor.id}`);
      }
      await credentials.writeRefreshToken(refreshToken);
      await saveAccount({ assessor, accessToken, needsSignIn: false });
    });
  }

  function signOut() {
    return runExclusive(async () => {
      // Without the token, only its revocation is skipped.
      const refreshToken = await credentials.readRefreshToken().catch(() => null);
      await credentials.clear();
      store.setState({ account: null });
      if (refreshToken === null) return;
      // Offline the request fails. The token then exists nowhere, and expires on the server.
      void authApi.revokeRefreshToken(publicClient, { refreshToken }).catch(() => undefined);
    });
  }

  function createConnection(assessorId: string): AccountConnection {
    function getAccessToken() {
      const { account } = store.getState();
      if (account?.assessor.id !== assessorId || account.needsSignIn) {
        throw createSignInRequiredError(assessorId);
      }
      return account.accessToken;
    }

    async function refreshAccessToken() {
      const expiredToken = getAccessToken();
      const isCurrent = (account: CachedAccount) => account.accessToken === expiredToken;
      try {
        const refreshToken = await credentials.readRefreshToken();
        if (refreshToken === null) throw createSignInRequiredError(assessorId);
        await updateAccount(
          isCurrent,
          await authApi.refreshAccessToken(publicClient, { refreshToken }),
        );
      } catch (error) {
        if (hasErrorCode(error, 'invalid_token')) {
          await updateAccount(isCurrent, { needsSignIn: true });
        }
        throw error;
      }
    }

    const tokens = { getAccessToken, refreshAccessToken };
    return {
      ...tokens,
      client: createApiClient(services.server, tokens),
      updateAssessor: (assessor) =>
        updateAccount((account) => account.assessor.id === assessor.id, { assessor }),
    };
  }

  return {
    store,
    publicClient,
    signUp: async (request) => storeSignIn(await authApi.signUp(publicClient, request)),
    signIn: async (request) => storeSignIn(await authApi.signIn(publicClient, request)),
    signOut,
    createConnection,
  };
}

function createSignInRequiredError(assessorId: string): ApiError {
  const message = `No valid refresh token for assessorId=${assessorId}`;
  return new ApiError(message, { status: 401, body: { code: 'invalid_token', message } });
}
