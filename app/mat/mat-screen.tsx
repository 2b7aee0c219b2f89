import { MatGate } from '@/components/mat/mat-gate';
import { MatOverview } from '@/components/mat/mat-overview';
import { ScreenLayout, TabHeader } from '@/components/ui';
import { useMatState } from '@/context/mat-context';
import { formatMatSummary } from '@/lib/mat/mat-labels';

export function MatScreen() {
  const summary = useMatState(formatMatSummary);

  return (
    <ScreenLayout header={<TabHeader title="Mat" subtitle={summary} />}>
      <MatGate>
        <MatOverview />
      </MatGate>
    </ScreenLayout>
  );
}
