import { createHash } from 'node:crypto';
import type { LayerDefinition } from '@mining-claims/core/layers/layer-definition';

/** Raise it when the same data gives different tiles. The next import then rebuilds every set. */
const TILE_FORMAT_VERSION = 1;

/** Where a layer's tiles come from. The server has no tiles for a `mapbox` layer. */
export type TileOrigin = 'claims' | 'features' | 'grid' | 'raster' | 'mapbox';

export function getTileOrigin({ symbol }: LayerDefinition): TileOrigin {
  switch (symbol.kind) {
    case 'tenure':
      return 'claims';
    case 'point':
    case 'line':
    case 'area':
    case 'labels':
    case 'heatmap':
      return 'features';
    case 'grid':
    case 'raster':
      return symbol.kind;
    case 'hillshade':
    case 'contours':
    case 'terrain':
      return 'mapbox';
  }
}

/** Returns a version for a tile URL, in the format of a tile set's ID. */
export function hashVersion(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 12);
}

/** Hashes everything other than data that a layer's tiles depend on. */
export function hashLayerDefinition({ symbol, minZoom, maxZoom }: LayerDefinition): string {
  return hashVersion([TILE_FORMAT_VERSION, symbol, minZoom, maxZoom]);
}
