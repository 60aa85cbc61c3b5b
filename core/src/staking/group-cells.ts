import { listAdjacentCellKeys, type CellKey } from '../grids/staking-grid';

export const MAX_SELECTED_CELL_COUNT = 100;

/** Splits `cellKeys` into groups of at most `maxCellCount` cells that are connected by shared sides. */
export function groupAdjoiningCells(cellKeys: CellKey[], maxCellCount: number): CellKey[][] {
  // Descending keys start in the north-west, so the groups do not depend on the order of selection.
  const ungroupedKeys = new Set([...cellKeys].sort((a, b) => b - a));
  const groups: CellKey[][] = [];
  for (const firstKey of ungroupedKeys) {
    ungroupedKeys.delete(firstKey);
    const group = [firstKey];
    // A breadth-first search: the loop also visits the keys that it appends.
    for (const cellKey of group)
      for (const adjacentKey of listAdjacentCellKeys(cellKey))
        if (group.length < maxCellCount && ungroupedKeys.delete(adjacentKey))
          group.push(adjacentKey);
    groups.push(group);
  }
  return groups;
}
