import { showToast } from '@/components/ui';
import { useAction, type Action } from '@/hooks/use-action';
import { describeAuthError } from '@/lib/auth/error-messages';

/** Runs `requestCode`, which mails a one-time code, and reports a failure in a toast. */
export function useSendCode(requestCode: () => Promise<void>, onSent: () => void): Action<void> {
  return useAction(
    () =>
      requestCode().then(onSent, (error: unknown) =>
        showToast({ tone: 'critical', message: describeAuthError(error) }),
      ),
    { errorMessage: 'The code couldn’t be sent. Try again.' },
  );
}
