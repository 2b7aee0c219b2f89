import { roundToDecimals } from '@/lib/metrics/rounding';
import type { HeightUnit } from '@/lib/settings';

export const MISSING_VALUE = '–';

const MINUS_SIGN = '−';
const MM_PER_CM = 10;

// Constructing an Intl.NumberFormat is slow on Hermes, and every row of a list has a formatter.
const numberFormats = new Map<string, Intl.NumberFormat>();

type FormatValue = (value: number | null) => string;

/** Formats numbers for display. Results have no unit unless the name says so; null is "–". */
export type Formatter = {
  heightUnit: HeightUnit;
  /** A jump height given in cm: "30.7", or "307" in mm. */
  formatHeight: FormatValue;
  /** "30.7 cm" */
  formatHeightWithUnit: FormatValue;
  /** A difference in cm: "+1.2". */
  formatHeightChange: FormatValue;
  formatMs: FormatValue;
  formatEnergy: FormatValue;
  /** Q index or RSI: "1.60". */
  formatRatio: FormatValue;
  /** "4.0" */
  formatPercent: FormatValue;
  /** A percentage without a trailing zero: "80", "13.3". */
  formatIndicator: FormatValue;
  /** "+15.7", "+20" */
  formatSignedIndicator: FormatValue;
  /** A signed percentage: "+6.5", "−8.5", "0.0". */
  formatChange: FormatValue;
  /** Body mass or body height: "68", "72.5". */
  formatBodyMeasure: FormatValue;
  formatNumber(value: number | null, decimalCount: number): string;
};

export type FormatterOptions = { locale: string; heightUnit: HeightUnit };

export function createFormatter({ locale, heightUnit }: FormatterOptions): Formatter {
  function formatNumber(value: number | null, decimalCount: number): string {
    if (value === null) return MISSING_VALUE;
    const rounded = roundToDecimals(value, decimalCount);
    const digits = getNumberFormat(locale, decimalCount).format(Math.abs(rounded));
    return rounded < 0 ? `${MINUS_SIGN}${digits}` : digits;
  }

  function formatSigned(value: number | null, decimalCount: number): string {
    const isPositive = value !== null && roundToDecimals(value, decimalCount) > 0;
    return `${isPositive ? '+' : ''}${formatNumber(value, decimalCount)}`;
  }

  const heightDecimalCount = heightUnit === 'cm' ? 1 : 0;

  function convertHeight(heightCm: number | null): number | null {
    return heightCm !== null && heightUnit === 'mm' ? heightCm * MM_PER_CM : heightCm;
  }

  function formatHeight(heightCm: number | null): string {
    return formatNumber(convertHeight(heightCm), heightDecimalCount);
  }

  return {
    heightUnit,
    formatHeight,
    formatHeightWithUnit: (heightCm) =>
      heightCm === null ? MISSING_VALUE : `${formatHeight(heightCm)} ${heightUnit}`,
    formatHeightChange: (changeCm) => formatSigned(convertHeight(changeCm), heightDecimalCount),
    formatMs: (durationMs) => formatNumber(durationMs, 0),
    formatEnergy: (energyJ) => formatNumber(energyJ, 1),
    formatRatio: (ratio) => formatNumber(ratio, 2),
    formatPercent: (valuePct) => formatNumber(valuePct, 1),
    formatIndicator: (valuePct) => formatNumber(valuePct, countShortDecimals(valuePct)),
    formatSignedIndicator: (valuePct) => formatSigned(valuePct, countShortDecimals(valuePct)),
    formatChange: (changePct) => formatSigned(changePct, 1),
    formatBodyMeasure: (value) => formatNumber(value, countShortDecimals(value)),
    formatNumber,
  };
}

function getNumberFormat(locale: string, decimalCount: number): Intl.NumberFormat {
  const key = `${locale}/${decimalCount}`;
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat(locale, {
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
      useGrouping: false,
    });
  numberFormats.set(key, numberFormat);
  return numberFormat;
}

/** One decimal, or none when it would be zero. */
function countShortDecimals(value: number | null): number {
  return value !== null && Number.isInteger(roundToDecimals(value, 1)) ? 0 : 1;
}
