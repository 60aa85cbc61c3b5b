import { nad27Shift } from './nad27-shift';
import { joinCell, padNumber, splitCell } from './nts';
import { getCellInBlock, locateInBlock } from './nts-block';
import type { Cell, StakingGrid } from './staking-grid';

const UNIT_SIZE: Cell = { column: 2, row: 2 };
/** Indexed by `2 × row + column`: south-east, south-west, north-east, north-west. */
const QUARTER_LETTERS = 'ABDC';

/**
 * Cell IDs look like `094H02B057D`: block, unit (1 to 100, each row from east to west) and
 * quarter. The grid follows NAD27. Unconfirmed: the registry's spelling of the ID.
 */
export const britishColumbiaGrid: StakingGrid = {
  columnsPerDegree: 160,
  rowsPerDegree: 240,
  datumShift: nad27Shift,

  formatCellId(cell) {
    const { blockId, offset } = locateInBlock(cell, 3);
    const [unit, quarter] = splitCell(offset, UNIT_SIZE);
    const unitNumber = 1 + 10 * unit.row + unit.column;
    return (
      blockId + padNumber(unitNumber, 3) + QUARTER_LETTERS.charAt(2 * quarter.row + quarter.column)
    );
  },

  parseCellId(compactId) {
    const [, blockId, unitNumber, quarterLetter = ''] =
      /^(\d{2,3}[A-P]\d{2}[A-L])(\d{3})([A-D])$/.exec(compactId) ?? [];
    const unitIndex = Number(unitNumber) - 1;
    if (!blockId || unitIndex < 0 || unitIndex >= 100) return null;
    const quarterIndex = QUARTER_LETTERS.indexOf(quarterLetter);
    const unit = { column: unitIndex % 10, row: Math.floor(unitIndex / 10) };
    const quarter = { column: quarterIndex % 2, row: Math.floor(quarterIndex / 2) };
    return getCellInBlock(blockId, joinCell(unit, UNIT_SIZE, quarter));
  },
};
