import { ReactiveTable } from '@/components/results/reactive-table';
import { SeriesPanel } from '@/components/results/series-panel';
import { Panel, SectionHeader } from '@/components/ui';
import type { TrialGroup } from '@/lib/metrics/trials';
import { listReactiveSeries } from '@/lib/report/series-text';

type ReactiveSectionProps = { group: TrialGroup };

/** Renders nothing for a gesture that is not a reactive test. */
export function ReactiveSection({ group }: ReactiveSectionProps) {
  if (group.gesture === 'DJ') {
    return (
      <>
        <SectionHeader title={group.name} detail="Reactive strength" />
        <Panel isPadded={false}>
          <ReactiveTable trials={group.trials} />
        </Panel>
      </>
    );
  }
  if (group.gesture !== 'RJ') return null;

  return listReactiveSeries(group).map(({ name, trials }) => (
    <SeriesPanel key={name} title={name} trials={trials} />
  ));
}
