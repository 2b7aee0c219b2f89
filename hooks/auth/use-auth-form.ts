import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import { useServices } from '@/context/services-context';
import { useAction } from '@/hooks/use-action';
import { ApiError } from '@/lib/api/api-error';
import { AccountMismatchError } from '@/lib/auth/auth';
import { describeAuthError, type ErrorMessages } from '@/lib/auth/error-messages';

type AuthFormOptions<Values extends FieldValues> = {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  onSubmit(values: Values): Promise<void>;
  errorMessages?: ErrorMessages;
};

type AuthForm<Values extends FieldValues> = {
  form: UseFormReturn<Values, unknown, Values>;
  submit(): void;
  isSubmitting: boolean;
  /** Why the last request failed. */
  errorMessage: string | null;
};

/** A validated form that sends one request at a time and keeps its values when that fails. */
export function useAuthForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
  errorMessages,
}: AuthFormOptions<Values>): AuthForm<Values> {
  const { haptics } = useServices();
  const form = useForm<Values, unknown, Values>({ resolver: zodResolver(schema), defaultValues });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function sendRequest(values: Values) {
    // The keyboard would cover the error message.
    Keyboard.dismiss();
    try {
      await onSubmit(values);
    } catch (error) {
      const isExpected = error instanceof ApiError || error instanceof AccountMismatchError;
      if (!isExpected) console.warn('Submitting an account form failed', error);
      haptics.play('error');
      setErrorMessage(describeAuthError(error, errorMessages));
    }
  }

  const submission = useAction(
    () => {
      setErrorMessage(null);
      return form.handleSubmit(sendRequest)();
    },
    { errorMessage: 'The form couldn’t be sent. Try again.' },
  );

  return { form, submit: () => submission.run(), isSubmitting: submission.isRunning, errorMessage };
}
