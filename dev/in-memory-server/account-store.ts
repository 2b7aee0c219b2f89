import { randomInt, randomUUID } from 'node:crypto';

import type { SignInResponse } from '@/lib/api/auth';
import type { ApiSchemas, Assessor } from '@/lib/api/types';

import { RefusalError } from './responses';

type StoredAccount = { assessor: Assessor; password: string; code: string | null };

export type AccountStore = ReturnType<typeof createAccountStore>;

export function createAccountStore() {
  const accountsByEmail = new Map<string, StoredAccount>();
  const accessTokens = new Map<string, StoredAccount>();
  const refreshTokens = new Map<string, StoredAccount>();

  function findAccount(email: string) {
    return accountsByEmail.get(email.trim().toLowerCase());
  }

  function issueToken(tokens: Map<string, StoredAccount>, account: StoredAccount) {
    const token = randomUUID();
    tokens.set(token, account);
    return token;
  }

  function getTokenAccount(tokens: Map<string, StoredAccount>, token: string) {
    const account = tokens.get(token);
    if (!account) throw new RefusalError(401, 'invalid_token');
    return account;
  }

  function revokeTokens(email: string) {
    for (const tokens of [accessTokens, refreshTokens]) {
      for (const [token, account] of tokens) {
        if (account.assessor.email === email) tokens.delete(token);
      }
    }
  }

  function signIn({ email, password }: ApiSchemas['SignInRequest']): SignInResponse {
    const account = findAccount(email);
    if (account?.password !== password) throw new RefusalError(401, 'invalid_credentials');
    return {
      assessor: account.assessor,
      accessToken: issueToken(accessTokens, account),
      refreshToken: issueToken(refreshTokens, account),
    };
  }

  function sendCode(email: string) {
    const account = findAccount(email);
    if (account) account.code = String(randomInt(100_000, 1_000_000));
  }

  function redeemCode(email: string, code: string) {
    const account = findAccount(email);
    if (account?.code !== code) throw new RefusalError(400, 'invalid_code');
    account.code = null;
    account.assessor = { ...account.assessor, emailVerified: true };
    return account;
  }

  return {
    findAccount,
    revokeTokens,
    signIn,
    sendCode,
    redeemCode,
    signUp(request: ApiSchemas['SignUpRequest'], overrides: Partial<Assessor> = {}) {
      if (findAccount(request.email)) throw new RefusalError(409, 'email_taken');
      const assessor: Assessor = {
        id: randomUUID(),
        email: request.email.trim().toLowerCase(),
        displayName: request.displayName,
        createdAt: new Date().toISOString(),
        emailVerified: false,
        ...overrides,
      };
      accountsByEmail.set(assessor.email, { assessor, password: request.password, code: null });
      sendCode(assessor.email);
      return signIn(request);
    },
    refreshAccessToken(refreshToken: string): ApiSchemas['RefreshResponse'] {
      const account = getTokenAccount(refreshTokens, refreshToken);
      return { assessor: account.assessor, accessToken: issueToken(accessTokens, account) };
    },
    resetPassword({ email, code, password }: ApiSchemas['ResetConfirmRequest']) {
      const account = redeemCode(email, code);
      account.password = password;
      revokeTokens(account.assessor.email);
    },
    deleteAccount(email: string, password: string) {
      if (findAccount(email)?.password !== password) {
        throw new RefusalError(403, 'invalid_credentials');
      }
      accountsByEmail.delete(email);
      revokeTokens(email);
    },
    authenticate: (accessToken: string) => getTokenAccount(accessTokens, accessToken).assessor,
    signOut: (refreshToken: string) => refreshTokens.delete(refreshToken),
    expireAccessTokens: () => accessTokens.clear(),
  };
}
