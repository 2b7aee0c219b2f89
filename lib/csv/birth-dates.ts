import { addDays, isExists, isFuture } from 'date-fns';

import { foldText, indexSynonyms } from '@/lib/csv/cell-text';
import type { ColumnFormat } from '@/lib/csv/roster-fields';
import { formatCalendarDate } from '@/lib/format/calendar-date';

const MONTHS_BY_NAME = indexSynonyms({
  '1': 'jan january ene enero',
  '2': 'feb february febrero',
  '3': 'mar march marzo',
  '4': 'apr april abr abril',
  '5': 'may mayo',
  '6': 'jun june junio',
  '7': 'jul july julio',
  '8': 'aug august ago agosto',
  '9': 'sep sept september set septiembre setiembre',
  '10': 'oct october octubre',
  '11': 'nov november noviembre',
  '12': 'dec december dic diciembre',
});

const TIME_PATTERN = /[t ]\d{1,2}:\d\d.*$/;
const COMPACT_ISO_PATTERN = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const FILLER_PATTERN = /^(st|nd|rd|th|of|del?|o|(mon|tues|wednes|thurs|fri|satur|sun)day)$/;
const SERIAL_NUMBER_PATTERN = /^\d{5}([.,]0+)?$/;
const SERIAL_NUMBER_EPOCH = new Date(1899, 11, 30);

/**
 * Returns YYYY-MM-DD, or null when `text` is not a date. `order` applies only to a date that has
 * neither a month name nor a leading four-digit year.
 */
export function parseBirthDate(text: string, order: ColumnFormat): string | null {
  const dateText = foldText(text).replace(TIME_PATTERN, '');
  if (SERIAL_NUMBER_PATTERN.test(dateText)) {
    return formatCalendarDate(addDays(SERIAL_NUMBER_EPOCH, parseInt(dateText, 10)));
  }

  const tokens = dateText.replace(COMPACT_ISO_PATTERN, '$1-$2-$3').match(/\d+|[a-z]+/g) ?? [];
  const parts = tokens.filter((token) => !FILLER_PATTERN.test(token));
  const [first, second, third] = parts;
  if (!first || !second || !third || parts.length > 3) return null;

  if (/^\d{4}$/.test(first)) return buildDate(first, second, third);
  if (MONTHS_BY_NAME.has(first)) return buildDate(third, first, second);
  if (MONTHS_BY_NAME.has(second)) return buildDate(third, second, first);
  if (order === 'yearFirst') return buildDate(first, second, third);
  return order === 'monthFirst' ? buildDate(third, first, second) : buildDate(third, second, first);
}

function buildDate(yearText: string, monthText: string, dayText: string): string | null {
  if (!/^(\d\d){1,2}$/.test(yearText) || dayText.length > 2) return null;
  const monthIndex = Number(MONTHS_BY_NAME.get(monthText) ?? monthText) - 1;
  const day = Number(dayText);
  let year = Number(yearText);
  if (yearText.length === 2) year += isFuture(new Date(2000 + year, monthIndex, day)) ? 1900 : 2000;
  return isExists(year, monthIndex, day)
    ? formatCalendarDate(new Date(year, monthIndex, day))
    : null;
}
