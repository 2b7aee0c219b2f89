import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The reports that this device e-mails. It is never synced. */
export const reportEmails = sqliteTable(
  'report_emails',
  {
    /** Also the idempotency key of every attempt. */
    id: text().primaryKey(),
    sessionId: text().notNull(),
    recipient: text().notNull(),
    includesNotes: integer({ mode: 'boolean' }).notNull(),
    status: text({ enum: ['waiting', 'sending', 'accepted', 'failed'] }).notNull(),
    failureReason: text({ enum: ['rendering', 'recipient', 'too_large', 'refused'] }),
    attemptCount: integer().notNull(),
    createdAt: text().notNull(),
    acceptedAt: text(),
  },
  (table) => [index('report_emails_session').on(table.sessionId)],
);
