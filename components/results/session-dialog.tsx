import { BodyMassSheet } from '@/components/results/body-mass-sheet';
import { DeleteSessionDialog } from '@/components/results/delete-session-dialog';
import { FinishSessionDialog } from '@/components/results/finish-session-dialog';
import { MoveSessionSheet } from '@/components/results/move-session-sheet';
import { NotesSheet } from '@/components/results/notes-sheet';
import type { SessionDetail } from '@/lib/database/sessions';

export type SessionDialogName = 'notes' | 'bodyMass' | 'move' | 'finish' | 'delete';

type SessionDialogProps = {
  name: SessionDialogName;
  detail: SessionDetail;
  onClose: () => void;
  onMoved: (newSessionId: string) => void;
  onDeleted: () => void;
};

/** Mounted only while it is open, so that each form starts from the stored values. */
export function SessionDialog({ name, detail, onClose, onMoved, onDeleted }: SessionDialogProps) {
  switch (name) {
    case 'notes':
      return <NotesSheet session={detail.session} onClose={onClose} />;
    case 'bodyMass':
      return <BodyMassSheet session={detail.session} onClose={onClose} />;
    case 'move':
      return <MoveSessionSheet detail={detail} onClose={onClose} onMoved={onMoved} />;
    case 'finish':
      return <FinishSessionDialog detail={detail} onClose={onClose} />;
    case 'delete':
      return <DeleteSessionDialog detail={detail} onCancel={onClose} onDeleted={onDeleted} />;
  }
}
