import type { Bounds, Position } from '../geometry/types';

/** An XYZ tile of the Web Mercator pyramid. `y` counts southward. */
export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** A planar point whose `y` grows southward. In world coordinates, tile 0/0/0 spans 0 to 1. */
export type Point = [x: number, y: number];
export type Box = [minX: number, minY: number, maxX: number, maxY: number];

/** Closed rings: the outer ring, then the holes. */
export type PlanarPolygon = Point[][];

/** The side of a vector tile on screen, in density-independent pixels. */
export const TILE_SCREEN_PIXELS = 512;

const EQUATOR_METRES = 2 * Math.PI * 6_378_137;

/** Converts WGS 84 to world coordinates. */
export function projectPosition([lon, lat]: Position): Point {
  const sine = Math.sin((lat * Math.PI) / 180);
  return [lon / 360 + 0.5, 0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI)];
}

/** Converts world coordinates to WGS 84. */
export function unprojectPoint([x, y]: Point): Position {
  return [(x - 0.5) * 360, (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI];
}

export function getTileAt(position: Position, zoom: number): Tile {
  const [x, y] = projectPosition(position);
  const tileCount = 2 ** zoom;
  const toIndex = (value: number): number =>
    Math.min(Math.max(Math.floor(value * tileCount), 0), tileCount - 1);
  return { z: zoom, x: toIndex(x), y: toIndex(y) };
}

/** Returns the tile in world coordinates, widened on each side by `margin` tile widths. */
export function getTileBox({ z, x, y }: Tile, margin = 0): Box {
  const size = 2 ** -z;
  return [
    (x - margin) * size,
    (y - margin) * size,
    (x + 1 + margin) * size,
    (y + 1 + margin) * size,
  ];
}

/** Returns the tile in WGS 84, widened on each side by `margin` tile widths. */
export function getTileBounds(tile: Tile, margin = 0): Bounds {
  const [minX, minY, maxX, maxY] = getTileBox(tile, margin);
  return [...unprojectPoint([minX, maxY]), ...unprojectPoint([maxX, minY])];
}

/** Returns the tile in EPSG:3857 metres. */
export function getTileMercatorBounds(tile: Tile): Bounds {
  const [minX, minY, maxX, maxY] = getTileBox(tile);
  return [
    (minX - 0.5) * EQUATOR_METRES,
    (0.5 - maxY) * EQUATOR_METRES,
    (maxX - 0.5) * EQUATOR_METRES,
    (0.5 - minY) * EQUATOR_METRES,
  ];
}

/** Returns the tiles of `zoom` that intersect the bounds. */
export function listTiles([west, south, east, north]: Bounds, zoom: number): Tile[] {
  const first = getTileAt([west, north], zoom);
  const last = getTileAt([east, south], zoom);
  const tiles: Tile[] = [];
  for (let y = first.y; y <= last.y; y++)
    for (let x = first.x; x <= last.x; x++) tiles.push({ z: zoom, x, y });
  return tiles;
}

export function listChildTiles({ z, x, y }: Tile): Tile[] {
  return [0, 1, 2, 3].map((index) => ({
    z: z + 1,
    x: 2 * x + (index % 2),
    y: 2 * y + Math.floor(index / 2),
  }));
}
