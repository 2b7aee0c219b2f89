const TIMER_APIS = [
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'setImmediate',
  'setInterval',
  'setTimeout',
] as const;

/** Runs `Date` from local noon in each test of the file, so that none spans midnight. */
export function startTestsAtNoon(): void {
  beforeEach(() => {
    jest.useFakeTimers({
      now: new Date(2027, 0, 11, 12),
      advanceTimers: true,
      doNotFake: [...TIMER_APIS],
    });
  });
  afterEach(() => jest.useRealTimers());
}

/** React schedules its work with these, and work left on a fake clock would block later renders. */
export function installFakeTimers(): void {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}
