import type { ClaimRecord } from '@mining-claims/core/claims/claim';
import type { FeatureRecord } from '@mining-claims/core/features/feature';
import { listUndecidedClaims } from '@mining-claims/core/geodata/geodata-store';
import type { AreaGeometry } from '@mining-claims/core/geometry/types';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { SearchEntry } from '@mining-claims/core/search/search-entry';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import { sql } from 'kysely';
import { selectClaimRecords } from '../claims/claim-repository';
import type { Database } from '../database/database';
import { selectFeatureRecords } from '../features/feature-repository';
import { createPostgisGeodataStore } from '../features/postgis-geodata-store';

const CURSOR_ROW_COUNT = 2000;

export interface LayerSource {
  database: Database;
  province: ProvinceCode;
  layerId: string;
}

export interface PackedEntry extends SearchEntry {
  allTerms: string;
  terms: [tier: number, term: string][];
}

/** Lists the removed titles of whose cells no complete import has decided whether they opened. */
export async function listUndecidedTenureIds(
  database: Database,
  province: ProvinceCode,
): Promise<string[]> {
  const store = createPostgisGeodataStore(database, province);
  const claims = await listUndecidedClaims(store, [-180, -90, 180, 90]);
  return claims.map(({ tenureId }) => tenureId).sort();
}

/** Streams the listed titles, those removed on or after `removedSince`, and those of `tenureIds`. */
export function streamClaims(
  { database, province, layerId }: LayerSource,
  removedSince: CalendarDate,
  tenureIds: string[],
): AsyncIterable<ClaimRecord> {
  return selectClaimRecords(database, province)
    .where('claims.layerId', '=', layerId)
    .where((where) =>
      where.or([
        where('removedAt', 'is', null),
        where('removedAt', '>=', removedSince),
        where('tenureId', '=', sql<string>`any(${tenureIds})`),
      ]),
    )
    .orderBy('tenureId')
    .stream(CURSOR_ROW_COUNT);
}

export function streamFeatures({
  database,
  province,
  layerId,
}: LayerSource): AsyncIterable<FeatureRecord> {
  return selectFeatureRecords(database, province)
    .where('layerId', '=', layerId)
    .stream(CURSOR_ROW_COUNT);
}

/** Streams the layer's areas, the largest first, simplified by `toleranceDegrees`. None collapses. */
export function streamSimplifiedAreas(
  { database, province, layerId }: LayerSource,
  toleranceDegrees: number,
): AsyncIterable<{ category: string; vertexCount: number; geometry: AreaGeometry }> {
  const simplified = sql`ST_Simplify(geometry, ${toleranceDegrees}::float8, true)`;
  return database
    .selectFrom('features')
    .select([
      'category',
      sql<number>`ST_NPoints(geometry)`.as('vertexCount'),
      sql<AreaGeometry>`ST_AsGeoJSON(${simplified}, 5)::json`.as('geometry'),
    ])
    .where('province', '=', province)
    .where('layerId', '=', layerId)
    .where(sql<boolean>`ST_Dimension(geometry) = 2`)
    .orderBy(sql`ST_Area(features.geometry) desc, id`)
    .stream(CURSOR_ROW_COUNT);
}

/** Streams the search index one entry at a time: by descending weight, then layer and ID. */
export function streamSearchEntries(
  database: Database,
  province: ProvinceCode,
  layerIds: string[],
): AsyncIterable<PackedEntry> {
  const key = sql`layer_id collate "C", id`;
  const columns = sql`all_terms, name, category, commodities, detail, west, south, east, north`;
  return database
    .selectFrom('searchTerms')
    .select(['id', 'weight', 'allTerms', 'name', 'category', 'commodities', 'detail'])
    .select([
      sql<string>`layer_id collate "C"`.as('layerId'),
      sql<PackedEntry['bounds']>`json_build_array(west, south, east, north)`.as('bounds'),
      sql<PackedEntry['terms']>`json_agg(json_build_array(tier, term))`.as('terms'),
    ])
    .where('province', '=', province)
    .where('layerId', '=', sql<string>`any(${layerIds})`)
    .groupBy(sql`weight, ${key}, ${columns}`)
    .orderBy(sql`weight desc, ${key}`)
    .stream(CURSOR_ROW_COUNT);
}
