export function calculateMean(values: readonly number[]): number | null {
  if (values.length === 0) return null;
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function calculateMedian(values: readonly number[]): number | null {
  const sorted = [...values].sort((first, second) => first - second);
  const middleIndex = (sorted.length - 1) / 2;
  return calculateMean(sorted.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}

/** Sample standard deviation (n − 1). Null for fewer than two values. */
export function calculateStandardDeviation(values: readonly number[]): number | null {
  const mean = calculateMean(values);
  if (mean === null || values.length < 2) return null;
  const sumOfSquares = values.reduce((sum, value) => sum + (value - mean) ** 2, 0);
  return Math.sqrt(sumOfSquares / (values.length - 1));
}

/** Coefficient of variation. Null for fewer than two values. */
export function calculateCvPct(values: readonly number[]): number | null {
  const mean = calculateMean(values);
  const standardDeviation = calculateStandardDeviation(values);
  if (mean === null || mean === 0 || standardDeviation === null) return null;
  return (standardDeviation / mean) * 100;
}

export function calculateChangePct(value: number, reference: number): number {
  return ((value - reference) / reference) * 100;
}
