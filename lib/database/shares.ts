import { and, eq, isNotNull, ne, or } from 'drizzle-orm';

import type { Reader, Transaction } from '@/lib/database/database';
import { insertRecord, updateRecord } from '@/lib/database/record-writes';
import { shares } from '@/lib/database/schema/records';
import { uploadQueue } from '@/lib/database/schema/sync';
import type { Share } from '@/lib/records';

/** `queued` and `revoking` have not reached the server, so they have no effect yet. */
export type ShareState = 'queued' | 'rejected' | 'pending' | 'active' | 'revoking';

export type ListedShare = Pick<Share, 'id' | 'colleagueEmail'> & { state: ShareState };

/** Lists the live shares, and the revoked ones whose colleague can still have access. */
export async function listShares({ db }: Reader, athleteId: string): Promise<ListedShare[]> {
  const rows = await db
    .select({ share: shares, entry: uploadQueue })
    .from(shares)
    .leftJoin(
      uploadQueue,
      and(eq(uploadQueue.recordId, shares.id), eq(uploadQueue.recordType, 'share')),
    )
    .where(
      and(
        eq(shares.athleteId, athleteId),
        or(ne(shares.status, 'revoked'), isNotNull(uploadQueue.position)),
      ),
    )
    .orderBy(shares.createdAt);
  return rows.map(({ share, entry }) => ({
    id: share.id,
    colleagueEmail: share.colleagueEmail,
    state: getShareState(share, entry),
  }));
}

export function createShare(
  transaction: Transaction,
  athleteId: string,
  colleagueEmail: string,
): Promise<Share> {
  return insertRecord(transaction, 'share', {
    id: transaction.createId(),
    athleteId,
    colleagueEmail,
    colleagueId: null,
    status: 'pending',
    createdAt: transaction.timestamp,
  });
}

export function revokeShare(transaction: Transaction, shareId: string): Promise<void> {
  return updateRecord(transaction, 'share', shareId, { status: 'revoked' });
}

function getShareState(share: Share, entry: typeof uploadQueue.$inferSelect | null): ShareState {
  if (share.status === 'revoked') return 'revoking';
  if (entry === null) return share.status;
  return entry.rejectionReason === null ? 'queued' : 'rejected';
}
