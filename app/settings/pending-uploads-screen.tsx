import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '@/app/routes';
import { EmailList } from '@/components/report-export/email-list';
import { PendingUploadRow } from '@/components/sync/pending-upload-row';
import { SyncNowButton } from '@/components/sync/sync-now-button';
import { SyncStatusRow } from '@/components/sync/sync-status-row';
import {
  ActionBar,
  ErrorView,
  LoadingRows,
  MessageView,
  Panel,
  PanelRow,
  ScreenLayout,
  StackHeader,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useUnsentEmails } from '@/hooks/report-export/use-unsent-emails';
import { useBackupSummary } from '@/hooks/sync/use-backup-summary';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { listPendingUploads } from '@/lib/database/pending-uploads';
import { formatCount } from '@/lib/format/text';
import { cancelRejectedShare } from '@/lib/sync/removals';

const ENTRIES_PER_PAGE = 1000;

export function PendingUploadsScreen({ navigation }: StackScreenProps<'PendingUploads'>) {
  const [entryLimit, setEntryLimit] = useState(ENTRIES_PER_PAGE);
  const { data: summary } = useBackupSummary();
  const { data: emails = [] } = useUnsentEmails();
  const query = useDatabaseQuery(
    ['pending-uploads', entryLimit],
    (reader) => listPendingUploads(reader, entryLimit),
    { keepsPreviousResult: true },
  );
  const cancelShare = useDatabaseMutation(cancelRejectedShare, {
    errorMessage: 'The share couldn’t be cancelled. Try again.',
  });

  const uploads = query.isSuccess ? query.data : [];
  const hasUploads = uploads.length + emails.length > 0;
  const entryCount = summary ? summary.waitingCount + summary.rejectedCount : 0;

  return (
    <ScreenLayout
      isScrollable={!hasUploads}
      header={
        <StackHeader
          title="Pending uploads"
          subtitle={
            entryCount > 0 ? `${formatCount(entryCount, 'change')}, safe on this device` : undefined
          }
          onBack={navigation.goBack}
        />
      }
      actionBar={
        hasUploads && (
          <ActionBar>
            <SyncNowButton />
          </ActionBar>
        )
      }
    >
      {query.isPending && <LoadingRows />}
      {query.isError && <ErrorView onRetry={query.refetch} />}
      {query.isSuccess && !hasUploads && (
        <MessageView
          icon="cloud-done-outline"
          tone="positive"
          title="Nothing to upload"
          message="What you record without a connection waits here, and uploads by itself when you’re back online."
        />
      )}
      {hasUploads && (
        <FlashList
          data={uploads}
          keyExtractor={(upload) => upload.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          onEndReached={() =>
            entryLimit < entryCount && setEntryLimit(entryLimit + ENTRIES_PER_PAGE)
          }
          ListHeaderComponent={
            <View style={styles.header}>
              {summary && (
                <Panel isPadded={false}>
                  <SyncStatusRow summary={summary} />
                </Panel>
              )}
              <EmailList emails={emails} showsAthlete />
            </View>
          }
          renderItem={({ item, index }) => (
            <PanelRow isFirst={index === 0} isLast={index === uploads.length - 1}>
              <PendingUploadRow upload={item} onCancelShare={cancelShare.run} />
            </PanelRow>
          )}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.lg },
  header: { gap: spacing.md, marginBottom: spacing.md },
});
