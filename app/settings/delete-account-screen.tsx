import { useState } from 'react';

import { AccountFormLayout } from '@/components/auth/account-form-layout';
import { FormError } from '@/components/auth/form-error';
import { CURRENT_PASSWORD_INPUT } from '@/components/auth/input-props';
import { ActionButton, ConfirmDialog, FormTextField, showToast } from '@/components/ui';
import { useAccount, useAccountConnection } from '@/context/auth-context';
import { useAuthForm } from '@/hooks/auth/use-auth-form';
import { useEndAccountSession } from '@/hooks/auth/use-end-account-session';
import { deleteAccount } from '@/lib/api/auth';
import { passwordSchema } from '@/lib/auth/form-schemas';

export function DeleteAccountScreen() {
  const { assessor } = useAccount();
  const { client } = useAccountConnection();
  const endAccountSession = useEndAccountSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const { form, submit, isSubmitting, errorMessage } = useAuthForm({
    schema: passwordSchema,
    defaultValues: { password: '' },
    async onSubmit(values) {
      await deleteAccount(client, values);
      await endAccountSession(async () => true);
      showToast({ message: 'Your account was deleted' });
    },
    errorMessages: { invalid_credentials: 'Wrong password. Nothing was deleted.' },
  });

  function requestDeletion() {
    void form.handleSubmit(() => setIsConfirming(true))();
  }

  function confirmDeletion() {
    setIsConfirming(false);
    submit();
  }

  return (
    <AccountFormLayout
      title="Delete account"
      icon="trash-outline"
      tone="critical"
      heading="This can’t be undone"
      message="All your athletes, sessions and reports are erased from the cloud and from this device. Colleagues lose the athletes you shared with them."
    >
      <FormTextField
        {...CURRENT_PASSWORD_INPUT}
        control={form.control}
        name="password"
        label="Password"
        hint={`For ${assessor.email}`}
        returnKeyType="done"
        onSubmitEditing={requestDeletion}
      />
      <FormError message={errorMessage} />
      <ActionButton
        variant="destructive"
        label="Delete my account"
        icon="trash-outline"
        isBusy={isSubmitting}
        onPress={requestDeletion}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete everything?"
        message={`This erases ${assessor.email} and all of its results for good.`}
        confirmLabel="Delete"
        confirmIcon="trash-outline"
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </AccountFormLayout>
  );
}
