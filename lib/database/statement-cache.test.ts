import { createStatementCache } from '@/lib/database/statement-cache';

function createCache(capacity = 2) {
  const preparedStatements: string[] = [];
  const finalizedStatements: string[] = [];
  const cache = createStatementCache(async (statement) => {
    preparedStatements.push(statement);
    return { finalizeAsync: async () => void finalizedStatements.push(statement) };
  }, capacity);
  const runStatement = (statement: string) => cache.run(statement, async (prepared) => prepared);
  return { cache, runStatement, preparedStatements, finalizedStatements };
}

it('prepares a repeated statement once', async () => {
  const { runStatement, preparedStatements } = createCache();

  await runStatement('select 1');
  await runStatement('select 1');

  expect(preparedStatements).toEqual(['select 1']);
});

it('finalizes the least recently used statement beyond its capacity', async () => {
  const { runStatement, finalizedStatements } = createCache(2);

  for (const statement of ['select 1', 'select 2', 'select 1', 'select 3']) {
    await runStatement(statement);
  }

  expect(finalizedStatements).toEqual(['select 2']);
});

it('gives overlapping runs of one statement separate cursors', async () => {
  const { runStatement } = createCache();
  await runStatement('select 1');

  const [first, second] = await Promise.all([runStatement('select 1'), runStatement('select 1')]);

  expect(first).not.toBe(second);
});

it('has finalized every prepared statement after it is cleared', async () => {
  const { cache, runStatement, finalizedStatements } = createCache();
  await Promise.all([runStatement('select 1'), runStatement('select 1')]);

  await cache.clear();

  expect(finalizedStatements).toEqual(['select 1', 'select 1']);
});

it('prepares a statement again after it has failed', async () => {
  const { cache, runStatement, preparedStatements } = createCache();
  await expect(cache.run('select 1', () => Promise.reject(new Error('full')))).rejects.toThrow();

  await runStatement('select 1');

  expect(preparedStatements).toEqual(['select 1', 'select 1']);
});

it('rejects with the error of the statement when finalizing fails too', async () => {
  const finalizeAsync = () => Promise.reject(new Error('finalize failed'));
  const cache = createStatementCache(async () => ({ finalizeAsync }), 1);

  const result = cache.run('select 1', () => Promise.reject(new Error('disk is full')));

  await expect(result).rejects.toThrow('disk is full');
});
