import { replayTickScript } from '@/dev/cli/tick-script';
import matEventCases from '@/dev/test-vectors/mat-events.json';
import indicatorCases from '@/dev/test-vectors/smart-indicators.json';

describe('mat event vectors', () => {
  it.each(matEventCases)('$name', (testCase) => {
    expect(replayTickScript([testCase])).toEqual([testCase.expected]);
  });
});

describe('Smart indicator vectors', () => {
  it.each(indicatorCases)('$name', (testCase) => {
    expect(replayTickScript([testCase])).toEqual([testCase.expected]);
  });
});

describe('invalid scripts', () => {
  it('rejects a value that is not an array', () => {
    expect(() => replayTickScript({})).toThrow('Expected a JSON array of cases');
  });

  it('names the index of an invalid case', () => {
    expect(() => replayTickScript([{ flightTicks: {} }, null])).toThrow('Invalid case at index 1');
  });

  it.each([-1, 0.5, 2 ** 32])('rejects tick %d', (tick) => {
    expect(() => replayTickScript([{ massKg: 70, events: [['takeoff', tick]] }])).toThrow(
      'events[0]',
    );
  });

  it('rejects an unknown gesture', () => {
    expect(() => replayTickScript([{ flightTicks: { HOP: [4000] } }])).toThrow('HOP');
  });
});
