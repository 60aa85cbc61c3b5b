import type * as GeoJSON from 'geojson';
import { measureCourse } from '../geometry/geodesy';
import { toLatLon, type Geometry, type Position } from '../geometry/types';

/** A vertex that turns less than this lies along a side, as those between a claim's cells do. */
const MIN_CORNER_DEGREES = 2;

/** Seven decimals are about 1 cm. */
export function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(7));
}

function roundPosition([lon = 0, lat = 0]: GeoJSON.Position): Position {
  return [roundDegrees(lon), roundDegrees(lat)];
}

function isClockwise(ring: Position[]): boolean {
  let doubledArea = 0;
  ring.forEach(([lon, lat], index) => {
    const [nextLon, nextLat] = ring[index + 1] ?? [lon, lat];
    doubledArea += (nextLon - lon) * (nextLat + lat);
  });
  return doubledArea > 0;
}

function normalizeRings(rings: GeoJSON.Position[][]): Position[][] {
  return rings.map((sourceRing, ringIndex) => {
    const ring = sourceRing.map(roundPosition);
    const isHole = ringIndex > 0;
    return isClockwise(ring) === isHole ? ring : ring.reverse();
  });
}

/** Rounds the coordinates, and winds outer rings counterclockwise as GeoJSON and KML require. */
export function normalizeGeometry(geometry: Geometry): Geometry {
  const { type } = geometry;
  switch (type) {
    case 'Point':
      return { type, coordinates: roundPosition(geometry.coordinates) };
    case 'MultiPoint':
    case 'LineString':
      return { type, coordinates: geometry.coordinates.map(roundPosition) };
    case 'MultiLineString':
      return { type, coordinates: geometry.coordinates.map((line) => line.map(roundPosition)) };
    case 'Polygon':
      return { type, coordinates: normalizeRings(geometry.coordinates) };
    case 'MultiPolygon':
      return { type, coordinates: geometry.coordinates.map(normalizeRings) };
  }
}

/** Returns the vertices at which the closed `ring` changes direction. */
export function listCorners(ring: Position[]): Position[] {
  const sides = ring.flatMap((start, index) => {
    const end = ring[index + 1];
    const course = end && measureCourse(toLatLon(start), toLatLon(end));
    return course && course.distanceMetres > 0
      ? [{ start, bearingDegrees: course.bearingDegrees }]
      : [];
  });
  return sides
    .filter(({ bearingDegrees }, index) => {
      const turnDegrees = Math.abs(bearingDegrees - (sides.at(index - 1)?.bearingDegrees ?? 0));
      return Math.min(turnDegrees, 360 - turnDegrees) >= MIN_CORNER_DEGREES;
    })
    .map(({ start }) => start);
}
