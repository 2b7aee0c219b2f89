import { ApiError } from '@/lib/api/api-error';

const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 300_000;

/** Doubles with each failure. The jitter spreads the devices that lost the server together. */
export function calculateBackoffMs(failureCount: number, jitter = Math.random()): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (delayMs / 2) * (1 + jitter);
}

/** The backoff, or the server's Retry-After in `error` when that is longer. */
export function calculateRetryDelayMs(failureCount: number, error: unknown): number {
  const retryAfterMs = error instanceof ApiError ? (error.retryAfterMs ?? 0) : 0;
  return Math.max(calculateBackoffMs(failureCount), retryAfterMs);
}
