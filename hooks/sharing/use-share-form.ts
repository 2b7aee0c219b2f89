import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useAccount } from '@/context/auth-context';
import { useDatabase } from '@/context/database-context';
import { useServices } from '@/context/services-context';
import { useSyncEngine } from '@/context/sync-context';
import { useAction } from '@/hooks/use-action';
import { createShare, type ListedShare } from '@/lib/database/shares';
import { createShareSchema, type ShareValues } from '@/lib/sharing/share-schema';

type ShareForm = {
  form: UseFormReturn<ShareValues, unknown, ShareValues>;
  submit(): void;
  isSubmitting: boolean;
};

export function useShareForm(athleteId: string, shares: ListedShare[]): ShareForm {
  const { assessor } = useAccount();
  const { haptics } = useServices();
  const database = useDatabase();
  const syncEngine = useSyncEngine();
  const form = useForm({
    resolver: zodResolver(createShareSchema(assessor.email, shares)),
    defaultValues: { colleagueEmail: '' },
  });

  async function saveShare({ colleagueEmail }: ShareValues) {
    await database.write((transaction) => createShare(transaction, athleteId, colleagueEmail));
    form.reset();
    haptics.play('success');
    void syncEngine.syncNow();
  }

  const submission = useAction(() => form.handleSubmit(saveShare)(), {
    errorMessage: 'The athlete wasn’t shared. Try again.',
  });

  return { form, submit: () => submission.run(), isSubmitting: submission.isRunning };
}
