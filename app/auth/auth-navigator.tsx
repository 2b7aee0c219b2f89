import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { AuthParams } from '@/app/auth/auth-routes';
import { ForgotPasswordScreen } from '@/app/auth/forgot-password-screen';
import { ResetPasswordScreen } from '@/app/auth/reset-password-screen';
import { SignInScreen } from '@/app/auth/sign-in-screen';
import { SignUpScreen } from '@/app/auth/sign-up-screen';
import { renderRecoveryBoundary } from '@/app/recovery-boundary';

const Stack = createNativeStackNavigator<AuthParams>();

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderRecoveryBoundary}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
