import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, ListItem, ProgressBar, type IconName } from '@/components/ui';
import { spacing, type ColorName } from '@/constants/theme';
import { useSyncStatus } from '@/context/sync-context';
import { useTheme } from '@/context/theme-context';
import type { BackupSummary } from '@/lib/database/backup-summary';
import { formatRelativeDate, formatTime } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/text';
import type { SyncFailure, SyncStatus } from '@/lib/sync/engine';

type Appearance = { title: string; icon: IconName; color: ColorName };

const FAILURE_APPEARANCES: Record<SyncFailure, Appearance> = {
  offline: {
    title: 'Can’t reach the cloud',
    icon: 'cloud-offline-outline',
    color: 'textSecondary',
  },
  needs_sign_in: { title: 'Sign in to back up', icon: 'lock-closed-outline', color: 'caution' },
  server: { title: 'The cloud isn’t available', icon: 'cloud-offline-outline', color: 'caution' },
  device: { title: 'Sync stopped on this device', icon: 'warning-outline', color: 'critical' },
};

export function SyncStatusRow({ summary }: { summary: BackupSummary }) {
  const status = useSyncStatus((current) => current);
  const { colors } = useTheme();
  const { isSyncing, progress, failure } = status;

  if (!isSyncing || failure) {
    const { title, icon, color } = getAppearance(status, summary);
    return (
      <ListItem
        title={title}
        subtitle={describeLastSync(status.lastSyncedAt)}
        leading={<Icon name={icon} size={24} color={color} />}
      />
    );
  }

  const uploadedCount = progress?.direction === 'upload' ? progress.recordCount : 0;
  return (
    <View>
      <ListItem
        title="Syncing…"
        subtitle={describeProgress(status, summary)}
        leading={<ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />}
      />
      {uploadedCount > 0 && (
        <View style={styles.progress}>
          <ProgressBar
            label="Upload progress"
            fraction={uploadedCount / (uploadedCount + summary.waitingCount)}
          />
        </View>
      )}
    </View>
  );
}

function getAppearance({ failure, lastSyncedAt }: SyncStatus, summary: BackupSummary): Appearance {
  if (failure) return FAILURE_APPEARANCES[failure];
  if (summary.rejectedCount > 0) {
    return {
      title: 'Some changes aren’t backed up',
      icon: 'alert-circle-outline',
      color: 'caution',
    };
  }
  if (summary.waitingCount > 0 || lastSyncedAt === null) {
    return { title: 'Backing up shortly', icon: 'time-outline', color: 'secondary' };
  }
  return { title: 'Everything is backed up', icon: 'cloud-done-outline', color: 'positive' };
}

function describeProgress({ progress, lastSyncedAt }: SyncStatus, summary: BackupSummary): string {
  if (progress?.direction === 'download' && progress.recordCount > 0) {
    return `${formatCount(progress.recordCount, 'change')} downloaded`;
  }
  if (summary.waitingCount > 0) return `${formatCount(summary.waitingCount, 'change')} to upload`;
  return describeLastSync(lastSyncedAt);
}

function describeLastSync(lastSyncedAt: string | null): string {
  if (lastSyncedAt === null) return 'Not synced yet';
  const date = formatRelativeDate(lastSyncedAt).replace('Today', 'today');
  return `Last synced ${date}, ${formatTime(lastSyncedAt)}`;
}

const styles = StyleSheet.create({
  spinner: { width: 24 },
  progress: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
