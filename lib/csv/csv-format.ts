import Papa from 'papaparse';

import type { DecimalSeparator } from '@/lib/format/decimal-separator';

export type CsvValue = string | number | boolean | null;

/** Without it, Excel decodes a CSV file in the system's legacy code page. */
export const BYTE_ORDER_MARK = '\uFEFF';

const LINE_END = '\r\n';

// Leading apostrophes are part of the pattern so that escaping is reversible.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Excel splits on semicolons in the locales that write a decimal comma. */
export function formatCsvRows(rows: CsvValue[][], decimalSeparator: DecimalSeparator): string {
  if (rows.length === 0) return '';
  const cells = rows.map((row) => row.map((value) => formatCsvValue(value, decimalSeparator)));
  const text = Papa.unparse(cells, {
    delimiter: decimalSeparator === ',' ? ';' : ',',
    newline: LINE_END,
  });
  return text + LINE_END;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

// Papa Parse's `escapeFormulae` would also escape a negative number that has a decimal comma.
function formatCsvValue(value: CsvValue, decimalSeparator: DecimalSeparator): string {
  if (value === null) return '';
  if (typeof value === 'boolean') return value ? 'TRUE' : 'FALSE';
  if (typeof value === 'number') return String(value).replace('.', decimalSeparator);
  return FORMULA_PATTERN.test(value) ? `'${value}` : value;
}
