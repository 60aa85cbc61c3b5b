import type { LayerDefinition } from '@mining-claims/core/layers/layer-definition';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { buildGridLines } from '@mining-claims/core/tiles/grid-lines';
import { getTileBounds, type Tile } from '@mining-claims/core/tiles/tile-coordinates';
import { toTileLines } from '@mining-claims/core/tiles/tile-geometry';
import { encodeTile, getTileFrame } from './encode-tile';
import { GEOMETRY_TYPE } from './write-vector-tile';

/** Returns the gzipped tile of the staking grid: one feature with every cell boundary. */
export function renderGridTile(
  province: ProvinceCode,
  layer: LayerDefinition,
  tile: Tile,
): Promise<Buffer | null> {
  const frame = getTileFrame(layer, tile);
  const lines = buildGridLines(PROVINCES[province].grid, getTileBounds(tile));
  return encodeTile(layer.id, frame.extent, [
    { type: GEOMETRY_TYPE.line, geometry: toTileLines(frame, lines), tags: {} },
  ]);
}
