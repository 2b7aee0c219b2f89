import { useEffect } from 'react';

import { useAccount, useAccountConnection } from '@/context/auth-context';
import { useDatabase } from '@/context/database-context';
import { useServices } from '@/context/services-context';
import { useSyncEngine } from '@/context/sync-context';
import { useCreatePdf } from '@/hooks/report-export/use-create-pdf';
import { emailReport } from '@/lib/api/reports';
import { startEmailSender } from '@/lib/report-email/sender';

/** Sends the queued report e-mails for as long as it is mounted. It renders nothing. */
export function ReportEmailSender() {
  const { files } = useServices();
  const { emailVerified } = useAccount().assessor;
  const { client } = useAccountConnection();
  const database = useDatabase();
  const syncEngine = useSyncEngine();
  const createPdf = useCreatePdf();

  useEffect(() => {
    // The server refuses an unverified sender.
    if (!emailVerified) return undefined;
    return startEmailSender({
      database,
      syncEngine,
      sendEmail: async (email, signal) =>
        emailReport(client, files, {
          reportId: email.sessionId,
          recipient: email.recipient,
          idempotencyKey: email.id,
          pdf: await createPdf(email),
          signal,
        }),
    });
  }, [emailVerified, database, syncEngine, client, files, createPdf]);

  return null;
}
