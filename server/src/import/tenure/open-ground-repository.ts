import { getCellCentre } from '@mining-claims/core/grids/staking-grid';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import { sql } from 'kysely';
import type { FormerTitleCell } from '../../claims/tables';
import type { Database } from '../../database/database';
import type { ChangeScope } from './change-repository';

/**
 * Records the cells that the pending changes give up. Call it before `applyChanges`. Where several
 * titles give up one cell, its former title is the last to expire.
 */
export async function recordVacatedCells(
  database: Database,
  { province, importDate }: ChangeScope,
): Promise<void> {
  await sql`
    with successors (tenure_id, tenure_right, cell_keys) as (
      select tenure_id, null, '{}'::integer[] from missing_titles
      union all
      select tenure_id, tenure_right, cell_keys from title_changes
      where not is_new and not is_returning
    )
    insert into vacated_cells (province, tenure_right, cell_key, former_tenure_id, vacated_at)
    select distinct on (claims.tenure_right, cell_key)
      province, claims.tenure_right, cell_key, tenure_id, ${importDate}::date
    from successors join claims using (tenure_id), unnest(claims.cell_keys) as cell_key
    where province = ${province} and claims.tenure_right = any(${PROVINCES[province].tenureRights})
      and not (cell_key = any(successors.cell_keys) and successors.tenure_right = claims.tenure_right)
    order by claims.tenure_right, cell_key, expires_at desc nulls last, tenure_id
    on conflict (province, tenure_right, cell_key)
      do update set former_tenure_id = excluded.former_tenure_id, vacated_at = excluded.vacated_at
  `.execute(database);
}

/** Deletes the cells vacated up to `lastVacatedDate`, and returns those that no title holds. */
async function takeUnheldCells(
  database: Database,
  { province }: ChangeScope,
  lastVacatedDate: CalendarDate | null,
): Promise<Omit<FormerTitleCell, 'province'>[]> {
  const { rows } = await sql<Omit<FormerTitleCell, 'province'>>`
    with vacated as (
      delete from vacated_cells
      where province = ${province} and vacated_at <= ${lastVacatedDate ?? 'infinity'}
      returning *
    ),
    unheld as (
      select tenure_right, cell_key from vacated
      except
      select tenure_right, unnest(cell_keys) from claims
      where province = ${province} and removed_at is null and exists (select from vacated)
    )
    select tenure_right, cell_key, former_tenure_id
    from vacated join unheld using (tenure_right, cell_key)
    order by cell_key, tenure_right
  `.execute(database);
  return rows;
}

/**
 * Records the vacated cells that no title holds as opened, and returns their number. Those vacated
 * after `lastVacatedDate`, unless it is null, wait for a later import.
 */
export async function recordOpenedCells(
  database: Database,
  scope: ChangeScope,
  lastVacatedDate: CalendarDate | null,
): Promise<number> {
  const { grid } = PROVINCES[scope.province];
  const cells = (await takeUnheldCells(database, scope, lastVacatedDate)).map((cell) => ({
    ...cell,
    ...getCellCentre(grid, cell.cellKey),
  }));
  await sql`
    insert into opened_cells (province, tenure_right, cell_key, former_tenure_id, lapsed_at, centre)
    select ${scope.province}, "tenureRight", "cellKey", "formerTenureId", ${scope.importDate},
      ST_Point(lon, lat, 4326)
    from json_to_recordset(${JSON.stringify(cells)})
      as cell ("tenureRight" text, "cellKey" integer, "formerTenureId" text, lat float8, lon float8)
  `.execute(database);
  return cells.length;
}
