import { bboxClip } from '@turf/bbox-clip';
import type { Position } from '../geometry/types';
import {
  flattenPath,
  listPathPoints,
  measureFlatBox,
  reversePath,
  type FlatPath,
  type FlatPolygon,
} from './flat-path';
import { createPixelGrid, paintTouchedPixels } from './pixel-grid';
import { TILE_MARGIN, type ProjectedArea } from './projected-area';
import {
  getTileBox,
  projectPosition,
  type Box,
  type PlanarPolygon,
  type Point,
  type Tile,
} from './tile-coordinates';
import { traceRegions } from './trace-regions';

export interface TileFrame extends Tile {
  /** The length of the tile's side in integer units. */
  extent: number;
  /** The tile and its margin, in world coordinates. */
  clipBox: Box;
}

/** The side of the smallest square that stands for a polygon too small or too thin to round. */
const MIN_POLYGON_SIDE_UNITS = 4;

export function createTileFrame(tile: Tile, extent: number): TileFrame {
  return { z: tile.z, x: tile.x, y: tile.y, extent, clipBox: getTileBox(tile, TILE_MARGIN) };
}

function toUnits({ z, x, y, extent }: TileFrame, point: Point): Point {
  const tileCount = 1 << z;
  return [(point[0] * tileCount - x) * extent, (point[1] * tileCount - y) * extent];
}

/** Converts to integer units, and drops each point that equals the one before it. */
function roundPath({ z, x: tileX, y: tileY, extent }: TileFrame, path: FlatPath): FlatPath {
  const tileCount = 1 << z;
  const roundedPath: FlatPath = [];
  let previousX = NaN;
  let previousY = NaN;
  for (let index = 0; index < path.length; index += 2) {
    const x = Math.round(((path[index] as number) * tileCount - tileX) * extent);
    const y = Math.round(((path[index + 1] as number) * tileCount - tileY) * extent);
    if (x !== previousX || y !== previousY) roundedPath.push(x, y);
    previousX = x;
    previousY = y;
  }
  return roundedPath;
}

/** Positive for a ring that runs clockwise on screen. */
function measureSignedArea(ring: FlatPath): number {
  let doubleArea = 0;
  for (let index = 2; index < ring.length; index += 2) {
    const xDifference = (ring[index - 2] as number) - (ring[index] as number);
    doubleArea += xDifference * ((ring[index - 1] as number) + (ring[index + 1] as number));
  }
  return doubleArea / 2;
}

function containsBox(outer: Box, inner: Box): boolean {
  return (
    outer[0] <= inner[0] && outer[1] <= inner[1] && inner[2] <= outer[2] && inner[3] <= outer[3]
  );
}

function clipArea({ polygons, box }: ProjectedArea, clipBox: Box): FlatPolygon[] {
  if (containsBox(clipBox, box)) return polygons;
  const coordinates = polygons.map((rings) => rings.map(listPathPoints));
  const clipped = bboxClip({ type: 'MultiPolygon', coordinates }, clipBox);
  return (clipped.geometry.coordinates as PlanarPolygon[])
    .filter((rings) => rings.length > 0)
    .map((rings) => rings.map((ring) => flattenPath(ring, (point) => point)));
}

/** Returns the rings of the smallest squares that together cover `polygon`. */
function coverWithSquares(frame: TileFrame, polygon: FlatPolygon): FlatPath[] {
  const polygons = [
    polygon.map((ring) => flattenPath(listPathPoints(ring), (point) => toUnits(frame, point))),
  ];
  const box = measureFlatBox(polygons);
  const [left, top, right, bottom] = box.map((units) =>
    Math.floor(units / MIN_POLYGON_SIDE_UNITS),
  ) as Box;
  const grid = createPixelGrid({
    scale: 1 / MIN_POLYGON_SIDE_UNITS,
    left,
    top,
    width: right - left + 1,
    height: bottom - top + 1,
  });
  paintTouchedPixels(grid, { polygons, box }, { value: 1, priority: 0 });
  return [...traceRegions(grid).values()]
    .flat(2)
    .map((ring) =>
      flattenPath(ring, ([x, y]) => [
        (left + x) * MIN_POLYGON_SIDE_UNITS,
        (top + y) * MIN_POLYGON_SIDE_UNITS,
      ]),
    );
}

function roundPolygon(frame: TileFrame, polygon: FlatPolygon): FlatPath[] {
  const rings: FlatPath[] = [];
  for (const sourceRing of polygon) {
    const isOuterRing = rings.length === 0;
    const ring = roundPath(frame, sourceRing);
    const signedArea = measureSignedArea(ring);
    if (Math.abs(signedArea) >= MIN_POLYGON_SIDE_UNITS ** 2 / 2)
      rings.push(signedArea > 0 === isOuterRing ? ring : reversePath(ring));
    else if (isOuterRing) return coverWithSquares(frame, polygon);
  }
  return rings;
}

/**
 * Clips `area` to the tile and its margin, and returns its rings in tile units, wound as vector
 * tiles require. No polygon is lost to rounding.
 */
export function toTileRings(frame: TileFrame, area: ProjectedArea): FlatPath[] {
  const rings: FlatPath[] = [];
  for (const polygon of clipArea(area, frame.clipBox))
    for (const ring of roundPolygon(frame, polygon)) rings.push(ring);
  return rings;
}

/** Converts WGS 84 lines to tile units, and drops those that round to a single point. */
export function toTileLines(frame: TileFrame, lines: Position[][]): FlatPath[] {
  return lines
    .map((line) => roundPath(frame, flattenPath(line, projectPosition)))
    .filter((line) => line.length > 2);
}

/** Converts a WGS 84 position inside the tile to units from 0 to `extent − 1`. */
export function toTilePoint(frame: TileFrame, position: Position): Point {
  const clampUnits = (units: number): number =>
    Math.min(Math.max(Math.round(units), 0), frame.extent - 1);
  const [x, y] = toUnits(frame, projectPosition(position));
  return [clampUnits(x), clampUnits(y)];
}
