import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ActionButton, AppText, IconTile, ListItem, Rail, type IconName } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { PendingUpload } from '@/lib/database/pending-uploads';
import { describeUpload, explainRejection } from '@/lib/sync/upload-descriptions';

type PendingUploadRowProps = { upload: PendingUpload; onCancelShare(shareId: string): void };

export function PendingUploadRow({ upload, onCancelShare }: PendingUploadRowProps) {
  const navigation = useNavigation();
  const { athlete, session, share, rejectionReason } = upload;
  const isDeleted = athlete?.deleted || session?.deleted;

  function openRecord() {
    if (session) navigation.navigate('SessionResult', { sessionId: session.id });
    else if (athlete) navigation.navigate('AthleteDetail', { athleteId: athlete.id });
  }
  const canOpen = athlete !== null && !isDeleted;

  return (
    <>
      <ListItem
        title={athlete?.name ?? 'Conflict'}
        subtitle={describeUpload(upload)}
        leading={
          <IconTile icon={getIcon(upload)} tone={rejectionReason ? 'critical' : 'secondary'} />
        }
        hasChevron={canOpen}
        onPress={canOpen ? openRecord : undefined}
      />
      {rejectionReason && (
        <>
          <View style={styles.rejection}>
            <AppText variant="small" color="critical">
              Rejected. {explainRejection(rejectionReason, upload)}
            </AppText>
            {share?.changedAt === null && (
              <ActionButton
                variant="outlined"
                isCompact
                label="Cancel this share"
                onPress={() => onCancelShare(share.id)}
              />
            )}
          </View>
          <Rail tone="critical" />
        </>
      )}
    </>
  );
}

function getIcon({ athlete, session, share }: PendingUpload): IconName {
  if (!athlete) return 'git-compare-outline';
  if (share) return 'people-outline';
  if ((session ?? athlete).deleted) return 'trash-outline';
  return session ? 'stats-chart-outline' : 'person-outline';
}

const styles = StyleSheet.create({
  rejection: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
