import type { ApiClient } from '@/lib/api/client';
import type { ApiSchemas } from '@/lib/api/types';

// A full batch or page on a slow mobile connection exceeds the client's default timeout.
const SYNC_TIMEOUT_MS = 60_000;

export type PushRequest = ApiSchemas['PushRequest'];
export type PushResponse = ApiSchemas['PushResponse'];
export type PullResponse = ApiSchemas['PullResponse'];

export type SyncApi = {
  push(request: PushRequest, signal?: AbortSignal): Promise<PushResponse>;
  pull(query: { since: string | null; limit: number }, signal?: AbortSignal): Promise<PullResponse>;
};

export function createSyncApi(client: ApiClient): SyncApi {
  return {
    push: (data, signal) =>
      client.requestJson<PushResponse>(
        { method: 'POST', url: '/sync/push', data, signal, timeout: SYNC_TIMEOUT_MS },
        'results',
      ),
    // axios omits a parameter whose value is null.
    pull: (params, signal) =>
      client.requestJson<PullResponse>(
        { method: 'GET', url: '/sync', params, signal, timeout: SYNC_TIMEOUT_MS },
        'nextSince',
      ),
  };
}
