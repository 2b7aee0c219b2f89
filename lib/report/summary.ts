import type { Formatter } from '@/lib/format/formatter';
import { capitalize, formatList } from '@/lib/format/text';
import type { RangeStatus } from '@/lib/metrics/normal-range';
import type { Indicators } from '@/lib/records';
import type { BandedSection } from '@/lib/report/sections';

type SummaryInput = {
  bestCmjCm: number | null;
  rangeStatus: RangeStatus | null;
  sections: readonly BandedSection[];
  weakerLeg: Indicators['weakerLeg'];
};

export function composeSummary(input: SummaryInput, formatter: Formatter): string {
  const sentences = [
    describeBestCmj(input, formatter),
    describeGoodSections(input.sections.filter(({ band }) => band.name === 'good')),
    ...input.sections
      .filter(({ band }) => band.name !== 'good')
      .map((section) => describeSection(section, input.weakerLeg)),
  ].filter(Boolean);
  return sentences.join(' ') || 'This session has too few counted trials for an indicator.';
}

function describeBestCmj(
  { bestCmjCm, rangeStatus }: SummaryInput,
  formatter: Formatter,
): string | null {
  if (bestCmjCm === null) return null;
  const range = rangeStatus ? `, ${rangeStatus} the athlete’s normal range` : '';
  return `Best countermovement jump ${formatter.formatHeightWithUnit(bestCmjCm)}${range}.`;
}

function describeGoodSections(sections: readonly BandedSection[]): string | null {
  if (sections.length === 0) return null;
  const names = formatList(sections.map(({ name }) => name.toLowerCase()));
  return `${capitalize(names)} ${sections.length === 1 ? 'is' : 'are'} good.`;
}

function describeSection(section: BandedSection, weakerLeg: Indicators['weakerLeg']): string {
  const leg = section.indicator === 'symmetry' ? `, with the ${weakerLeg} leg weaker` : '';
  return `${section.name} is in the ${section.band.name} band${leg}.`;
}
