import { bboxClip } from '@turf/bbox-clip';
import type { Position } from '../geometry/types';
import { createPixelGrid, paintTouchedPixels } from './pixel-grid';
import { measureBox, TILE_MARGIN, type ProjectedArea } from './projected-area';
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
function roundPath(frame: TileFrame, path: Point[]): Point[] {
  const roundedPath: Point[] = [];
  let previous: Point | undefined;
  for (const point of path) {
    const units = toUnits(frame, point);
    const x = Math.round(units[0]);
    const y = Math.round(units[1]);
    if (previous?.[0] === x && previous[1] === y) continue;
    previous = [x, y];
    roundedPath.push(previous);
  }
  return roundedPath;
}

/** Positive for a ring that runs clockwise on screen. */
function measureSignedArea(ring: Point[]): number {
  let doubleArea = 0;
  for (let index = 1; index < ring.length; index++) {
    const start = ring[index - 1] as Point;
    const end = ring[index] as Point;
    doubleArea += (start[0] - end[0]) * (start[1] + end[1]);
  }
  return doubleArea / 2;
}

function containsBox(outer: Box, inner: Box): boolean {
  return (
    outer[0] <= inner[0] && outer[1] <= inner[1] && inner[2] <= outer[2] && inner[3] <= outer[3]
  );
}

function clipArea({ polygons, box }: ProjectedArea, clipBox: Box): PlanarPolygon[] {
  if (containsBox(clipBox, box)) return polygons;
  const clipped = bboxClip({ type: 'MultiPolygon', coordinates: polygons }, clipBox);
  return (clipped.geometry.coordinates as PlanarPolygon[]).filter((rings) => rings.length > 0);
}

/** Returns the rings of the smallest squares that together cover `polygon`. */
function coverWithSquares(frame: TileFrame, polygon: PlanarPolygon): Point[][] {
  const polygons = [polygon.map((ring) => ring.map((point) => toUnits(frame, point)))];
  const box = measureBox(polygons);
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
      ring.map(([x, y]) => [
        (left + x) * MIN_POLYGON_SIDE_UNITS,
        (top + y) * MIN_POLYGON_SIDE_UNITS,
      ]),
    );
}

function roundPolygon(frame: TileFrame, polygon: PlanarPolygon): Point[][] {
  const rings: Point[][] = [];
  for (const sourceRing of polygon) {
    const isOuterRing = rings.length === 0;
    const ring = roundPath(frame, sourceRing);
    const signedArea = measureSignedArea(ring);
    if (Math.abs(signedArea) >= MIN_POLYGON_SIDE_UNITS ** 2 / 2)
      rings.push(signedArea > 0 === isOuterRing ? ring : ring.reverse());
    else if (isOuterRing) return coverWithSquares(frame, polygon);
  }
  return rings;
}

/**
 * Clips `area` to the tile and its margin, and returns its rings in tile units, wound as vector
 * tiles require. No polygon is lost to rounding.
 */
export function toTileRings(frame: TileFrame, area: ProjectedArea): Point[][] {
  const rings: Point[][] = [];
  for (const polygon of clipArea(area, frame.clipBox))
    for (const ring of roundPolygon(frame, polygon)) rings.push(ring);
  return rings;
}

/** Converts WGS 84 lines to tile units, and drops those that round to a single point. */
export function toTileLines(frame: TileFrame, lines: Position[][]): Point[][] {
  return lines
    .map((line) => roundPath(frame, line.map(projectPosition)))
    .filter((line) => line.length > 1);
}

/** Converts a WGS 84 position inside the tile to units from 0 to `extent − 1`. */
export function toTilePoint(frame: TileFrame, position: Position): Point {
  const clampUnits = (units: number): number =>
    Math.min(Math.max(Math.round(units), 0), frame.extent - 1);
  const [x, y] = toUnits(frame, projectPosition(position));
  return [clampUnits(x), clampUnits(y)];
}
