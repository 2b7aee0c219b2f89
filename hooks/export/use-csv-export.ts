import { useEffect, useRef, useState } from 'react';

import { useDatabase } from '@/context/database-context';
import { useServices } from '@/context/services-context';
import { useAction } from '@/hooks/use-action';
import { createExportFileName, generateCsv, type ExportKind } from '@/lib/csv/export-csv';
import type { ExportScope } from '@/lib/database/exports';
import type { DecimalSeparator } from '@/lib/format/decimal-separator';

type CsvExportOptions = {
  scope: ExportScope;
  /** Part of the file name. */
  subject: string;
  decimalSeparator: DecimalSeparator;
};

type CsvExport = {
  exportFile(kind: ExportKind): void;
  /** Null unless a file is being written. */
  progress: { kind: ExportKind; fraction: number } | null;
};

/** Writes a file and opens the share sheet. Unmounting cancels the export. */
export function useCsvExport({ scope, subject, decimalSeparator }: CsvExportOptions): CsvExport {
  const database = useDatabase();
  const { files } = useServices();
  const [progress, setProgress] = useState<CsvExport['progress']>(null);
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  async function writeAndShareFile(kind: ExportKind) {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const onProgress = (fraction: number) => setProgress({ kind, fraction });
    onProgress(0);
    const chunks = generateCsv(database, { kind, scope, decimalSeparator, onProgress, signal });
    const file = await files
      .writeTextFile(createExportFileName(kind, subject), 'text/csv', chunks)
      .finally(() => setProgress(null));
    if (!signal.aborted) await files.shareFile(file);
  }

  const { run } = useAction(writeAndShareFile, {
    errorMessage: 'The file wasn’t exported. Check the free space on this device and try again.',
  });

  return { exportFile: run, progress };
}
