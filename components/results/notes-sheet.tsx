import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { ActionButton, BottomSheet, FormTextField } from '@/components/ui';
import { useSaveNotes } from '@/hooks/results/use-session-corrections';
import { athleteSchema } from '@/lib/athletes/athlete-schema';
import type { Session } from '@/lib/records';

/** Session notes have the same limits as profile notes. */
const notesSchema = athleteSchema.pick({ notes: true });

type NotesSheetProps = { session: Session; onClose: () => void };

export function NotesSheet({ session, onClose }: NotesSheetProps) {
  const saveNotes = useSaveNotes(session, onClose);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(notesSchema),
    defaultValues: { notes: session.notes ?? '' },
  });
  const submitForm = handleSubmit(({ notes }) => saveNotes.run(notes));

  return (
    <BottomSheet
      isVisible
      title="Session notes"
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <ActionButton
          label="Save notes"
          isBusy={saveNotes.isRunning}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormTextField control={control} name="notes" label="Notes" multiline autoFocus />
    </BottomSheet>
  );
}
