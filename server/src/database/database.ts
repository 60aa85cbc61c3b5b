import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import type { Logger } from 'pino';
import type { Tables } from './tables';

/** The connection pool, or a transaction or single connection taken from it. */
export type Database = Kysely<Tables>;

const POOL_SIZE = 20;
const CONNECTION_TIMEOUT_MS = 10_000;

/** A `date` is read as `YYYY-MM-DD`, and a `bigint` as a number. */
export const COLUMN_TYPES = new pg.TypeOverrides();
COLUMN_TYPES.setTypeParser(pg.types.builtins.DATE, (date) => date);
COLUMN_TYPES.setTypeParser(pg.types.builtins.INT8, Number);

/** Columns are snake_case in SQL and camelCase in TypeScript. */
export function wrapPool(pool: PostgresPool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool, cursor: Cursor }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types: COLUMN_TYPES,
    // The cost estimates of PostGIS functions trigger JIT compilation, which takes longer than the query.
    options: '-c jit=off',
  });
  // A lost connection also emits 'error', which would end the process if it had no listener.
  pool.on('connect', (client) => client.on('error', (error) => logger.warn(error)));
  pool.on('error', () => logger.warn('An idle database connection was discarded'));
  return wrapPool(pool);
}
