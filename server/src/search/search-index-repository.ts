import type { Bounds } from '@mining-claims/core/geometry/types';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import {
  PLAIN_TENURE_ID_PATTERN,
  type FeatureSummary,
} from '@mining-claims/core/search/create-entries';
import {
  getEntryTerms,
  SEARCH_INDEX_FORMAT,
  type IndexedEntry,
} from '@mining-claims/core/search/search-entry';
import { PLACE_NAMES_LAYER_ID } from '@mining-claims/core/search/search-layers';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/database';
import type { CopyRow } from '../import/copy-format';
import type { SearchIndexVersionTable } from './tables';

export interface LayerKey {
  province: ProvinceCode;
  layerId: string;
}

export const STAGED_ENTRIES_TABLE = 'staged_entries';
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

/** The columns that an entry's rows share, after the province. */
const ENTRY_COLUMNS = sql`weight, layer_id, id, all_terms, name, category, commodities, detail,
  west, south, east, north`;

/** The table has one row for each entry, and does not outlive the current transaction. */
export async function createStagedEntries(database: Database): Promise<void> {
  await sql`
    create temporary table staged_entries on commit drop as
    select array[tier] as tiers, array[term] as terms, ${ENTRY_COLUMNS} from search_terms
    with no data
  `.execute(database);
}

export function toStagedRow(entry: IndexedEntry): CopyRow {
  const { tiers, terms, allTerms } = getEntryTerms(entry);
  const { weight, layerId, id, name, category, commodities, detail, bounds } = entry;
  return [
    tiers,
    terms,
    weight,
    layerId,
    id,
    allTerms,
    name,
    category,
    commodities,
    detail,
    ...bounds,
  ];
}

/** Inserts in index order, so that the rows of one prefix share pages. Returns their number. */
export async function insertStagedEntries(
  database: Database,
  province: ProvinceCode,
): Promise<number> {
  const { numAffectedRows = 0n } = await sql`
    insert into search_terms (province, tier, term, ${ENTRY_COLUMNS})
    select ${province}, tier, term, ${ENTRY_COLUMNS}
    from staged_entries, unnest(tiers, terms) as entry_terms (tier, term)
    order by tier, term collate "C"
  `.execute(database);
  return Number(numAffectedRows);
}

/** For a few entries, on a connection that cannot use COPY. */
export async function insertEntries(
  database: Database,
  province: ProvinceCode,
  entries: IndexedEntry[],
): Promise<void> {
  const rows = entries.flatMap((entry) => {
    const { terms, tiers, allTerms } = getEntryTerms(entry);
    const { weight, layerId, id, name, category, commodities, detail } = entry;
    const [west, south, east, north] = entry.bounds;
    const row = { province, weight, layerId, id, allTerms, name, category, commodities, detail };
    return terms.map((term, index) => ({
      ...row,
      term,
      tier: tiers[index] as number,
      west,
      south,
      east,
      north,
    }));
  });
  await database.insertInto('searchTerms').values(rows).execute();
}

/** Updates the planner's statistics, and the visibility map that lets counts read the index alone. */
export async function vacuumTerms(database: Database): Promise<void> {
  await sql`vacuum (analyze, index_cleanup off) search_terms`.execute(database);
}

/** The select list of a `TermRow`. */
export const TERM_ROW_COLUMNS = sql`term, tier, all_terms, layer_id, id, name, category, commodities,
  detail, weight, json_build_array(west, south, east, north) as bounds`;
