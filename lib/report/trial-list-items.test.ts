import { buildTrial } from '@/dev/testing/builders';
import { listTrialItems } from '@/lib/report/trial-list-items';

it('follows the trials of each gesture with their statistics', () => {
  const trials = (['SJ', 'CMJ', 'SJ'] as const).map((gesture) => buildTrial({ gesture }));

  const types = listTrialItems(trials).map((item) => item.type);

  expect(types).toEqual(['group', 'trial', 'trial', 'statistics', 'group', 'trial', 'statistics']);
});

it('numbers trials within their set', () => {
  const trials = [0, 0, 3].map((setIndex) => buildTrial({ setIndex }));

  const labels = listTrialItems(trials).flatMap((item) =>
    'number' in item ? `${item.type} ${item.number}` : [],
  );

  expect(labels).toEqual(['set 1', 'trial 1', 'trial 2', 'set 2', 'trial 1']);
});
