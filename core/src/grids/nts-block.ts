import {
  getNtsSheet,
  getSerpentineCell,
  getSerpentineIndex,
  joinCell,
  NTS_LETTERS,
  padNumber,
  parseNtsSheet,
  splitCell,
} from './nts';
import type { Cell } from './staking-grid';

// Ontario and British Columbia divide an NTS sheet into 12 blocks, A to L, of 20 × 20 cells.
const SHEET_SIZE: Cell = { column: 80, row: 60 };
const BLOCK_SIZE: Cell = { column: 20, row: 20 };

/** Returns the ID of the block that contains `cell`, such as `42A06K`, and the offset in it. */
export function locateInBlock(
  cell: Cell,
  seriesDigitCount: number,
): { blockId: string; offset: Cell } {
  const [sheetCell, offsetInSheet] = splitCell(cell, SHEET_SIZE);
  const [block, offset] = splitCell(offsetInSheet, BLOCK_SIZE);
  const { series, areaLetter, sheetNumber } = getNtsSheet(sheetCell);
  const blockLetter = NTS_LETTERS.charAt(getSerpentineIndex(block, 4));
  return {
    blockId: `${padNumber(series, seriesDigitCount)}${areaLetter}${padNumber(sheetNumber, 2)}${blockLetter}`,
    offset,
  };
}

/** The inverse of `locateInBlock`. Returns null when `blockId` names no NTS sheet. */
export function getCellInBlock(blockId: string, offset: Cell): Cell | null {
  const sheetCell = parseNtsSheet(blockId.slice(0, -1));
  const block = getSerpentineCell(NTS_LETTERS.indexOf(blockId.slice(-1)), 4);
  return sheetCell && joinCell(sheetCell, SHEET_SIZE, joinCell(block, BLOCK_SIZE, offset));
}
