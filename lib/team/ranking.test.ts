import { calculateAxisPosition, rankResults } from '@/lib/team/ranking';

function listRanks(values: (number | null)[]) {
  const results = values.map((value, index) => ({
    athleteId: String(index),
    name: '',
    value,
    comparison: null,
    caption: '',
  }));
  return rankResults(results).map(({ rank, value }) => [rank, value]);
}

it('ranks the highest value first and leaves a missing one unranked', () => {
  expect(listRanks([null, 30, 35])).toEqual([
    [1, 35],
    [2, 30],
    [null, null],
  ]);
});

it('gives equal values one rank', () => {
  expect(listRanks([35, 35, 30]).map(([rank]) => rank)).toEqual([1, 1, 3]);
});

it.each([
  [0, 0.5],
  [5.5, 0.75],
  [-30, 0],
  [30, 1],
])('positions a change of %d percent at %d of the axis', (changePct, position) => {
  expect(calculateAxisPosition(changePct)).toBe(position);
});
