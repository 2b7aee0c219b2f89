import { useState } from 'react';

import { ActionButton, ButtonRow, ConfirmDialog, Notice } from '@/components/ui';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import type { Transaction } from '@/lib/database/database';
import type { EndStatus } from '@/lib/database/recordings';

const END_ERROR_MESSAGE = 'That wasn’t saved. Try again.';

type UnfinishedNoticeProps = {
  title: string;
  message: string;
  hasTrials: boolean;
  abandonTitle: string;
  abandonMessage: string;
  /** Resolves to false when nothing is kept. */
  endRecording: (transaction: Transaction, status: EndStatus) => Promise<boolean>;
  onResume: () => void;
  onFinished: () => void;
};

/** Resume, Finish and Abandon for a recording that was left in progress. */
export function UnfinishedNotice({
  title,
  message,
  hasTrials,
  abandonTitle,
  abandonMessage,
  endRecording,
  onResume,
  onFinished,
}: UnfinishedNoticeProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const finish = useDatabaseMutation((transaction) => endRecording(transaction, 'completed'), {
    errorMessage: END_ERROR_MESSAGE,
    onSuccess(isKept) {
      if (isKept) onFinished();
    },
  });
  const abandon = useDatabaseMutation((transaction) => endRecording(transaction, 'abandoned'), {
    errorMessage: END_ERROR_MESSAGE,
  });

  return (
    <Notice tone="caution" icon="time" title={title} message={message}>
      <ButtonRow>
        <ActionButton isCompact label="Resume" onPress={onResume} />
        {hasTrials && (
          <ActionButton isCompact variant="outlined" label="Finish" onPress={finish.run} />
        )}
        <ActionButton
          isCompact
          variant="outlined"
          label="Abandon"
          onPress={hasTrials ? () => setIsConfirming(true) : abandon.run}
        />
      </ButtonRow>
      <ConfirmDialog
        isVisible={isConfirming}
        title={abandonTitle}
        message={abandonMessage}
        confirmLabel="Yes, abandon"
        isDestructive
        isBusy={abandon.isRunning}
        onConfirm={abandon.run}
        onCancel={() => setIsConfirming(false)}
      />
    </Notice>
  );
}
