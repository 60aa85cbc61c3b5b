import { padNumber } from './nts';
import { getCellInBlock, locateInBlock } from './nts-block';
import type { StakingGrid } from './staking-grid';

/**
 * Cell IDs look like `42A06K123`. Cells 1 to 400 run row by row from the north-west corner of
 * their block. Unconfirmed: the block letter and the cell number match no published coordinate.
 */
export const ontarioGrid: StakingGrid = {
  columnsPerDegree: 160,
  rowsPerDegree: 240,

  formatCellId(cell) {
    const { blockId, offset } = locateInBlock(cell, 2);
    return blockId + padNumber(400 - 20 * offset.row - offset.column, 3);
  },

  parseCellId(compactId) {
    const [, blockId, cellNumber] = /^(\d{2}[A-P]\d{2}[A-L])(\d{3})$/.exec(compactId) ?? [];
    const index = 400 - Number(cellNumber);
    if (!blockId || index < 0 || index >= 400) return null;
    return getCellInBlock(blockId, { column: index % 20, row: Math.floor(index / 20) });
  },
};
