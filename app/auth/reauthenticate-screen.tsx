import { useState } from 'react';

import { AccountFormLayout } from '@/components/auth/account-form-layout';
import { FormError } from '@/components/auth/form-error';
import { CURRENT_PASSWORD_INPUT } from '@/components/auth/input-props';
import { NewPasswordForm } from '@/components/auth/new-password-form';
import { ActionButton, FormTextField } from '@/components/ui';
import { useAccount, useAuth } from '@/context/auth-context';
import { useAuthForm } from '@/hooks/auth/use-auth-form';
import { useSendCode } from '@/hooks/auth/use-send-code';
import { useCloseWithToast } from '@/hooks/use-close-with-toast';
import { requestPasswordReset } from '@/lib/api/auth';
import { passwordSchema } from '@/lib/auth/form-schemas';

export function ReauthenticateScreen() {
  const auth = useAuth();
  const { assessor, needsSignIn } = useAccount();
  const { email } = assessor;
  const [isResetting, setIsResetting] = useState(false);
  const resetRequest = useSendCode(
    () => requestPasswordReset(auth.publicClient, { email }),
    () => setIsResetting(true),
  );
  const { form, submit, isSubmitting, errorMessage } = useAuthForm({
    schema: passwordSchema,
    defaultValues: { password: '' },
    onSubmit: ({ password }) => auth.signIn({ email, password }),
    errorMessages: { invalid_credentials: 'Wrong password. Try again, or reset it.' },
  });
  useCloseWithToast(!needsSignIn, 'positive', 'Signed in. Backup is on again.');

  if (isResetting) {
    return (
      <AccountFormLayout
        title="Reset password"
        icon="mail-unread-outline"
        heading="Check your inbox"
        message={`Enter the code we sent to ${email}, and choose a new password.`}
      >
        <NewPasswordForm email={email} />
      </AccountFormLayout>
    );
  }

  return (
    <AccountFormLayout
      title="Sign in again"
      icon="lock-closed-outline"
      heading="Resume your backup"
      message={`Enter the password for ${email}. Everything you recorded is safe on this device, and uploads once you’re signed in.`}
    >
      <FormTextField
        {...CURRENT_PASSWORD_INPUT}
        control={form.control}
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormError message={errorMessage} />
      <ActionButton label="Sign in" isBusy={isSubmitting} onPress={submit} />
      <ActionButton
        variant="text"
        label="Forgot password?"
        isBusy={resetRequest.isRunning}
        onPress={resetRequest.run}
      />
    </AccountFormLayout>
  );
}
