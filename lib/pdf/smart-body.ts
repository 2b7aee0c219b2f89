import { parseISO } from 'date-fns';

import type { ReportDetail } from '@/lib/database/report-detail';
import { formatDate } from '@/lib/format/dates';
import type { Formatter } from '@/lib/format/formatter';
import { attachUnits } from '@/lib/format/text';
import { GESTURE_NAMES, SMART_GESTURES, TRIALS_PER_STEP } from '@/lib/gestures';
import { NORMAL_RANGE_NOTE } from '@/lib/metrics/normal-range';
import { roundPct } from '@/lib/metrics/rounding';
import { isCountedTrial } from '@/lib/metrics/trials';
import { renderNotes, renderSection, renderTable } from '@/lib/pdf/blocks';
import { formatStatistics, listStatisticColumns } from '@/lib/pdf/height-statistics';
import { html, type Html, type HtmlValue } from '@/lib/pdf/html';
import { renderHeightBars, renderIndicator, renderProvisionalNote } from '@/lib/pdf/indicators';
import { renderTrendChart } from '@/lib/pdf/trend-chart';
import type { Trial } from '@/lib/records';
import { buildSmartReport, type SmartReport } from '@/lib/report/smart-report';

export function renderSmartBody(
  detail: ReportDetail,
  notes: string | null,
  formatter: Formatter,
): Html {
  const report = buildSmartReport(detail, formatter);
  const indicators = report.indicators.map((section) => renderIndicator(section, formatter));

  return html`<p class="summary"><b>Summary.</b> ${attachUnits(report.summary)}</p>
    ${renderSection('Indicators', indicators)}
    <div class="columns unbroken">
      ${renderSection('Left and right leg', renderLegs(report, formatter))}
      ${renderSection(report.armContribution.name, renderArms(report, formatter))}
    </div>
    ${renderSection('Results', renderResults(detail.trials, formatter))}
    ${renderProgress(detail, report, formatter)} ${renderNotes(notes)}
    <footer>
      * Best trial. SJ: squat jump. CMJ: countermovement jump. CV: coefficient of variation.
      ${report.bestCmj?.range && NORMAL_RANGE_NOTE} ${report.methodNote}
    </footer>`;
}

function renderLegs({ indicators: [symmetry] }: SmartReport, formatter: Formatter): Html {
  if (!symmetry?.isAvailable) return html`<p class="caption">${symmetry?.reason}</p>`;
  return html`${renderHeightBars(symmetry.bars, formatter)}
    <p>Mean height of the one-leg jumps.</p>`;
}

function renderArms({ armContribution: arms }: SmartReport, formatter: Formatter): Html {
  if (!arms.isAvailable) return html`<p class="caption">${arms.reason}</p>`;
  const caption =
    roundPct(arms.valuePct) > 0
      ? `Best heights. The arm swing adds ${formatter.formatIndicator(arms.valuePct)} %.`
      : arms.paragraph;
  return html`${renderHeightBars(arms.bars, formatter)}
    <p>${attachUnits(caption)} ${renderProvisionalNote(arms)}</p>`;
}

function renderResults(trials: readonly Trial[], formatter: Formatter): Html {
  const steps = SMART_GESTURES.map((gesture) => ({
    name: GESTURE_NAMES[gesture],
    trials: trials.filter((trial) => trial.gesture === gesture && isCountedTrial(trial)),
  }));
  const trialCount = Math.max(TRIALS_PER_STEP, ...steps.map((step) => step.trials.length));
  const indexes = Array.from({ length: trialCount }, (_, index) => index);

  return renderTable({
    heading: 'Gesture',
    columns: [
      ...indexes.map((index) => ({ name: `Trial ${index + 1}`, unit: formatter.heightUnit })),
      ...listStatisticColumns(formatter),
    ],
    rows: steps.map((step) => ({
      heading: step.name,
      values: [
        ...indexes.map((index) => formatter.formatHeight(step.trials[index]?.heightCm ?? null)),
        ...formatStatistics(step.trials, formatter),
      ],
    })),
  });
}

function renderProgress(
  { session, history }: ReportDetail,
  report: SmartReport,
  formatter: Formatter,
): HtmlValue {
  const { bestCmj, sincePrevious } = report;
  if (!bestCmj && !sincePrevious) return null;
  const trend = html`${bestCmj && html`<p class="caption">${attachUnits(bestCmj.sentence)}</p>`}
  ${sincePrevious && renderChanges(sincePrevious)}`;
  if (!bestCmj || history.earlierCmjResults.length === 0) return renderSection('Trend', trend);

  const points = [
    ...history.earlierCmjResults,
    { sessionId: session.id, startedAt: session.startedAt, value: bestCmj.heightCm },
  ];
  const chart = renderTrendChart(
    { points, range: bestCmj.range, now: parseISO(session.startedAt) },
    formatter,
  );
  return html`<div class="columns unbroken">
    ${renderSection(`CMJ height over time, ${formatter.heightUnit}`, chart)}
    ${renderSection('Trend', trend)}
  </div>`;
}

function renderChanges({ startedAt, rows }: NonNullable<SmartReport['sincePrevious']>): Html {
  return renderTable({
    className: 'compact wide-headings',
    heading: `Since ${formatDate(startedAt)}`,
    columns: [{ name: 'Before' }, { name: 'Now' }, { name: 'Change', isEmphasized: true }],
    rows: rows.map(({ name, unit, previous, current, change }) => ({
      heading: `${name}, ${unit}`,
      values: [previous, current, change],
    })),
  });
}
