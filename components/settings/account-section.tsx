import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { SignOutDialog } from '@/components/settings/sign-out-dialog';
import { Badge, Icon, ListItem, Panel, SectionHeader, Separator } from '@/components/ui';
import { useAccount } from '@/context/auth-context';

export function AccountSection() {
  const navigation = useNavigation();
  const { assessor } = useAccount();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <>
      <SectionHeader title="Account" />
      <Panel isPadded={false}>
        {assessor.emailVerified ? (
          <ListItem
            title="E-mail"
            leading={<Icon name="mail-outline" size={24} color="textSecondary" />}
            trailing={<Badge tone="positive" icon="checkmark-circle" label="Verified" />}
          />
        ) : (
          <ListItem
            title="Verify your e-mail"
            subtitle="To receive athletes and send reports"
            leading={<Icon name="mail-unread-outline" size={24} color="caution" />}
            hasChevron
            onPress={() => navigation.navigate('VerifyEmail')}
          />
        )}
        <Separator />
        <ListItem
          title="Sign out"
          titleColor="critical"
          leading={<Icon name="log-out-outline" size={24} color="critical" />}
          onPress={() => setIsSigningOut(true)}
        />
        <Separator />
        <ListItem
          title="Delete account"
          leading={<Icon name="trash-outline" size={24} color="textSecondary" />}
          hasChevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Panel>
      <SignOutDialog isVisible={isSigningOut} onCancel={() => setIsSigningOut(false)} />
    </>
  );
}
