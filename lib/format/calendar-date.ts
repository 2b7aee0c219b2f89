import { format, parseISO, setHours } from 'date-fns';

/** Local noon is on the same calendar date whatever a daylight saving change does. */
export function parseCalendarDate(calendarDate: string): Date {
  return setHours(parseISO(calendarDate), 12);
}

/** YYYY-MM-DD in the device's time zone. */
export function formatCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}
