import { buildAthlete, buildSession, buildTrial, TEST_ASSESSOR_ID } from '@/dev/testing/builders';
import { buildJump, buildSmartTrials, FULL_SESSION_HEIGHTS } from '@/dev/testing/smart-trials';
import type { ReportDetail } from '@/lib/database/report-detail';
import { createFormatter } from '@/lib/format/formatter';
import { renderDocument, type DocumentOptions } from '@/lib/pdf/document';
import type { Trial } from '@/lib/records';

function renderMarkup(
  detail: Partial<ReportDetail>,
  options: Partial<DocumentOptions> = {},
): string {
  return renderDocument(
    {
      athlete: buildAthlete(),
      session: buildSession({ protocol: 'smart' }),
      trials: buildSmartTrials(FULL_SESSION_HEIGHTS),
      history: { earlierCmjResults: [], previousSmartSession: null },
      ...detail,
    },
    {
      assessor: { id: TEST_ASSESSOR_ID, displayName: 'Dana Reyes' },
      formatter: createFormatter({ locale: 'en-GB', heightUnit: 'cm' }),
      includesNotes: false,
      ...options,
    },
    '',
  );
}

function renderText(...args: Parameters<typeof renderMarkup>): string {
  return renderMarkup(...args)
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}

function renderManualText(jumps: Partial<Trial>[]): string {
  return renderText({ session: buildSession(), trials: jumps.map((jump) => buildTrial(jump)) });
}

describe('either protocol', () => {
  it.each(['smart', 'manual'] as const)('escapes all user text of a %s session', (protocol) => {
    const text = '<img src=x>';
    const athlete = buildAthlete({ name: text, sport: text, ownerId: 'other', ownerName: text });
    const session = buildSession({ protocol, notes: text });
    const trials = [buildTrial({ gesture: 'RJ', label: text })];

    expect(renderMarkup({ athlete, session, trials }, { includesNotes: true })).not.toContain(
      '<img',
    );
  });

  it('never prints the profile notes', () => {
    const athlete = buildAthlete({ notes: 'Ankle sprain' });

    expect(renderText({ athlete }, { includesNotes: true })).not.toContain('Ankle sprain');
  });

  it('omits the session notes unless they are chosen', () => {
    expect(renderText({ session: buildSession({ notes: 'Tired' }) })).not.toContain('Tired');
  });

  it('prints the session notes when they are chosen', () => {
    const session = buildSession({ notes: 'Tired' });

    expect(renderText({ session }, { includesNotes: true })).toContain('Assessor’s notes. Tired');
  });

  it('names the owner as the assessor of a shared athlete', () => {
    const athlete = buildAthlete({ ownerId: 'other', ownerName: 'Sam Okafor' });

    expect(renderText({ athlete })).toContain('Assessed by Sam Okafor');
  });

  it('states the age and body mass at the time of the test', () => {
    const athlete = buildAthlete({ birthDate: '2003-03-14', massKg: 75 });
    const session = buildSession({ startedAt: '2020-06-01T09:00:00.000Z', massKgAtTest: 61 });

    expect(renderText({ athlete, session })).toContain('17 y · 61 kg');
  });
});

describe('Smart session', () => {
  it('prints an indicator with the name of its band', () => {
    expect(renderText({})).toContain('Symmetry 86.5 % Watch');
  });

  it('uses the height unit and number format of the formatter', () => {
    const formatter = createFormatter({ locale: 'de-DE', heightUnit: 'mm' });

    expect(renderText({}, { formatter })).toContain('CMJ 333 344 339 339 344 1,6');
  });

  it('says why an indicator is not available', () => {
    const trials = buildSmartTrials({ CMJ_L: [15] });

    expect(renderText({ trials })).toContain(
      'Symmetry Not available Step skipped: CMJ, right leg.',
    );
  });

  it('leaves a discarded trial out of the results', () => {
    const trials = [buildTrial({ ...buildJump(55.5), discarded: true })];

    expect(renderText({ trials })).not.toContain('55.5');
  });

  it('has no chart without an earlier result', () => {
    expect(renderText({})).not.toContain('CMJ height over time');
  });
});

describe('Manual session', () => {
  it('prints the RSI statistics of drop jumps', () => {
    const text = renderManualText([
      { gesture: 'DJ', ...buildJump(30), contactMs: 200 },
      { gesture: 'DJ', ...buildJump(40), contactMs: 200 },
    ]);

    expect(text).toContain('RSI 1.75 2.00 20.2');
  });

  it('summarizes each set of repeated jumps', () => {
    const text = renderManualText([
      { gesture: 'RJ', contactMs: 200, setIndex: 0 },
      { gesture: 'RJ', contactMs: 200, setIndex: 1 },
    ]);

    expect(text.match(/Best-five RSI/g)).toHaveLength(2);
  });

  it('marks a discarded trial', () => {
    expect(renderManualText([{ discarded: true }])).toContain('1 Discarded 30.7');
  });
});
