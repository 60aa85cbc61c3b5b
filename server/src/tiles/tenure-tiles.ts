import type { LayerDefinition } from '@mining-claims/core/layers/layer-definition';
import { groupAreasByTile } from '@mining-claims/core/tiles/projected-area';
import {
  buildTenureOverview,
  OVERVIEW_PIXELS_PER_SIDE,
  type TenureArea,
} from '@mining-claims/core/tiles/tenure-overview';
import type { Tile } from '@mining-claims/core/tiles/tile-coordinates';
import { toTileRings } from '@mining-claims/core/tiles/tile-geometry';
import {
  MAX_OVERVIEW_ZOOM,
  type TenureTileProperties,
} from '@mining-claims/core/tiles/tile-properties';
import { encodeTile, getTileFrame, isWithinSize, toOverviewFeatures } from './encode-tile';
import { writeTileFile } from './tile-files';
import { GEOMETRY_TYPE, type TileFeature } from './write-vector-tile';

const MAX_TENURE_TILE_BYTES = 64_000;

/** Tiles in progress at once, so that gzip and file writes overlap with the geometry work. */
const CONCURRENT_TILE_COUNT = 8;

function renderTitles(
  layer: LayerDefinition,
  tile: Tile,
  areas: TenureArea[],
): Promise<Buffer | null> {
  const frame = getTileFrame(layer, tile);
  const features: TileFeature[] = [];
  for (const area of areas) {
    const geometry = toTileRings(frame, area);
    const { kind, right, expiryDay } = area.overviewProperties;
    const tags: TenureTileProperties = { id: area.tenureId, kind, right, expiryDay };
    if (geometry.length > 0) features.push({ type: GEOMETRY_TYPE.polygon, geometry, tags });
  }
  return encodeTile(layer.id, frame.extent, features);
}

/** Halves the resolution until the tile is within the size limit. */
async function renderOverview(
  layer: LayerDefinition,
  tile: Tile,
  areas: TenureArea[],
): Promise<Buffer | null> {
  for (let pixelsPerSide = OVERVIEW_PIXELS_PER_SIDE; ; pixelsPerSide /= 2) {
    const regions = buildTenureOverview(areas, tile, { pixelsPerSide, hasMargin: true });
    const data = await encodeTile(layer.id, pixelsPerSide, toOverviewFeatures(regions, 1));
    if (isWithinSize(data, MAX_TENURE_TILE_BYTES)) return data;
  }
}

/** A tile of `maxZoom` has every title whatever its size, because no later zoom could show them. */
async function renderTenureTile(
  layer: LayerDefinition,
  tile: Tile,
  areas: TenureArea[],
): Promise<Buffer | null> {
  if (tile.z > MAX_OVERVIEW_ZOOM) {
    const data = await renderTitles(layer, tile, areas);
    if (tile.z === layer.maxZoom || isWithinSize(data, MAX_TENURE_TILE_BYTES)) return data;
  }
  return renderOverview(layer, tile, areas);
}

/** Writes every tile that has held ground, from zoom 0 to the layer's `maxZoom`. */
export async function writeTenureTiles(
  directory: string,
  layer: LayerDefinition,
  areas: TenureArea[],
): Promise<void> {
  const pendingTiles = groupAreasByTile(areas, layer.maxZoom);
  const writePendingTiles = async (): Promise<void> => {
    for (const { tile, areas: tileAreas } of pendingTiles) {
      const data = await renderTenureTile(layer, tile, tileAreas);
      if (data) await writeTileFile(directory, tile, data);
    }
  };
  await Promise.all(Array.from({ length: CONCURRENT_TILE_COUNT }, writePendingTiles));
}
