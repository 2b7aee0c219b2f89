import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { RosterFileError } from '@/lib/csv/roster-file-error';
import { MAX_ROSTER_BYTES, ROSTER_LIMIT_LABELS } from '@/lib/csv/roster-limits';

type Sheet = { name: string; grid: string[][] };

const XML_ENTRY_PATTERN = /\.(xml|rels)$/;
const MAX_UNCOMPRESSED_BYTES = 10 * MAX_ROSTER_BYTES;
const ISO_DATE_LENGTH = 'YYYY-MM-DD'.length;

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(removeCompression(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      grid: data.map((cells) => cells.map(formatCell)),
    }));
  } catch (error) {
    if (error instanceof RosterFileError) throw error;
    throw new RosterFileError(
      'This workbook can’t be opened. It may be damaged, protected by a password or in another format. Save it as .xlsx or CSV and try again.',
      { cause: error },
    );
  }
}

/** read-excel-file inflates an entry above 512 KB in a Worker, which Hermes does not have. */
function removeCompression(archive: Uint8Array): Uint8Array {
  let byteCount = 0;
  const entries = unzipSync(archive, {
    filter({ name, originalSize }) {
      if (!XML_ENTRY_PATTERN.test(name)) return false;
      byteCount += originalSize;
      if (byteCount <= MAX_UNCOMPRESSED_BYTES) return true;
      throw new RosterFileError(
        `This workbook holds too much data. Save only the roster, with at most ${ROSTER_LIMIT_LABELS.rows}.`,
      );
    },
  });
  return zipSync(entries, { level: 0 });
}

/** The library returns a date cell as midnight UTC. */
function formatCell(value: unknown): string {
  if (value instanceof Date) return value.toISOString().slice(0, ISO_DATE_LENGTH);
  return String(value ?? '');
}
