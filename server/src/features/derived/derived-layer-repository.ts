import type { TenureRight } from '@mining-claims/core/claims/claim';
import type { AreaGeometry, Geometry } from '@mining-claims/core/geometry/types';
import type { CellKey } from '@mining-claims/core/grids/staking-grid';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import { selectGeoJson } from '../../database/geometry-sql';
import type { DerivationContext } from './derivation';

const CURSOR_ROW_COUNT = 2000;

export interface LapsedTitle {
  tenureId: string;
  tenureRight: TenureRight;
  holder: string | null;
  fromDate: CalendarDate | null;
  toDate: CalendarDate;
  cellCount: number;
  geometry: AreaGeometry;
}

/** One JSON array is read many times faster than a row for each title. */
async function listCellKeys(
  database: Database,
  cellKeyQuery: RawBuilder<unknown>,
): Promise<CellKey[]> {
  const { rows } = await sql<{ cellKeys: CellKey[] }>`
    select to_json(array(${cellKeyQuery})) as cell_keys
  `.execute(database);
  return rows[0]?.cellKeys ?? [];
}

/** The cells of the listed titles of every right. */
export function listHeldCellKeys({ database, province }: DerivationContext): Promise<CellKey[]> {
  return listCellKeys(
    database,
    sql`select unnest(cell_keys) from claims where province = ${province} and removed_at is null`,
  );
}

/** The cells that were given up on or after `since`, and those that await a complete tenure import. */
export function listReleasedCellKeys(
  { database, province }: DerivationContext,
  since: CalendarDate,
): Promise<CellKey[]> {
  return listCellKeys(
    database,
    sql`
      select unnest(cell_keys) from claims where province = ${province} and removed_at >= ${since}
      union all
      select cell_key from opened_cells where province = ${province} and lapsed_at >= ${since}
      union all
      select cell_key from vacated_cells where province = ${province}
    `,
  );
}

/** The listed titles that need not follow the grid, and so can reach into a cell without holding it. */
export function streamOffGridTitles({
  database,
  province,
}: DerivationContext): AsyncIterable<{ geometry: AreaGeometry }> {
  return database
    .selectFrom('claims')
    .select(selectGeoJson<AreaGeometry>('geometry').as('geometry'))
    .where('province', '=', province)
    .where('removedAt', 'is', null)
    .where(sql<SqlBool>`(kind <> 'claim' or is_legacy or ST_NPoints(geometry) <> 5)`)
    .stream(CURSOR_ROW_COUNT);
}

export function streamLayerGeometries(
  { database, province }: DerivationContext,
  layerId: string,
): AsyncIterable<{ category: string; geometry: Geometry }> {
  return database
    .selectFrom('features')
    .select(['category', selectGeoJson('geometry').as('geometry')])
    .where('province', '=', province)
    .where('layerId', '=', layerId)
    .stream(CURSOR_ROW_COUNT);
}

/**
 * The titles that lapsed on or after `since` and have not been reinstated. A number also leaves the
 * registry by regrouping or conversion, so one of these must show that its ground was given up: the
 * registry calls it cancelled, an import opened one of its cells, or no title holds its cells now.
 */
export function streamLapsedTitles(
  { database, province, today }: DerivationContext,
  since: CalendarDate,
): AsyncIterable<LapsedTitle> {
  return database
    .selectFrom('titleRecords as title')
    .distinctOn('tenureId')
    .select([
      'tenureId',
      'tenureRight',
      'holder',
      'fromDate',
      'toDate',
      sql<number>`cardinality(cell_keys)`.as('cellCount'),
      selectGeoJson<AreaGeometry>('geometry').as('geometry'),
    ])
    .where('province', '=', province)
    .where('toDate', '>=', since)
    .where('toDate', '<=', today)
    .where(
      sql<SqlBool>`not exists (
        select from claims
        where claims.province = title.province and claims.tenure_id = title.tenure_id and removed_at is null
      )`,
    )
    .where(
      sql<SqlBool>`case end_reason
        when 'cancelled' then true
        when 'removed' then tenure_id in (
          select former_tenure_id from opened_cells where province = ${province}
        )
        when 'unknown' then not exists (
          select from claims
          where claims.geometry && title.geometry and claims.cell_keys && title.cell_keys
            and claims.province = title.province and claims.tenure_right = title.tenure_right
            and removed_at is null
        )
      end`,
    )
    .orderBy('tenureId')
    .orderBy('toDate', 'desc')
    .$narrowType<{ toDate: CalendarDate }>()
    .stream(CURSOR_ROW_COUNT);
}

/** Rises when an import opens cells, which can be a night after the title left the registry. */
export async function getLastOpenedCellId({
  database,
  province,
}: DerivationContext): Promise<number | null> {
  const { id } = await database
    .selectFrom('openedCells')
    .select((select) => select.fn.max<number | null>('id').as('id'))
    .where('province', '=', province)
    .executeTakeFirstOrThrow();
  return id;
}
