import type { FeatureRecord } from '@mining-claims/core/features/feature';
import type { AreaGeometry } from '@mining-claims/core/geometry/types';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { TILE_MARGIN } from '@mining-claims/core/tiles/projected-area';
import {
  getTileBounds,
  TILE_SCREEN_PIXELS,
  type Tile,
} from '@mining-claims/core/tiles/tile-coordinates';
import type { MultiLineString } from 'geojson';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/database';
import { matchBounds } from '../database/geometry-sql';

/** One tile of one layer of `features`. */
export interface FeatureTileQuery {
  database: Database;
  province: ProvinceCode;
  layerId: string;
  tile: Tile;
}

export type FeatureTags = Pick<FeatureRecord, 'id' | 'name' | 'category' | 'importance' | 'value'>;

/** Simplification moves a boundary by at most this many screen pixels. */
const TOLERANCE_PIXELS = 0.25;

const TAG_COLUMNS = sql`id, name, category, importance, value`;

/** Returns the height of a screen pixel in degrees, which is never more than its width. */
function getPixelDegrees(tile: Tile): number {
  const [west, south, east, north] = getTileBounds(tile);
  const highestLat = Math.min(Math.max(Math.abs(south), Math.abs(north)), 60);
  return ((east - west) / TILE_SCREEN_PIXELS) * Math.cos((highestLat * Math.PI) / 180);
}

function matchTile({ province, layerId, tile }: FeatureTileQuery): RawBuilder<unknown> {
  return sql`province = ${province} and layer_id = ${layerId}
    and ${matchBounds('geometry', getTileBounds(tile, TILE_MARGIN))}`;
}

/** Clips `geometry` to the tile and its margin, and keeps the parts of `dimension`. */
function clipToTile(tile: Tile, dimension: 1 | 2): RawBuilder<unknown> {
  const [west, south, east, north] = getTileBounds(tile, TILE_MARGIN);
  const envelope = sql`ST_MakeEnvelope(${west}, ${south}, ${east}, ${north}, 4326)`;
  return sql`ST_CollectionExtract(ST_ClipByBox2D(geometry, ${envelope}), ${sql.lit(dimension + 1)})`;
}

function simplifyForTile(tile: Tile, geometry: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`ST_Simplify(${geometry}, ${TOLERANCE_PIXELS * getPixelDegrees(tile)}::float8, true)`;
}

function toMultiGeoJson(geometry: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`ST_AsGeoJSON(ST_Multi(${geometry}), 7)::json`;
}

/** Counts the features whose boxes reach the tile, up to `limit`. */
export async function countTileFeatures(query: FeatureTileQuery, limit: number): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) from (select from features where ${matchTile(query)} limit ${limit}) as matches
  `.execute(query.database);
  return rows[0]?.count ?? 0;
}

/**
 * Returns the tile's points, the most important first. With `binsPerSide`, each square bin of the
 * tile keeps only its most important point. A line or an area stands as one point on it.
 */
export async function listTilePoints(
  query: FeatureTileQuery,
  binsPerSide: number | null,
  limit: number,
): Promise<(FeatureTags & { lon: number; lat: number })[]> {
  const [west, south, east, north] = getTileBounds(query.tile);
  const scale = sql`${(binsPerSide ?? 0) * 2 ** query.tile.z}::float8`;
  const bin =
    binsPerSide === null
      ? sql`id, lon, lat`
      : sql`floor(lon / 360 * ${scale}), floor(asinh(tan(radians(lat))) / (2 * pi()) * ${scale})`;
  const { rows } = await sql<FeatureTags & { lon: number; lat: number }>`
    with points as materialized (
      select ${TAG_COLUMNS}, ST_X(point) as lon, ST_Y(point) as lat
      from features
      cross join lateral generate_series(
        1, case when GeometryType(geometry) = 'MULTIPOINT' then ST_NumGeometries(geometry) else 1 end
      ) as part_number
      cross join lateral (
        select case when ST_Dimension(geometry) = 0 then ST_GeometryN(geometry, part_number)
          else ST_PointOnSurface(geometry) end as point
      ) as part
      where ${matchTile(query)}
    ), kept_points as (
      select distinct on (bin) ${TAG_COLUMNS}, lon, lat
      from (select *, row(${bin}) as bin from points) as binned_points
      where lon >= ${west} and lon < ${east} and lat > ${south} and lat <= ${north}
      order by bin, importance desc, id
    )
    select * from kept_points order by importance desc, id limit ${limit}
  `.execute(query.database);
  return rows;
}

/** Returns the tile's lines, clipped and simplified: the most important first, then the longest. */
export async function listTileLines(
  query: FeatureTileQuery,
  limit: number,
): Promise<(FeatureTags & { geometry: MultiLineString | null })[]> {
  const { tile } = query;
  const { rows } = await sql<FeatureTags & { geometry: MultiLineString | null }>`
    select ${TAG_COLUMNS}, ${toMultiGeoJson(simplifyForTile(tile, clipToTile(tile, 1)))} as geometry
    from (
      select ${TAG_COLUMNS}, geometry, ST_Length(geometry) as length from features
      where ${matchTile(query)} and ST_Dimension(geometry) = 1
      order by importance desc, length desc, id
      limit ${limit}
    ) as lines
    order by importance desc, length desc, id
  `.execute(query.database);
  return rows;
}

/** Returns up to `limit` of the tile's areas, clipped and simplified, the largest first. */
export async function listTileAreas(
  query: FeatureTileQuery,
  limit: number,
): Promise<(FeatureTags & { geometry: AreaGeometry | null })[]> {
  const { tile } = query;
  const { rows } = await sql<FeatureTags & { geometry: AreaGeometry | null }>`
    select ${TAG_COLUMNS}, ${toMultiGeoJson(simplifyForTile(tile, clipToTile(tile, 2)))} as geometry
    from (
      select ${TAG_COLUMNS}, geometry from features
      where ${matchTile(query)} and ST_Dimension(geometry) = 2
      limit ${limit}
    ) as areas
    order by ST_Area(areas.geometry) desc, id
  `.execute(query.database);
  return rows;
}

/**
 * Returns all of the tile's areas for rasterising, the largest first. Snapping moves a vertex that
 * two areas share to one position, so it opens no gap between them. It erases the smallest areas,
 * so those of `preservedCategories` are simplified instead.
 */
export async function listOverviewAreas(
  query: FeatureTileQuery,
  preservedCategories: string[],
): Promise<{ category: string; geometry: AreaGeometry }[]> {
  const { tile } = query;
  const clipped = clipToTile(tile, 2);
  const { rows } = await sql<{ category: string; geometry: AreaGeometry }>`
    with areas as materialized (
      select id, category, ST_Area(geometry) as area,
        case when category = any(${preservedCategories}) then ${simplifyForTile(tile, clipped)}
          else ST_SnapToGrid(${clipped}, ${TOLERANCE_PIXELS * getPixelDegrees(tile)}::float8)
        end as geometry
      from features
      where ${matchTile(query)} and ST_Dimension(geometry) = 2
    )
    select category, ${toMultiGeoJson(sql`geometry`)} as geometry from areas
    where not ST_IsEmpty(geometry)
    order by area desc, id
  `.execute(query.database);
  return rows;
}
