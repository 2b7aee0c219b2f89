import type { AuthScreenProps } from '@/app/auth/auth-routes';
import { AuthLayout } from '@/components/auth/auth-layout';
import { FormError } from '@/components/auth/form-error';
import { NEW_PASSWORD_INPUT, NEXT_KEY, USERNAME_INPUT } from '@/components/auth/input-props';
import { ActionButton, DiscardDialog, FormTextField } from '@/components/ui';
import { useAuth } from '@/context/auth-context';
import { useAuthForm } from '@/hooks/auth/use-auth-form';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { signUpSchema } from '@/lib/auth/form-schemas';

export function SignUpScreen({ navigation }: AuthScreenProps<'SignUp'>) {
  const { form, submit, isSubmitting, errorMessage } = useAuthForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: '', password: '' },
    onSubmit: useAuth().signUp,
  });
  const guard = useDiscardGuard(form.formState.isDirty);

  return (
    <AuthLayout title="Create account" onBack={navigation.goBack}>
      <FormTextField
        {...NEXT_KEY}
        control={form.control}
        name="displayName"
        label="Your name"
        hint="Shown on your reports and to colleagues"
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        {...USERNAME_INPUT}
        {...NEXT_KEY}
        control={form.control}
        name="email"
        label="E-mail"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...NEW_PASSWORD_INPUT}
        control={form.control}
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormError message={errorMessage} />
      <ActionButton label="Create account" isBusy={isSubmitting} onPress={submit} />
      <DiscardDialog {...guard.dialogProps} />
    </AuthLayout>
  );
}
