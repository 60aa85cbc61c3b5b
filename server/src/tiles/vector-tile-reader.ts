import { ApiError } from '@mining-claims/core/api/api-error';
import type { LayerDefinition } from '@mining-claims/core/layers/layer-definition';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { Tile } from '@mining-claims/core/tiles/tile-coordinates';
import pLimit from 'p-limit';
import type { Dependencies } from '../dependencies';
import { renderForTileSet } from './feature-tiles';
import { renderGridTile } from './grid-tiles';
import {
  cacheTileFile,
  getTileSetDirectory,
  hasTileSetDirectory,
  readTileFile,
} from './tile-files';
import { getTileOrigin, hashLayerDefinition } from './tile-origin';
import { findCurrentTileSet } from './tile-set-repository';

export interface TileRequest {
  province: ProvinceCode;
  layer: LayerDefinition;
  /** The version in the URL. */
  version: string;
  tile: Tile;
}

export interface VectorTile {
  /** Gzipped. Null for an empty tile. */
  data: Buffer | null;
  /** False when the requested version no longer has the tile, and the data is of a newer one. */
  isRequestedVersion: boolean;
}

/** Each render holds a database connection, and the other routes need the rest of the pool. */
const MAX_CONCURRENT_RENDERS = 6;

/** A truncated feature tile counts as missing, so that it is rendered again. */
async function readStoredTile(
  directory: string,
  { layer, tile }: TileRequest,
): Promise<Buffer | null> {
  const data = await readTileFile(directory, tile);
  if (data?.length !== 0) return data;
  if (getTileOrigin(layer) === 'features') return null;
  // A map would draw a truncated tenure tile as open ground.
  throw new Error(`Tile ${tile.z}/${tile.x}/${tile.y} in ${directory} is truncated`);
}

export function createVectorTileReader(
  dependencies: Pick<Dependencies, 'database' | 'logger' | 'settings'>,
): (request: TileRequest) => Promise<VectorTile> {
  const { database, logger, settings } = dependencies;
  const limitRenders = pLimit(MAX_CONCURRENT_RENDERS);

  async function readFromCurrentSet(request: TileRequest): Promise<VectorTile> {
    const { province, layer, version, tile } = request;
    const tileSet = await findCurrentTileSet(database, province, layer.id);
    if (!tileSet)
      throw new ApiError(404, 'tiles_not_found', `Layer ${layer.id} of ${province} has no tiles`);
    const isRequestedVersion = tileSet.id === version;
    const directory = getTileSetDirectory(settings.dataDirectory, tileSet);
    const storedData = isRequestedVersion ? null : await readStoredTile(directory, request);
    if (storedData) return { data: storedData, isRequestedVersion };

    if (getTileOrigin(layer) === 'features') {
      const { data, isOfTileSet } = await limitRenders(() =>
        renderForTileSet(dependencies, layer, tileSet, tile),
      );
      // The tile is served even when the disk has no room for it.
      if (data && isOfTileSet)
        await cacheTileFile(directory, tile, data).catch((error: unknown) => logger.warn(error));
      return { data, isRequestedVersion: isRequestedVersion && isOfTileSet };
    }
    // A missing tenure tile means that no ground is held there, but only if the set is on disk.
    if (!(await hasTileSetDirectory(directory)))
      throw new ApiError(
        503,
        'tiles_unavailable',
        `Tile set ${tileSet.id} is not in DATA_DIRECTORY`,
      );
    return { data: null, isRequestedVersion };
  }

  return async (request) => {
    const { province, layer, version, tile } = request;
    if (getTileOrigin(layer) === 'grid') {
      const data = await renderGridTile(province, layer, tile);
      return { data, isRequestedVersion: version === hashLayerDefinition(layer) };
    }
    const tileSetKey = { province, layerId: layer.id, id: version };
    const data = await readStoredTile(
      getTileSetDirectory(settings.dataDirectory, tileSetKey),
      request,
    );
    return data ? { data, isRequestedVersion: true } : readFromCurrentSet(request);
  };
}
