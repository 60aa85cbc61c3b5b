import type { Polygon } from 'geojson';
import { toBoundsPolygon } from '../geometry/bounds';
import type { Bounds, LatLon } from '../geometry/types';

// Rows are 1 km high. Each row has its own column width, so that every square is also 1 km wide.
// Both lengths hold to 0.2% between 41° N and 60° N.
const KILOMETRES_PER_DEGREE_OF_LATITUDE = 111.2;
const KILOMETRES_PER_DEGREE_AT_EQUATOR = 111.5;
const KEYS_PER_ROW = 16_384;

/** A 1 km square as one integer. */
export type SquareKey = number;

function getRow(lat: number): number {
  return Math.floor(lat * KILOMETRES_PER_DEGREE_OF_LATITUDE);
}

function getColumnsPerDegree(lat: number): number {
  return KILOMETRES_PER_DEGREE_AT_EQUATOR * Math.cos((lat * Math.PI) / 180);
}

function getRowLatitude(row: number): number {
  return (row + 0.5) / KILOMETRES_PER_DEGREE_OF_LATITUDE;
}

export function getSquareKeyAt({ lat, lon }: LatLon): SquareKey {
  const row = getRow(lat);
  return row * KEYS_PER_ROW + Math.floor(-lon * getColumnsPerDegree(getRowLatitude(row)));
}

export function getSquareCentre(squareKey: SquareKey): LatLon {
  const lat = getRowLatitude(Math.floor(squareKey / KEYS_PER_ROW));
  return { lat, lon: -((squareKey % KEYS_PER_ROW) + 0.5) / getColumnsPerDegree(lat) };
}

export function getSquareBounds({ lat, lon }: LatLon): Bounds {
  const halfHeight = 0.5 / KILOMETRES_PER_DEGREE_OF_LATITUDE;
  const halfWidth = 0.5 / getColumnsPerDegree(lat);
  return [lon - halfWidth, lat - halfHeight, lon + halfWidth, lat + halfHeight];
}

export function getSquarePolygon(centre: LatLon): Polygon {
  return toBoundsPolygon(getSquareBounds(centre));
}

/** Returns the squares that `bounds` overlaps. */
export function listSquareKeys([west, south, east, north]: Bounds): SquareKey[] {
  const squareKeys: SquareKey[] = [];
  for (let row = getRow(south); row <= getRow(north); row++) {
    const lat = getRowLatitude(row);
    const lastKey = getSquareKeyAt({ lat, lon: west });
    for (let key = getSquareKeyAt({ lat, lon: east }); key <= lastKey; key++) squareKeys.push(key);
  }
  return squareKeys;
}

/** Measures on a plane, which is accurate to 0.2% over a few kilometres. */
export function measureShortDistanceMetres(a: LatLon, b: LatLon): number {
  const eastKilometres = (b.lon - a.lon) * getColumnsPerDegree(a.lat);
  const northKilometres = (b.lat - a.lat) * KILOMETRES_PER_DEGREE_OF_LATITUDE;
  return 1000 * Math.hypot(eastKilometres, northKilometres);
}
