import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import type { Logger } from 'pino';
import type { Tables } from './tables';

/** The connection pool, or a transaction or single connection taken from it. */
export type Database = Kysely<Tables>;

const POOL_SIZE = 20;
const CONNECTION_TIMEOUT_MS = 10_000;

/** Columns are snake_case in SQL and camelCase in TypeScript. A `date` is read as `YYYY-MM-DD`. */
export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, (date) => date);
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types,
  });
  // A lost connection also emits 'error', which would end the process if it had no listener.
  pool.on('connect', (client) => client.on('error', (error) => logger.warn(error)));
  pool.on('error', () => logger.warn('An idle database connection was discarded'));
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool, cursor: Cursor }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
