import { getCellId, type CellKey, type StakingGrid } from '../grids/staking-grid';

export function formatCellIdList(grid: StakingGrid, cellKeys: CellKey[]): string {
  return cellKeys
    .map((cellKey) => getCellId(grid, cellKey))
    .sort()
    .join(', ');
}
