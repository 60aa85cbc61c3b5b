import type { Geometry, Position } from '../geometry/types';

/** Coordinates are stored as integers. One unit is about a centimetre, as in the API's geometry. */
export const UNITS_PER_DEGREE = 10_000_000;

const GEOMETRY_TYPES = [
  'Point',
  'MultiPoint',
  'LineString',
  'MultiLineString',
  'Polygon',
  'MultiPolygon',
] as const;

/** Alternating x and y differences, the first pair from an origin. */
export type EncodedPath = number[];
type EncodedCoordinates = EncodedPath | EncodedPath[] | EncodedPath[][];
export type EncodedGeometry = [typeIndex: number, coordinates: EncodedCoordinates];

export function toUnits(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE);
}

/** `points` have integer coordinates. */
export function encodePath(points: number[][], originX: number, originY: number): EncodedPath {
  const path: EncodedPath = [];
  let [previousX, previousY] = [originX, originY];
  for (const [x = 0, y = 0] of points) {
    path.push(x - previousX, y - previousY);
    [previousX, previousY] = [x, y];
  }
  return path;
}

/** `west` and `south` are the origin, in units. Equal shapes then have equal text, and compress. */
export function encodeGeometry(geometry: Geometry, west: number, south: number): EncodedGeometry {
  const encodePositions = (positions: number[][]): EncodedPath =>
    encodePath(
      positions.map((position) => position.map(toUnits)),
      west,
      south,
    );
  const typeIndex = GEOMETRY_TYPES.indexOf(geometry.type);
  switch (geometry.type) {
    case 'Point':
      return [typeIndex, encodePositions([geometry.coordinates])];
    case 'MultiPoint':
    case 'LineString':
      return [typeIndex, encodePositions(geometry.coordinates)];
    case 'MultiLineString':
    case 'Polygon':
      return [typeIndex, geometry.coordinates.map(encodePositions)];
    case 'MultiPolygon':
      return [typeIndex, geometry.coordinates.map((rings) => rings.map(encodePositions))];
  }
}

function decodePath(path: EncodedPath, west: number, south: number): Position[] {
  const positions = new Array<Position>(path.length / 2);
  let x = west;
  let y = south;
  for (let index = 0; index < path.length; index += 2) {
    x += path[index] as number;
    y += path[index + 1] as number;
    positions[index / 2] = [x / UNITS_PER_DEGREE, y / UNITS_PER_DEGREE];
  }
  return positions;
}

function decodePaths(paths: EncodedPath[], west: number, south: number): Position[][] {
  return paths.map((path) => decodePath(path, west, south));
}

export function decodeGeometry(encoded: EncodedGeometry, west: number, south: number): Geometry {
  const type = GEOMETRY_TYPES[encoded[0]];
  const coordinates = encoded[1];
  switch (type) {
    case 'Point':
      return {
        type,
        coordinates: decodePath(coordinates as EncodedPath, west, south)[0] as Position,
      };
    case 'MultiPoint':
    case 'LineString':
      return { type, coordinates: decodePath(coordinates as EncodedPath, west, south) };
    case 'MultiLineString':
    case 'Polygon':
      return { type, coordinates: decodePaths(coordinates as EncodedPath[], west, south) };
    case 'MultiPolygon':
      return {
        type,
        coordinates: (coordinates as EncodedPath[][]).map((rings) =>
          decodePaths(rings, west, south),
        ),
      };
    default:
      throw new RangeError(`typeIndex must name a geometry type, received ${encoded[0]}`);
  }
}
