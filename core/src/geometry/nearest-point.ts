import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { measureCourse, type Course } from './geodesy';
import { isAreaGeometry, toPosition, type Geometry, type LatLon, type Position } from './types';

/** Returns the rings and lines of `geometry`. A point is a path of one position. */
export function listPaths(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates as Position]];
    case 'MultiPoint':
      return geometry.coordinates.map((position) => [position as Position]);
    case 'LineString':
      return [geometry.coordinates as Position[]];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates as Position[][];
    case 'MultiPolygon':
      return geometry.coordinates.flat() as Position[][];
  }
}

export function containsPoint(geometry: Geometry, point: LatLon): boolean {
  return isAreaGeometry(geometry) && booleanPointInPolygon(toPosition(point), geometry);
}

/**
 * Returns the point of the outline of `geometry` that is nearest to `origin`. The comparison uses
 * an equirectangular plane centred on `origin`.
 */
export function findNearestPoint(origin: LatLon, geometry: Geometry): LatLon {
  const lonScale = Math.cos((origin.lat * Math.PI) / 180);
  let nearestPoint = origin;
  let nearestSquaredDistance = Infinity;
  for (const path of listPaths(geometry)) {
    path.forEach(([startLon, startLat], index) => {
      const [endLon, endLat] = path[index + 1] ?? [startLon, startLat];
      const startX = (startLon - origin.lon) * lonScale;
      const startY = startLat - origin.lat;
      const deltaX = (endLon - startLon) * lonScale;
      const deltaY = endLat - startLat;
      const projection = -(startX * deltaX + startY * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
      const fraction = Math.min(1, Math.max(0, projection));
      const squaredDistance = (startX + fraction * deltaX) ** 2 + (startY + fraction * deltaY) ** 2;
      if (squaredDistance < nearestSquaredDistance) {
        nearestSquaredDistance = squaredDistance;
        nearestPoint = {
          lon: startLon + fraction * (endLon - startLon),
          lat: startLat + fraction * deltaY,
        };
      }
    });
  }
  return nearestPoint;
}

/** Measures from `origin` to the nearest part of `geometry`. Inside an area the distance is 0. */
export function measureCourseToGeometry(origin: LatLon, geometry: Geometry): Course {
  if (containsPoint(geometry, origin)) return { distanceMetres: 0, bearingDegrees: 0 };
  return measureCourse(origin, findNearestPoint(origin, geometry));
}
