import { useDatabase } from '@/context/database-context';
import { useAction, type Action, type ActionOptions } from '@/hooks/use-action';
import type { Transaction } from '@/lib/database/database';

/** An action that runs `mutation` in one transaction. */
export function useDatabaseMutation<Input = void, Result = unknown>(
  mutation: (transaction: Transaction, input: Input) => Promise<Result>,
  options: ActionOptions<Result>,
): Action<Input> {
  const database = useDatabase();
  return useAction(
    (input: Input) => database.write((transaction) => mutation(transaction, input)),
    options,
  );
}
