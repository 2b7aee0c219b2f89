import type { Assessor } from '@/lib/api/types';
import type { Services } from '@/lib/services';

const ACCOUNT_KEY = 'account';
const REFRESH_TOKEN_KEY = 'refresh-token';

/** What the app needs to open without the network and without the keychain. */
export type CachedAccount = {
  assessor: Assessor;
  accessToken: string;
  /** The server refused the refresh token. The app stays usable, but cannot sync. */
  needsSignIn: boolean;
};

export type CredentialStorage = {
  readAccount(): Promise<CachedAccount | null>;
  writeAccount(account: CachedAccount): Promise<void>;
  /** Rejects while the keychain is locked, and resolves to null when the token is gone. */
  readRefreshToken(): Promise<string | null>;
  writeRefreshToken(refreshToken: string): Promise<void>;
  clear(): Promise<void>;
};

export function createCredentialStorage({
  storage,
  secureStorage,
}: Pick<Services, 'storage' | 'secureStorage'>): CredentialStorage {
  async function removeRefreshToken() {
    // A token that stays is never read, and `readAccount` removes it at the next launch.
    await secureStorage
      .removeItem(REFRESH_TOKEN_KEY)
      .catch((error: unknown) => console.warn('Removing the refresh token failed', error));
  }

  return {
    async readAccount() {
      const json = await storage.getItem(ACCOUNT_KEY);
      if (json !== null) return JSON.parse(json) as CachedAccount;
      // The cached account is the installation marker: the iOS keychain survives an uninstall.
      await removeRefreshToken();
      return null;
    },
    writeAccount: (account) => storage.setItem(ACCOUNT_KEY, JSON.stringify(account)),
    readRefreshToken: () => secureStorage.getItem(REFRESH_TOKEN_KEY),
    writeRefreshToken: (refreshToken) => secureStorage.setItem(REFRESH_TOKEN_KEY, refreshToken),
    async clear() {
      await storage.removeItem(ACCOUNT_KEY);
      await removeRefreshToken();
    },
  };
}
