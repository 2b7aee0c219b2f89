import { useRef, useState } from 'react';

import { showToast } from '@/components/ui';
import { useServices } from '@/context/services-context';

export type ActionOptions<Result> = {
  /** Shown in a toast when the operation fails. */
  errorMessage: string;
  onSuccess?(result: Result): void;
};

export type Action<Input> = {
  run(input: Input): void;
  isRunning: boolean;
};

/** Runs an operation for a button. A call while it is running, such as a double tap, is ignored. */
export function useAction<Input = void, Result = unknown>(
  operation: (input: Input) => Promise<Result>,
  { errorMessage, onSuccess }: ActionOptions<Result>,
): Action<Input> {
  const { haptics } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  // State changes only at the next render, which a second tap can precede.
  const isRunningRef = useRef(false);

  function reportFailure(error: unknown) {
    console.warn(errorMessage, error);
    haptics.play('error');
    showToast({ tone: 'critical', message: errorMessage });
  }

  function run(input: Input) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void operation(input)
      .then(onSuccess, reportFailure)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { run, isRunning };
}
