import type { Formatter } from '@/lib/format/formatter';
import { formatMeasure, formatMeasureSummary } from '@/lib/format/measures';
import { splitIntoSets } from '@/lib/metrics/reactive';
import { getMeasureValue, summarizeMeasure, type Measure } from '@/lib/metrics/summary';
import { isCountedTrial, type TrialGroup } from '@/lib/metrics/trials';
import { renderSection, renderTable, type Column, type Row } from '@/lib/pdf/blocks';
import { html, type Html } from '@/lib/pdf/html';
import type { Trial } from '@/lib/records';
import { listTrialItems, type TrialListItem } from '@/lib/report/trial-list-items';

/** A longer table that moved to the next page whole would leave too large a gap. */
const MAX_UNBROKEN_TRIAL_COUNT = 10;

const ALL_SETS_ROW: Row = { kind: 'subheading', heading: 'All sets', values: [] };

/** Every trial of one gesture, with its statistics. */
export function renderTrialTable({ name, trials }: TrialGroup, formatter: Formatter): Html {
  const allColumns: (Column & { measure: Measure })[] = [
    { measure: 'heightCm', name: `Height, ${formatter.heightUnit}`, isEmphasized: true },
    { measure: 'flightMs', name: 'Flight, ms' },
    { measure: 'contactMs', name: 'Contact, ms' },
    { measure: 'energyJ', name: 'Energy, J' },
    { measure: 'q', name: 'Q index' },
    { measure: 'rsi', name: 'RSI' },
  ];
  const columns = allColumns.filter(({ measure }) =>
    trials.some((trial) => getMeasureValue(trial, measure) !== null),
  );
  const measures = columns.map((column) => column.measure);
  const rows = listTrialItems(trials).flatMap((item) => buildRows(item, measures, formatter));

  return renderSection(
    `Trials · ${name}`,
    renderTable({ className: 'compact', heading: 'Trial', columns, rows }),
    { canBreak: trials.length > MAX_UNBROKEN_TRIAL_COUNT },
  );
}

function buildRows(item: TrialListItem, measures: Measure[], formatter: Formatter): Row[] {
  switch (item.type) {
    case 'group':
      return [];
    case 'set':
      return [{ kind: 'subheading', heading: `Set ${item.number}`, values: [] }];
    case 'trial': {
      const { trial, number, isSuspect } = item;
      const heading = html`${number} <small>${describeTrial(trial, isSuspect)}</small>`;
      const values = measures.map((measure) =>
        formatMeasure(measure, getMeasureValue(trial, measure), formatter),
      );
      return [{ kind: isCountedTrial(trial) ? undefined : 'uncounted', heading, values }];
    }
    case 'statistics': {
      const summaries = measures.map((measure) =>
        formatMeasureSummary(measure, summarizeMeasure(item.trials, measure), formatter),
      );
      const hasSets = splitIntoSets(item.trials).length > 1;
      return [
        ...(hasSets ? [ALL_SETS_ROW] : []),
        { kind: 'statistic', heading: 'Mean', values: summaries.map(([mean]) => mean) },
        { kind: 'statistic', heading: 'Best', values: summaries.map(([, best]) => best) },
        { kind: 'statistic', heading: 'CV %', values: summaries.map(([, , cvPct]) => cvPct) },
      ];
    }
  }
}

function describeTrial(trial: Trial, isSuspect: boolean): string | null {
  if (trial.discarded) return trial.discardReason === 'rebound' ? 'Rebound' : 'Discarded';
  if (!isCountedTrial(trial)) return 'Invalid';
  return isSuspect ? 'Check this jump' : null;
}
