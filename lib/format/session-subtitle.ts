import { joinDetails } from '@/lib/format/text';

const MAX_LEADING_NAME_LENGTH = 24;

/** "Nora Vidal · 11 Jan 2027". A long name comes last, so that truncation never hides the date. */
export function formatSessionSubtitle(
  athleteName: string,
  dateText: string,
  isOwner: boolean,
): string {
  const parts =
    athleteName.length > MAX_LEADING_NAME_LENGTH
      ? [dateText, athleteName]
      : [athleteName, dateText];
  return `${isOwner ? '' : 'Shared · read-only\n'}${joinDetails(parts)}`;
}
