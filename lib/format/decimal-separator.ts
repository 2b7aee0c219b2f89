export type DecimalSeparator = '.' | ',';

export function getDecimalSeparator(locale: string): DecimalSeparator {
  return (0.5).toLocaleString(locale).includes(',') ? ',' : '.';
}
