import { useCallback } from 'react';

import { useAccount } from '@/context/auth-context';
import { useDatabase } from '@/context/database-context';
import { useServices } from '@/context/services-context';
import { useFormatter } from '@/hooks/use-formatter';
import { createSessionPdf, type PdfRequest } from '@/lib/pdf/create-pdf';
import type { LocalFile } from '@/lib/services';

/** Renders a session in the assessor's unit and number format. */
export function useCreatePdf(): (request: PdfRequest) => Promise<LocalFile> {
  const { files, pdfRenderer } = useServices();
  const { assessor } = useAccount();
  const database = useDatabase();
  const formatter = useFormatter();

  return useCallback(
    (request) => createSessionPdf({ database, files, pdfRenderer, assessor, formatter }, request),
    [database, files, pdfRenderer, assessor, formatter],
  );
}
