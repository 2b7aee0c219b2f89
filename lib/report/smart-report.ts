import type { TrendPoint } from '@/lib/charts/trend';
import { createFormatter, type Formatter } from '@/lib/format/formatter';
import { calculateIndicators, summarizeStepHeights } from '@/lib/metrics/indicators';
import { compareWithNormalRange, type RangeComparison } from '@/lib/metrics/normal-range';
import type { Session, Trial } from '@/lib/records';
import { METHOD_NOTE } from '@/lib/report/paragraphs';
import { compareSessions, composeRangeSentence, type ChangeRow } from '@/lib/report/progress';
import {
  buildArmSection,
  buildElasticitySection,
  buildStabilitySection,
  buildSymmetrySection,
  type BandedSection,
  type MeasuredSection,
  type UnavailableSection,
} from '@/lib/report/sections';
import { composeSummary } from '@/lib/report/summary';

/** Only sessions before the reported one, so that an old report reads the same later. */
export type ReportHistory = {
  /** Best CMJ per completed session, oldest first. */
  earlierCmjResults: readonly TrendPoint[];
  previousSmartSession: { startedAt: string; trials: readonly Trial[] } | null;
};

export type ReportSource = {
  session: Pick<Session, 'skippedGestures'>;
  trials: readonly Trial[];
  history: ReportHistory;
};

/** What the report screen and the PDF both render. */
export type SmartReport = {
  summary: string;
  /** Symmetry, elasticity and stability. */
  indicators: (BandedSection | UnavailableSection)[];
  armContribution: MeasuredSection | UnavailableSection;
  /** Null when the session has no counted CMJ. `range` is null without a baseline. */
  bestCmj: { heightCm: number; range: RangeComparison | null; sentence: string } | null;
  /** Null when there is no earlier Smart session with a measure in common. */
  sincePrevious: { startedAt: string; rows: ChangeRow[] } | null;
  methodNote: string;
};

const NO_HISTORY: ReportHistory = { earlierCmjResults: [], previousSmartSession: null };
const STORED_TEXT_FORMATTER = createFormatter({ locale: 'en', heightUnit: 'cm' });

export function hasReport(session: Pick<Session, 'protocol' | 'status'>): boolean {
  return session.protocol === 'smart' && session.status === 'completed';
}

export function buildSmartReport(source: ReportSource, formatter: Formatter): SmartReport {
  const { session, trials, history } = source;
  const heights = summarizeStepHeights(trials);
  const values = calculateIndicators(trials);
  const input = {
    trials,
    skippedGestures: session.skippedGestures,
    heights,
    indicators: values,
    formatter,
  };
  const indicators = [
    buildSymmetrySection(input),
    buildElasticitySection(input),
    buildStabilitySection(input),
  ];
  const bestCmj = heights.CMJ && buildBestCmj(heights.CMJ.best, history, formatter);
  const summaryInput = {
    bestCmjCm: bestCmj?.heightCm ?? null,
    rangeStatus: bestCmj?.range?.status ?? null,
    sections: indicators.filter((section) => section.isAvailable),
    weakerLeg: values.weakerLeg,
  };
  return {
    summary: composeSummary(summaryInput, formatter),
    indicators,
    armContribution: buildArmSection(input),
    bestCmj,
    sincePrevious: buildSincePrevious(source, formatter),
    methodNote: METHOD_NOTE,
  };
}

/**
 * The text of the stored Report record. It depends on this session alone and on no device setting,
 * so every device stores the same text for the same trials.
 */
export function composeStoredText(
  session: ReportSource['session'],
  trials: readonly Trial[],
): string {
  const report = buildSmartReport({ session, trials, history: NO_HISTORY }, STORED_TEXT_FORMATTER);
  const paragraphs = [...report.indicators, report.armContribution]
    .filter((section) => section.isAvailable)
    .map(({ name, valuePct, paragraph, provisionalNote }) =>
      [`${name} ${STORED_TEXT_FORMATTER.formatIndicator(valuePct)} %.`, paragraph, provisionalNote]
        .filter(Boolean)
        .join(' '),
    );
  return [report.summary, ...paragraphs, report.methodNote].join('\n\n');
}

function buildBestCmj(
  heightCm: number,
  history: ReportHistory,
  formatter: Formatter,
): SmartReport['bestCmj'] {
  const earlierHeightsCm = history.earlierCmjResults.map((result) => result.value);
  const range = compareWithNormalRange(heightCm, earlierHeightsCm);
  return { heightCm, range, sentence: composeRangeSentence(range, formatter) };
}

function buildSincePrevious(
  { trials, history }: ReportSource,
  formatter: Formatter,
): SmartReport['sincePrevious'] {
  const previous = history.previousSmartSession;
  if (!previous) return null;
  const rows = compareSessions(previous.trials, trials, formatter);
  return rows.length > 0 ? { startedAt: previous.startedAt, rows } : null;
}
