import type { CellKey } from '@mining-claims/core/grids/staking-grid';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import { sql } from 'kysely';
import type { Database } from '../../database/database';

export interface TenureComparison {
  province: ProvinceCode;
  importDate: CalendarDate;
  now: Date;
}

/** Returns the cells that this import opened, and moves the province's checkpoint past them. */
export async function takeNewOpenedCells(
  transaction: Database,
  { province, importDate }: TenureComparison,
): Promise<{ id: number; cellKey: CellKey }[]> {
  const cells = await transaction
    .selectFrom('openedCells')
    .innerJoin('alertCheckpoints', 'alertCheckpoints.province', 'openedCells.province')
    .select(['id', 'cellKey'])
    .where('openedCells.province', '=', province)
    .where('lapsedAt', '=', importDate)
    .whereRef('id', '>', 'lastOpenedCellId')
    .orderBy('id')
    .execute();
  const lastCell = cells.at(-1);
  if (lastCell)
    await transaction
      .updateTable('alertCheckpoints')
      .set({ lastOpenedCellId: lastCell.id })
      .where('province', '=', province)
      .execute();
  return cells;
}

/**
 * Records an event for each area and former title among `cells`, and one alert for each area.
 * The area of a user whose Pro has lapsed gets its events and no alert. The sums are ordered,
 * because a floating-point sum would otherwise vary with the query plan.
 */
export async function insertOpenGroundAlerts(
  transaction: Database,
  { province, importDate, now }: TenureComparison,
  cells: { id: number; areaHectares: number }[],
): Promise<void> {
  await sql`
    with lapses as (
      select areas.id as area_watch_id, former_tenure_id as tenure_id, tenure_right,
        array_agg(cell_key order by cell_key) as cell_keys,
        sum(cells.area_hectares order by cell_key) as area_hectares
      from unnest(
        ${cells.map((cell) => cell.id)}::bigint[], ${cells.map((cell) => cell.areaHectares)}::float8[]
      ) as cells (id, area_hectares)
      join opened_cells using (id)
      join area_watches as areas on ST_Intersects(areas.geometry, centre)
        and areas.province = ${province} and tenure_right = any(areas.tenure_rights)
      group by areas.id, former_tenure_id, tenure_right
    ),
    events as (
      select lapses.*, holder, case when expires_at < removed_at then expires_at end as due_date
      from lapses join claims on claims.province = ${province} and claims.tenure_id = lapses.tenure_id
    ),
    new_alerts as (
      insert into alerts (user_id, content, created_at, next_attempt_at)
      select areas.user_id,
        jsonb_build_object('kind', 'open_ground', 'province', ${province}::text,
          'areaWatchId', areas.id, 'areaName', areas.name, 'lapsedAt', ${importDate}::date,
          'cellCount', sum(cardinality(cell_keys)),
          'areaHectares', sum(events.area_hectares order by tenure_id, tenure_right),
          'dueDate', case when count(due_date) = count(*) then min(due_date) end),
        ${now}, ${now}
      from events
      join area_watches as areas on areas.id = area_watch_id
      join users on users.id = areas.user_id and users.pro_expires_at > ${now}
      group by areas.id
      returning id as alert_id, (content ->> 'areaWatchId')::uuid as area_watch_id
    )
    insert into open_ground_events (area_watch_id, alert_id, lapsed_at, tenure_id, tenure_right,
      holder, due_date, cell_keys, area_hectares)
    select area_watch_id, alert_id, ${importDate}, tenure_id, tenure_right,
      holder, due_date, cell_keys, area_hectares
    from events left join new_alerts using (area_watch_id)
  `.execute(transaction);
}
