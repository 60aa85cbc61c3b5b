import type { LapseRecord, LedgerEntry } from '@mining-claims/core/alerts/ledger';
import { PAGE_SIZE, type DateCursor } from '@mining-claims/core/alerts/page';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import { sql } from 'kysely';
import type { Database } from '../../database/database';

/** Returns a page of the user's ledger, the newest first, for one area or for all. */
export async function listLedgerEntries(
  database: Database,
  userId: string,
  { areaWatchId, cursor }: { areaWatchId?: string; cursor?: DateCursor },
): Promise<LedgerEntry[]> {
  const { rows } = await sql<Omit<LedgerEntry, 'notifiedAt'> & { notifiedAt: Date | null }>`
    select province, areas.id as area_watch_id, name as area_name, lapsed_at,
      sum(cardinality(cell_keys)) as cell_count, count(distinct tenure_id) as claim_count,
      sum(events.area_hectares) as area_hectares, min(notified_at) as notified_at
    from area_watches as areas
    join open_ground_events as events on area_watch_id = areas.id
    left join alerts on alerts.id = alert_id
    where areas.user_id = ${userId} and ${areaWatchId ? sql`areas.id = ${areaWatchId}` : sql`true`}
      and ${cursor ? sql`(lapsed_at, areas.id::text collate "C") < (${cursor.date}, ${cursor.id})` : sql`true`}
    group by areas.id, lapsed_at
    order by lapsed_at desc, areas.id desc
    limit ${PAGE_SIZE + 1}
  `.execute(database);
  return rows.map((row) => ({ ...row, notifiedAt: row.notifiedAt?.toISOString() ?? null }));
}

export function listLedgerRecords(
  database: Database,
  userId: string,
  entry: { areaWatchId: string; lapsedAt: CalendarDate },
): Promise<(LapseRecord & { province: ProvinceCode })[]> {
  return database
    .selectFrom('openGroundEvents')
    .innerJoin('areaWatches', 'areaWatches.id', 'areaWatchId')
    .select(['province', 'tenureId', 'tenureRight', 'holder', 'dueDate', 'cellKeys'])
    .where('userId', '=', userId)
    .where('areaWatchId', '=', entry.areaWatchId)
    .where('lapsedAt', '=', entry.lapsedAt)
    .orderBy('tenureId')
    .execute();
}
