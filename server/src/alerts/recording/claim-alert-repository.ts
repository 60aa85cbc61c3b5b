import { REMINDER_DAYS, RENEWAL_PENDING_STATUS } from '@mining-claims/core/alerts/claim-watch';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import { sql } from 'kysely';
import type { Database } from '../../database/database';

export async function listWatchedProvinces(database: Database): Promise<ProvinceCode[]> {
  const rows = await database
    .selectFrom('claimWatches')
    .select('province')
    .distinct()
    .orderBy('province')
    .execute();
  return rows.map(({ province }) => province);
}

/**
 * Brings the watches up to date with their claims. A later date resets the reminders, unless the
 * renewal is only applied for. A claim that is listed again can be reported as removed again.
 */
export async function refreshClaimWatches(
  transaction: Database,
  province: ProvinceCode,
): Promise<void> {
  await sql`
    update claim_watches as watches
    set due_date = claims.expires_at,
      reminders_sent = case when claims.expires_at < due_date then reminders_sent else '{}' end
    from claims
    where watches.province = ${province}
      and claims.province = ${province} and claims.tenure_id = watches.tenure_id
      and claims.expires_at is distinct from watches.due_date
      and claims.registry_status is distinct from ${RENEWAL_PENDING_STATUS}
  `.execute(transaction);
  await sql`
    update claim_watches as watches set is_removal_reported = false
    from claims
    where watches.province = ${province} and is_removal_reported
      and claims.province = ${province} and claims.tenure_id = watches.tenure_id
      and claims.removed_at is null
  `.execute(transaction);
}

/**
 * Records the nearest reminder that each watch has reached, unless it or a nearer one was sent.
 * A user's claims with one date share one alert.
 */
export async function insertReminderAlerts(
  transaction: Database,
  province: ProvinceCode,
  today: CalendarDate,
  now: Date,
): Promise<void> {
  await sql`
    with reminded as (
      update claim_watches as watches set reminders_sent = reminders_sent || reached.days
      from users, claims, lateral (
        select min(days) as days from unnest(${REMINDER_DAYS}::integer[]) as days
        where days >= claims.expires_at - ${today}::date
      ) as reached
      where watches.province = ${province}
        and users.id = watches.user_id and users.pro_expires_at > ${now}
        and claims.province = ${province} and claims.tenure_id = watches.tenure_id
        and claims.removed_at is null and claims.kind <> 'application'
        and claims.expires_at between ${today}::date
          and ${today}::date + ${Math.max(...REMINDER_DAYS)}::integer
        and reached.days < all(reminders_sent)
      returning watches.user_id, watches.tenure_id, claims.expires_at
    ),
    grouped as (
      select user_id, expires_at, array_agg(tenure_id order by tenure_id) as tenure_ids
      from reminded group by user_id, expires_at
    )
    insert into alerts (user_id, content, tenure_ids, created_at, next_attempt_at)
    select user_id,
      jsonb_build_object('kind', 'reminder', 'province', ${province}::text, 'expiresAt', expires_at,
        'claimCount', cardinality(tenure_ids), 'tenureIds', tenure_ids[1:3]),
      tenure_ids, ${now}, ${now}
    from grouped order by expires_at desc
  `.execute(transaction);
}

/**
 * Reports, once, each watched claim that left the registry on or before its date. A user's claims
 * that left on one date, with as much of their ground still held, share one alert.
 */
export async function insertRemovalAlerts(
  transaction: Database,
  province: ProvinceCode,
  now: Date,
): Promise<void> {
  await sql`
    with reported as (
      update claim_watches as watches set is_removal_reported = true
      from users, claims
      where watches.province = ${province} and not is_removal_reported
        and users.id = watches.user_id and users.pro_expires_at > ${now}
        and claims.province = ${province} and claims.tenure_id = watches.tenure_id
        and claims.removed_at <= coalesce(claims.expires_at, 'infinity')
      returning watches.user_id, watches.tenure_id
    ),
    removals as (
      select removed.tenure_id, removed.removed_at, successors.tenure_ids as successor_ids,
        case successors.cell_count
          when 0 then 'none' when cardinality(removed.cell_keys) then 'all' else 'part'
        end as held_share
      from claims as removed, lateral (
        select array_agg(distinct held.tenure_id) as tenure_ids, count(distinct cell_key) as cell_count
        from claims as held, unnest(held.cell_keys) as cell_key
        where held.geometry && removed.geometry and held.province = removed.province
          and held.removed_at is null and held.tenure_right = removed.tenure_right
          and cell_key = any(removed.cell_keys)
      ) as successors
      where removed.province = ${province}
        and removed.tenure_id in (select tenure_id from reported)
    ),
    grouped as (
      select user_id, removed_at, held_share, array_agg(distinct tenure_id) as tenure_ids,
        array_remove(array_agg(distinct successor_id), null) as successor_ids
      from reported join removals using (tenure_id)
      left join unnest(removals.successor_ids) as successor_id on true
      group by user_id, removed_at, held_share
    )
    insert into alerts (user_id, content, tenure_ids, created_at, next_attempt_at)
    select user_id,
      jsonb_build_object('kind', 'removal', 'province', ${province}::text, 'removedAt', removed_at,
        'claimCount', cardinality(tenure_ids), 'tenureIds', tenure_ids[1:3],
        'heldShare', held_share, 'successorCount', cardinality(successor_ids),
        'successorIds', successor_ids[1:3]),
      tenure_ids, ${now}, ${now}
    from grouped
  `.execute(transaction);
}
