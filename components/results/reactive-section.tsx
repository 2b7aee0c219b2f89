import { ReactiveTable } from '@/components/results/reactive-table';
import { SeriesPanel } from '@/components/results/series-panel';
import { Panel, SectionHeader } from '@/components/ui';
import { splitIntoSets } from '@/lib/metrics/reactive';
import type { TrialGroup } from '@/lib/metrics/trials';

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

  const sets = splitIntoSets(group.trials);
  return sets.map((trials, index) => (
    <SeriesPanel
      key={index}
      title={sets.length > 1 ? `${group.name} · set ${index + 1}` : group.name}
      trials={trials}
    />
  ));
}
