import type { ApiSchemas } from '@/lib/api/types';

export type ErrorBody = ApiSchemas['ErrorResponse'];
export type ErrorCode = ErrorBody['code'];

type ApiErrorDetails = {
  status?: number;
  body?: ErrorBody;
  retryAfterMs?: number;
  cause?: unknown;
};

/**
 * A failed request. `refused` means that the Saltus server responded with an error body. Everything
 * else is `network`: no connection, a timeout, or a response from a proxy or a captive portal.
 */
export class ApiError extends Error {
  readonly kind: 'network' | 'refused';
  readonly status: number | null;
  readonly body: ErrorBody | null;
  readonly code: ErrorCode | null;
  readonly retryAfterMs: number | null;

  constructor(message: string, { status, body, retryAfterMs, cause }: ApiErrorDetails = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.kind = body ? 'refused' : 'network';
    this.status = status ?? null;
    this.body = body ?? null;
    this.code = body?.code ?? null;
    this.retryAfterMs = retryAfterMs ?? null;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True for a network failure, a rate limit and a server fault: the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.kind === 'network' || error.status === 429 || (error.status ?? 0) >= 500;
}
