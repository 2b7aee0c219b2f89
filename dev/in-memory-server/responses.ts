import type { ErrorCode } from '@/lib/api/api-error';

export type ServerResponse = { status: number; data?: unknown; headers?: Record<string, string> };

export const NO_CONTENT: ServerResponse = { status: 204 };

export class RefusalError extends Error {
  readonly response: ServerResponse;

  constructor(status: number, code: ErrorCode, retryAfterSeconds?: number) {
    super(`Refused with status=${status}, code=${code}`);
    this.response = {
      status,
      data: { code, message: this.message },
      headers: retryAfterSeconds === undefined ? {} : { 'retry-after': String(retryAfterSeconds) },
    };
  }
}
