import { fromGridPosition, getCellKeyAt, toCell } from '@mining-claims/core/grids/staking-grid';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { TEST_POINTS } from './records';

/** Returns the corners of an area over `cellCount` cells, indexed westward from the province's test point. */
export function buildAreaPoints(province, { cellIndex = 0, cellCount = 10 } = {}) {
  const { grid } = PROVINCES[province];
  const { column, row } = toCell(getCellKeyAt(grid, TEST_POINTS[province]));
  return [
    [0, -1],
    [cellCount, -1],
    [cellCount, 2],
    [0, 2],
  ].map(([columnOffset, rowOffset]) => {
    const [lon, lat] = fromGridPosition(grid, [column + cellIndex + columnOffset, row + rowOffset]);
    return { lat, lon };
  });
}
