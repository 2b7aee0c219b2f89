import { createMemoryDriver } from '@/dev/testing/memory-driver';
import { migrateDatabase } from '@/lib/database/migrate';

const FIRST_MIGRATION = ['create table notes (body text);', "insert into notes values ('kept');"];
const SECOND_MIGRATION = ['alter table notes add column author text;'];

it('applies only the migrations that the file lacks', async () => {
  const driver = await createMemoryDriver();
  await migrateDatabase(driver, [FIRST_MIGRATION]);

  await migrateDatabase(driver, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await driver.query('select body, author from notes', [])).toEqual([['kept', null]]);
});

it('leaves the file at the previous version when a migration fails', async () => {
  const driver = await createMemoryDriver();
  const failingMigration = ['delete from notes;', 'not sql;'];

  await expect(migrateDatabase(driver, [FIRST_MIGRATION, failingMigration])).rejects.toThrow();

  expect(await driver.query('PRAGMA user_version', [])).toEqual([[1]]);
  expect(await driver.query('select body from notes', [])).toEqual([['kept']]);
});

it('refuses a file from a newer release', async () => {
  const driver = await createMemoryDriver();
  await migrateDatabase(driver, [FIRST_MIGRATION, SECOND_MIGRATION]);

  await expect(migrateDatabase(driver, [FIRST_MIGRATION])).rejects.toThrow('user_version 2');
});
