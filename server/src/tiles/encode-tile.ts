import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { LayerDefinition } from '@mining-claims/core/layers/layer-definition';
import type { OverviewRegion } from '@mining-claims/core/tiles/overview';
import type { Point, Tile } from '@mining-claims/core/tiles/tile-coordinates';
import type { TileFrame } from '@mining-claims/core/tiles/tile-geometry';
import vtPbf from 'vt-pbf';

/** The geometry types of the vector tile specification. */
export const POINT_TYPE = 1;
export const LINE_TYPE = 2;
export const POLYGON_TYPE = 3;

/** A feature in tile units, as vt-pbf reads it. A null tag is left out. */
export type TileFeature =
  | { type: typeof POINT_TYPE; geometry: Point[]; tags: object }
  | { type: typeof LINE_TYPE | typeof POLYGON_TYPE; geometry: Point[][]; tags: object };

/** The map magnifies tiles of `maxZoom` without limit, and the others at most twice. */
const MAX_ZOOM_EXTENT = 4096;
const LOWER_ZOOM_EXTENT = 2048;

const gzipAsync = promisify(gzip);

export function getTileFrame(layer: LayerDefinition, { z, x, y }: Tile): TileFrame {
  return { z, x, y, extent: z === layer.maxZoom ? MAX_ZOOM_EXTENT : LOWER_ZOOM_EXTENT };
}

export function toOverviewFeatures(
  regions: OverviewRegion<object>[],
  unitsPerPixel: number,
): TileFeature[] {
  return regions.map(({ properties, polygons }) => ({
    type: POLYGON_TYPE,
    geometry: polygons
      .flat()
      .map((ring) => ring.map(([x, y]) => [x * unitsPerPixel, y * unitsPerPixel])),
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
  // @types/vt-pbf declares a layer as a geojson-vt index, but vt-pbf reads only its `features`.
  const layers = { [layerId]: { features } } as unknown as Parameters<
    typeof vtPbf.fromGeojsonVt
  >[0];
  return gzipAsync(vtPbf.fromGeojsonVt(layers, { version: 2, extent }));
}

export function isWithinSize(data: Buffer | null, maxBytes: number): boolean {
  return data === null || data.length <= maxBytes;
}
