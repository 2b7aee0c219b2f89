import { buildTrial } from '@/dev/testing/builders';
import { getHighlight, type PersonalBest } from '@/lib/recording/highlight';

const BEST: PersonalBest = { athleteId: 'nora', gesture: 'CMJ', label: null, heightCm: 34 };

function getLastHighlight(heightsCm: number[], personalBests: PersonalBest[] = []) {
  const trials = heightsCm.map((heightCm, order) =>
    buildTrial({ athleteId: 'nora', heightCm, order }),
  );
  return getHighlight(trials.at(-1)!, trials, personalBests);
}

it('marks a height above every earlier session as a personal best', () => {
  expect(getLastHighlight([34.1], [BEST])).toBe('personalBest');
});

it('does not mark a height that displays the same as the personal best', () => {
  expect(getLastHighlight([34.04], [BEST])).toBeNull();
});

it('does not mark a height below a personal best set earlier in the session', () => {
  expect(getLastHighlight([36, 35], [BEST])).toBeNull();
});

it.each([{ athleteId: 'idris' }, { gesture: 'SJ' as const }, { label: 'Loaded' }])(
  'ignores a personal best with %j',
  (difference) => {
    expect(getLastHighlight([35], [{ ...BEST, ...difference }])).toBeNull();
  },
);

it('marks only the best of the set in a first session', () => {
  expect(getLastHighlight([30, 31])).toBe('bestOfSet');
});

it('marks an outlier as suspect instead of as a personal best', () => {
  expect(getLastHighlight([30, 31, 60], [BEST])).toBe('suspect');
});
