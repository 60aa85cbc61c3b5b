import { sql } from 'kysely';
import type { Database } from '../../database/database';

/** Tells each watcher whose Pro has lapsed that the alerts are paused, once for each lapse. */
export async function insertPauseAlerts(database: Database, now: Date): Promise<void> {
  await sql`
    with resumed as (
      delete from alert_pauses using users
      where users.id = alert_pauses.user_id and users.pro_expires_at > ${now}
    ),
    paused as (
      insert into alert_pauses (user_id)
      select id from users
      where (pro_expires_at > ${now}) is not true
        and id in (select user_id from claim_watches union select user_id from area_watches)
      for key share
      on conflict do nothing
      returning user_id
    )
    insert into alerts (user_id, content, created_at, next_attempt_at)
    select user_id, '{"kind": "paused"}', ${now}, ${now} from paused
  `.execute(database);
}
