import {
  getNtsSheet,
  getSerpentineCell,
  getSerpentineIndex,
  joinCell,
  padNumber,
  parseNtsSheet,
  splitCell,
} from './nts';
import type { Cell, StakingGrid } from './staking-grid';

const SHEET_SIZE: Cell = { column: 96, row: 72 };
const MAP_SIZE: Cell = { column: 48, row: 36 };
const TRACT_SIZE: Cell = { column: 4, row: 4 };
const TRACT_COUNT = 108;
const MAP_LETTERS = 'ABCD';
const CLAIM_LETTERS = 'ABCDEFGHJKLMNOPQ';

export interface NovaScotiaCellLabel {
  /** The claim reference map, such as `11E/02A`. */
  map: string;
  tract: number;
  claimLetter: string;
}

/** Unconfirmed: the serpentine order of tracts and of claim letters. */
export function getNovaScotiaCellLabel(cell: Cell): NovaScotiaCellLabel {
  const [sheetCell, offsetInSheet] = splitCell(cell, SHEET_SIZE);
  const [map, offsetInMap] = splitCell(offsetInSheet, MAP_SIZE);
  const [tract, claim] = splitCell(offsetInMap, TRACT_SIZE);
  const { series, areaLetter, sheetNumber } = getNtsSheet(sheetCell);
  return {
    map: `${series}${areaLetter}/${padNumber(sheetNumber, 2)}${MAP_LETTERS.charAt(getSerpentineIndex(map, 2))}`,
    tract: 1 + getSerpentineIndex(tract, 12),
    claimLetter: CLAIM_LETTERS.charAt(getSerpentineIndex(claim, 4)),
  };
}

/** Cell IDs look like `11E/02A-59-K`: claim reference map, tract and claim letter. */
export const novaScotiaGrid: StakingGrid = {
  columnsPerDegree: 192,
  rowsPerDegree: 288,

  formatCellId(cell) {
    const { map, tract, claimLetter } = getNovaScotiaCellLabel(cell);
    return `${map}-${tract}-${claimLetter}`;
  },

  parseCellId(compactId) {
    const match = /^(\d{2}[A-P])(\d{1,2})([A-D])(?:TRACT)?(\d{1,3})(?:CLAIMS?)?([A-HJ-Q])$/.exec(
      compactId,
    );
    if (!match) return null;
    const [, areaId, sheetNumber, mapLetter = '', tractNumber, claimLetter = ''] = match;
    const sheetCell = parseNtsSheet(`${areaId}${padNumber(Number(sheetNumber), 2)}`);
    const tractIndex = Number(tractNumber) - 1;
    if (!sheetCell || tractIndex < 0 || tractIndex >= TRACT_COUNT) return null;
    const claim = getSerpentineCell(CLAIM_LETTERS.indexOf(claimLetter), 4);
    const offsetInMap = joinCell(getSerpentineCell(tractIndex, 12), TRACT_SIZE, claim);
    const map = getSerpentineCell(MAP_LETTERS.indexOf(mapLetter), 2);
    return joinCell(sheetCell, SHEET_SIZE, joinCell(map, MAP_SIZE, offsetInMap));
  },
};
