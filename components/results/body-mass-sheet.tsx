import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { ActionButton, BottomSheet, FormTextField } from '@/components/ui';
import { useServices } from '@/context/services-context';
import { useCorrectBodyMass } from '@/hooks/results/use-session-corrections';
import { formatDecimalInput } from '@/lib/athletes/athlete-input';
import { bodyMassSchema } from '@/lib/athletes/athlete-schema';
import type { Session } from '@/lib/records';

type BodyMassSheetProps = { session: Session; onClose: () => void };

export function BodyMassSheet({ session, onClose }: BodyMassSheetProps) {
  const { locale } = useServices();
  const correction = useCorrectBodyMass(session.id, onClose);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(bodyMassSchema),
    defaultValues: { massKg: formatDecimalInput(session.massKgAtTest, locale) },
  });
  const submitForm = handleSubmit(({ massKg }) => correction.run(massKg));

  return (
    <BottomSheet
      isVisible
      title="Correct body mass"
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <ActionButton
          label="Save body mass"
          isBusy={correction.isRunning}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormTextField
        control={control}
        name="massKg"
        label="Body mass"
        unit="kg"
        hint="Energy is recalculated for this session. The profile stays as it is."
        inputMode="decimal"
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => void submitForm()}
      />
    </BottomSheet>
  );
}
