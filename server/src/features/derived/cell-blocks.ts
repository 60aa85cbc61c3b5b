import type { Position } from '@mining-claims/core/geometry/types';
import {
  fromGridPosition,
  type GridPosition,
  type StakingGrid,
} from '@mining-claims/core/grids/staking-grid';
import type { FeatureRow } from '../../sources/source-definition';
import type { CellRaster } from './cell-raster';

/** One feature holds the cells of a square of this side, so that no feature is large. */
const BLOCK_SIDE_CELLS = 32;

/** Whole cells. The `end` column and row are not included. */
interface CellRectangle {
  startColumn: number;
  endColumn: number;
  startRow: number;
  endRow: number;
}

/** Covers the cells of `level` in `block`. Equal runs of cells in adjoining rows become one rectangle. */
function listRectangles(raster: CellRaster, block: CellRectangle, level: number): CellRectangle[] {
  const rectangles: CellRectangle[] = [];
  const lastRectangleByStartColumn = new Map<number, CellRectangle>();
  for (let row = block.startRow; row < block.endRow; row++) {
    for (let column = block.startColumn; column < block.endColumn; column++) {
      if (raster.getLevel(column, row) !== level) continue;
      const startColumn = column;
      while (column < block.endColumn && raster.getLevel(column, row) === level) column++;

      const previous = lastRectangleByStartColumn.get(startColumn);
      if (previous?.endRow === row && previous.endColumn === column) {
        previous.endRow++;
      } else {
        const rectangle = { startColumn, endColumn: column, startRow: row, endRow: row + 1 };
        rectangles.push(rectangle);
        lastRectangleByStartColumn.set(startColumn, rectangle);
      }
    }
  }
  return rectangles;
}

function toRing(
  grid: StakingGrid,
  { startColumn, endColumn, startRow, endRow }: CellRectangle,
): Position[] {
  const corners: GridPosition[] = [
    [endColumn, startRow],
    [startColumn, startRow],
    [startColumn, endRow],
    [endColumn, endRow],
    [endColumn, startRow],
  ];
  return corners.map((corner) => fromGridPosition(grid, corner));
}

/** Yields the cells of `level` as multipolygons of adjoining rectangles, which are yet to be dissolved. */
export function* generateBlockFeatures(
  raster: CellRaster,
  level: number,
  category: string,
): Generator<FeatureRow> {
  for (let startRow = raster.minRow; startRow <= raster.maxRow; startRow += BLOCK_SIDE_CELLS) {
    const endRow = Math.min(startRow + BLOCK_SIDE_CELLS, raster.maxRow + 1);
    for (
      let startColumn = raster.minColumn;
      startColumn <= raster.maxColumn;
      startColumn += BLOCK_SIDE_CELLS
    ) {
      const endColumn = Math.min(startColumn + BLOCK_SIDE_CELLS, raster.maxColumn + 1);
      const rectangles = listRectangles(
        raster,
        { startColumn, endColumn, startRow, endRow },
        level,
      );
      if (rectangles.length === 0) continue;
      yield {
        id: `${category}-${startColumn}-${startRow}`,
        name: null,
        category,
        commodities: [],
        importance: 0.5,
        value: null,
        attributes: {},
        recordUrl: null,
        geometry: {
          type: 'MultiPolygon',
          coordinates: rectangles.map((rectangle) => [toRing(raster.grid, rectangle)]),
        },
      };
    }
  }
}
