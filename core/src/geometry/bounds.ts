import { bbox } from '@turf/bbox';
import type { Polygon } from 'geojson';
import type { Bounds, Geometry, LatLon } from './types';

/** The shortest degree of latitude, so that a distance converted with it is never too small. */
const MIN_METRES_PER_DEGREE = 110_574;

export function getBounds(geometry: Geometry): Bounds {
  return bbox(geometry) as Bounds;
}

export function getPointBounds({ lat, lon }: LatLon): Bounds {
  return [lon, lat, lon, lat];
}

export function getBoundsCentre([west, south, east, north]: Bounds): LatLon {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** The ring runs counter-clockwise from the south-west corner. */
export function toBoundsPolygon([west, south, east, north]: Bounds): Polygon {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon', coordinates: [ring] };
}

/** `boundsList` must not be empty. */
export function mergeBounds(boundsList: Bounds[]): Bounds {
  return boundsList.reduce((a, b) => [
    Math.min(a[0], b[0]),
    Math.min(a[1], b[1]),
    Math.max(a[2], b[2]),
    Math.max(a[3], b[3]),
  ]);
}

/** Returns bounds that contain every point within `marginMetres` of the given bounds. */
export function expandBounds([west, south, east, north]: Bounds, marginMetres: number): Bounds {
  const latMargin = marginMetres / MIN_METRES_PER_DEGREE;
  const highestLat = Math.min(89, Math.max(Math.abs(south), Math.abs(north)) + latMargin);
  const lonMargin = latMargin / Math.cos((highestLat * Math.PI) / 180);
  return [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin];
}

export function intersectsBounds(a: Bounds, b: Bounds): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}
