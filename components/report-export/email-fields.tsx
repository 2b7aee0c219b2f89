import { useController, useWatch, type Control } from 'react-hook-form';

import { EMAIL_INPUT } from '@/components/auth/input-props';
import { OptionRow } from '@/components/report-export/option-row';
import { FormTextField } from '@/components/ui';
import type { SessionDetail } from '@/lib/database/sessions';
import { emailSchema } from '@/lib/email-schema';
import type { EmailFormValues } from '@/lib/report-email/email-form-schema';

type EmailFieldsProps = {
  detail: SessionDetail;
  control: Control<EmailFormValues, unknown, EmailFormValues>;
  onSubmit: () => void;
};

export function EmailFields({ detail: { athlete, session }, control, onSubmit }: EmailFieldsProps) {
  const recipient = useWatch({ control, name: 'recipient' });
  const rememberField = useController({ control, name: 'remembersRecipient' }).field;
  const notesField = useController({ control, name: 'includesNotes' }).field;
  const isSavedAddress = emailSchema.safeParse(recipient).data === athlete.email;

  return (
    <>
      <FormTextField
        {...EMAIL_INPUT}
        control={control}
        name="recipient"
        label="Send to"
        placeholder="name@example.com"
        hint="The PDF is attached, and replies go to you."
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={onSubmit}
      />
      {!isSavedAddress && (
        <OptionRow
          title="Remember this address"
          subtitle={athlete.email ? `Replaces ${athlete.email}` : 'Saved in the athlete’s profile'}
          isChecked={rememberField.value}
          onChange={rememberField.onChange}
        />
      )}
      {session.notes ? (
        <OptionRow
          title="Include session notes"
          subtitle={session.notes}
          isChecked={notesField.value}
          onChange={notesField.onChange}
        />
      ) : null}
    </>
  );
}
