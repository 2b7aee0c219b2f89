import type { AuthScreenProps } from '@/app/auth/auth-routes';
import { AuthLayout } from '@/components/auth/auth-layout';
import { FormError } from '@/components/auth/form-error';
import { USERNAME_INPUT } from '@/components/auth/input-props';
import { ActionButton, FormTextField } from '@/components/ui';
import { useAuth } from '@/context/auth-context';
import { useAuthForm } from '@/hooks/auth/use-auth-form';
import { requestPasswordReset } from '@/lib/api/auth';
import { resetRequestSchema } from '@/lib/auth/form-schemas';

export function ForgotPasswordScreen({ navigation, route }: AuthScreenProps<'ForgotPassword'>) {
  const { publicClient } = useAuth();
  const { form, submit, isSubmitting, errorMessage } = useAuthForm({
    schema: resetRequestSchema,
    defaultValues: { email: route.params.email },
    async onSubmit({ email }) {
      await requestPasswordReset(publicClient, { email });
      navigation.navigate('ResetPassword', { email });
    },
  });

  return (
    <AuthLayout
      title="Reset password"
      message="We’ll e-mail you a code to choose a new one."
      onBack={navigation.goBack}
    >
      <FormTextField
        {...USERNAME_INPUT}
        control={form.control}
        name="email"
        label="E-mail"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <FormError message={errorMessage} />
      <ActionButton label="Send code" isBusy={isSubmitting} onPress={submit} />
    </AuthLayout>
  );
}
