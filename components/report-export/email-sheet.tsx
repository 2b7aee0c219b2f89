import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { EmailFields } from '@/components/report-export/email-fields';
import { SessionEmails } from '@/components/report-export/session-emails';
import { ActionButton, BottomSheet, Notice } from '@/components/ui';
import { useAccount } from '@/context/auth-context';
import { useEmailForm } from '@/hooks/report-export/use-email-form';
import type { SessionDetail } from '@/lib/database/sessions';

type EmailSheetProps = { detail: SessionDetail; onClose: () => void };

/** Only for a report that the assessor owns. Mount it to open it. */
export function EmailSheet({ detail, onClose }: EmailSheetProps) {
  const navigation = useNavigation();
  const { assessor } = useAccount();
  const [isComposing, setIsComposing] = useState(true);
  const { form, submit, isSubmitting } = useEmailForm(detail, () => setIsComposing(false));

  function openVerification() {
    onClose();
    navigation.navigate('VerifyEmail');
  }

  return (
    <BottomSheet
      isVisible
      title="E-mail report"
      subtitle={detail.athlete.name}
      hasUnsavedChanges={form.formState.dirtyFields.recipient}
      onClose={onClose}
      footer={
        isComposing ? (
          <ActionButton
            label="Send report"
            icon="paper-plane-outline"
            isBusy={isSubmitting}
            onPress={submit}
          />
        ) : (
          <ActionButton label="Done" icon="checkmark" onPress={onClose} />
        )
      }
    >
      {!assessor.emailVerified && (
        <Notice
          tone="caution"
          message="Reports wait until you verify your own address."
          // Leaving for the verification closes the sheet, which would drop a typed address.
          action={
            form.formState.dirtyFields.recipient
              ? undefined
              : { label: 'Verify', onPress: openVerification }
          }
        />
      )}
      {isComposing && <EmailFields detail={detail} control={form.control} onSubmit={submit} />}
      <SessionEmails sessionId={detail.session.id} />
      {!isComposing && (
        <ActionButton
          variant="text"
          icon="add"
          label="Send to another address"
          onPress={() => setIsComposing(true)}
        />
      )}
    </BottomSheet>
  );
}
