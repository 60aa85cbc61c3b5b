import { z } from 'zod';
import { toBoundsPolygon } from '../geometry/bounds';
import { measureAreaHectares } from '../geometry/geodesy';
import type { Bounds } from '../geometry/types';
import { findLayer } from '../layers/catalog';
import type { ProvinceCode } from '../provinces/province-config';
import { listTiles, type Tile } from '../tiles/tile-coordinates';

export const LIDAR_LAYER_ID = 'lidar-hillshade';
export const LIDAR_COVERAGE_LAYER_ID = 'lidar-coverage';

/** About 2,000 images, which the publisher's service renders one by one. */
export const MAX_LIDAR_AREA_SQUARE_KM = 250;
/** Bounds the number of images of a long, thin area. */
export const MAX_LIDAR_SIDE_DEGREES = 1;

export const lidarEstimateSchema = z.object({
  /** The share of the area, from 0 to 1, that has been flown. Null when the outlines are not loaded. */
  coverageFraction: z.number().nullable(),
  /** Extrapolated from a sample of the images. */
  byteCount: z.int(),
  /** The `{z}/{x}/{y}` template of the images, from the server's origin. */
  tilePath: z.string(),
});
export type LidarEstimate = z.infer<typeof lidarEstimateSchema>;

export function measureSquareKm(bounds: Bounds): number {
  return measureAreaHectares(toBoundsPolygon(bounds)) / 100;
}

export function isWithinLidarLimit(bounds: Bounds): boolean {
  const [west, south, east, north] = bounds;
  return (
    Math.max(east - west, north - south) <= MAX_LIDAR_SIDE_DEGREES &&
    measureSquareKm(bounds) <= MAX_LIDAR_AREA_SQUARE_KM
  );
}

/** Lists the images of an area, from the lowest zoom of the layer to its highest. */
export function listLidarTiles(province: ProvinceCode, bounds: Bounds): Tile[] {
  const layer = findLayer(province, LIDAR_LAYER_ID);
  if (!layer) return [];
  const zoomCount = layer.maxZoom - layer.minZoom + 1;
  return Array.from({ length: zoomCount }, (_, index) =>
    listTiles(bounds, layer.minZoom + index),
  ).flat();
}
