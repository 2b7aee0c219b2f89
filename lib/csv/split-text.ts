import Papa from 'papaparse';

import { findHeaderRow, HEADER_SEARCH_ROW_COUNT } from '@/lib/csv/headers';
import { RosterFileError } from '@/lib/csv/roster-file-error';

// Papa Parse recognizes a quote only directly after the delimiter, hence those with a space.
const DELIMITERS = ['\t', ';', ',', '|', '; ', ', '];

export function splitText(text: string): string[][] {
  // Papa Parse assumes one kind of line end for each file.
  const lines = text.replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse<string[]>(lines, { delimiter: chooseDelimiter(lines) });
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    throw new RosterFileError(
      `Row ${(quoteError.row ?? 0) + 1} has a stray quotation mark ("), so its cells can’t be told apart. Remove the mark and try again.`,
    );
  }
  return data;
}

/**
 * The delimiter that yields the best header, then the fewest rows that are wider than it. Papa
 * Parse's own guess counts cells, which title rows and decimal commas mislead.
 */
function chooseDelimiter(text: string): string | undefined {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    const headerRow = findHeaderRow(data);
    if (!headerRow) return [];
    const [headers = [], ...rows] = data.slice(headerRow.index);
    const wideRowCount = rows.filter((cells) => cells.length > headers.length).length;
    const score = headerRow.fieldCount * HEADER_SEARCH_ROW_COUNT - wideRowCount;
    return { delimiter, score, columnCount: headers.length };
  });
  candidates.sort((a, b) => b.score - a.score || b.columnCount - a.columnCount);
  // Cells that are pasted from a spreadsheet without their header are separated by tabs.
  return candidates[0]?.delimiter ?? (text.includes('\t') ? '\t' : undefined);
}
