import type { AlertContent } from '@mining-claims/core/alerts/alert';
import type { PushToken } from '@mining-claims/core/alerts/push';
import { sql } from 'kysely';
import type { Database } from '../../database/database';

/** A batch must be sent within the first retry delay, or another worker may take it too. */
const BATCH_SIZE = 200;
const FIRST_RETRY_MINUTES = 5;
const MAX_RETRY_MINUTES = 60;

export interface DueAlert {
  id: number;
  userId: string;
  content: AlertContent;
  createdAt: Date;
  /** The user's phones that have not been sent this alert. */
  recipients: (PushToken & { id: string })[];
}

export interface DeliveryResult {
  id: number;
  notifiedRegistrationIds: string[];
  isFinished: boolean;
}

/**
 * Takes a batch of due alerts by scheduling their next attempt. No other worker takes them before
 * then, and they are retried then if this one fails or is killed.
 */
export async function leaseDueAlerts(database: Database, now: Date): Promise<DueAlert[]> {
  const { rows } = await sql<DueAlert>`
    with due as (
      select id from alerts where next_attempt_at <= ${now}
      order by next_attempt_at, id limit ${BATCH_SIZE}
      for update skip locked
    ),
    leased as (
      update alerts
      set attempt_count = attempt_count + 1,
        next_attempt_at = ${now}::timestamptz + interval '1 minute'
          * least(${FIRST_RETRY_MINUTES} * 2 ^ attempt_count, ${MAX_RETRY_MINUTES})
      where id in (select id from due)
      returning *
    )
    select id, user_id, content, created_at, (
      select coalesce(json_agg(json_build_object('id', id, 'platform', platform, 'token', token)), '[]')
      from push_registrations
      where user_id = leased.user_id and id <> all(leased.notified_registration_ids)
    ) as recipients
    from leased order by id
  `.execute(database);
  return rows;
}

export async function saveDeliveryResults(
  database: Database,
  results: DeliveryResult[],
  now: Date,
): Promise<void> {
  await sql`
    update alerts
    set notified_registration_ids = notified_registration_ids || "notifiedRegistrationIds",
      notified_at = coalesce(
        notified_at, case when "notifiedRegistrationIds" <> '{}' then ${now}::timestamptz end
      ),
      next_attempt_at = case when not "isFinished" then next_attempt_at end
    from json_to_recordset(${JSON.stringify(results)})
      as results (id bigint, "notifiedRegistrationIds" uuid[], "isFinished" boolean)
    where alerts.id = any(${results.map(({ id }) => id)}) and alerts.id = results.id
  `.execute(database);
}
