import { buildTrial } from '@/dev/testing/builders';
import { buildSmartTrials } from '@/dev/testing/smart-trials';
import { calculateIndicators } from '@/lib/metrics/indicators';

it('derives elasticity from the best CMJ and the best SJ', () => {
  const trials = buildSmartTrials({ SJ: [28, 30], CMJ: [34, 31] });

  expect(calculateIndicators(trials).elasticityPct).toBeCloseTo(13.333);
});

it('derives the arm contribution from the best Abalakov and the best CMJ', () => {
  const trials = buildSmartTrials({ CMJ: [38, 40], ABK: [46, 44] });

  expect(calculateIndicators(trials).armPct).toBeCloseTo(15);
});

it('derives symmetry from the mean of each leg', () => {
  const trials = buildSmartTrials({ CMJ_L: [14, 16], CMJ_R: [12, 12] });

  expect(calculateIndicators(trials)).toMatchObject({ symmetryPct: 80, weakerLeg: 'right' });
});

it('names no weaker leg when symmetry displays as 100', () => {
  const trials = buildSmartTrials({ CMJ_L: [20], CMJ_R: [19.995] });

  expect(calculateIndicators(trials).weakerLeg).toBeNull();
});

it('subtracts the mean CV of the steps from 100 for stability', () => {
  const trials = buildSmartTrials({ SJ: [27, 30, 33], CMJ: [38, 40, 42] });

  expect(calculateIndicators(trials).stabilityPct).toBeCloseTo(92.5);
});

it('has no elasticity when every SJ is discarded', () => {
  const trials = [buildTrial({ gesture: 'SJ', discarded: true }), buildTrial({ gesture: 'CMJ' })];

  expect(calculateIndicators(trials).elasticityPct).toBeNull();
});
