import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg, { type QueryResultRow } from 'pg';

import { SetupError } from './setup-error';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
const INVALID_AUTHORIZATION = '28000';
const INSUFFICIENT_PRIVILEGE = '42501';

// Match the defaults of libpq, which the server uses: the Unix socket and the current user.
pg.defaults.host = existsSync(DEBIAN_SOCKET_DIRECTORY) ? DEBIAN_SOCKET_DIRECTORY : '/tmp';
pg.defaults.user = userInfo().username;

// `URL` rejects the valid form "postgresql://user@/name".
const DATABASE_URL_PATTERN = /^(?<origin>[^/]*\/\/[^/?]*)\/?(?<name>[^?]*)/;

/** The development database. Tests create their own databases on the same server. */
export const DATABASE_URL = process.env.DATABASE_URL || 'postgresql+psycopg:///saltus_dev';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return databaseUrl.replace(DATABASE_URL_PATTERN, `$<origin>/${databaseName}`);
}

/** Only SQLAlchemy accepts a driver name in the scheme. */
export function removeDriverName(databaseUrl: string): string {
  return databaseUrl.replace('+psycopg:', ':');
}

export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: removeDriverName(databaseUrl) });
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const serverUrl = replaceDatabaseName(databaseUrl, 'postgres');
  try {
    const rows = await queryDatabase(serverUrl, 'SELECT FROM pg_database WHERE datname = $1', [
      name,
    ]);
    if (rows.length > 0) return;
    await queryDatabase(serverUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  } catch (error) {
    throw explainDatabaseError(error);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const serverUrl = replaceDatabaseName(databaseUrl, 'postgres');
  // WITH (FORCE) fails for a role that is not a superuser while autovacuum is connected.
  await queryDatabase(
    serverUrl,
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [name],
  );
  await queryDatabase(serverUrl, `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`);
}

function getDatabaseName(databaseUrl: string): string {
  const name = DATABASE_URL_PATTERN.exec(databaseUrl)?.groups?.name;
  if (!name) throw new SetupError('DATABASE_URL must have the form postgresql://HOST/NAME.');
  return decodeURIComponent(name);
}

function explainDatabaseError(error: unknown): unknown {
  const { code, message } = error as NodeJS.ErrnoException;
  switch (code) {
    case 'ENOENT':
    case 'ECONNREFUSED':
      return new SetupError(
        'PostgreSQL is not running. Start it (Debian: sudo service postgresql start; Homebrew: brew services start postgresql) or set DATABASE_URL.',
      );
    case INVALID_AUTHORIZATION:
      return new SetupError(
        `PostgreSQL: ${message}. Run: sudo -u postgres createuser --createdb "$(id -un)" (or set DATABASE_URL).`,
      );
    case INSUFFICIENT_PRIVILEGE:
      return new SetupError(
        `PostgreSQL: ${message}. Run: sudo -u postgres psql -c "ALTER ROLE \\"$(id -un)\\" CREATEDB".`,
      );
    default:
      return error;
  }
}
