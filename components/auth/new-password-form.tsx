import { useRef } from 'react';

import { FormError } from '@/components/auth/form-error';
import { CODE_INPUT, NEW_PASSWORD_INPUT, NEXT_KEY } from '@/components/auth/input-props';
import { ResendCodeButton } from '@/components/auth/resend-code-button';
import { ActionButton, FormTextField } from '@/components/ui';
import { useAuth } from '@/context/auth-context';
import { useAuthForm } from '@/hooks/auth/use-auth-form';
import { confirmPasswordReset, requestPasswordReset } from '@/lib/api/auth';
import { resetConfirmSchema } from '@/lib/auth/form-schemas';

type NewPasswordFormProps = { email: string };

/** Sets a new password with the code that was mailed to `email`, then signs in. */
export function NewPasswordForm({ email }: NewPasswordFormProps) {
  const auth = useAuth();
  // A code is single-use, so a retry after a failed sign-in must not send it again.
  const savedPassword = useRef<string | null>(null);
  const { form, submit, isSubmitting, errorMessage } = useAuthForm({
    schema: resetConfirmSchema,
    defaultValues: { code: '', password: '' },
    async onSubmit({ code, password }) {
      if (savedPassword.current !== password) {
        await confirmPasswordReset(auth.publicClient, { email, code, password });
        savedPassword.current = password;
      }
      await auth.signIn({ email, password });
    },
  });

  return (
    <>
      <FormTextField
        {...CODE_INPUT}
        {...NEXT_KEY}
        control={form.control}
        name="code"
        label="Code"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...NEW_PASSWORD_INPUT}
        control={form.control}
        name="password"
        label="New password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormError message={errorMessage} />
      <ActionButton label="Save and sign in" isBusy={isSubmitting} onPress={submit} />
      <ResendCodeButton requestCode={() => requestPasswordReset(auth.publicClient, { email })} />
    </>
  );
}
