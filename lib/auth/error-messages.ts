import { ApiError, type ErrorCode } from '@/lib/api/api-error';
import { AccountMismatchError } from '@/lib/auth/auth';
import { formatCount } from '@/lib/format/text';

export type ErrorMessages = Partial<Record<ErrorCode, string>>;

const MS_PER_MINUTE = 60_000;

const DEFAULT_MESSAGES: ErrorMessages = {
  email_taken: 'This address already has an account. Sign in, or reset your password.',
  invalid_code: 'That code is wrong or has expired. Check it, or send a new one.',
  invalid_credentials: 'Wrong e-mail or password.',
  invalid_request: 'Those details weren’t accepted. Check the e-mail address.',
  invalid_token: 'Your sign-in has expired. Go back and sign in again first.',
};

/** Tells the assessor why an account request failed, and what to do next. */
export function describeAuthError(error: unknown, messages: ErrorMessages = {}): string {
  if (error instanceof AccountMismatchError) {
    return 'This address now belongs to a different account. Sign out in Settings to use it.';
  }
  if (!(error instanceof ApiError)) {
    return 'Saltus can’t use this device’s storage right now. Try again.';
  }
  if (error.code === null) return 'Can’t reach Saltus. Check your connection and try again.';
  if (error.code === 'rate_limited') {
    const minuteCount = Math.ceil((error.retryAfterMs ?? MS_PER_MINUTE) / MS_PER_MINUTE);
    return `Too many attempts. Try again in ${formatCount(minuteCount, 'minute')}.`;
  }
  return (
    messages[error.code] ??
    DEFAULT_MESSAGES[error.code] ??
    'Something went wrong on our side. Try again in a moment.'
  );
}
