import { setImmediate } from 'node:timers/promises';
import { encodeOverview } from '@mining-claims/core/packs/overview-codec';
import type { PackLayer } from '@mining-claims/core/packs/pack-format';
import type { OverviewOptions, OverviewRegion } from '@mining-claims/core/tiles/overview';
import { groupAreasByTile, type ProjectedArea } from '@mining-claims/core/tiles/projected-area';
import { OVERVIEW_PIXELS_PER_SIDE } from '@mining-claims/core/tiles/tenure-overview';
import type { Tile } from '@mining-claims/core/tiles/tile-coordinates';
import type { PackWriter } from './pack-writer';

/** A pixel is about 200 m here. A closer viewport has few enough rows to be drawn from them. */
export const MAX_PACK_OVERVIEW_ZOOM = 9;

/** A larger tile is rasterised again at half the resolution. */
const MAX_TILE_VERTEX_COUNT = 20_000;

function countVertices(regions: OverviewRegion<unknown>[]): number {
  return regions
    .flatMap(({ polygons }) => polygons.flat())
    .reduce((sum, ring) => sum + ring.length, 0);
}

/** Writes each tile that `areas` reach, from zoom 0 to `maxZoom`, and sets `layer.maxOverviewZoom`. */
export async function writeOverviews<Area extends ProjectedArea>(
  writer: PackWriter,
  layer: PackLayer,
  areas: Area[],
  maxZoom: number,
  rasterise: (areas: Area[], tile: Tile, options: OverviewOptions) => OverviewRegion<unknown>[],
): Promise<void> {
  for (const { tile, areas: tileAreas } of groupAreasByTile(areas, maxZoom)) {
    let pixelsPerSide = OVERVIEW_PIXELS_PER_SIDE;
    let regions = rasterise(tileAreas, tile, { pixelsPerSide, hasMargin: false });
    while (countVertices(regions) > MAX_TILE_VERTEX_COUNT) {
      pixelsPerSide /= 2;
      regions = rasterise(tileAreas, tile, { pixelsPerSide, hasMargin: false });
    }
    const json = JSON.stringify(encodeOverview(regions, pixelsPerSide));
    if (regions.length > 0)
      writer.insertRow('overviews', [layer.index, tile.z, tile.x, tile.y, json]);
    // The process also renews job leases and answers requests.
    await setImmediate();
  }
  layer.maxOverviewZoom = maxZoom;
}
