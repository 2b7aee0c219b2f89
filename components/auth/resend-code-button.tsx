import { ActionButton, showToast } from '@/components/ui';
import { useSendCode } from '@/hooks/auth/use-send-code';

type ResendCodeButtonProps = { requestCode: () => Promise<void> };

export function ResendCodeButton({ requestCode }: ResendCodeButtonProps) {
  const { run, isRunning } = useSendCode(requestCode, () =>
    showToast({ tone: 'positive', message: 'New code sent. Earlier codes no longer work.' }),
  );

  return <ActionButton variant="text" label="Send a new code" isBusy={isRunning} onPress={run} />;
}
