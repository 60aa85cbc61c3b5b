import { measureCourse, type Course } from '../geometry/geodesy';
import { containsPoint, findNearestPoint, listPaths } from '../geometry/nearest-point';
import {
  toLatLon,
  type AreaGeometry,
  type Geometry,
  type LatLon,
  type Position,
} from '../geometry/types';

export interface Separation extends Course {
  /** The point of the geometry that is nearest to the area. */
  position: LatLon;
}

type Segment = [start: Position, end: Position];

function listSegments(geometry: Geometry): Segment[] {
  return listPaths(geometry).flatMap((path) =>
    path.slice(1).map((end, index): Segment => [path[index] as Position, end]),
  );
}

function findIntersection([a, b]: Segment, [c, d]: Segment): LatLon | null {
  const [abX, abY] = [b[0] - a[0], b[1] - a[1]];
  const [cdX, cdY] = [d[0] - c[0], d[1] - c[1]];
  const [acX, acY] = [c[0] - a[0], c[1] - a[1]];
  // Parallel segments have a determinant of 0, and so fractions that are not finite.
  const determinant = abX * cdY - abY * cdX;
  const abFraction = (acX * cdY - acY * cdX) / determinant;
  const cdFraction = (acX * abY - acY * abX) / determinant;
  return abFraction >= 0 && abFraction <= 1 && cdFraction >= 0 && cdFraction <= 1
    ? { lon: a[0] + abFraction * abX, lat: a[1] + abFraction * abY }
    : null;
}

function findCrossing(area: AreaGeometry, segments: Segment[]): LatLon | undefined {
  for (const edge of segments.length > 0 ? listSegments(area) : [])
    for (const segment of segments) {
      const intersection = findIntersection(edge, segment);
      if (intersection) return intersection;
    }
  return undefined;
}

function listVertices(geometry: Geometry): LatLon[] {
  return listPaths(geometry).flat().map(toLatLon);
}

/** Measures from the edge of `area` to the nearest part of a point or line `geometry`. */
export function measureFromArea(area: AreaGeometry, geometry: Geometry): Separation {
  const vertices = listVertices(geometry);
  const segments = listSegments(geometry);
  const contact =
    vertices.find((vertex) => containsPoint(area, vertex)) ?? findCrossing(area, segments);
  if (contact) return { position: contact, distanceMetres: 0, bearingDegrees: 0 };

  // Between disjoint shapes, the shortest distance begins or ends at a vertex.
  const corners = segments.length > 0 ? listVertices(area) : [];
  const pairs = [
    ...vertices.map((vertex) => ({ from: findNearestPoint(vertex, area), to: vertex })),
    ...corners.map((corner) => ({ from: corner, to: findNearestPoint(corner, geometry) })),
  ];
  return pairs
    .map(({ from, to }) => ({ position: to, ...measureCourse(from, to) }))
    .reduce((nearest, other) => (other.distanceMetres < nearest.distanceMetres ? other : nearest));
}
