import { toLatLon, type Position } from '@mining-claims/core/geometry/types';
import {
  getCellKeyAt,
  toCell,
  toCellKey,
  type CellKey,
  type StakingGrid,
} from '@mining-claims/core/grids/staking-grid';
import type { Random } from '../random';
import { canStack, listCellKeys, type CellShape, type Span } from './cell-shape';

const JOG_PROBABILITY = 0.3;
/** A block that its neighbours cut to less than this share of its size is left out. */
const MIN_FREE_FRACTION = 0.5;

/** The ground that the blocks of one tenure right compete for. */
export interface Ground {
  grid: StakingGrid;
  occupiedCellKeys: Set<CellKey>;
  random: Random;
}

export interface BlockSize {
  columnCount: number;
  rowCount: number;
}

function findLongestFreeRun({ occupiedCellKeys }: Ground, span: Span): Span | undefined {
  const runs: Span[] = [];
  for (let column = span.firstColumn; column <= span.lastColumn; column++) {
    if (occupiedCellKeys.has(toCellKey({ column, row: span.row }))) continue;
    const run = runs.at(-1);
    if (run?.lastColumn === column - 1) run.lastColumn = column;
    else runs.push({ row: span.row, firstColumn: column, lastColumn: column });
  }
  return runs.sort((a, b) => b.lastColumn - b.firstColumn - (a.lastColumn - a.firstColumn))[0];
}

/**
 * Occupies a rectangle with stepped sides around `position`, cut back to adjoin earlier blocks, as
 * a later staker's block is. Returns null when too little of it is free.
 */
export function placeBlock(
  ground: Ground,
  position: Position,
  { columnCount, rowCount }: BlockSize,
): CellShape | null {
  const { grid, random, occupiedCellKeys } = ground;
  const getJog = (): number => (random.getBoolean(JOG_PROBABILITY) ? random.pickItem([-1, 1]) : 0);
  const centre = toCell(getCellKeyAt(grid, toLatLon(position)));
  let firstColumn = centre.column - Math.floor(columnCount / 2);
  let lastColumn = firstColumn + columnCount - 1;

  const shape: CellShape = [];
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const row = centre.row - Math.floor(rowCount / 2) + rowIndex;
    const span = findLongestFreeRun(ground, { row, firstColumn, lastColumn });
    if (shape.length > 0 && !canStack(shape.at(-1), span)) break;
    if (span) shape.push(span);
    firstColumn += getJog();
    lastColumn += getJog();
  }

  const cellKeys = listCellKeys(shape);
  if (cellKeys.length < MIN_FREE_FRACTION * columnCount * rowCount) return null;
  for (const cellKey of cellKeys) occupiedCellKeys.add(cellKey);
  return shape;
}
