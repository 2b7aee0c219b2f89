import type { Formatter } from '@/lib/format/formatter';
import { formatMeasureSummary } from '@/lib/format/measures';
import { summarizeMeasure } from '@/lib/metrics/summary';
import type { Column } from '@/lib/pdf/blocks';
import type { Trial } from '@/lib/records';

// The last columns of the results table of both protocols.

export function listStatisticColumns({ heightUnit }: Formatter): Column[] {
  return [
    { name: 'Mean', unit: heightUnit, isEmphasized: true },
    { name: 'Best', unit: heightUnit, isEmphasized: true },
    { name: 'CV', unit: '%' },
    { name: 'Flight*', unit: 'ms' },
    { name: 'Energy*', unit: 'J' },
  ];
}

export function formatStatistics(trials: readonly Trial[], formatter: Formatter): string[] {
  return [
    ...formatMeasureSummary('heightCm', summarizeMeasure(trials, 'heightCm'), formatter),
    formatter.formatMs(summarizeMeasure(trials, 'flightMs')?.best ?? null),
    formatter.formatEnergy(summarizeMeasure(trials, 'energyJ')?.best ?? null),
  ];
}
