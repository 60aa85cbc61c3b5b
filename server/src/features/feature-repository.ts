import type { FeatureRecord } from '@mining-claims/core/features/feature';
import type { Bounds, Geometry } from '@mining-claims/core/geometry/types';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/database';
import { matchBounds, selectGeoJson } from '../database/geometry-sql';
import type { Tables } from '../database/tables';

/** A stored geometry above this size, about 1,000 positions, is clipped to the query's bounds. */
const MAX_UNCLIPPED_BYTES = 16_000;
/** About 100 m, so that no edge made by clipping lies within the query's bounds. */
const CLIP_MARGIN_DEGREES = 0.001;

/** Starts a query for whole feature records. */
export function selectFeatureRecords(
  database: Database,
  province: ProvinceCode,
  geometry: RawBuilder<Geometry> = selectGeoJson('geometry'),
): SelectQueryBuilder<Tables, 'features', FeatureRecord> {
  return database
    .selectFrom('features')
    .select([
      'province',
      'layerId',
      'id',
      'name',
      'category',
      'commodities',
      'importance',
      'value',
      'attributes',
      'recordUrl',
      geometry.as('geometry'),
    ])
    .where('province', '=', province);
}

export async function findFeatureRecord(
  database: Database,
  province: ProvinceCode,
  layerId: string,
  featureId: string,
): Promise<FeatureRecord | null> {
  const record = await selectFeatureRecords(database, province)
    .where('layerId', '=', layerId)
    .where('id', '=', featureId)
    .executeTakeFirst();
  return record ?? null;
}

/** Selects a large line or polygon only as far as it lies in `bounds`. Filter with `hasCoordinates`. */
export function selectClippedGeoJson(bounds: Bounds): RawBuilder<Geometry> {
  const clipBox = sql`ST_Expand(ST_MakeEnvelope(${sql.join(bounds)}, 4326), ${sql.lit(CLIP_MARGIN_DEGREES)})`;
  return sql<Geometry>`ST_AsGeoJSON(
    case when pg_column_size(geometry) > ${sql.lit(MAX_UNCLIPPED_BYTES)}
      then ST_CollectionExtract(ST_ClipByBox2D(geometry, ${clipBox}))
      else geometry
    end, 7)::json`;
}

/** False when clipping left nothing: the geometry is then null, an empty collection or an empty list. */
export function hasCoordinates({ geometry }: { geometry: Geometry | null }): boolean {
  return Boolean(geometry?.coordinates?.length);
}

/** A large line or polygon is clipped just beyond `bounds`, and left out when it does not reach them. */
export async function listFeatureRecords(
  database: Database,
  province: ProvinceCode,
  layerIds: string[],
  bounds: Bounds,
): Promise<FeatureRecord[]> {
  const records = await selectFeatureRecords(database, province, selectClippedGeoJson(bounds))
    .where('layerId', '=', sql<string>`any(${layerIds})`)
    .where(matchBounds('geometry', bounds))
    .execute();
  return records.filter(hasCoordinates);
}
