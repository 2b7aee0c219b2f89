/** Enough for every measure, and few enough to drop the error of binary arithmetic. */
const SIGNIFICANT_DIGITS = 12;

/** Rounds half away from zero, so that 1.005 becomes 1.01 and −6.25 becomes −6.3. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  const scaled = Number((Math.abs(value) * factor).toPrecision(SIGNIFICANT_DIGITS));
  const magnitude = Math.round(scaled) / factor;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** A percentage as it is displayed. */
export function roundPct(valuePct: number): number {
  return roundToDecimals(valuePct, 1);
}
