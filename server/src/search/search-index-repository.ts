import type { Bounds } from '@mining-claims/core/geometry/types';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import {
  PLAIN_TENURE_ID_PATTERN,
  type FeatureSummary,
} from '@mining-claims/core/search/create-entries';
import { SEARCH_INDEX_FORMAT, type TermRow } from '@mining-claims/core/search/search-entry';
import { PLACE_NAMES_LAYER_ID } from '@mining-claims/core/search/search-layers';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/database';
import type { CopyRow } from '../import/copy-format';
import type { SearchIndexVersionTable } from './tables';

export interface LayerKey {
  province: ProvinceCode;
  layerId: string;
}

export const STAGED_TERMS_TABLE = 'staged_terms';
const STREAM_BATCH_SIZE = 5000;

function selectBounds(geometry: RawBuilder<unknown> = sql`geometry`): RawBuilder<Bounds> {
  return sql<Bounds>`json_build_array(
    ST_XMin(${geometry}), ST_YMin(${geometry}), ST_XMax(${geometry}), ST_YMax(${geometry}))`;
}

export function listIndexVersions(
  database: Database,
  province: ProvinceCode,
): Promise<SearchIndexVersionTable[]> {
  return database
    .selectFrom('searchIndexVersions')
    .selectAll()
    .where('province', '=', province)
    .execute();
}

export async function recordIndexVersion(
  database: Database,
  { province, layerId }: LayerKey,
  dataVersion: number,
): Promise<void> {
  const version = { dataVersion, indexFormat: SEARCH_INDEX_FORMAT };
  await database
    .insertInto('searchIndexVersions')
    .values({ province, layerId, ...version })
    .onConflict((conflict) => conflict.columns(['province', 'layerId']).doUpdateSet(version))
    .execute();
}

export function streamFeatureSummaries(
  database: Database,
  { province, layerId }: LayerKey,
): AsyncIterable<FeatureSummary> {
  // Only a place's attributes go into its entry.
  const attributes = layerId === PLACE_NAMES_LAYER_ID ? sql`attributes` : sql`'{}'::json`;
  return database
    .selectFrom('features')
    .select(['id', 'name', 'category', 'commodities', 'importance', 'recordUrl'])
    .select([
      attributes.$castTo<Record<string, string>>().as('attributes'),
      selectBounds().as('bounds'),
    ])
    .where('province', '=', province)
    .where('layerId', '=', layerId)
    .stream(STREAM_BATCH_SIZE);
}

export async function listHolders(
  database: Database,
  province: ProvinceCode,
): Promise<{ name: string; titleCount: number; bounds: Bounds }[]> {
  const { rows } = await sql<{ name: string; titleCount: number; bounds: Bounds }>`
    select name, sum(title_count)::integer as title_count,
      ${selectBounds(sql`ST_Extent(extent::geometry)`)} as bounds
    from (
      select holder_names, count(*) as title_count, ST_Extent(geometry) as extent
      from claims where province = ${province} and removed_at is null
      group by holder_names
    ) as partnerships, unnest(holder_names) as name
    group by name
  `.execute(database);
  return rows;
}

/** Deletes the rows of the titles that have left the layer, or whose name or extent has changed. */
export async function deleteOutdatedClaimTerms(
  database: Database,
  { province, layerId }: LayerKey,
): Promise<void> {
  await sql`
    delete from search_terms as terms
    where province = ${province} and layer_id = ${layerId} and not exists (
      select from claims
      where province = ${province} and tenure_id = terms.id and layer_id = ${layerId}
        and removed_at is null and coalesce(name, tenure_id) = terms.name collate "C"
        and (ST_XMin(geometry), ST_YMin(geometry), ST_XMax(geometry), ST_YMax(geometry))
          = (terms.west, terms.south, terms.east, terms.north)
    )
  `.execute(database);
}

/** Lists the titles that need an entry and have none. */
export async function listUnindexedClaims(
  database: Database,
  { province, layerId }: LayerKey,
): Promise<{ tenureId: string; name: string | null; bounds: Bounds }[]> {
  // EXCEPT is never a nested loop, whatever the planner's statistics say about these tables.
  const { rows } = await sql<{ tenureId: string; name: string | null; bounds: Bounds }>`
    select tenure_id, name, ${selectBounds()} as bounds from claims
    where province = ${province} and tenure_id = any(array(
      select tenure_id from claims
      where province = ${province} and layer_id = ${layerId} and removed_at is null
        and (name is not null or tenure_id !~ ${PLAIN_TENURE_ID_PATTERN})
      except
      select id from search_terms where province = ${province} and layer_id = ${layerId}
    ))
  `.execute(database);
  return rows;
}

export async function deleteLayerTerms(
  database: Database,
  { province, layerId }: LayerKey,
): Promise<void> {
  await database
    .deleteFrom('searchTerms')
    .where('province', '=', province)
    .where('layerId', '=', layerId)
    .execute();
}

/** Call it in a transaction, which the table does not outlive. */
export async function createStagedTerms(database: Database): Promise<void> {
  await sql`create temporary table staged_terms (like search_terms) on commit drop`.execute(
    database,
  );
}

/** The values are in the column order of `search_terms`. */
export function toCopyRow(province: ProvinceCode, row: TermRow): CopyRow {
  const { tier, term, weight, layerId, id, allTerms, name, category, commodities, detail } = row;
  return [
    province,
    tier,
    term,
    weight,
    layerId,
    id,
    allTerms,
    name,
    category,
    commodities,
    detail,
    ...row.bounds,
  ];
}

/** Inserts in index order, so that the rows of one prefix share pages. */
export async function insertStagedTerms(database: Database): Promise<void> {
  await sql`insert into search_terms select * from staged_terms order by tier, term`.execute(
    database,
  );
}

export async function insertTermRows(
  database: Database,
  province: ProvinceCode,
  rows: TermRow[],
): Promise<void> {
  const values = rows.map(({ bounds: [west, south, east, north], ...row }) => ({
    ...row,
    province,
    west,
    south,
    east,
    north,
  }));
  await database.insertInto('searchTerms').values(values).execute();
}

/** Updates the planner's statistics, and the visibility map that lets counts read the index alone. */
export async function vacuumTerms(database: Database): Promise<void> {
  await sql`vacuum (analyze, index_cleanup off) search_terms`.execute(database);
}

/** The select list of a `TermRow`. */
export const TERM_ROW_COLUMNS = sql`term, tier, all_terms, layer_id, id, name, category, commodities,
  detail, weight, json_build_array(west, south, east, north) as bounds`;

/** Streams the rows of `layerIds`, for a copy of the index. */
export function streamTermRows(
  database: Database,
  province: ProvinceCode,
  layerIds: string[],
): AsyncIterable<TermRow> {
  const terms = sql<TermRow>`(
    select ${TERM_ROW_COLUMNS} from search_terms
    where province = ${province} and layer_id = any(${layerIds})
  )`;
  return database.selectFrom(terms.as('terms')).selectAll().stream(STREAM_BATCH_SIZE);
}
