import { parseBirthDate } from '@/lib/csv/birth-dates';
import { foldText } from '@/lib/csv/cell-text';
import { foldWord } from '@/lib/csv/choices';
import { findUnit, parseBareNumber } from '@/lib/csv/measures';
import { FIELD_FORMATS, type ColumnFormat, type RosterField } from '@/lib/csv/roster-fields';
import { calculateMedian } from '@/lib/metrics/statistics';

/** Asked when the file allows two readings of a column. */
export type FormatQuestion = { text: string; options: [ColumnFormat, ColumnFormat] };

export type FormatDetection =
  | { format: ColumnFormat | null; question?: undefined }
  | { format: null; question: FormatQuestion };

type ColumnContent = { header: string; cells: string[]; hasImperialHeights: boolean };

// A column whose median is beyond these limits is more plausible in pounds or inches.
const MAX_TYPICAL_MASS_KG = 100;
const MIN_TYPICAL_HEIGHT_CM = 100;

/** A smaller number is a valid height in neither centimetres nor inches. */
const MIN_HEIGHT_IN = 20;

export function detectFormat(field: RosterField | null, content: ColumnContent): FormatDetection {
  if (field === 'massKg') return detectMassUnit(content);
  if (field === 'heightCm') return detectHeightUnit(content);
  if (field === 'birthDate') return detectDateOrder(content);
  if (field === 'sex') return detectSexLetters(content);
  return { format: null };
}

function detectMassUnit({ header, cells, hasImperialHeights }: ColumnContent): FormatDetection {
  const headerUnit = findHeaderUnit(header, 'massKg');
  if (headerUnit) return { format: headerUnit };
  const numbers = listBareNumbers(cells);
  const median = calculateMedian(numbers);
  const hasPoundCells = cells.some((cell) => /lb/i.test(cell));
  if (median === null) return { format: hasPoundCells ? 'lb' : 'kg' };
  if (median <= MAX_TYPICAL_MASS_KG && !hasPoundCells && !hasImperialHeights) {
    return { format: 'kg' };
  }
  return createQuestion(`Is a body mass of ${numbers[0]} in kilograms or pounds?`, ['kg', 'lb']);
}

function detectHeightUnit({ header, cells }: ColumnContent): FormatDetection {
  const headerUnit = findHeaderUnit(header, 'heightCm');
  if (headerUnit) return { format: headerUnit };
  const allNumbers = listBareNumbers(cells);
  const numbers = allNumbers.filter((value) => value >= MIN_HEIGHT_IN);
  const median = calculateMedian(numbers);
  if (median === null) return { format: allNumbers.length > 0 ? 'm' : 'cm' };
  if (median >= MIN_TYPICAL_HEIGHT_CM) return { format: 'cm' };
  return createQuestion(`Is a height of ${numbers[0]} in centimetres or inches?`, ['cm', 'in']);
}

function detectDateOrder({ header, cells }: ColumnContent): FormatDetection {
  const readings = cells.map((cell) => ({
    cell,
    dayFirst: parseBirthDate(cell, 'dayFirst'),
    monthFirst: parseBirthDate(cell, 'monthFirst'),
  }));
  const differing = readings.filter(({ dayFirst, monthFirst }) => dayFirst !== monthFirst);
  const headerOrder = findHeaderDateOrder(header);
  if (!differing[0]) {
    return { format: headerOrder ?? (cells.some(startsWithYear) ? 'yearFirst' : 'dayFirst') };
  }

  const fitsDayFirst = differing.every(({ dayFirst }) => dayFirst !== null);
  const fitsMonthFirst = differing.every(({ monthFirst }) => monthFirst !== null);
  const fitsHeader = differing.every(
    ({ cell }) => headerOrder && parseBirthDate(cell, headerOrder),
  );
  if (fitsHeader) return { format: headerOrder };
  if (!headerOrder && fitsDayFirst !== fitsMonthFirst) {
    return { format: fitsDayFirst ? 'dayFirst' : 'monthFirst' };
  }

  const example = differing.find(({ dayFirst, monthFirst }) => dayFirst && monthFirst);
  return createQuestion(
    `Does the day or the month come first in ${(example ?? differing[0]).cell}?`,
    ['dayFirst', 'monthFirst'],
  );
}

function detectSexLetters({ header, cells }: ColumnContent): FormatDetection {
  const words = new Set(cells.map(foldWord));
  const hasOtherMaleWord = ['h', 'v', 'hombre', 'varon'].some((word) => words.has(word));
  const hasOtherFemaleWord = ['f', 'female', 'femenino'].some((word) => words.has(word));
  if (hasOtherMaleWord !== hasOtherFemaleWord) {
    return { format: hasOtherMaleWord ? 'mIsFemale' : 'mIsMale' };
  }
  const mayBeSpanish = hasOtherMaleWord || /sexo|genero/.test(foldText(header));
  if (!words.has('m') || !mayBeSpanish) return { format: 'mIsMale' };
  return createQuestion('Does M stand for male or for mujer?', ['mIsMale', 'mIsFemale']);
}

function createQuestion(text: string, options: FormatQuestion['options']): FormatDetection {
  return { format: null, question: { text, options } };
}

/** The last unit, because "in" is a preposition in "Height in cm". */
function findHeaderUnit(header: string, field: RosterField): ColumnFormat | undefined {
  const words = foldText(header.replace(/([a-z])([A-Z])/g, '$1 $2')).match(/[a-z]+/g) ?? [];
  const units = words.flatMap((word) => findUnit(word) ?? []);
  return units.filter((unit) => FIELD_FORMATS[field]?.includes(unit)).at(-1);
}

function findHeaderDateOrder(header: string): ColumnFormat | null {
  const text = foldText(header);
  if (/(yy|aa)\W?mm\W?dd/.test(text)) return 'yearFirst';
  if (/\bdd?\W?mm?\W?[ya]/.test(text)) return 'dayFirst';
  return /\bmm?\W?dd?\W?[ya]/.test(text) ? 'monthFirst' : null;
}

function listBareNumbers(cells: string[]): number[] {
  return cells.flatMap((cell) => parseBareNumber(cell) || []);
}

function startsWithYear(cell: string): boolean {
  return /^\d{4}\D/.test(cell);
}
