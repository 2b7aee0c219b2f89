import { buildTrial } from '@/dev/testing/builders';
import { listTableItems } from '@/lib/recording/table-items';

it('lists trials newest first, numbered per set, with a heading over each earlier set', () => {
  const trials = [
    buildTrial({ gesture: 'SJ', setIndex: 0 }),
    buildTrial({ gesture: 'SJ', setIndex: 0 }),
    buildTrial({ gesture: 'CMJ', setIndex: 1 }),
  ];

  expect(listTableItems(trials, 1)).toMatchObject([
    { trial: trials[2], number: 1 },
    { type: 'set', name: 'SJ', trialCount: 2 },
    { trial: trials[1], number: 2 },
    { trial: trials[0], number: 1 },
  ]);
});
