import { ConfirmDialog, Notice } from '@/components/ui';
import { useAccount } from '@/context/auth-context';
import { useEndAccountSession } from '@/hooks/auth/use-end-account-session';
import { useAction } from '@/hooks/use-action';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { listUnsentWork } from '@/lib/auth/unsent-work';
import { formatList } from '@/lib/format/text';

type SignOutDialogProps = { isVisible: boolean; onCancel: () => void };

export function SignOutDialog({ isVisible, onCancel }: SignOutDialogProps) {
  const { assessor } = useAccount();
  const endAccountSession = useEndAccountSession();
  const unsentWork = useDatabaseQuery(['unsent-work'], listUnsentWork);
  const signOut = useAction(
    () => endAccountSession(async (reader) => (await listUnsentWork(reader)).length === 0),
    { errorMessage: 'Signing out didn’t finish. Nothing was lost.' },
  );
  const isBackedUp = unsentWork.data?.length === 0;

  return (
    <ConfirmDialog
      isVisible={isVisible && !unsentWork.isPending}
      title="Sign out?"
      message={
        isBackedUp
          ? 'Everything is backed up. Your athletes are removed from this device, and return when you sign in online.'
          : `Your data stays on this device, hidden from other accounts, until you sign in here again as ${assessor.email}.`
      }
      confirmLabel="Sign out"
      isDestructive
      isBusy={signOut.isRunning}
      onConfirm={signOut.run}
      onCancel={onCancel}
    >
      {unsentWork.data && !isBackedUp && (
        <Notice
          tone="caution"
          title="Not backed up yet"
          message={`Only this device has ${formatList(unsentWork.data)}. Don’t uninstall Saltus.`}
        />
      )}
    </ConfirmDialog>
  );
}
