import { normalizeSearchText } from '@/lib/search-text';

const PLACEHOLDER_PATTERN = /^([-–—?.]*|n\/?[ad]|null|none|unknown|tb[cd]|desconocido)$/;

/** Folds case, accents, spacing and full-width characters. */
export function foldText(text: string): string {
  return normalizeSearchText(text.normalize('NFKC'));
}

/** True for an empty cell and for a marker of an unknown value, such as "n/a". */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER_PATTERN.test(foldText(text));
}

/** Maps every word of `synonyms`, which are separated by spaces, to its key. */
export function indexSynonyms<Key extends string>(synonyms: Record<Key, string>): Map<string, Key> {
  const keys = Object.keys(synonyms) as Key[];
  return new Map(keys.flatMap((key) => synonyms[key].split(' ').map((word) => [word, key])));
}
