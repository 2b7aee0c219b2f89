import type { PullResponse, PushRequest, SyncApi } from '@/lib/api/sync';
import type { Database } from '@/lib/database/database';
import type { RecordType } from '@/lib/records';

/** Every type follows its parent. */
export const RECORD_TYPES: RecordType[] = ['athlete', 'session', 'trial', 'report', 'share'];

export type PushedChange = PushRequest['changes'][number];
export type ServerChange = PullResponse['changes'][number];
export type Removal = PullResponse['removals'][number];

export type SyncTarget = {
  database: Database;
  api: SyncApi;
  signal?: AbortSignal;
};
