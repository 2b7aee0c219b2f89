import { foldText, indexSynonyms } from '@/lib/csv/cell-text';
import type { ColumnFormat } from '@/lib/csv/roster-fields';
import { roundToDecimals } from '@/lib/metrics/rounding';

type Unit = 'kg' | 'lb' | 'st' | 'cm' | 'm' | 'in';
type UnitFactors = Partial<Record<ColumnFormat, number>>;

const UNITS_BY_WORD = indexSynonyms<Unit>({
  kg: 'kg kgs kilo kilos kilogram kilograms kilogramos',
  lb: 'lb lbs pound pounds libras',
  st: 'st stone stones',
  cm: 'cm cms centimetres centimeters centimetros',
  m: 'm mts metres meters metros',
  in: 'in inch inches pulgadas "',
});

const KG_PER_LB = 0.45359237;
const LB_PER_STONE = 14;
const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

const KG_PER_UNIT: UnitFactors = { kg: 1, lb: KG_PER_LB, st: KG_PER_LB * LB_PER_STONE };
const CM_PER_UNIT: UnitFactors = { cm: 1, m: 100, in: CM_PER_INCH };

/** A smaller height is invalid in centimetres and in inches, so it is read as metres. */
const MAX_HEIGHT_M = 3;

const QUANTITY_PATTERN = /^(\d+(?:[.,]\d*)?(?:e[+-]?\d+)?) ?([a-z]*|")\.?$/;
const STONES_AND_POUNDS_PATTERN = /^(\d+) ?(?:st|stones?) ?(\d+(?:\.\d+)?) ?(?:lbs?)?$/;
const FEET_AND_INCHES_PATTERN =
  /^([3-8]) ?(?:'|ft\.?|feet|-)[ -]?(\d+(?:\.\d+)?)? ?(?:"|''|in\.?)?$/;
const METRES_AND_CM_PATTERN = /^([12]) ?[m'] ?(\d\d)$/;

export function findUnit(word: string): Unit | null {
  return UNITS_BY_WORD.get(word) ?? null;
}

/** The number in a cell that names no unit; null for any other cell. */
export function parseBareNumber(text: string): number | null {
  const quantity = parseQuantity(foldMeasure(text));
  return quantity?.unitWord === '' ? quantity.value : null;
}

export function isFeetAndInches(text: string): boolean {
  return FEET_AND_INCHES_PATTERN.test(foldMeasure(text));
}

/** A unit in the cell overrides `columnUnit`. NaN when `text` is not a mass. */
export function parseMassKg(text: string, columnUnit: ColumnFormat | null): number {
  const foldedText = foldMeasure(text);
  const [, stones, pounds] = STONES_AND_POUNDS_PATTERN.exec(foldedText) ?? [];
  if (stones) return convertValue(Number(stones) * LB_PER_STONE + Number(pounds), KG_PER_LB);
  return convertQuantity(foldedText, columnUnit, KG_PER_UNIT);
}

/** A unit in the cell overrides `columnUnit`. NaN when `text` is not a height. */
export function parseHeightCm(text: string, columnUnit: ColumnFormat | null): number {
  const foldedText = foldMeasure(text);
  const [, feet, inches = '0'] = FEET_AND_INCHES_PATTERN.exec(foldedText) ?? [];
  if (feet && Number(inches) < INCHES_PER_FOOT) {
    return convertValue(Number(feet) * INCHES_PER_FOOT + Number(inches), CM_PER_INCH);
  }
  const isInMetres = (parseBareNumber(text) ?? Infinity) < MAX_HEIGHT_M;
  return convertQuantity(
    foldedText.replace(METRES_AND_CM_PATTERN, '$1.$2 m'),
    isInMetres ? 'm' : columnUnit,
    CM_PER_UNIT,
  );
}

function foldMeasure(text: string): string {
  return foldText(text.replace(/[′´‘]/g, "'").replace(/[″“”]/g, '"'));
}

// No valid mass or height reaches 1,000, so a point or a comma is always a decimal mark.
function parseQuantity(text: string): { value: number; unitWord: string } | null {
  const [, digits, unitWord = ''] = QUANTITY_PATTERN.exec(text) ?? [];
  return digits ? { value: Number(digits.replace(',', '.')), unitWord } : null;
}

function convertQuantity(
  text: string,
  columnUnit: ColumnFormat | null,
  factors: UnitFactors,
): number {
  const quantity = parseQuantity(text);
  if (!quantity) return NaN;
  const unit = quantity.unitWord === '' ? columnUnit : findUnit(quantity.unitWord);
  return convertValue(quantity.value, (unit && factors[unit]) ?? NaN);
}

/** A converted value is rounded, because its further digits were never measured. */
function convertValue(value: number, factor: number): number {
  return factor === 1 ? value : roundToDecimals(value * factor, 1);
}
