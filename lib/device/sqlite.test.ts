import { openDatabaseAsync } from 'expo-sqlite';

import { databaseFiles } from '@/lib/device/sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openDriver() {
  const statement = {
    executeForRawResultAsync: jest.fn(async (parameters: unknown[]) => ({
      getAllAsync: async () => [parameters],
    })),
    finalizeAsync: jest.fn(async () => {}),
  };
  (openDatabaseAsync as jest.Mock).mockResolvedValue({ prepareAsync: async () => statement });
  return { statement, driver: await databaseFiles.open('saltus.db') };
}

it('returns rows as arrays, so that joined columns of one name stay apart', async () => {
  const { driver } = await openDriver();

  const rows = await driver.query('select ? as id, ? as id', ['athlete-id', 'session-id']);

  expect(rows).toEqual([['athlete-id', 'session-id']]);
});

it('finalizes a statement that failed', async () => {
  const { driver, statement } = await openDriver();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('Disk full'));

  await Promise.allSettled([driver.query('delete from trials', [])]);

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('rejects with the error of the statement when finalizing fails too', async () => {
  const { driver, statement } = await openDriver();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('Disk full'));
  statement.finalizeAsync.mockRejectedValue(new Error('Finalize failed'));

  await expect(driver.query('delete from trials', [])).rejects.toThrow('Disk full');
});
