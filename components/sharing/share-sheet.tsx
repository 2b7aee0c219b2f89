import { useNavigation } from '@react-navigation/native';

import { EMAIL_INPUT } from '@/components/auth/input-props';
import { ShareList } from '@/components/sharing/share-list';
import {
  ActionButton,
  AppText,
  BottomSheet,
  FormTextField,
  Notice,
  SectionHeader,
} from '@/components/ui';
import { useAccount } from '@/context/auth-context';
import { useShareForm } from '@/hooks/sharing/use-share-form';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { listShares } from '@/lib/database/shares';
import type { Athlete } from '@/lib/records';

type ShareSheetProps = {
  athlete: Pick<Athlete, 'id' | 'name'>;
  isVisible: boolean;
  onClose: () => void;
};

/** Only for an athlete that the assessor owns. */
export function ShareSheet({ athlete, isVisible, onClose }: ShareSheetProps) {
  const navigation = useNavigation();
  const { assessor } = useAccount();
  const shares = useDatabaseQuery(['shares', athlete.id], (reader) =>
    listShares(reader, athlete.id),
  );
  const { form, submit, isSubmitting } = useShareForm(athlete.id, shares.data ?? []);

  function closeSheet() {
    form.reset();
    onClose();
  }

  // The form is not reset, so the typed address is still there afterwards.
  function openVerification() {
    onClose();
    navigation.navigate('VerifyEmail');
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Share with colleague"
      subtitle={athlete.name}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={closeSheet}
      footer={
        <ActionButton
          label="Share athlete"
          icon="person-add-outline"
          isBusy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <AppText variant="small" color="textSecondary">
        They can see this athlete’s profile, sessions, reports and all notes, but can’t edit
        anything.
      </AppText>
      {!assessor.emailVerified && (
        <Notice
          tone="caution"
          message="Invitation e-mails wait until you verify your own address."
          action={{ label: 'Verify', onPress: openVerification }}
        />
      )}
      <FormTextField
        {...EMAIL_INPUT}
        control={form.control}
        name="colleagueEmail"
        label="Colleague’s e-mail"
        placeholder="name@example.com"
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <SectionHeader title="Shared with" />
      <ShareList query={shares} athleteName={athlete.name} />
    </BottomSheet>
  );
}
