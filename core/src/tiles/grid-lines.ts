import type { Bounds, Position } from '../geometry/types';
import { fromGridPosition, toGridPosition, type StakingGrid } from '../grids/staking-grid';

/** Bounds that span more columns or rows than this are refused: the lines would be a solid fill. */
const MAX_GRID_LINES_PER_AXIS = 1024;

/** A datum shift bends the lines, so they get a vertex at every multiple of this many cells. */
const CELLS_PER_SEGMENT = 8;

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function selectVertices(integers: number[]): number[] {
  return integers.filter(
    (integer, index) =>
      index === 0 || index === integers.length - 1 || integer % CELLS_PER_SEGMENT === 0,
  );
}

/** Returns the cell boundaries of `grid` in WGS 84. They cover the bounds and end just past them. */
export function buildGridLines(
  grid: StakingGrid,
  [west, south, east, north]: Bounds,
): Position[][] {
  const corners: Position[] = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
  const gridCorners = corners.map((corner) => toGridPosition(grid, corner));
  const listAxisIndexes = (axis: 0 | 1): number[] => {
    const values = gridCorners.map((corner) => corner[axis]);
    const first = Math.floor(Math.min(...values));
    const last = Math.ceil(Math.max(...values));
    if (last - first > MAX_GRID_LINES_PER_AXIS)
      throw new RangeError(
        `bounds must span at most ${MAX_GRID_LINES_PER_AXIS} cells, received ${last - first}`,
      );
    return listIntegers(first, last);
  };
  const columns = listAxisIndexes(0);
  const rows = listAxisIndexes(1);
  const vertexColumns = selectVertices(columns);
  const vertexRows = selectVertices(rows);
  return [
    ...columns.map((column) => vertexRows.map((row) => fromGridPosition(grid, [column, row]))),
    ...rows.map((row) => vertexColumns.map((column) => fromGridPosition(grid, [column, row]))),
  ];
}
