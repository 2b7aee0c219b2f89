import { randomUUID } from 'node:crypto';

import type { ApiSchemas, Assessor } from '@/lib/api/types';
import type { RecordType } from '@/lib/records';

import type { AccountStore } from './account-store';
import { RefusalError } from './responses';

type PushedChange = ApiSchemas['PushRequest']['changes'][number];
type PushResult = ApiSchemas['PushResponse']['results'][number];
type Row = Exclude<ApiSchemas['PullResponse']['changes'][number], { type: 'conflict' }>;
type Share = ApiSchemas['Share'];

export type RecordStore = ReturnType<typeof createRecordStore>;

/** Stores what is pushed. It detects no conflict and validates nothing. */
export function createRecordStore(accounts: AccountStore) {
  const epoch = randomUUID();
  const rows = new Map<string, Row>();
  const removals: (ApiSchemas['Removal'] & { assessorId: string; changedAt: string })[] = [];
  let clockMs = Date.now();

  function advanceClock() {
    clockMs += 1;
    return new Date(clockMs).toISOString();
  }

  function listRecords<Type extends RecordType>(type: Type) {
    const records = [...rows.values()].filter((row) => row.type === type).map((row) => row.record);
    return records as Extract<Row, { type: Type }>['record'][];
  }

  function removeColleagueAccess({ athleteId, colleagueId }: Share, changedAt: string) {
    if (colleagueId === null) return;
    removals.push({ type: 'athlete', id: athleteId, assessorId: colleagueId, changedAt });
  }

  function removeRecord(type: RecordType, id: string, ownerId: string, changedAt: string) {
    for (const [key, row] of rows) {
      const sessionId = 'sessionId' in row.record ? row.record.sessionId : null;
      if (![row.record.id, sessionId, getAthleteId(row)].includes(id)) continue;
      if (row.type === 'share') removeColleagueAccess(row.record, changedAt);
      rows.delete(key);
    }
    removals.push({ type, id, assessorId: ownerId, changedAt });
  }

  function resolveShare(share: ApiSchemas['ShareInput']): Pick<Share, 'status' | 'colleagueId'> {
    const colleague = accounts.findAccount(share.colleagueEmail)?.assessor;
    const colleagueId = colleague?.emailVerified ? colleague.id : null;
    if (share.status === 'revoked') return { status: 'revoked', colleagueId };
    return { status: colleagueId === null ? 'pending' : 'active', colleagueId };
  }

  function applyChange(owner: Assessor, change: Pick<PushedChange, 'type' | 'record'>): PushResult {
    const { type, record } = change;
    const changedAt = advanceClock();
    const result = { type, id: record.id, status: 'applied', conflict: null } as const;
    if (type === 'conflict') return { ...result, record: null };
    if ('deleted' in record && record.deleted) {
      removeRecord(type, record.id, owner.id, changedAt);
      return { ...result, record: null };
    }
    const serverFields = {
      ownerId: owner.id,
      changedAt,
      ...(type === 'athlete' && { ownerName: owner.displayName }),
      ...('colleagueEmail' in record && resolveShare(record)),
    };
    const row = { type, record: { ...record, ...serverFields } } as Row;
    rows.set(`${type}:${record.id}`, row);
    if (row.type === 'share' && row.record.status === 'revoked') {
      removeColleagueAccess(row.record, changedAt);
    }
    return { ...result, ...row };
  }

  /** Returns null when `assessorId` cannot read `row`. */
  function getVisibleChangedAt(row: Row, assessorId: string): string | null {
    if (row.record.ownerId === assessorId) return row.record.changedAt;
    const share = listRecords('share').find(
      ({ athleteId, colleagueId, status }) =>
        athleteId === getAthleteId(row) && colleagueId === assessorId && status === 'active',
    );
    if (!share || row.type === 'share') return null;
    return share.changedAt > row.record.changedAt ? share.changedAt : row.record.changedAt;
  }

  return {
    listRecords,
    applyChange,
    pushChanges(owner: Assessor, request: ApiSchemas['PushRequest']): ApiSchemas['PushResponse'] {
      const results = request.changes.map((change) => applyChange(owner, change));
      return { epoch, nextSince: null, results };
    },
    pullChanges(assessorId: string, since = ''): ApiSchemas['PullResponse'] {
      return {
        changes: [...rows.values()].filter(
          (row) => (getVisibleChangedAt(row, assessorId) ?? '') > since,
        ),
        removals: removals
          .filter((removal) => removal.assessorId === assessorId && removal.changedAt > since)
          .map(({ type, id }) => ({ type, id })),
        nextSince: new Date(clockMs).toISOString(),
        hasMore: false,
        epoch,
      };
    },
    createShare(owner: Assessor, request: ApiSchemas['CreateShareRequest']) {
      const createdAt = new Date().toISOString();
      const share = { ...request, id: randomUUID(), createdAt, updatedAt: createdAt };
      return applyChange(owner, { type: 'share', record: { ...share, status: 'pending' } }).record;
    },
    revokeShare(owner: Assessor, shareId: string) {
      const share = listRecords('share').find(({ id }) => id === shareId);
      if (!share) throw new RefusalError(404, 'not_found');
      applyChange(owner, { type: 'share', record: { ...share, status: 'revoked' } });
    },
    removeOwnedRecords(ownerId: string) {
      for (const athlete of listRecords('athlete')) {
        if (athlete.ownerId === ownerId)
          removeRecord('athlete', athlete.id, ownerId, advanceClock());
      }
    },
  };
}

function getAthleteId(row: Row): string {
  return row.type === 'athlete' ? row.record.id : row.record.athleteId;
}
