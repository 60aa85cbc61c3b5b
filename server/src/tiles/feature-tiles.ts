import type { LayerDefinition } from '@mining-claims/core/layers/layer-definition';
import { listChildTiles, type Tile } from '@mining-claims/core/tiles/tile-coordinates';
import type { Dependencies } from '../dependencies';
import { countTileFeatures } from './feature-tile-repository';
import { renderFeatureTile } from './render-feature-tile';
import { cacheTileFile, getTileSetDirectory } from './tile-files';
import { readLayerSnapshot, type TileSet } from './tile-set-repository';

type FeatureTileDependencies = Pick<Dependencies, 'database' | 'settings'>;

/** A tile with this many features is too slow to render on request, so the build renders it. */
const DENSE_TILE_FEATURE_COUNT = 5000;

/**
 * Renders `tile` from the layer's present rows. It may be stored in `tileSet` only if those rows
 * are still of the set's data version, which `isOfTileSet` reports.
 */
export async function renderForTileSet(
  { database }: FeatureTileDependencies,
  layer: LayerDefinition,
  tileSet: TileSet,
  tile: Tile,
): Promise<{ data: Buffer | null; isOfTileSet: boolean }> {
  const { province, layerId } = tileSet;
  const { version, result: data } = await readLayerSnapshot(
    database,
    province,
    layerId,
    (snapshot) => renderFeatureTile(layer, { database: snapshot, province, layerId, tile }),
  );
  return { data, isOfTileSet: version.dataVersion === tileSet.dataVersion };
}

/** Renders the dense tiles of a feature layer. The others are rendered on their first request. */
export async function writeDenseFeatureTiles(
  dependencies: FeatureTileDependencies,
  layer: LayerDefinition,
  tileSet: TileSet,
): Promise<void> {
  const { province, layerId } = tileSet;
  const directory = getTileSetDirectory(dependencies.settings.dataDirectory, tileSet);
  const pendingTiles: Tile[] = [{ z: 0, x: 0, y: 0 }];
  for (let tile = pendingTiles.pop(); tile; tile = pendingTiles.pop()) {
    const query = { database: dependencies.database, province, layerId, tile };
    if ((await countTileFeatures(query, DENSE_TILE_FEATURE_COUNT)) < DENSE_TILE_FEATURE_COUNT)
      continue;
    if (tile.z >= layer.minZoom) {
      const { data, isOfTileSet } = await renderForTileSet(dependencies, layer, tileSet, tile);
      if (data && isOfTileSet) await cacheTileFile(directory, tile, data);
    }
    if (tile.z < layer.maxZoom) pendingTiles.push(...listChildTiles(tile));
  }
}
