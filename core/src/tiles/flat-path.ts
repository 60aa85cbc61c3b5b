import type { Box, Point } from './tile-coordinates';

/**
 * The coordinates of a line or a closed ring as `[x0, y0, x1, y1, …]`. A tenure build holds every
 * title in memory, and an array for each point would more than double that memory.
 */
export type FlatPath = number[];

/** Closed rings: the outer ring, then the holes. */
export type FlatPolygon = FlatPath[];

export function flattenPath<Source>(points: Source[], toPoint: (point: Source) => Point): FlatPath {
  // An array that grows by `push` keeps spare capacity.
  const path: FlatPath = new Array<number>(2 * points.length);
  points.forEach((point, index) => {
    const [x, y] = toPoint(point);
    path[2 * index] = x;
    path[2 * index + 1] = y;
  });
  return path;
}

export function listPathPoints(path: FlatPath): Point[] {
  return Array.from({ length: path.length / 2 }, (_, index) => [
    path[2 * index] as number,
    path[2 * index + 1] as number,
  ]);
}

export function reversePath(path: FlatPath): FlatPath {
  const reversedPath: FlatPath = [];
  for (let index = path.length - 2; index >= 0; index -= 2)
    reversedPath.push(path[index] as number, path[index + 1] as number);
  return reversedPath;
}

export function measureFlatBox(polygons: FlatPolygon[]): Box {
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [outerRing = []] of polygons) {
    for (let index = 0; index < outerRing.length; index += 2) {
      const x = outerRing[index] as number;
      const y = outerRing[index + 1] as number;
      box[0] = Math.min(box[0], x);
      box[1] = Math.min(box[1], y);
      box[2] = Math.max(box[2], x);
      box[3] = Math.max(box[3], y);
    }
  }
  return box;
}
