import type { Feature } from 'geojson';
import type { TenureKind, TenureRight } from '../claims/claim';
import type { Bounds, Geometry } from '../geometry/types';
import { getTileAt, getTileBounds, listTiles, type Tile } from '../tiles/tile-coordinates';
import type { FeatureTileProperties, TenureTileProperties } from '../tiles/tile-properties';
import { decodeGeometry, type EncodedGeometry } from './geometry-codec';
import { decodeOverview, type DecodedRegion } from './overview-codec';
import type { PackFile } from './pack';
import type { PackLayer } from './pack-format';
import { joinBounds, matchBounds, selectKeyRanges } from './spatial-sql';
import { sql, type SqlFragment } from './sql';
import { FEATURE_RANK_SQL, getBinSql, MAX_THINNED_ZOOM } from './thinning';

/** One layer of a viewport. `zoom` is an integer. */
export interface LayerView {
  file: PackFile;
  layer: PackLayer;
  bounds: Bounds;
  zoom: number;
}

/** `ranked` rows are points and lines, of which the least important may be left out. */
export type RowSet = 'titles' | 'areas' | 'ranked';

export interface RowTotals {
  rowCount: number;
  vertexCount: number;
}

/** A tilted or very wide viewport takes the overview of a lower zoom, to stay within this. */
const MAX_OVERVIEW_TILE_COUNT = 16;

const BYTES_PER_VERTEX = 6;

const FEATURE_RANK: SqlFragment = { text: FEATURE_RANK_SQL, parameters: [] };

type Shape = [west: number, south: number, geometry: EncodedGeometry, id: string];

function filterRows({ layer, bounds }: LayerView, rowSet: RowSet): SqlFragment {
  return rowSet === 'titles'
    ? sql`${joinBounds(sql`claims`, [layer], bounds)} where removed_day is null`
    : sql`${joinBounds(sql`features`, [layer], bounds)} where is_area = ${Number(rowSet === 'areas')}`;
}

/** Stops at `limit` rows. */
export async function countRows(
  view: LayerView,
  rowSet: RowSet,
  limit: number,
): Promise<RowTotals> {
  const [totals] = await view.file.selectRows<RowTotals>(sql`
    select count(*) as rowCount, total(vertex_count) as vertexCount
    from (select vertex_count from ${filterRows(view, rowSet)} limit ${limit})`);
  return totals ?? { rowCount: 0, vertexCount: 0 };
}

/** One JSON text crosses from SQLite to JavaScript much faster than thousands of row objects. */
async function selectShapes<Values extends unknown[]>(
  file: PackFile,
  columns: SqlFragment,
  source: SqlFragment,
): Promise<[...Shape, ...Values][]> {
  const [row] = await file.selectRows<{ json: string }>(sql`
    select json_group_array(json_array(west, south, json(geometry), id, ${columns})) as json
    from ${source}`);
  return JSON.parse(row?.json ?? '[]');
}

export async function listTitles(
  view: LayerView,
): Promise<Feature<Geometry, TenureTileProperties>[]> {
  const rows = await selectShapes<[number | null, [TenureKind, TenureRight]]>(
    view.file,
    sql`expiry_day, json((
      select json_extract(json, '$.kind', '$.tenureRight') from claim_profiles
      where profile = claims.profile))`,
    filterRows(view, 'titles'),
  );
  return rows.map((row) => {
    const properties: TenureTileProperties = { id: row[3], kind: row[5][0], right: row[5][1] };
    if (row[4] !== null) properties.expiryDay = row[4];
    return { type: 'Feature', properties, geometry: decodeGeometry(row[2], row[0], row[1]) };
  });
}

type MapFeature = Feature<Geometry, FeatureTileProperties>;

async function selectMapFeatures(file: PackFile, source: SqlFragment): Promise<MapFeature[]> {
  const rows = await selectShapes<[string, number, string | null, number | null]>(
    file,
    sql`category, importance, name, value`,
    source,
  );
  return rows.map((row) => {
    const properties: FeatureTileProperties = { id: row[3], category: row[4], importance: row[5] };
    if (row[6] !== null) properties.name = row[6];
    if (row[7] !== null) properties.value = row[7];
    return { type: 'Feature', properties, geometry: decodeGeometry(row[2], row[0], row[1]) };
  });
}

/** Lists the largest first, so that an area within another is drawn over it. */
export function listAllFeatures(
  view: LayerView,
  rowSet: 'areas' | 'ranked',
): Promise<MapFeature[]> {
  const source = sql`(select * from ${filterRows(view, rowSet)} order by width + height desc)`;
  return selectMapFeatures(view.file, source);
}

/** Lists the highest-ranked point or line of each screen bin, up to `limit` of them by rank. */
export function listThinnedFeatures(view: LayerView, limit: number): Promise<MapFeature[]> {
  const { file, layer, bounds, zoom } = view;
  const rankedKeys =
    zoom <= MAX_THINNED_ZOOM
      ? sql`select features.key, ${FEATURE_RANK} as rank from ${selectKeyRanges([layer], bounds)}
          cross join thinned_features as thinned
            on zoom = ${zoom} and thinned.key between first_key and last_key
          cross join features on features.key = thinned.key where ${matchBounds(bounds)}`
      : sql`select key, max(${FEATURE_RANK}) as rank from ${filterRows(view, 'ranked')}
          group by ${{ text: getBinSql(zoom), parameters: [] }}`;
  return selectMapFeatures(
    file,
    sql`(${rankedKeys} order by rank desc limit ${limit}) cross join features using (key)`,
  );
}

/** A `from` clause with the overview tiles of zoom `z` that are in view. */
function filterOverviews({ layer, bounds }: LayerView, z: number): SqlFragment {
  const northWest = getTileAt([bounds[0], bounds[3]], z);
  const southEast = getTileAt([bounds[2], bounds[1]], z);
  return sql`overviews where layer = ${layer.index} and z = ${z}
    and x between ${northWest.x} and ${southEast.x} and y between ${northWest.y} and ${southEast.y}`;
}

function getVisibleShare(tile: Tile, bounds: Bounds): number {
  const [west, south, east, north] = getTileBounds(tile);
  const widthShare = (Math.min(east, bounds[2]) - Math.max(west, bounds[0])) / (east - west);
  const heightShare = (Math.min(north, bounds[3]) - Math.max(south, bounds[1])) / (north - south);
  return widthShare * heightShare;
}

/** Assumes that a tile's polygons are spread evenly. `octet_length` does not read the text. */
async function estimateOverviewVertices(view: LayerView, z: number): Promise<number> {
  const tiles = await view.file.selectRows<Tile & { byteCount: number }>(
    sql`select z, x, y, octet_length(json) as byteCount from ${filterOverviews(view, z)}`,
  );
  return tiles.reduce(
    (sum, tile) => sum + (getVisibleShare(tile, view.bounds) * tile.byteCount) / BYTES_PER_VERTEX,
    0,
  );
}

async function findOverviewZoom(view: LayerView, maxVertexCount: number): Promise<number> {
  for (let z = Math.min(view.zoom, view.layer.maxOverviewZoom ?? 0); z > 0; z--) {
    if (listTiles(view.bounds, z).length > MAX_OVERVIEW_TILE_COUNT) continue;
    if ((await estimateOverviewVertices(view, z)) <= maxVertexCount) return z;
  }
  return 0;
}

/** Reads the finest overview that has about `maxVertexCount` vertices or fewer in the viewport. */
export async function listOverviewRegions<Properties>(
  view: LayerView,
  maxVertexCount: number,
): Promise<DecodedRegion<Properties>[]> {
  const z = await findOverviewZoom(view, maxVertexCount);
  const rows = await view.file.selectRows<Tile & { json: string }>(
    sql`select z, x, y, json from ${filterOverviews(view, z)}`,
  );
  return rows.flatMap((row) => decodeOverview<Properties>(JSON.parse(row.json), row, view.bounds));
}
