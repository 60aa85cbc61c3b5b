import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { LayerDefinition } from '@mining-claims/core/layers/layer-definition';
import { flattenPath } from '@mining-claims/core/tiles/flat-path';
import type { OverviewRegion } from '@mining-claims/core/tiles/overview';
import type { Tile } from '@mining-claims/core/tiles/tile-coordinates';
import { createTileFrame, type TileFrame } from '@mining-claims/core/tiles/tile-geometry';
import { GEOMETRY_TYPE, writeVectorTile, type TileFeature } from './write-vector-tile';

/** The map magnifies tiles of `maxZoom` without limit, and the others at most twice. */
const MAX_ZOOM_EXTENT = 4096;
const LOWER_ZOOM_EXTENT = 2048;

/** Each chunk of output is a round trip to the thread pool, so one chunk holds a usual tile. */
const GZIP_CHUNK_BYTES = 64 * 1024;

/** Below zlib's default of 8, blocks are shorter, and tiles compress both faster and smaller. */
const GZIP_MEMORY_LEVEL = 6;

const gzipAsync = promisify(gzip);

export function getTileFrame(layer: LayerDefinition, tile: Tile): TileFrame {
  return createTileFrame(tile, tile.z === layer.maxZoom ? MAX_ZOOM_EXTENT : LOWER_ZOOM_EXTENT);
}

export function toOverviewFeatures(
  regions: OverviewRegion<object>[],
  unitsPerPixel: number,
): TileFeature[] {
  return regions.map(({ properties, polygons }) => ({
    type: GEOMETRY_TYPE.polygon,
    geometry: polygons
      .flat()
      .map((ring) => flattenPath(ring, ([x, y]) => [x * unitsPerPixel, y * unitsPerPixel])),
    tags: properties,
  }));
}

/** Returns a gzipped vector tile with one layer, or null when there is no feature. */
export async function encodeTile(
  layerId: string,
  extent: number,
  features: TileFeature[],
): Promise<Buffer | null> {
  if (features.length === 0) return null;
  return gzipAsync(writeVectorTile(layerId, extent, features), {
    chunkSize: GZIP_CHUNK_BYTES,
    memLevel: GZIP_MEMORY_LEVEL,
  });
}

export function isWithinSize(data: Buffer | null, maxBytes: number): boolean {
  return data === null || data.length <= maxBytes;
}
