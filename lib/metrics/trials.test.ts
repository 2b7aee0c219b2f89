import { buildTrial } from '@/dev/testing/builders';
import { buildSmartTrials } from '@/dev/testing/smart-trials';
import { findSuspectTrialIds, groupTrials, isCountedTrial } from '@/lib/metrics/trials';
import type { Trial } from '@/lib/records';

function listSuspectOrders(trials: Trial[]): number[] {
  const suspectIds = findSuspectTrialIds(trials);
  return trials.filter((trial) => suspectIds.has(trial.id)).map((trial) => trial.order);
}

describe('isCountedTrial', () => {
  it.each([
    [{ flightMs: 500, discarded: false }, true],
    [{ flightMs: 500, discarded: true }, false],
    [{ flightMs: 50, discarded: false }, false],
  ])('counts %j: %s', (trial, expected) => {
    expect(isCountedTrial(trial)).toBe(expected);
  });
});

describe('groupTrials', () => {
  it('merges labels that differ in case and surrounding spaces', () => {
    const labels = ['Block jump', 'Spike', ' block JUMP '];

    const groups = groupTrials(labels.map((label) => buildTrial({ gesture: 'custom', label })));

    expect(groups.map(({ name, trials }) => [name, trials.length])).toEqual([
      ['Block jump', 2],
      ['Spike', 1],
    ]);
  });

  it('separates drop jumps by box height', () => {
    const labels = ['Drop jump 30 cm', 'Drop jump 40 cm'];

    expect(groupTrials(labels.map((label) => buildTrial({ gesture: 'DJ', label })))).toHaveLength(
      2,
    );
  });

  it('names an unlabelled group after its gesture', () => {
    expect(groupTrials([buildTrial({ gesture: 'CMJ_L' })])[0]?.name).toBe('CMJ left');
  });
});

describe('findSuspectTrialIds', () => {
  it('marks a flight over 800 ms', () => {
    const trials = [800, 800.125].map((flightMs, order) => buildTrial({ flightMs, order }));

    expect(listSuspectOrders(trials)).toEqual([1]);
  });

  it('marks a height over 25 % from the median, in either direction', () => {
    expect(listSuspectOrders(buildSmartTrials({ CMJ: [29, 30, 40, 50, 51] }))).toEqual([0, 4]);
  });

  it('uses no median in a group of two', () => {
    expect(listSuspectOrders(buildSmartTrials({ CMJ: [20, 60] }))).toEqual([]);
  });

  it('compares a trial only with its own group', () => {
    expect(listSuspectOrders(buildSmartTrials({ CMJ: [34, 34, 34], CMJ_L: [15] }))).toEqual([]);
  });

  it('does not mark a discarded trial', () => {
    expect(listSuspectOrders([buildTrial({ flightMs: 900, discarded: true })])).toEqual([]);
  });
});
