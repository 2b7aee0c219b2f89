import type { Formatter } from '@/lib/format/formatter';
import { formatMeasureSummary } from '@/lib/format/measures';
import { isReactiveGesture } from '@/lib/gestures';
import { summarizeSeries } from '@/lib/metrics/reactive';
import { summarizeMeasure } from '@/lib/metrics/summary';
import { groupTrials, isCountedTrial, type TrialGroup } from '@/lib/metrics/trials';
import { renderNotes, renderSection, renderTable } from '@/lib/pdf/blocks';
import { formatStatistics, listStatisticColumns } from '@/lib/pdf/height-statistics';
import { html, type Html } from '@/lib/pdf/html';
import { renderTrialTable } from '@/lib/pdf/trial-table';
import type { Trial } from '@/lib/records';
import { MANUAL_METHOD_NOTE } from '@/lib/report/paragraphs';
import {
  describeBestFiveRsi,
  describeHeightChange,
  listReactiveSeries,
  REACTIVE_MEASURES,
} from '@/lib/report/series-text';

export function renderManualBody(
  trials: readonly Trial[],
  notes: string | null,
  formatter: Formatter,
): Html {
  const groups = groupTrials(trials);

  return html`${renderSection('Results', renderResults(groups, formatter), { canBreak: true })}
    ${groups.map((group) => renderReactiveSections(group, formatter))} ${renderNotes(notes)}
    ${groups.map((group) => renderTrialTable(group, formatter))}
    <footer>
      * Best trial. CV: coefficient of variation. Q index: flight time over contact time. RSI:
      reactive strength index, height in metres over contact time in seconds. Trials that are struck
      through do not count. ${MANUAL_METHOD_NOTE}
    </footer>`;
}

function renderResults(groups: readonly TrialGroup[], formatter: Formatter): Html {
  return renderTable({
    className: 'wide-headings',
    heading: 'Gesture',
    columns: [{ name: 'Valid', unit: 'trials' }, ...listStatisticColumns(formatter)],
    rows: groups.map(({ name, trials }) => ({
      heading: name,
      values: [
        String(trials.filter(isCountedTrial).length),
        ...formatStatistics(trials, formatter),
      ],
    })),
  });
}

function renderReactiveSections(group: TrialGroup, formatter: Formatter): Html[] {
  if (!isReactiveGesture(group.gesture)) return [];
  const series = group.gesture === 'RJ' ? listReactiveSeries(group) : [group];
  return series.map(({ name, trials }) =>
    renderSection(
      `Reactive strength · ${name}`,
      html`<div class="columns">
        <div>${renderReactiveTable(trials, formatter)}</div>
        ${group.gesture === 'RJ' && renderSeriesMeasures(trials, formatter)}
      </div>`,
    ),
  );
}

function renderReactiveTable(trials: readonly Trial[], formatter: Formatter): Html {
  return renderTable({
    className: 'wide-headings',
    heading: 'Measure',
    columns: [
      { name: 'Mean', isEmphasized: true },
      { name: 'Best', isEmphasized: true },
      { name: 'CV %' },
    ],
    rows: REACTIVE_MEASURES.map(({ measure, name }) => ({
      heading: name,
      values: formatMeasureSummary(measure, summarizeMeasure(trials, measure), formatter),
    })),
  });
}

function renderSeriesMeasures(trials: readonly Trial[], formatter: Formatter): Html {
  const series = summarizeSeries(trials);
  const measures = [
    {
      name: 'Best-five RSI',
      value: formatter.formatRatio(series.bestFiveRsi.mean),
      description: describeBestFiveRsi(series),
    },
    {
      name: 'Height change, %',
      value: formatter.formatChange(series.heightChangePct),
      description: describeHeightChange(series),
    },
  ].map(
    ({ name, value, description }) =>
      html`<div class="series-measure">
        <div>
          <h3>${name}</h3>
          <p>${description}</p>
        </div>
        <b>${value}</b>
      </div>`,
  );
  return html`<div>${measures}</div>`;
}
