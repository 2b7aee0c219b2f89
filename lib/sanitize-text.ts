const NUL = '\u0000';

/** With the `u` flag a surrogate pair is one code point, so only lone surrogates match. */
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

/** Removes the characters that PostgreSQL cannot store. */
export function sanitizeText(text: string): string {
  return text.replace(LONE_SURROGATE_PATTERN, '').replaceAll(NUL, '');
}
