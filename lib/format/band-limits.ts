import type { Formatter } from '@/lib/format/formatter';
import { BANDS, type Band, type BandedIndicator } from '@/lib/metrics/bands';

/** The smallest difference between two displayed percentages. */
const DISPLAY_STEP_PCT = 0.1;

/** "Attention <85", "Watch 85–89.9", "Good ≥90" */
export function formatBandLimits(
  indicator: BandedIndicator,
  band: Band,
  { formatIndicator }: Formatter,
): string {
  const [lowest, , highest] = BANDS[indicator];
  if (band === lowest) return `${band.label} <${formatIndicator(band.toPct)}`;
  if (band === highest) return `${band.label} ≥${formatIndicator(band.fromPct)}`;
  return `${band.label} ${formatIndicator(band.fromPct)}–${formatIndicator(band.toPct - DISPLAY_STEP_PCT)}`;
}
