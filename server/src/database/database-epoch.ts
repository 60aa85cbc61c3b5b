import { sql } from 'kysely';
import type { Database } from './database';

/**
 * Returns an ID that changes whenever the database may have lost committed rows: a dump is restored
 * into new tables or a new cluster, and a recovery or a failover starts a new timeline.
 */
export async function getDatabaseEpoch(database: Database): Promise<string> {
  const { epoch } = await database
    .selectNoFrom(
      sql<string>`md5(concat_ws(
        '/',
        (pg_control_system()).system_identifier,
        (pg_control_checkpoint()).timeline_id,
        'users'::regclass::oid
      ))`.as('epoch'),
    )
    .executeTakeFirstOrThrow();
  return epoch;
}
