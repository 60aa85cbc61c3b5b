import geographiclib from 'geographiclib-geodesic';
import { listPolygons, type AreaGeometry, type LatLon, type Position } from './types';

const ELLIPSOID = geographiclib.Geodesic.WGS84;
const SQUARE_METRES_PER_HECTARE = 10_000;
const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
] as const;

export interface Course {
  distanceMetres: number;
  /** Clockwise from true north, from 0 to 360. */
  bearingDegrees: number;
}

/** Measures the geodesic from `from` to `to` on the WGS 84 ellipsoid. */
export function measureCourse(from: LatLon, to: LatLon): Course {
  const { s12 = 0, azi1 = 0 } = ELLIPSOID.Inverse(from.lat, from.lon, to.lat, to.lon);
  return { distanceMetres: s12, bearingDegrees: (azi1 + 360) % 360 };
}

export function formatCompassPoint(bearingDegrees: number): string {
  return COMPASS_POINTS[Math.round(bearingDegrees / 45) % COMPASS_POINTS.length] ?? 'north';
}

function measureRingSquareMetres(ring: Position[]): number {
  const polygon = ELLIPSOID.Polygon(false);
  for (const [lon, lat] of ring.slice(1)) polygon.AddPoint(lat, lon);
  return Math.abs(polygon.Compute(false, true).area ?? 0);
}

/** Measures the area on the WGS 84 ellipsoid, without the holes. */
export function measureAreaHectares(geometry: AreaGeometry): number {
  let squareMetres = 0;
  for (const rings of listPolygons(geometry)) {
    rings.forEach((ring, ringIndex) => {
      squareMetres += (ringIndex === 0 ? 1 : -1) * measureRingSquareMetres(ring);
    });
  }
  return squareMetres / SQUARE_METRES_PER_HECTARE;
}
