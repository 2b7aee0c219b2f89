import { buildTrial } from '@/dev/testing/builders';
import { buildSmartTrials } from '@/dev/testing/smart-trials';
import { findKeyResult } from '@/lib/metrics/key-result';

it('prefers the best CMJ', () => {
  const trials = buildSmartTrials({ SJ: [30], CMJ: [33, 34], ABK: [40] });

  expect(findKeyResult(trials)).toEqual({ gesture: 'CMJ', name: 'CMJ', heightCm: 34 });
});

it('falls back to the best of the first gesture', () => {
  const trials = buildSmartTrials({ SJ: [29, 30], ABK: [40] });

  expect(findKeyResult(trials)).toEqual({ gesture: 'SJ', name: 'SJ', heightCm: 30 });
});

it('has no result without a counted trial', () => {
  expect(findKeyResult([buildTrial({ discarded: true })])).toBeNull();
});
