import type { Bounds } from '../geometry/types';
import type { PackLayer } from './pack-format';

// A row's primary key is its spatial index. From the most significant, the 53 bits are: layer (6),
// level (3), cell row (13), cell column (14) and a sequence number (17). A row is at the finest
// level whose cells are as large as its bounds, in the cell of its south-west corner.

/** The side of a cell at each level, in degrees. */
const CELL_DEGREES = [1 / 32, 1 / 8, 1 / 2, 2, 8, 32, 360];

export const ROWS_PER_CELL = 2 ** 17;
/** The difference between the keys of two cells of which one is north of the other. */
export const ROW_FACTOR = 2 ** 31;
const LEVEL_FACTOR = 2 ** 44;
export const LAYER_FACTOR = 2 ** 47;

/** A rectangle of cells: the key range of its southernmost row, and its number of rows. */
export type KeyBlock = [firstKey: number, lastKey: number, rowCount: number];

export function getLevel([west, south, east, north]: Bounds): number {
  const extent = Math.max(east - west, north - south);
  return CELL_DEGREES.findIndex((cellDegrees) => extent <= cellDegrees);
}

function getColumn(level: number, lon: number): number {
  return Math.max(0, Math.floor((lon + 180) / (CELL_DEGREES[level] as number)));
}

function getRow(level: number, lat: number): number {
  return Math.max(0, Math.floor((lat + 90) / (CELL_DEGREES[level] as number)));
}

function toKey(layerIndex: number, level: number, row: number, column: number): number {
  return (
    layerIndex * LAYER_FACTOR + level * LEVEL_FACTOR + row * ROW_FACTOR + column * ROWS_PER_CELL
  );
}

/** Returns the key of sequence number 0 in the cell of a row that has `bounds`. */
export function getFirstCellKey(layerIndex: number, bounds: Bounds): number {
  const level = getLevel(bounds);
  return toKey(layerIndex, level, getRow(level, bounds[1]), getColumn(level, bounds[0]));
}

/** Returns disjoint blocks that contain the key of every row of `layer` that intersects `bounds`. */
export function listKeyBlocks(
  layer: Pick<PackLayer, 'index' | 'levels' | 'bounds'>,
  bounds: Bounds,
): KeyBlock[] {
  if (!layer.bounds) return [];
  const west = Math.max(bounds[0], layer.bounds[0]);
  const south = Math.max(bounds[1], layer.bounds[1]);
  const east = Math.min(bounds[2], layer.bounds[2]);
  const north = Math.min(bounds[3], layer.bounds[3]);
  if (west > east || south > north) return [];
  return layer.levels.map((level) => {
    // A row reaches at most one cell east and north of its own.
    const firstColumn = Math.max(0, getColumn(level, west) - 1);
    const firstRow = Math.max(0, getRow(level, south) - 1);
    return [
      toKey(layer.index, level, firstRow, firstColumn),
      toKey(layer.index, level, firstRow, getColumn(level, east)) + ROWS_PER_CELL - 1,
      getRow(level, north) - firstRow + 1,
    ];
  });
}
