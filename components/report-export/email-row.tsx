import { StyleSheet } from 'react-native';

import { ActionButton, ButtonRow, Icon, ListItem, Rail, type IconName } from '@/components/ui';
import { size, spacing, type ColorName } from '@/constants/theme';
import { useAccount } from '@/context/auth-context';
import { useSyncNow, useSyncStatus } from '@/context/sync-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import {
  cancelReportEmail,
  retryReportEmail,
  type ListedEmail,
} from '@/lib/database/report-emails';
import { describeEmailState } from '@/lib/report-email/email-state';

const STATUS_ICONS: Record<ListedEmail['status'], { name: IconName; color: ColorName }> = {
  waiting: { name: 'time-outline', color: 'secondary' },
  sending: { name: 'paper-plane-outline', color: 'primary' },
  accepted: { name: 'checkmark-circle', color: 'positive' },
  failed: { name: 'warning', color: 'critical' },
};

type EmailRowProps = { email: ListedEmail; showsAthlete: boolean };

export function EmailRow({ email, showsAthlete }: EmailRowProps) {
  const isVerified = useAccount().assessor.emailVerified;
  const syncFailure = useSyncStatus((status) => status.failure);
  const syncNow = useSyncNow();
  const retry = useDatabaseMutation(retryReportEmail, {
    errorMessage: 'The e-mail wasn’t queued. Try again.',
    onSuccess: () => void syncNow(),
  });
  const cancellation = useDatabaseMutation(cancelReportEmail, {
    errorMessage: 'The e-mail wasn’t cancelled. Try again.',
  });

  const state = describeEmailState(email, { isVerified, syncFailure });
  const cancelProps = {
    label: 'Cancel',
    'aria-label': `Cancel e-mail to ${email.recipient}`,
    onPress: () => cancellation.run(email.id),
  };

  return (
    <>
      <ListItem
        title={showsAthlete ? email.athleteName : email.recipient}
        subtitle={showsAthlete ? `E-mail to ${email.recipient}\n${state}` : state}
        leading={<Icon {...STATUS_ICONS[email.status]} size={24} />}
        trailing={email.status === 'waiting' && <ActionButton variant="text" {...cancelProps} />}
      />
      {email.status === 'failed' && (
        <>
          <ButtonRow style={styles.actions}>
            <ActionButton variant="outlined" isCompact {...cancelProps} />
            <ActionButton
              variant="outlined"
              isCompact
              icon="refresh"
              label="Try again"
              aria-label={`Try again to e-mail ${email.recipient}`}
              onPress={() => retry.run(email.id)}
            />
          </ButtonRow>
          <Rail tone="critical" />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { maxWidth: size.formWidth, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
