import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { ApiError, hasErrorCode, type ErrorBody } from '@/lib/api/api-error';
import type { ServerConnection } from '@/lib/services';

const REQUEST_TIMEOUT_MS = 20_000;

export type ApiRequest = Pick<
  AxiosRequestConfig,
  'method' | 'url' | 'params' | 'data' | 'headers' | 'timeout' | 'signal'
>;

export type ApiClient = {
  /** A body without `requiredField` is not the server's, and fails as a network error. */
  requestJson<Body>(request: ApiRequest, requiredField: keyof Body & string): Promise<Body>;
  /** Expects status 204. */
  requestNoContent(request: ApiRequest): Promise<void>;
};

export type TokenProvider = {
  getAccessToken(): string;
  /** Replaces the token that `getAccessToken` returns. */
  refreshAccessToken(): Promise<void>;
};

/** With `tokens`, a request carries the bearer header, and is repeated once after a refresh. */
export function createApiClient(
  server: Pick<ServerConnection, 'url' | 'httpAdapter'>,
  tokens?: TokenProvider,
): ApiClient {
  // No default Content-Type: with a JSON one, axios serializes FormData as JSON and drops the file.
  const http = axios.create({
    baseURL: server.url,
    adapter: server.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });
  let pendingRefresh: Promise<void> | null = null;

  async function sendOnce(request: ApiRequest, accessToken?: string): Promise<AxiosResponse> {
    const authorization = accessToken && { Authorization: `Bearer ${accessToken}` };
    const response = await http
      .request({ ...request, headers: { ...request.headers, ...authorization } })
      .catch((cause: unknown) => {
        throw new ApiError(`${describeRequest(request)} received no response`, { cause });
      });
    if (response.status >= 300) throw createResponseError(request, response);
    return response;
  }

  async function send(request: ApiRequest): Promise<AxiosResponse> {
    if (!tokens) return sendOnce(request);
    const accessToken = tokens.getAccessToken();
    try {
      return await sendOnce(request, accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_token')) throw error;
      // Another request can have refreshed the token while this one was in flight.
      if (tokens.getAccessToken() === accessToken) {
        pendingRefresh ??= tokens.refreshAccessToken().finally(() => (pendingRefresh = null));
        await pendingRefresh;
      }
      return sendOnce(request, tokens.getAccessToken());
    }
  }

  return {
    async requestJson(request, requiredField) {
      const response = await send(request);
      if (!hasField(response.data, requiredField)) throw createResponseError(request, response);
      return response.data;
    },
    async requestNoContent(request) {
      const response = await send(request);
      if (response.status !== 204) throw createResponseError(request, response);
    },
  };
}

function createResponseError(request: ApiRequest, response: AxiosResponse): ApiError {
  const { status, data, headers } = response;
  const isErrorBody = status >= 400 && hasField(data, 'code') && hasField(data, 'message');
  const body: ErrorBody | undefined = isErrorBody ? data : undefined;
  const retryAfterSeconds = Number(headers['retry-after']);
  return new ApiError(
    `${describeRequest(request)} returned status=${status}, code=${body?.code ?? 'none'}`,
    { status, body, retryAfterMs: retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : undefined },
  );
}

function hasField(body: unknown, fieldName: string): boolean {
  return typeof body === 'object' && body !== null && fieldName in body;
}

function describeRequest({ method = 'GET', url }: ApiRequest): string {
  return `${method} ${url}`;
}
