import type { AuthScreenProps } from '@/app/auth/auth-routes';
import { AuthLayout } from '@/components/auth/auth-layout';
import { NewPasswordForm } from '@/components/auth/new-password-form';

export function ResetPasswordScreen({ navigation, route }: AuthScreenProps<'ResetPassword'>) {
  const { email } = route.params;

  return (
    <AuthLayout
      title="Check your e-mail"
      message={`If ${email} has an account, a code is on its way.`}
      onBack={navigation.goBack}
    >
      <NewPasswordForm email={email} />
    </AuthLayout>
  );
}
