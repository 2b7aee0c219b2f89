import { appendContactEdge, getContactSegments, type ContactEdge } from '@/lib/mat/contact-signal';

const TAKEOFF: ContactEdge = { type: 'takeoff', tick: 80_000, timeMs: 10_000 };

it('spaces edges that arrive together by their ticks', () => {
  const edges = appendContactEdge([TAKEOFF], { type: 'landing', tick: 84_000 }, 10_000);

  expect(edges.map(({ timeMs }) => timeMs)).toEqual([9500, 10_000]);
});

it('keeps only one edge from before the window', () => {
  const landing: ContactEdge = { type: 'landing', tick: 84_000, timeMs: 10_500 };

  const edges = appendContactEdge([TAKEOFF, landing], { type: 'takeoff', tick: 240_000 }, 30_000);

  expect(edges.map(({ tick }) => tick)).toEqual([84_000, 240_000]);
});

it('starts again after a restart of the mat', () => {
  expect(appendContactEdge([TAKEOFF], { type: 'landing', tick: 0 }, 11_000)).toHaveLength(1);
});

it('positions each level within the last five seconds', () => {
  const landing: ContactEdge = { type: 'landing', tick: 120_000, timeMs: 15_000 };

  expect(getContactSegments([TAKEOFF, landing], 17_500)).toEqual([
    { isOnMat: false, startPosition: 0, endPosition: 0.5 },
    { isOnMat: true, startPosition: 0.5, endPosition: 1 },
  ]);
});
