import axios from 'axios';
import { randomUUID } from 'node:crypto';

import type { components } from '@/lib/api/schema';

import type { Backend } from './start-backend';

type Schemas = components['schemas'];

export type Login = Schemas['SignUpRequest'];
export type Account = Login & Schemas['SignInResponse'];

export function buildLogin(overrides: Partial<Login> = {}): Login {
  return {
    email: `coach-${randomUUID().slice(0, 8)}@example.com`,
    password: 'correct-horse-battery',
    displayName: 'Alex Moreno',
    ...overrides,
  };
}

/** Signs up through the API and leaves the address unverified. */
export async function createAccount(
  backend: Backend,
  overrides?: Partial<Login>,
): Promise<Account> {
  const login = buildLogin(overrides);
  const response = await axios.post<Schemas['SignInResponse']>(
    `${backend.apiUrl}/auth/signup`,
    login,
  );
  return { ...login, ...response.data };
}

/** Signs up through the API and confirms the address with the caught code. */
export async function createVerifiedAccount(
  backend: Backend,
  overrides?: Partial<Login>,
): Promise<Account> {
  const account = await createAccount(backend, overrides);
  const code = await backend.mailbox.waitForCode(account.email);
  const response = await axios.post<Schemas['AccountResponse']>(
    `${backend.apiUrl}/auth/verify-confirm`,
    { code },
    { headers: { Authorization: `Bearer ${account.accessToken}` } },
  );
  return { ...account, ...response.data };
}
