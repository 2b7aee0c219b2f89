import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useServices } from '@/context/services-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { createAthleteInput, pickEditedFields } from '@/lib/athletes/athlete-input';
import { athleteSchema, type AthleteInput } from '@/lib/athletes/athlete-schema';
import { createAthlete, updateAthlete } from '@/lib/database/athletes';
import type { Transaction } from '@/lib/database/database';
import type { Athlete, AthleteProfile } from '@/lib/records';
import { keepOverwrittenVersion } from '@/lib/sync/overwritten-version';

export type AthleteFormMethods = UseFormReturn<AthleteInput, unknown, AthleteProfile>;

type AthleteForm = {
  form: AthleteFormMethods;
  isDirty: boolean;
  isSaving: boolean;
  submit(): void;
};

/** Edits `athlete`, or creates one when it is undefined. */
export function useAthleteForm(
  athlete: Athlete | undefined,
  onSaved: (athleteId: string) => void,
): AthleteForm {
  const { locale, haptics } = useServices();
  const [openedAthlete] = useState(athlete);
  const form = useForm({
    resolver: zodResolver(athleteSchema),
    defaultValues: createAthleteInput(openedAthlete, locale),
  });
  const { isDirty, dirtyFields } = form.formState;

  async function saveProfile(transaction: Transaction, profile: AthleteProfile): Promise<string> {
    if (!openedAthlete) return (await createAthlete(transaction, profile)).id;
    if (isDirty) {
      const changes = pickEditedFields(profile, dirtyFields);
      await keepOverwrittenVersion(transaction, 'athlete', openedAthlete, changes);
      await updateAthlete(transaction, openedAthlete.id, changes);
    }
    return openedAthlete.id;
  }

  const save = useDatabaseMutation(saveProfile, {
    errorMessage: 'The athlete wasn’t saved. Your entries are still here, so try again.',
    onSuccess: onSaved,
  });
  const submitForm = form.handleSubmit(save.run, () => haptics.play('error'));

  return { form, isDirty, isSaving: save.isRunning, submit: () => void submitForm() };
}
