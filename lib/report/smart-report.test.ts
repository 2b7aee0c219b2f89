import { buildTrial } from '@/dev/testing/builders';
import {
  buildSmartTrials,
  FULL_SESSION_HEIGHTS,
  type HeightsByStep,
} from '@/dev/testing/smart-trials';
import { createFormatter } from '@/lib/format/formatter';
import type { Trial } from '@/lib/records';
import { buildSmartReport, composeStoredText, type ReportHistory } from '@/lib/report/smart-report';

const SESSION = { skippedGestures: [] };
const EARLIER_DATE = '2026-12-28T09:00:00.000Z';
const NO_HISTORY: ReportHistory = { earlierCmjResults: [], previousSmartSession: null };
const formatter = createFormatter({ locale: 'en-GB', heightUnit: 'cm' });

function buildReport(trials: Trial[], history: Partial<ReportHistory> = {}) {
  return buildSmartReport(
    { session: SESSION, trials, history: { ...NO_HISTORY, ...history } },
    formatter,
  );
}

function findSection(name: string, heights: HeightsByStep) {
  const report = buildReport(buildSmartTrials(heights));
  return [...report.indicators, report.armContribution].find((section) => section.name === name);
}

function buildResults(heightsCm: number[]) {
  return heightsCm.map((value, index) => ({
    sessionId: String(index),
    startedAt: EARLIER_DATE,
    value,
  }));
}

describe('paragraphs', () => {
  it.each<[string, HeightsByStep, string]>([
    [
      'Symmetry',
      { CMJ_L: [20], CMJ_R: [19] },
      '20.0 cm on the left leg and 19.0 cm on the right. The legs were within 10 %',
    ],
    [
      'Symmetry',
      { CMJ_L: [17.5], CMJ_R: [20] },
      'The left leg was weaker in this test, by 12.5 %.',
    ],
    ['Symmetry', { CMJ_L: [15], CMJ_R: [12] }, 'Confirm it with a retest; if it repeats'],
    [
      'Elasticity',
      { SJ: [30], CMJ: [34] },
      'The best CMJ (34.0 cm) was 13.3 % above the best SJ (30.0 cm).',
    ],
    ['Elasticity', { SJ: [30], CMJ: [37] }, 'check the SJ technique'],
    ['Elasticity', { SJ: [30], CMJ: [32] }, 'a modest gain'],
    ['Elasticity', { SJ: [30], CMJ: [31] }, 'added little height'],
    ['Elasticity', { SJ: [30], CMJ: [30] }, 'matched the best SJ'],
    ['Elasticity', { SJ: [30], CMJ: [27] }, 'was 10 % below the best SJ'],
    [
      'Stability',
      { CMJ: [39, 40, 41] },
      'varied by 2.5 % between trials on average, so they were repeatable',
    ],
    ['Stability', { SJ: [27, 30, 33], CMJ: [38, 40, 42] }, 'most in SJ (10 %). Ordinary variation'],
    ['Stability', { CMJ: [34, 40, 46] }, 'the other indicators are provisional'],
    [
      'Arm contribution',
      { CMJ: [34], ABK: [40] },
      '40.0 cm with arm swing (Abalakov) and 34.0 cm without',
    ],
    ['Arm contribution', { CMJ: [34], ABK: [33] }, 'check that the hands stayed on the hips'],
  ])('%s of %j says "%s"', (name, heights, expected) => {
    expect(findSection(name, heights)).toMatchObject({
      paragraph: expect.stringContaining(expected),
    });
  });
});

describe('provisional notes', () => {
  it('adds none to three unmarked trials per step', () => {
    expect(findSection('Elasticity', FULL_SESSION_HEIGHTS)).toMatchObject({
      provisionalNote: null,
    });
  });

  it('names the step that has fewer than three trials', () => {
    expect(findSection('Elasticity', { SJ: [30, 30], CMJ: [34, 34, 34] })).toMatchObject({
      provisionalNote: 'Provisional: fewer than three trials in SJ.',
    });
  });

  it('names the step that has a marked jump', () => {
    expect(findSection('Elasticity', { SJ: [30, 30, 30], CMJ: [34, 34, 60] })).toMatchObject({
      provisionalNote: 'Provisional: a jump to check in CMJ.',
    });
  });
});

describe('unavailable indicators', () => {
  it('names the skipped step', () => {
    expect(findSection('Symmetry', { CMJ_L: [15] })).toEqual({
      isAvailable: false,
      name: 'Symmetry',
      reason: 'Step skipped: CMJ, right leg.',
    });
  });

  it('does not call a step skipped when its trials were discarded', () => {
    const trials = [
      buildTrial({ gesture: 'CMJ' }),
      buildTrial({ gesture: 'ABK', discarded: true }),
    ];

    expect(buildReport(trials).armContribution).toMatchObject({
      reason: 'No counted trial: Abalakov jump.',
    });
  });
});

describe('summary', () => {
  it('states the best CMJ, its range status and each band', () => {
    const history = { earlierCmjResults: buildResults([32, 32, 32, 32]) };

    expect(buildReport(buildSmartTrials(FULL_SESSION_HEIGHTS), history).summary).toBe(
      'Best countermovement jump 34.4 cm, above the athlete’s normal range. Elasticity and ' +
        'stability are good. Symmetry is in the watch band, with the right leg weaker.',
    );
  });

  it('says so when there is nothing to summarize', () => {
    expect(buildReport([]).summary).toBe(
      'This session has too few counted trials for an indicator.',
    );
  });
});

describe('progress', () => {
  it('compares the best CMJ with the normal range', () => {
    const history = { earlierCmjResults: buildResults([40, 40, 40, 40]) };

    expect(buildReport(buildSmartTrials({ CMJ: [37] }), history).bestCmj?.sentence).toBe(
      'The best CMJ is 7.5 % under baseline and below the athlete’s normal range of 38.0–42.0 cm.',
    );
  });

  it('lists the change of each measure that both sessions have', () => {
    const trials = buildSmartTrials({ SJ: [30], CMJ: [33] });
    const history = { previousSmartSession: { startedAt: EARLIER_DATE, trials } };

    const report = buildReport(buildSmartTrials(FULL_SESSION_HEIGHTS), history);

    expect(report.sincePrevious?.rows).toEqual([
      { name: 'Best CMJ', unit: 'cm', previous: '33.0', current: '34.4', change: '+1.4' },
      { name: 'Elasticity', unit: '%', previous: '10', current: '12.8', change: '+2.8' },
    ]);
  });
});

it('omits the paragraph of an unavailable indicator from the stored text', () => {
  const text = composeStoredText(SESSION, buildSmartTrials({ SJ: [30], CMJ: [34] }));

  expect(text).toContain('Elasticity 13.3 %.');
  expect(text).not.toContain('Symmetry');
});
