/** "1 session", "18 sessions" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "SJ", "SJ and CMJ", "SJ, CMJ and Abalakov" */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** "Volleyball · Today". Omits the parts that are empty, null or false. */
export function joinDetails(parts: readonly (string | 0 | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins each number to its unit with a no-break space, for text that wraps. */
export function attachUnits(text: string): string {
  return text.replace(/(\d) (%|cm|mm|ms|kg)/g, '$1\u00A0$2');
}
