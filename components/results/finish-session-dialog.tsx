import { ConfirmDialog } from '@/components/ui';
import { useFinishSession } from '@/hooks/results/use-session-corrections';
import type { SessionDetail } from '@/lib/database/sessions';
import { formatCount } from '@/lib/format/text';

type FinishSessionDialogProps = { detail: SessionDetail; onClose: () => void };

export function FinishSessionDialog({ detail, onClose }: FinishSessionDialogProps) {
  const finishing = useFinishSession(detail.session.id, onClose);

  return (
    <ConfirmDialog
      isVisible
      title="Finish this session?"
      message={`It may still be recording on another device, and finishing ends it there too. It has ${formatCount(detail.trials.length, 'trial')} so far.`}
      confirmLabel="Finish session"
      confirmIcon="checkmark"
      isBusy={finishing.isRunning}
      onConfirm={() => finishing.run()}
      onCancel={onClose}
    />
  );
}
