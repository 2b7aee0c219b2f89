import { parseISO } from 'date-fns';

import { formatCalendarDate } from '@/lib/format/calendar-date';
import { sanitizeFileName } from '@/lib/format/file-name';

/** "Nora Vidal 2027-01-11.pdf" */
export function formatPdfFileName(athleteName: string, startedAt: string): string {
  const name = sanitizeFileName(athleteName) || 'Athlete';
  return `${name} ${formatCalendarDate(parseISO(startedAt))}.pdf`;
}
