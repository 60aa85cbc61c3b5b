import { listFactorLayerIds, type FactorId } from '@mining-claims/core/assessment/factors';
import type { Geometry } from '@mining-claims/core/geometry/types';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { RankedTarget, TargetStore } from '@mining-claims/core/targets/list-targets';
import type { SourceFeature, SourceFeatures } from '@mining-claims/core/targets/score-squares';
import { TARGET_LAYER_ID, type TargetRequest } from '@mining-claims/core/targets/target';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { matchBounds } from '../database/geometry-sql';
import { selectFeatureRecords } from '../features/feature-repository';
import { createPostgisGeodataStore } from '../features/postgis-geodata-store';
import { createScopedStore } from './scoped-store';

/** Lines and polygons are read in pieces of this size, so that a long one is not measured whole for each square. */
const MAX_PIECE_VERTEX_COUNT = 256;
/** A box of this half-side around a target's centre lies inside its square at every latitude. */
const INNER_HALF_SIDE_DEGREES = 0.004;

/** With `categories`, selects only those. */
function listSourceFeatures(
  database: Database,
  province: ProvinceCode,
  factorId: FactorId,
  categories?: string[],
): Promise<SourceFeature[]> {
  const geometry =
    factorId === 'faults' || factorId === 'bedrock'
      ? sql`ST_Subdivide(geometry, ${sql.lit(MAX_PIECE_VERTEX_COUNT)})`
      : sql`geometry`;
  return database
    .selectFrom('features')
    .select(['id', 'name', 'category', 'commodities', 'value'])
    .select(sql<Geometry>`ST_AsGeoJSON(${geometry}, 6)::json`.as('geometry'))
    .where('province', '=', province)
    .where('layerId', '=', sql<string>`any(${listFactorLayerIds(province, factorId)})`)
    .$if(categories !== undefined, (query) =>
      query.where('category', '=', sql<string>`any(${categories})`),
    )
    .execute();
}

/** Reads what the targets of a province are computed from. Of the bedrock it reads `rockCategories`, or all of it. */
export async function readSourceFeatures(
  database: Database,
  province: ProvinceCode,
  rockCategories?: string[],
): Promise<SourceFeatures> {
  const [occurrences, geochemistry, faults, bedrock, workings] = await Promise.all([
    listSourceFeatures(database, province, 'occurrences'),
    listSourceFeatures(database, province, 'geochemistry'),
    listSourceFeatures(database, province, 'faults'),
    listSourceFeatures(database, province, 'bedrock', rockCategories),
    listSourceFeatures(database, province, 'workings'),
  ]);
  return { occurrences, geochemistry, faults, bedrock, workings };
}

// `offset 0` keeps the subquery out of a join, so that it runs only until the page is full.
const HAS_NO_TITLE = sql`not exists (
  select from claims
  where ST_Intersects(claims.geometry, ST_Expand(ranked.geometry, ${sql.lit(INNER_HALF_SIDE_DEGREES)}))
    and claims.province = ranked.province and tenure_right = 'mineral' and removed_at is null
  offset 0
)`;

function listRankedTargets(
  database: Database,
  province: ProvinceCode,
  { commodity, bounds, isOpenGroundOnly, offset }: TargetRequest,
  limit: number,
): Promise<RankedTarget[]> {
  // The layer ID is a literal, which the partial index's predicate needs. The filter keeps the
  // order of `ranked`; a second ORDER BY would make PostgreSQL sort every target first.
  // Without `materialized`, statistics that predate the targets make it rank them once per target.
  const page = sql<{ targetId: string; rankOffset: number }>`(
    with page as materialized (
      select id as target_id, rank_offset from (
        select province, id, geometry,
          row_number() over (order by value desc, id rows unbounded preceding) - 1 as rank_offset
        from features
        where province = ${province} and layer_id = ${sql.lit(TARGET_LAYER_ID)}
          and ${commodity ? sql`${commodity} = any(commodities)` : sql`true`}
          and ${bounds ? matchBounds('geometry', bounds) : sql`true`}
        order by value desc, id offset ${offset}
      ) as ranked
      where ${isOpenGroundOnly ? HAS_NO_TITLE : sql`true`}
      limit ${limit}
    )
    select * from page
  )`;
  return selectFeatureRecords(database, province)
    .innerJoin(page.as('page'), 'page.targetId', 'features.id')
    .select('page.rankOffset')
    .where('layerId', '=', TARGET_LAYER_ID)
    .orderBy('page.rankOffset')
    .execute();
}

/** The targets are too small a share of `features` to trigger an automatic ANALYZE. */
export async function analyzeFeatures(database: Database): Promise<void> {
  await sql`analyze features (province, layer_id)`.execute(database);
}

export function createPostgisTargetStore(database: Database, province: ProvinceCode): TargetStore {
  return {
    ...createPostgisGeodataStore(database, province),
    listRankedTargets: (request, limit) => listRankedTargets(database, province, request, limit),
    createScopedStore: (boundsList) => createScopedStore(database, province, boundsList),
  };
}
