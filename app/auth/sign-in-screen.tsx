import { StyleSheet, View } from 'react-native';

import type { AuthScreenProps } from '@/app/auth/auth-routes';
import { AuthLayout } from '@/components/auth/auth-layout';
import { FormError } from '@/components/auth/form-error';
import { CURRENT_PASSWORD_INPUT, NEXT_KEY, USERNAME_INPUT } from '@/components/auth/input-props';
import { ActionButton, FormTextField } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useAuth } from '@/context/auth-context';
import { useAuthForm } from '@/hooks/auth/use-auth-form';
import { signInSchema } from '@/lib/auth/form-schemas';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const { form, submit, isSubmitting, errorMessage } = useAuthForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: useAuth().signIn,
  });

  return (
    <AuthLayout title="Sign in">
      <FormTextField
        {...USERNAME_INPUT}
        {...NEXT_KEY}
        control={form.control}
        name="email"
        label="E-mail"
        onSubmitEditing={() => form.setFocus('password')}
      />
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
      <View style={styles.links}>
        <ActionButton
          variant="text"
          label="Forgot password?"
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
          style={styles.link}
        />
        <ActionButton
          variant="text"
          label="Create account"
          onPress={() => navigation.navigate('SignUp')}
          style={styles.link}
        />
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  link: { paddingHorizontal: spacing.xs },
});
