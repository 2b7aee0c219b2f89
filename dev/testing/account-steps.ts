import { TEST_LOGIN } from '@/dev/testing/render-app';
import { fillField, pressButton } from '@/dev/testing/screen-steps';

export async function submitSignIn({ email, password } = TEST_LOGIN): Promise<void> {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}
