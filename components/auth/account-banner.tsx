import { useNavigation } from '@react-navigation/native';

import { Notice } from '@/components/ui';
import { useAccount } from '@/context/auth-context';
import { useVerificationRefresh } from '@/hooks/auth/use-verification-refresh';

/** Renders nothing while the account needs no attention. */
export function AccountBanner() {
  const navigation = useNavigation();
  const { assessor, needsSignIn } = useAccount();
  useVerificationRefresh();

  if (needsSignIn) {
    return (
      <Notice
        tone="caution"
        icon="cloud-offline-outline"
        title="Backup is paused"
        message="Your work is safe on this device."
        action={{ label: 'Sign in', onPress: () => navigation.navigate('Reauthenticate') }}
      />
    );
  }
  if (assessor.emailVerified) return null;
  return (
    <Notice
      tone="primary"
      icon="mail-unread-outline"
      title="Verify your e-mail"
      message="To share and send reports."
      action={{ label: 'Enter code', onPress: () => navigation.navigate('VerifyEmail') }}
    />
  );
}
