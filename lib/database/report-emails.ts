import { and, desc, eq, getTableColumns, inArray, ne, notExists, sql, type SQL } from 'drizzle-orm';

import type { Reader, Transaction } from '@/lib/database/database';
import { inIds } from '@/lib/database/in-ids';
import { athletes, sessions } from '@/lib/database/schema/records';
import { reportEmails } from '@/lib/database/schema/report-emails';
import { uploadQueue } from '@/lib/database/schema/sync';
import { getSessionDetail } from '@/lib/database/sessions';
import { hasReport } from '@/lib/report/smart-report';

export type ReportEmail = typeof reportEmails.$inferSelect;

export type ListedEmail = ReportEmail & {
  athleteName: string;
  /** The server refuses the request until it has the session and its report. */
  hasPendingUpload: boolean;
};

type NewReportEmail = Pick<ReportEmail, 'sessionId' | 'recipient' | 'includesNotes'>;

const INSERTION_ORDER = sql`${reportEmails}.rowid`;

/** Replaces a request for the same report and recipient that has not been accepted yet. */
export async function enqueueReportEmail(
  transaction: Transaction,
  email: NewReportEmail,
): Promise<void> {
  const { db, assessorId, timestamp } = transaction;
  const detail = await getSessionDetail(transaction, email.sessionId);
  if (!detail || !hasReport(detail.session) || detail.session.ownerId !== assessorId) {
    throw new Error(`Session id=${email.sessionId} has no report that this assessor owns`);
  }

  // An earlier attempt can have reached the server, so the replacement keeps its idempotency key.
  const [unsentEmail] = await db
    .select()
    .from(reportEmails)
    .where(
      and(
        eq(reportEmails.sessionId, email.sessionId),
        eq(reportEmails.recipient, email.recipient),
        ne(reportEmails.status, 'accepted'),
      ),
    );
  if (unsentEmail) {
    const { includesNotes } = email;
    await updateReportEmail(transaction, unsentEmail.id, { includesNotes });
    await retryReportEmail(transaction, unsentEmail.id);
    return;
  }
  await db.insert(reportEmails).values({
    ...email,
    id: transaction.createId(),
    status: 'waiting',
    attemptCount: 0,
    createdAt: timestamp,
  });
}

export async function updateReportEmail(
  { db }: Transaction,
  emailId: string,
  changes: Partial<ReportEmail>,
): Promise<void> {
  await db.update(reportEmails).set(changes).where(eq(reportEmails.id, emailId));
}

/** Has no effect unless the request has failed. */
export async function retryReportEmail({ db }: Transaction, emailId: string): Promise<void> {
  await db
    .update(reportEmails)
    .set({ status: 'waiting', failureReason: null })
    .where(and(eq(reportEmails.id, emailId), eq(reportEmails.status, 'failed')));
}

/** Has no effect once the request is being sent. */
export async function cancelReportEmail({ db }: Transaction, emailId: string): Promise<void> {
  await db
    .delete(reportEmails)
    .where(and(eq(reportEmails.id, emailId), inArray(reportEmails.status, ['waiting', 'failed'])));
}

/** Marks the next request as being sent. The one with the fewest attempts is next. */
export async function claimNextEmail(transaction: Transaction): Promise<ReportEmail | null> {
  const [email] = (await listSendableEmails(transaction)).sort(
    (first, second) => first.attemptCount - second.attemptCount,
  );
  if (!email) return null;
  const changes = { status: 'sending' as const, attemptCount: email.attemptCount + 1 };
  await updateReportEmail(transaction, email.id, changes);
  return { ...email, ...changes };
}

/** Returns interrupted requests to the queue, and erases those whose session was erased. */
export async function recoverReportEmails({ db }: Transaction): Promise<void> {
  await db
    .update(reportEmails)
    .set({ status: 'waiting' })
    .where(eq(reportEmails.status, 'sending'));
  await db
    .delete(reportEmails)
    .where(notExists(db.select().from(sessions).where(eq(sessions.id, reportEmails.sessionId))));
}

export async function hasReportEmails({ db }: Reader): Promise<boolean> {
  return (await db.$count(reportEmails)) > 0;
}

/** Newest first. */
export function listSessionEmails(reader: Reader, sessionIds: string[]): Promise<ListedEmail[]> {
  return listEmails(reader, inIds(reportEmails.sessionId, sessionIds), desc(INSERTION_ORDER));
}

/** Oldest first, failed ones included. */
export function listUnsentEmails(reader: Reader): Promise<ListedEmail[]> {
  return listEmails(reader, ne(reportEmails.status, 'accepted'), INSERTION_ORDER);
}

export async function listSendableEmails(reader: Reader): Promise<ListedEmail[]> {
  const emails = await listEmails(reader, eq(reportEmails.status, 'waiting'), INSERTION_ORDER);
  return emails.filter((email) => !email.hasPendingUpload);
}

/** Omits the requests of deleted sessions and athletes, which are never sent. */
function listEmails({ db }: Reader, condition: SQL, order: SQL): Promise<ListedEmail[]> {
  const hasPendingUpload = sql`exists (
    select 1 from ${uploadQueue} where ${uploadQueue.recordId} = ${reportEmails.sessionId})`;
  return db
    .select({
      ...getTableColumns(reportEmails),
      athleteName: athletes.name,
      hasPendingUpload: hasPendingUpload.mapWith(Boolean),
    })
    .from(reportEmails)
    .innerJoin(sessions, and(eq(sessions.id, reportEmails.sessionId), eq(sessions.deleted, false)))
    .innerJoin(athletes, and(eq(athletes.id, sessions.athleteId), eq(athletes.deleted, false)))
    .where(condition)
    .orderBy(order);
}
