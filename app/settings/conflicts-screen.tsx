import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import type { StackScreenProps } from '@/app/routes';
import { ConflictCard } from '@/components/sync/conflict-card';
import {
  ConfirmDialog,
  ErrorView,
  LoadingRows,
  MessageView,
  ScreenLayout,
  showToast,
  StackHeader,
} from '@/components/ui';
import { useBackupSummary } from '@/hooks/sync/use-backup-summary';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import {
  dismissConflict,
  listConflictDetails,
  type ConflictDetail,
} from '@/lib/database/conflicts';
import { getConflictAthleteName } from '@/lib/sync/conflict-descriptions';
import { restoreConflict } from '@/lib/sync/restore-conflict';

const PAGE_SIZE = 30;

export function ConflictsScreen({ navigation }: StackScreenProps<'Conflicts'>) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [conflictToConfirm, setConflictToConfirm] = useState<ConflictDetail | null>(null);
  const conflictCount = useBackupSummary().data?.conflictCount ?? 0;
  const query = useDatabaseQuery(
    ['conflicts', limit],
    (reader) => listConflictDetails(reader, limit),
    { keepsPreviousResult: true },
  );
  const restore = useDatabaseMutation(restoreConflict, {
    errorMessage: 'That couldn’t be restored. Both versions are still here.',
    onSuccess: () => showToast({ tone: 'positive', message: 'Restored' }),
  });
  const dismiss = useDatabaseMutation(dismissConflict, {
    errorMessage: 'That couldn’t be dismissed. Try again.',
    onSuccess: () => setConflictToConfirm(null),
  });

  function requestDismissal(conflict: ConflictDetail) {
    // Kept work holds the only copy of its jumps.
    if (conflict.reason === 'deleted_elsewhere') setConflictToConfirm(conflict);
    else dismiss.run(conflict.id);
  }

  const isEmpty = query.data?.length === 0;
  return (
    <ScreenLayout
      isScrollable={!query.isSuccess || isEmpty}
      header={
        <StackHeader
          title="Conflicts"
          subtitle={conflictCount > 0 ? `${conflictCount} to review` : undefined}
          onBack={navigation.goBack}
        />
      }
    >
      {query.isPending && <LoadingRows rowCount={2} rowHeight={240} />}
      {query.isError && <ErrorView onRetry={query.refetch} />}
      {isEmpty && (
        <MessageView
          icon="checkmark-done-outline"
          tone="positive"
          title="No conflicts"
          message="When two devices change the same thing, the newer change is used and the other is kept here."
        />
      )}
      {query.isSuccess && !isEmpty && (
        <FlashList
          data={query.data}
          keyExtractor={(conflict) => conflict.id}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={() => limit < conflictCount && setLimit(limit + PAGE_SIZE)}
          renderItem={({ item }) => (
            <ConflictCard conflict={item} onRestore={restore.run} onDismiss={requestDismissal} />
          )}
        />
      )}
      {conflictToConfirm && (
        <ConfirmDialog
          isVisible
          isDestructive
          title="Discard this work?"
          message={`What was kept for ${getConflictAthleteName(conflictToConfirm)} exists only on this device. This can’t be undone.`}
          confirmLabel="Discard"
          isBusy={dismiss.isRunning}
          onConfirm={() => dismiss.run(conflictToConfirm.id)}
          onCancel={() => setConflictToConfirm(null)}
        />
      )}
    </ScreenLayout>
  );
}
