import { useState } from 'react';

import { useServices } from '@/context/services-context';
import { useAction } from '@/hooks/use-action';
import { readRosterFile, readRosterText, type RosterTables } from '@/lib/csv/read-roster';
import { RosterFileError } from '@/lib/csv/roster-file-error';

// Android labels a CSV file with any of these types, depending on the app that saved it.
const ROSTER_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/octet-stream',
];

export type RosterSource = { name: string; tables: RosterTables };

export type RosterSourceLoader = {
  source: RosterSource | null;
  /** Why the last file or text was refused. */
  refusal: { sourceName: string; message: string } | null;
  isLoading: boolean;
  pickFile(): void;
  loadText(text: string): void;
  clear(): void;
};

export function useRosterSource(): RosterSourceLoader {
  const { files, haptics } = useServices();
  const [source, setSource] = useState<RosterSource | null>(null);
  const [refusal, setRefusal] = useState<RosterSourceLoader['refusal']>(null);

  function clear() {
    setSource(null);
    setRefusal(null);
  }

  async function loadSource(name: string, readTables: () => RosterTables | Promise<RosterTables>) {
    clear();
    try {
      setSource({ name, tables: await readTables() });
    } catch (error) {
      if (!(error instanceof RosterFileError)) throw error;
      haptics.play('error');
      setRefusal({ sourceName: name, message: error.message });
    }
  }

  const fileAction = useAction(
    async () => {
      const file = await files.pickFile(ROSTER_MIME_TYPES);
      if (file) await loadSource(file.name, () => readRosterFile(file));
    },
    { errorMessage: 'The file didn’t open. Save it as CSV or .xlsx on this device and try again.' },
  );
  const textAction = useAction(
    (text: string) => loadSource('Pasted cells', () => readRosterText(text)),
    { errorMessage: 'The cells couldn’t be read. Copy them again.' },
  );

  return {
    source,
    refusal,
    isLoading: fileAction.isRunning || textAction.isRunning,
    pickFile: fileAction.run,
    loadText: textAction.run,
    clear,
  };
}
