import { AccountFormLayout } from '@/components/auth/account-form-layout';
import { FormError } from '@/components/auth/form-error';
import { CODE_INPUT } from '@/components/auth/input-props';
import { ResendCodeButton } from '@/components/auth/resend-code-button';
import { ActionButton, FormTextField } from '@/components/ui';
import { useAccount, useAccountConnection } from '@/context/auth-context';
import { useSyncEngine } from '@/context/sync-context';
import { useAuthForm } from '@/hooks/auth/use-auth-form';
import { useCloseWithToast } from '@/hooks/use-close-with-toast';
import { confirmVerification, requestVerification } from '@/lib/api/auth';
import { verificationSchema } from '@/lib/auth/form-schemas';

export function VerifyEmailScreen() {
  const { assessor } = useAccount();
  const { client, updateAssessor } = useAccountConnection();
  const syncEngine = useSyncEngine();
  const { form, submit, isSubmitting, errorMessage } = useAuthForm({
    schema: verificationSchema,
    defaultValues: { code: '' },
    async onSubmit(values) {
      await updateAssessor(await confirmVerification(client, values));
      void syncEngine.syncNow();
    },
  });
  useCloseWithToast(assessor.emailVerified, 'positive', 'Your e-mail is verified');

  return (
    <AccountFormLayout
      title="Verify e-mail"
      icon="mail-unread-outline"
      heading="Check your inbox"
      message={`Enter the code we sent to ${assessor.email}. Then you can receive shared athletes and e-mail reports.`}
    >
      <FormTextField
        {...CODE_INPUT}
        control={form.control}
        name="code"
        label="Code"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <FormError message={errorMessage} />
      <ActionButton label="Verify" isBusy={isSubmitting} onPress={submit} />
      <ResendCodeButton requestCode={() => requestVerification(client)} />
    </AccountFormLayout>
  );
}
