import type { Polygon } from 'geojson';
import { z } from 'zod';
import { textSchema } from '../api/params';
import { tenureRightSchema } from '../claims/claim';
import { getBounds, intersectsBounds } from '../geometry/bounds';
import { crossesItself } from '../geometry/crosses-itself';
import { measureAreaHectares } from '../geometry/geodesy';
import { areaGeometrySchema, latLonSchema, toPosition, type LatLon } from '../geometry/types';
import { provinceCodeSchema, type ProvinceCode } from '../provinces/province-config';
import { PROVINCES } from '../provinces/provinces';

export const MAX_AREA_HECTARES = 50_000;
/** A cell is in an area when its centre is, so a much smaller area could contain no cell. */
export const MIN_AREA_HECTARES = 10;
export const MAX_AREA_POINT_COUNT = 100;
export const MAX_AREA_WATCH_COUNT = 50;
const MAX_NAME_LENGTH = 60;

export const areaDetailsSchema = z.object({
  name: textSchema
    .trim()
    .min(1, 'Give the area a name.')
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
});

export const newAreaWatchSchema = areaDetailsSchema.extend({
  province: provinceCodeSchema,
  tenureRights: z.array(tenureRightSchema).min(1).max(2),
  /** The corners in order, without the first repeated at the end. */
  points: z.array(latLonSchema).max(MAX_AREA_POINT_COUNT),
});
export type NewAreaWatch = z.infer<typeof newAreaWatchSchema>;

export const areaWatchSchema = z.object({
  id: z.uuid(),
  province: provinceCodeSchema,
  name: z.string(),
  tenureRights: z.array(tenureRightSchema),
  polygon: areaGeometrySchema,
  areaHectares: z.number(),
  /** The held claims in the area that are due within 90 days. */
  dueClaimCount: z.int(),
});
export type AreaWatch = z.infer<typeof areaWatchSchema>;

export type AreaProblem =
  | 'too_few_points'
  | 'too_many_points'
  | 'self_crossing'
  | 'too_large'
  | 'too_small'
  | 'outside_province';

/** Drops each point that repeats the next, such as a last point placed on the first. */
function removeRepeatedPoints(points: LatLon[]): LatLon[] {
  return points.filter(({ lat, lon }, index) => {
    const next = points[(index + 1) % points.length];
    return lat !== next?.lat || lon !== next.lon;
  });
}

export function toPolygon(points: LatLon[]): Polygon {
  const ring = removeRepeatedPoints(points).map(toPosition);
  return { type: 'Polygon', coordinates: [[...ring, ...ring.slice(0, 1)]] };
}

/** Returns null when the polygon through `points` can be watched. */
export function findAreaProblem(province: ProvinceCode, points: LatLon[]): AreaProblem | null {
  if (points.length > MAX_AREA_POINT_COUNT) return 'too_many_points';
  if (removeRepeatedPoints(points).length < 3) return 'too_few_points';
  const polygon = toPolygon(points);
  if (crossesItself(polygon)) return 'self_crossing';
  const areaHectares = measureAreaHectares(polygon);
  if (areaHectares > MAX_AREA_HECTARES) return 'too_large';
  if (areaHectares < MIN_AREA_HECTARES) return 'too_small';
  return intersectsBounds(getBounds(polygon), PROVINCES[province].bounds)
    ? null
    : 'outside_province';
}
