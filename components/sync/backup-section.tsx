import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SyncNowButton } from '@/components/sync/sync-now-button';
import { SyncStatusRow } from '@/components/sync/sync-status-row';
import {
  Badge,
  Icon,
  ListItem,
  LoadingRows,
  Notice,
  Panel,
  SectionHeader,
  Separator,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useUnsentEmails } from '@/hooks/report-export/use-unsent-emails';
import { useBackupSummary } from '@/hooks/sync/use-backup-summary';
import type { BackupSummary } from '@/lib/database/backup-summary';
import { formatCount } from '@/lib/format/text';

export function BackupSection() {
  const { data: summary, isPending, isError, refetch } = useBackupSummary();

  return (
    <>
      <SectionHeader title="Backup" />
      {isPending && <LoadingRows rowCount={1} rowHeight={272} />}
      {isError && (
        <Notice
          tone="critical"
          message="The backup status didn’t load."
          action={{ label: 'Try again', onPress: refetch }}
        />
      )}
      {summary && (
        <Panel isPadded={false}>
          <SyncStatusRow summary={summary} />
          <Separator />
          <PendingUploadsRow {...summary} />
          <Separator />
          <ConflictsRow {...summary} />
          <Separator />
          <View style={styles.action}>
            <SyncNowButton isCompact />
          </View>
        </Panel>
      )}
    </>
  );
}

function PendingUploadsRow({ waitingCount, rejectedCount }: BackupSummary) {
  const navigation = useNavigation();
  const emailCount = useUnsentEmails().data?.length ?? 0;
  const isEmpty = waitingCount + rejectedCount + emailCount === 0;

  return (
    <ListItem
      title="Pending uploads"
      subtitle={isEmpty ? 'Nothing to upload' : 'Safe on this device'}
      leading={<Icon name="cloud-upload-outline" size={24} color="secondary" />}
      trailing={
        <View style={styles.badges}>
          {(waitingCount > 0 || isEmpty) && (
            <Badge
              label={`${waitingCount} waiting`}
              tone={waitingCount > 0 ? 'secondary' : 'neutral'}
            />
          )}
          {rejectedCount > 0 && <Badge label={`${rejectedCount} rejected`} tone="critical" />}
          {emailCount > 0 && <Badge label={formatCount(emailCount, 'e-mail')} tone="secondary" />}
        </View>
      }
      hasChevron
      onPress={() => navigation.navigate('PendingUploads')}
    />
  );
}

function ConflictsRow({ conflictCount }: BackupSummary) {
  const navigation = useNavigation();
  const hasConflicts = conflictCount > 0;

  return (
    <ListItem
      title="Conflicts"
      subtitle={hasConflicts ? 'Older version kept' : 'Nothing to review'}
      leading={
        <Icon
          name="git-compare-outline"
          size={24}
          color={hasConflicts ? 'caution' : 'textSecondary'}
        />
      }
      trailing={
        hasConflicts && (
          <View style={styles.badges}>
            <Badge label={`${conflictCount} to review`} tone="caution" />
          </View>
        )
      }
      hasChevron
      onPress={() => navigation.navigate('Conflicts')}
    />
  );
}

const styles = StyleSheet.create({
  action: { padding: spacing.md },
  badges: { alignItems: 'flex-end', gap: spacing.xs },
});
