import { expandBounds, getBounds } from '../geometry/bounds';
import { findNearestPoint } from '../geometry/nearest-point';
import type { Geometry, LatLon } from '../geometry/types';
import { listSquareKeys, measureShortDistanceMetres, type SquareKey } from './target-grid';

/** About the size of a gold camp. */
export const DISTRICT_RADIUS_METRES = 10_000;
/** The part of a target's 100 points that its district can earn. */
export const MAX_DISTRICT_POINTS = 30;
/** The summed weight that earns half of those points. */
const HALF_POINTS_WEIGHT = 5;

/** The gold occurrences within `DISTRICT_RADIUS_METRES` of a square's centre. */
export interface GoldDistrict {
  occurrenceCount: number;
  /** Each occurrence weighs 1 at the centre, falling evenly to 0 at the radius. */
  weight: number;
}

/** Adds each gold occurrence among `occurrences` to the districts of the `squares` around it. */
export function measureGoldDistricts(
  squares: Map<SquareKey, { centre: LatLon; district: GoldDistrict }>,
  occurrences: { commodities: string[]; geometry: Geometry }[],
): void {
  for (const { commodities, geometry } of occurrences) {
    if (!commodities.includes('Gold')) continue;
    for (const key of listSquareKeys(expandBounds(getBounds(geometry), DISTRICT_RADIUS_METRES))) {
      const square = squares.get(key);
      if (!square) continue;
      const { centre, district } = square;
      const distanceMetres = measureShortDistanceMetres(centre, findNearestPoint(centre, geometry));
      if (distanceMetres > DISTRICT_RADIUS_METRES) continue;
      district.occurrenceCount += 1;
      district.weight += 1 - distanceMetres / DISTRICT_RADIUS_METRES;
    }
  }
}

/** Combines the assessment's `localScore`, from 0 to 100, with the district. The result has the same range. */
export function getTargetScore(localScore: number, { weight }: GoldDistrict): number {
  const localPoints = (localScore * (100 - MAX_DISTRICT_POINTS)) / 100;
  return localPoints + (MAX_DISTRICT_POINTS * weight) / (weight + HALF_POINTS_WEIGHT);
}
