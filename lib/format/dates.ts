import {
  differenceInMonths,
  differenceInYears,
  format,
  isSameDay,
  isSameYear,
  parseISO,
} from 'date-fns';

// Each function takes an ISO 8601 time or calendar date. `parseISO` reads a calendar date in the
// device's time zone, so it never shifts by a day as it does with `new Date`.

const MAX_MONTHS_WITHOUT_YEAR = 6;

/** "8 Jan" in the year of `now` or the six months before it, else "3 May 2026". */
export function formatShortDate(isoDate: string, now = new Date()): string {
  const date = parseISO(isoDate);
  const isRecent = Math.abs(differenceInMonths(now, date)) < MAX_MONTHS_WITHOUT_YEAR;
  return isRecent || isSameYear(date, now) ? format(date, 'd MMM') : formatDate(isoDate);
}

/** "Today", else as `formatShortDate`. */
export function formatRelativeDate(isoDate: string, now = new Date()): string {
  return isSameDay(parseISO(isoDate), now) ? 'Today' : formatShortDate(isoDate, now);
}

/** "11 Jan 2027" */
export function formatDate(isoDate: string): string {
  return format(parseISO(isoDate), 'd MMM yyyy');
}

/** "9:20" */
export function formatTime(isoTime: string): string {
  return format(parseISO(isoTime), 'H:mm');
}

/** "11 Jan 2027, 9:20" */
export function formatDateTime(isoTime: string): string {
  return `${formatDate(isoTime)}, ${formatTime(isoTime)}`;
}

export function calculateAgeYears(birthDate: string, now = new Date()): number {
  return differenceInYears(now, parseISO(birthDate));
}
