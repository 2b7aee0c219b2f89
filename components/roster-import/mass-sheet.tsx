import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { ActionButton, BottomSheet, FormTextField } from '@/components/ui';
import { bodyMassSchema } from '@/lib/athletes/athlete-schema';
import type { PreviewRow } from '@/lib/csv/roster-preview';

type MassSheetProps = {
  row: PreviewRow;
  hasNextRow: boolean;
  onSave: (massKg: number) => void;
  onClose: () => void;
};

/** Stays mounted from one row to the next, so that the keyboard stays open. */
export function MassSheet({ row, hasNextRow, onSave, onClose }: MassSheetProps) {
  const { control, handleSubmit, formState, reset, setFocus } = useForm({
    resolver: zodResolver(bodyMassSchema),
    defaultValues: { massKg: '' },
  });
  const submitForm = handleSubmit(({ massKg }) => {
    onSave(massKg);
    setFocus('massKg');
    reset();
  });

  return (
    <BottomSheet
      isVisible
      title={row.draft.name ?? ''}
      subtitle={`Row ${row.rowNumber}`}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <ActionButton
          label={hasNextRow ? 'Save and next' : 'Save body mass'}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormTextField
        control={control}
        name="massKg"
        label="Body mass"
        unit="kg"
        hint={row.problems[0]?.message}
        inputMode="decimal"
        returnKeyType={hasNextRow ? 'next' : 'done'}
        submitBehavior="submit"
        autoFocus
        onSubmitEditing={() => void submitForm()}
      />
    </BottomSheet>
  );
}
