import type { Cell } from './staking-grid';

/** A 1:50,000 sheet of the National Topographic System (NTS), such as 42A06. */
export interface NtsSheet {
  series: number;
  areaLetter: string;
  sheetNumber: number;
}

export const NTS_LETTERS = 'ABCDEFGHIJKLMNOP';

/** Series 0 has its south-east corner at 48° W, 40° N. A sheet is 1/2° wide and 1/4° high. */
const SHEET_ORIGIN: Cell = { column: 48 * 2, row: 40 * 4 };
const SERIES_SIZE: Cell = { column: 16, row: 16 };
const AREA_SIZE: Cell = { column: 4, row: 4 };

/** Splits `cell` into the block of size `blockSize` that contains it and its offset in that block. */
export function splitCell(cell: Cell, blockSize: Cell): [block: Cell, offset: Cell] {
  return [
    {
      column: Math.floor(cell.column / blockSize.column),
      row: Math.floor(cell.row / blockSize.row),
    },
    { column: cell.column % blockSize.column, row: cell.row % blockSize.row },
  ];
}

/** The inverse of `splitCell`. */
export function joinCell(block: Cell, blockSize: Cell, offset: Cell): Cell {
  return {
    column: block.column * blockSize.column + offset.column,
    row: block.row * blockSize.row + offset.row,
  };
}

/** Serpentine order starts in the south-east corner, runs west, and reverses on each row. */
export function getSerpentineIndex({ column, row }: Cell, columnCount: number): number {
  return row * columnCount + (row % 2 === 0 ? column : columnCount - 1 - column);
}

export function getSerpentineCell(index: number, columnCount: number): Cell {
  const row = Math.floor(index / columnCount);
  const step = index % columnCount;
  return { row, column: row % 2 === 0 ? step : columnCount - 1 - step };
}

/** `sheetCell` counts sheets westward from the prime meridian and northward from the equator. */
export function getNtsSheet(sheetCell: Cell): NtsSheet {
  const relativeCell = {
    column: sheetCell.column - SHEET_ORIGIN.column,
    row: sheetCell.row - SHEET_ORIGIN.row,
  };
  const [series, offsetInSeries] = splitCell(relativeCell, SERIES_SIZE);
  const [area, sheet] = splitCell(offsetInSeries, AREA_SIZE);
  return {
    series: 10 * series.column + series.row,
    areaLetter: NTS_LETTERS.charAt(getSerpentineIndex(area, 4)),
    sheetNumber: 1 + getSerpentineIndex(sheet, 4),
  };
}

/** The inverse of `getNtsSheet`, for a sheet written as `42A06` or `094H02`. */
export function parseNtsSheet(sheetId: string): Cell | null {
  const match = /^(\d{2,3})([A-P])(0[1-9]|1[0-6])$/.exec(sheetId);
  if (!match) return null;
  const [, series, areaLetter = '', sheetNumber] = match;
  const area = getSerpentineCell(NTS_LETTERS.indexOf(areaLetter), 4);
  const offsetInSeries = joinCell(area, AREA_SIZE, getSerpentineCell(Number(sheetNumber) - 1, 4));
  const seriesCell = { column: Math.floor(Number(series) / 10), row: Number(series) % 10 };
  const { column, row } = joinCell(seriesCell, SERIES_SIZE, offsetInSeries);
  return { column: column + SHEET_ORIGIN.column, row: row + SHEET_ORIGIN.row };
}

export function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}
