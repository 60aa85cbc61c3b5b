import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

/** PostgreSQL is missing or not set up. The message says what to do. */
export class DatabaseSetupError extends Error {}

/** Debian and Red Hat use the first; Homebrew and Postgres.app use the second. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const CREATE_ROLE_ADVICE =
  'Create a role that may create databases and extensions:\n  sudo -u postgres createuser --superuser "$USER"';
const INSUFFICIENT_PRIVILEGE = '42501';
const AUTHORIZATION_ERROR_CLASS = '28';

/** Returns `DATABASE_URL`, or else a URL for the local socket and the current user. */
export function getLocalDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.5432`),
  );
  if (!socketDirectory) {
    throw new DatabaseSetupError(
      `No PostgreSQL socket is in ${SOCKET_DIRECTORIES.join(' or ')}. Start PostgreSQL, or set DATABASE_URL.`,
    );
  }
  return `postgresql://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(socketDirectory)}/mining_claims_dev`;
}

export function withDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { code = '', message } = error as pg.DatabaseError;
    const advice = code.startsWith(AUTHORIZATION_ERROR_CLASS)
      ? CREATE_ROLE_ADVICE
      : 'Start PostgreSQL, or correct DATABASE_URL.';
    throw new DatabaseSetupError(`Cannot connect to PostgreSQL: ${message || code}.\n${advice}`);
  }
}

async function runQuery(
  databaseUrl: string,
  text: string,
  values: unknown[] = [],
): Promise<unknown[]> {
  const client = await connectClient(databaseUrl);
  try {
    return (await client.query(text, values)).rows;
  } catch (error) {
    const { code, message } = error as pg.DatabaseError;
    throw code === INSUFFICIENT_PRIVILEGE
      ? new DatabaseSetupError(`PostgreSQL refused: ${message}.\n${CREATE_ROLE_ADVICE}`)
      : error;
  } finally {
    await client.end();
  }
}

/** Creates the database that `databaseUrl` names, with PostGIS, unless it exists. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const adminUrl = withDatabaseName(databaseUrl, 'postgres');
  const extensions = await runQuery(
    adminUrl,
    "select from pg_available_extensions where name = 'postgis'",
  );
  if (extensions.length === 0) {
    throw new DatabaseSetupError(
      'PostgreSQL has no PostGIS extension. Install it, for example with `apt install postgresql-postgis` or `brew install postgis`.',
    );
  }
  const databaseName = getDatabaseName(databaseUrl);
  const databases = await runQuery(adminUrl, 'select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (databases.length === 0) {
    await runQuery(
      adminUrl,
      `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
  }
  await runQuery(databaseUrl, 'create extension if not exists postgis');
}

export async function cloneDatabase(templateUrl: string, databaseUrl: string): Promise<void> {
  const [templateName, databaseName] = [templateUrl, databaseUrl].map((url) =>
    pg.escapeIdentifier(getDatabaseName(url)),
  );
  await runQuery(
    withDatabaseName(databaseUrl, 'postgres'),
    `create database ${databaseName} template ${templateName}`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runQuery(
    withDatabaseName(databaseUrl, 'postgres'),
    `drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}
