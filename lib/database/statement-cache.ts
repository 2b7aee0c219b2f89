type PreparedStatement = { finalizeAsync(): Promise<void> };

export type StatementCache<Prepared> = {
  /** `operation` must read every row, because an unfinished statement holds a read lock. */
  run<Result>(
    statement: string,
    operation: (prepared: Prepared) => Promise<Result>,
  ): Promise<Result>;
  clear(): Promise<void>;
};

/**
 * Keeps the `capacity` most recently used statements prepared. Preparing and finalizing are each a
 * round trip to the SQLite thread, which costs more than most statements do.
 */
export function createStatementCache<Prepared extends PreparedStatement>(
  prepare: (statement: string) => Promise<Prepared>,
  capacity: number,
): StatementCache<Prepared> {
  // Least recently used first. A running statement is absent, since it has only one cursor.
  const idleStatements = new Map<string, Prepared>();

  function takeStatement(statement: string): Prepared | undefined {
    const prepared = idleStatements.get(statement);
    idleStatements.delete(statement);
    return prepared;
  }

  async function storeStatement(statement: string, prepared: Prepared): Promise<void> {
    const duplicate = takeStatement(statement);
    idleStatements.set(statement, prepared);
    const [oldestStatement = statement] = idleStatements.keys();
    const evicted = idleStatements.size > capacity ? takeStatement(oldestStatement) : duplicate;
    await evicted?.finalizeAsync();
  }

  return {
    async run(statement, operation) {
      const prepared = takeStatement(statement) ?? (await prepare(statement));
      const result = await operation(prepared).catch(async (error: unknown) => {
        // After a failed statement, finalizing rejects too and would hide the statement's error.
        await prepared.finalizeAsync().catch(() => undefined);
        throw error;
      });
      await storeStatement(statement, prepared);
      return result;
    },
    async clear() {
      for (const statement of [...idleStatements.keys()]) {
        await takeStatement(statement)?.finalizeAsync();
      }
    },
  };
}
