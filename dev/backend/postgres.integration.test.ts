import { createDatabaseIfMissing, replaceDatabaseName } from './postgres';

it.each([
  ['postgresql+psycopg:///saltus_dev', 'postgresql+psycopg:///other'],
  ['postgresql://coach@/saltus_dev', 'postgresql://coach@/other'],
  [
    'postgresql://coach:secret@localhost:5433/app',
    'postgresql://coach:secret@localhost:5433/other',
  ],
  ['postgresql:///saltus_dev?host=/run/postgresql', 'postgresql:///other?host=/run/postgresql'],
])('replaces only the database name of %s', (databaseUrl, expectedUrl) => {
  expect(replaceDatabaseName(databaseUrl, 'other')).toBe(expectedUrl);
});

it('explains how to start PostgreSQL when its socket is missing', async () => {
  const creation = createDatabaseIfMissing(`postgresql:///saltus_dev?host=${__dirname}`);

  await expect(creation).rejects.toThrow('PostgreSQL is not running. Start it');
});
