import { ApiError } from '@mining-claims/core/api/api-error';
import { intersectsBounds } from '@mining-claims/core/geometry/bounds';
import type { Bounds } from '@mining-claims/core/geometry/types';
import {
  isWithinLidarLimit,
  LIDAR_LAYER_ID,
  listLidarTiles,
  MAX_LIDAR_AREA_SQUARE_KM,
  MAX_LIDAR_SIDE_DEGREES,
  type LidarEstimate,
} from '@mining-claims/core/packs/lidar-area';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import type { Tile } from '@mining-claims/core/tiles/tile-coordinates';
import type { Dependencies } from '../dependencies';
import { fetchRasterTile, findPermittedRasterSource } from '../tiles/fetch-raster-tile';
import { listLayerStatuses } from '../tiles/list-layer-statuses';
import { measureLidarCoverage } from './lidar-coverage-repository';

/** The positions in the list of tiles of those that are fetched to estimate the size. */
const SAMPLE_FRACTIONS = [0.15, 0.4, 0.63, 0.87];

export async function estimateLidarArea(
  dependencies: Pick<Dependencies, 'database' | 'settings' | 'sourceAccess'>,
  province: ProvinceCode,
  bounds: Bounds,
): Promise<LidarEstimate> {
  const { database, settings, sourceAccess } = dependencies;
  if (!isWithinLidarLimit(bounds)) {
    const limit = `${MAX_LIDAR_AREA_SQUARE_KM} km² and ${MAX_LIDAR_SIDE_DEGREES}° a side`;
    const message = `bounds must be at most ${limit}, received ${bounds.join()}`;
    throw new ApiError(400, 'lidar_area_too_large', message);
  }
  if (!intersectsBounds(bounds, PROVINCES[province].bounds)) {
    const message = `bounds must intersect ${province}, received ${bounds.join()}`;
    throw new ApiError(400, 'lidar_area_outside_province', message);
  }
  const source = findPermittedRasterSource(sourceAccess, province, LIDAR_LAYER_ID);
  const statuses = await listLayerStatuses(dependencies, province);
  const tileUrl = statuses.find(({ id }) => id === LIDAR_LAYER_ID)?.tileUrl;
  if (!source || !tileUrl)
    throw new ApiError(404, 'lidar_unavailable', `${province} has no permitted LiDAR source`);

  const tiles = listLidarTiles(province, bounds);
  const samples = await Promise.all(
    SAMPLE_FRACTIONS.map((fraction) =>
      fetchRasterTile(sourceAccess, source, tiles[Math.floor(fraction * tiles.length)] as Tile),
    ),
  );
  const sampleByteCount = samples.reduce((sum, { data }) => sum + data.length, 0);
  return {
    coverageFraction: await measureLidarCoverage(database, province, bounds),
    byteCount: Math.round((sampleByteCount / samples.length) * tiles.length),
    tilePath: tileUrl.slice(settings.publicUrl.length),
  };
}
