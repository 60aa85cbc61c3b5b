import { listFactorLayerIds, type FactorId } from '@mining-claims/core/assessment/factors';
import type { Geometry } from '@mining-claims/core/geometry/types';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { TargetStore } from '@mining-claims/core/targets/list-targets';
import type { SourceFeature, SourceFeatures } from '@mining-claims/core/targets/score-squares';
import { TARGET_LAYER_ID } from '@mining-claims/core/targets/target';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../database/database';
import { matchBounds } from '../database/geometry-sql';
import { selectFeatureRecords } from '../features/feature-repository';
import { createPostgisGeodataStore } from '../features/postgis-geodata-store';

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

// `offset 0` keeps the subquery out of a join, so that it runs only for the rows of the page.
const HAS_NO_TITLE = sql<SqlBool>`not exists (
  select from claims
  where ST_Intersects(claims.geometry, ST_Expand(features.geometry, ${sql.lit(INNER_HALF_SIDE_DEGREES)}))
    and claims.province = features.province and tenure_right = 'mineral' and removed_at is null
  offset 0
)`;

export function createPostgisTargetStore(database: Database, province: ProvinceCode): TargetStore {
  return {
    ...createPostgisGeodataStore(database, province),

    listRankedTargets({ commodity, bounds, isOpenGroundOnly, offset }, limit) {
      // A literal, which the partial index's predicate needs.
      let query = selectFeatureRecords(database, province).where(
        'layerId',
        '=',
        sql.lit(TARGET_LAYER_ID),
      );
      if (commodity) query = query.where(sql<SqlBool>`${commodity} = any(commodities)`);
      if (bounds) query = query.where(matchBounds('features.geometry', bounds));
      if (isOpenGroundOnly) query = query.where(HAS_NO_TITLE);
      return query.orderBy('value', 'desc').orderBy('id').offset(offset).limit(limit).execute();
    },
  };
}
