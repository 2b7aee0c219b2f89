import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useDatabase } from '@/context/database-context';
import { useServices } from '@/context/services-context';
import { useSyncNow } from '@/context/sync-context';
import { useAction } from '@/hooks/use-action';
import { updateAthlete } from '@/lib/database/athletes';
import { enqueueReportEmail } from '@/lib/database/report-emails';
import type { SessionDetail } from '@/lib/database/sessions';
import { emailFormSchema, type EmailFormValues } from '@/lib/report-email/email-form-schema';

type EmailForm = {
  form: UseFormReturn<EmailFormValues, unknown, EmailFormValues>;
  submit(): void;
  isSubmitting: boolean;
};

export function useEmailForm({ athlete, session }: SessionDetail, onQueued: () => void): EmailForm {
  const { haptics } = useServices();
  const database = useDatabase();
  const syncNow = useSyncNow();
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: {
      recipient: athlete.email ?? '',
      // A copy for a parent or a physiotherapist must not replace a saved address unasked.
      remembersRecipient: athlete.email === null,
      includesNotes: false,
    },
  });

  async function queueEmail({ recipient, remembersRecipient, includesNotes }: EmailFormValues) {
    await database.write(async (transaction) => {
      await enqueueReportEmail(transaction, { sessionId: session.id, recipient, includesNotes });
      if (remembersRecipient && recipient !== athlete.email) {
        await updateAthlete(transaction, athlete.id, { email: recipient });
      }
    });
    form.reset({ recipient: '', remembersRecipient: false, includesNotes: false });
    haptics.play('success');
    onQueued();
    void syncNow();
  }

  const submission = useAction(() => form.handleSubmit(queueEmail)(), {
    errorMessage: 'The e-mail wasn’t queued. Try again.',
  });

  return { form, submit: () => submission.run(), isSubmitting: submission.isRunning };
}
