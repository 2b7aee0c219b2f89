import type { ApiClient } from '@/lib/api/client';
import type { ApiSchemas, Assessor } from '@/lib/api/types';

export type SignInResponse = ApiSchemas['SignInResponse'];

export function signUp(
  client: ApiClient,
  data: ApiSchemas['SignUpRequest'],
): Promise<SignInResponse> {
  return client.requestJson({ method: 'POST', url: '/auth/signup', data }, 'refreshToken');
}

export function signIn(
  client: ApiClient,
  data: ApiSchemas['SignInRequest'],
): Promise<SignInResponse> {
  return client.requestJson({ method: 'POST', url: '/auth/signin', data }, 'refreshToken');
}

export function refreshAccessToken(
  client: ApiClient,
  data: ApiSchemas['RefreshTokenRequest'],
): Promise<ApiSchemas['RefreshResponse']> {
  return client.requestJson({ method: 'POST', url: '/auth/refresh', data }, 'accessToken');
}

export function revokeRefreshToken(
  client: ApiClient,
  data: ApiSchemas['RefreshTokenRequest'],
): Promise<void> {
  return client.requestNoContent({ method: 'POST', url: '/auth/signout', data });
}

export function requestPasswordReset(
  client: ApiClient,
  data: ApiSchemas['ResetRequest'],
): Promise<void> {
  return client.requestNoContent({ method: 'POST', url: '/auth/reset-request', data });
}

export function confirmPasswordReset(
  client: ApiClient,
  data: ApiSchemas['ResetConfirmRequest'],
): Promise<void> {
  return client.requestNoContent({ method: 'POST', url: '/auth/reset-confirm', data });
}

export function requestVerification(client: ApiClient): Promise<void> {
  return client.requestNoContent({ method: 'POST', url: '/auth/verify-request' });
}

export async function confirmVerification(
  client: ApiClient,
  data: ApiSchemas['VerifyConfirmRequest'],
): Promise<Assessor> {
  const { assessor } = await client.requestJson<ApiSchemas['AccountResponse']>(
    { method: 'POST', url: '/auth/verify-confirm', data },
    'assessor',
  );
  return assessor;
}

export async function getAssessor(client: ApiClient): Promise<Assessor> {
  const { assessor } = await client.requestJson<ApiSchemas['AccountResponse']>(
    { method: 'GET', url: '/auth/account' },
    'assessor',
  );
  return assessor;
}

export function deleteAccount(
  client: ApiClient,
  data: ApiSchemas['DeleteAccountRequest'],
): Promise<void> {
  return client.requestNoContent({ method: 'DELETE', url: '/auth/account', data });
}
