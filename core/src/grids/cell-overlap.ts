import { bboxClip } from '@turf/bbox-clip';
import { measureAreaHectares } from '../geometry/geodesy';
import type { AreaGeometry } from '../geometry/types';
import {
  getCellBounds,
  measureCellsHectares,
  type CellKey,
  type StakingGrid,
} from './staking-grid';

/** Edges never coincide exactly, so an overlap below this share of a cell is a sliver. */
export const SLIVER_FRACTION = 0.05;

/** Returns the share of the cell that `geometry` covers, from 0 to about 1. */
export function measureCellOverlap(
  grid: StakingGrid,
  cellKey: CellKey,
  geometry: AreaGeometry,
): number {
  const clipped = bboxClip(geometry, getCellBounds(grid, cellKey)).geometry as AreaGeometry;
  return measureAreaHectares(clipped) / measureCellsHectares(grid, [cellKey]);
}
