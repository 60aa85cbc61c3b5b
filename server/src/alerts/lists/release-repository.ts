import type { ClaimListQuery, Release } from '@mining-claims/core/alerts/claim-lists';
import type { LapseRecord } from '@mining-claims/core/alerts/ledger';
import { PAGE_SIZE } from '@mining-claims/core/alerts/page';
import type { CellKey } from '@mining-claims/core/grids/staking-grid';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { matchDistance, matchHolder, matchRadiusBounds, selectDistance } from './list-filters';

/** More than half the side of any cell, so a box around a centre reaches every title on the cell. */
const CELL_REACH_DEGREES = 0.005;

type ReleaseRow = Omit<Release, 'areaHectares' | 'cellCount'> & { cellKeys: CellKey[] };

/** Returns a page of the releases from `since` on, the newest first. Distances are to the nearest cell's centre. */
export async function listReleases(
  database: Database,
  province: ProvinceCode,
  since: CalendarDate,
  query: ClaimListQuery,
): Promise<ReleaseRow[]> {
  const { cursor } = query;
  const formerHolderKey = sql`(
    select normalize_holder(holder) from claims
    where claims.province = ${province} and tenure_id = former_tenure_id
  )`;
  const { rows } = await sql<ReleaseRow>`
    with releases as (
      select distinct lapsed_at, former_tenure_id from opened_cells
      where province = ${province} and lapsed_at >= ${since}
        and ${cursor ? sql`(lapsed_at, former_tenure_id) < (${cursor.date}, ${cursor.id})` : sql`true`}
        and ${matchHolder(formerHolderKey, query)}
        and ${matchRadiusBounds('centre', query)} and ${matchDistance('centre', query)}
      order by lapsed_at desc, former_tenure_id desc
      limit ${PAGE_SIZE + 1}
    ),
    page as (
      select lapsed_at, tenure_id, holder, cells.*
      from releases
      join claims on claims.province = ${province} and claims.tenure_id = former_tenure_id,
      lateral (
        select min(tenure_right) as tenure_right, array_agg(distinct cell_key) as cell_keys,
          ST_Collect(centre) as centres
        from opened_cells
        where province = ${province} and lapsed_at = releases.lapsed_at
          and former_tenure_id = releases.former_tenure_id
      ) as cells
    )
    select lapsed_at, tenure_id, page.tenure_right, page.holder, page.cell_keys,
      ${selectDistance('centres', query)} as distance_metres,
      (
        select count(distinct cell_key) from claims as held, unnest(held.cell_keys) as cell_key
        where held.geometry && ST_Expand(centres, ${CELL_REACH_DEGREES}) and held.province = ${province}
          and held.removed_at is null and held.tenure_right = page.tenure_right
          and cell_key = any(page.cell_keys)
      ) as restaked_cell_count
    from page order by lapsed_at desc, tenure_id desc
  `.execute(database);
  return rows;
}

export async function listReleaseRecords(
  database: Database,
  release: { province: ProvinceCode; lapsedAt: CalendarDate; tenureId: string },
): Promise<LapseRecord[]> {
  const { rows } = await sql<LapseRecord>`
    select tenure_id, cells.tenure_right, holder, array_agg(distinct cell_key) as cell_keys,
      case when expires_at < removed_at and removed_at <= lapsed_at then expires_at end as due_date
    from opened_cells as cells
    join claims on claims.province = cells.province and claims.tenure_id = former_tenure_id
    where cells.province = ${release.province} and lapsed_at = ${release.lapsedAt}
      and former_tenure_id = ${release.tenureId}
    group by claims.province, tenure_id, cells.tenure_right, lapsed_at
  `.execute(database);
  return rows;
}
