import { ConfirmDialog } from '@/components/ui';
import { useDeleteSession } from '@/hooks/results/use-session-corrections';
import type { SessionDetail } from '@/lib/database/sessions';
import { formatDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/text';
import { hasReport } from '@/lib/report/smart-report';

type DeleteSessionDialogProps = {
  detail: SessionDetail;
  onCancel: () => void;
  onDeleted: () => void;
};

export function DeleteSessionDialog({ detail, onCancel, onDeleted }: DeleteSessionDialogProps) {
  const { athlete, session, trials } = detail;
  const deletion = useDeleteSession(session.id, onDeleted);
  const contents = `${formatCount(trials.length, 'trial')}${hasReport(session) ? ' and the report' : ''}`;

  return (
    <ConfirmDialog
      isVisible
      title="Delete this session?"
      message={`This deletes ${contents} of ${athlete.name} from ${formatDate(session.startedAt)}, for you and your colleagues. It cannot be undone.`}
      confirmLabel="Delete session"
      confirmIcon="trash-outline"
      isDestructive
      isBusy={deletion.isRunning}
      onConfirm={() => deletion.run()}
      onCancel={onCancel}
    />
  );
}
