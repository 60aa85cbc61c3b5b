import type { MultiPolygon } from 'geojson';
import {
  fromGridPosition,
  toCell,
  type Cell,
  type CellKey,
  type StakingGrid,
} from '../grids/staking-grid';
import { createPixelGrid, type PixelGrid } from '../tiles/pixel-grid';
import { traceRegions } from '../tiles/trace-regions';

const MAX_SIDE_BLOCKS = 1024;
export const MAX_OUTLINE_POSITION_COUNT = 12_000;

function getRange(values: number[]): [min: number, max: number] {
  return [values.reduce((a, b) => Math.min(a, b)), values.reduce((a, b) => Math.max(a, b))];
}

/** Paints each block of `blockSide` by `blockSide` cells that has one of `cells`. Null if too large. */
function paintBlocks(cells: Cell[], blockSide: number): PixelGrid | null {
  const columns = cells.map(({ column }) => Math.floor(column / blockSide));
  const rows = cells.map(({ row }) => Math.floor(row / blockSide));
  const [left, right] = getRange(columns);
  const [top, bottom] = getRange(rows);
  const [width, height] = [right - left + 1, bottom - top + 1];
  if (Math.max(width, height) > MAX_SIDE_BLOCKS) return null;
  const blocks = createPixelGrid({ scale: 1 / blockSide, left, top, width, height });
  columns.forEach((column, index) => {
    blocks.values[((rows[index] as number) - top) * width + column - left] = 1;
  });
  return blocks;
}

/**
 * Returns an outline that contains every cell, of at most `MAX_OUTLINE_POSITION_COUNT` positions.
 * To fit, cells are rounded out to ever larger square blocks.
 */
export function outlineCells(grid: StakingGrid, cellKeys: CellKey[]): MultiPolygon {
  if (cellKeys.length === 0) return { type: 'MultiPolygon', coordinates: [] };
  const cells = cellKeys.map(toCell);
  for (let blockSide = 1; ; blockSide *= 2) {
    const blocks = paintBlocks(cells, blockSide);
    if (!blocks) continue;
    const polygons = traceRegions(blocks).get(1) ?? [];
    if (polygons.flat(2).length > MAX_OUTLINE_POSITION_COUNT) continue;
    const toPosition = ([x, y]: [number, number]): number[] =>
      fromGridPosition(grid, [(x + blocks.left) * blockSide, (y + blocks.top) * blockSide]).map(
        (degrees) => Number(degrees.toFixed(6)),
      );
    return {
      type: 'MultiPolygon',
      coordinates: polygons.map((rings) => rings.map((ring) => ring.map(toPosition))),
    };
  }
}
