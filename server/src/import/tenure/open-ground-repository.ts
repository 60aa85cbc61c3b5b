import { getCellCentre } from '@mining-claims/core/grids/staking-grid';
import { MAX_FEED_LAG_DAYS } from '@mining-claims/core/ground/reopening';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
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

/**
 * True when an unresolved, unlocated title may hold the row `vacated`. A title can take over only
 * ground that was given up by the time it appeared, unless it replaces a title of its own holder,
 * as a lease does.
 */
const mayBeHeldByUnlocatedTitle = sql`exists (
  select from unlocated_titles as unlocated
  where unlocated.province = vacated.province and unlocated.tenure_right = vacated.tenure_right
    and not is_resolved and (vicinity is null or vicinity && former.geometry)
    and (
      vacated_at <= unlocated.first_seen_date + ${sql.lit(MAX_FEED_LAG_DAYS)}
      or (former.holder_names && unlocated.holder_names and former.expires_at >= vacated_at)
    )
)`;

/** Deletes the vacated cells that can be decided, and returns those that no title holds. */
async function takeUnheldCells(
  database: Database,
  { province }: ChangeScope,
): Promise<Omit<FormerTitleCell, 'province'>[]> {
  const { rows } = await sql<Omit<FormerTitleCell, 'province'>>`
    with vacated as (
      delete from vacated_cells as vacated using claims as former
      where vacated.province = ${province}
        and former.province = ${province} and former.tenure_id = former_tenure_id
        and not ${mayBeHeldByUnlocatedTitle}
      returning vacated.*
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

/** Records the vacated cells that no title holds or may hold as opened, and returns their number. */
export async function recordOpenedCells(database: Database, scope: ChangeScope): Promise<number> {
  const { grid } = PROVINCES[scope.province];
  const cells = (await takeUnheldCells(database, scope)).map((cell) => ({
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
