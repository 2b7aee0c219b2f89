import { useEffect } from 'react';

import type { StackScreenProps } from '@/app/routes';
import { MatGate } from '@/components/mat/mat-gate';
import { MatOverview } from '@/components/mat/mat-overview';
import { ScreenLayout, StackHeader } from '@/components/ui';
import { useMatConnection, useMatState } from '@/context/mat-context';
import { formatMatSummary } from '@/lib/mat/mat-labels';

/** Opens above a screen that needs a mat, and returns to it once one connects. */
export function MatConnectionScreen({ navigation }: StackScreenProps<'MatConnection'>) {
  const { store } = useMatConnection();
  const summary = useMatState(formatMatSummary);

  useEffect(
    () =>
      store.subscribe(({ status }, previousState) => {
        const hasConnected = status === 'connected' && previousState.status !== 'connected';
        if (hasConnected && navigation.isFocused()) navigation.goBack();
      }),
    [store, navigation],
  );

  return (
    <ScreenLayout
      header={<StackHeader title="Connect a mat" subtitle={summary} onBack={navigation.goBack} />}
    >
      <MatGate>
        <MatOverview />
      </MatGate>
    </ScreenLayout>
  );
}
