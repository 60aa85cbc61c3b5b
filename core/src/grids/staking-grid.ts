import type { Polygon } from 'geojson';
import { getBounds } from '../geometry/bounds';
import { measureAreaHectares } from '../geometry/geodesy';
import { toLatLon, toPosition, type Bounds, type LatLon, type Position } from '../geometry/types';

/** `column` counts westward from the prime meridian, `row` northward from the equator. */
export interface Cell {
  column: number;
  row: number;
}

/** A cell as one 32-bit integer. Storage uses keys, so a corrected label changes no stored row. */
export type CellKey = number;

/** A position in fractional columns and rows. */
export type GridPosition = [column: number, row: number];

/** Converts between NAD83 and the datum whose meridians and parallels a grid follows. */
export interface DatumShift {
  toGridDatum(position: Position): Position;
  fromGridDatum(position: Position): Position;
}

export interface StakingGrid {
  columnsPerDegree: number;
  rowsPerDegree: number;
  /** Absent when the grid follows NAD83. */
  datumShift?: DatumShift;
  formatCellId(cell: Cell): string;
  /** `compactId` is in upper case and has letters and digits only. Returns null if malformed. */
  parseCellId(compactId: string): Cell | null;
}

const KEYS_PER_ROW = 32_768;

export function toCellKey({ column, row }: Cell): CellKey {
  return row * KEYS_PER_ROW + column;
}

export function toCell(cellKey: CellKey): Cell {
  return { column: cellKey % KEYS_PER_ROW, row: Math.floor(cellKey / KEYS_PER_ROW) };
}

export function toGridPosition(grid: StakingGrid, position: Position): GridPosition {
  const [lon, lat] = grid.datumShift?.toGridDatum(position) ?? position;
  return [-lon * grid.columnsPerDegree, lat * grid.rowsPerDegree];
}

export function fromGridPosition(grid: StakingGrid, [column, row]: GridPosition): Position {
  const position: Position = [-column / grid.columnsPerDegree, row / grid.rowsPerDegree];
  return grid.datumShift?.fromGridDatum(position) ?? position;
}

export function getCellKeyAt(grid: StakingGrid, point: LatLon): CellKey {
  const [column, row] = toGridPosition(grid, toPosition(point));
  return toCellKey({ column: Math.floor(column), row: Math.floor(row) });
}

export function getCellId(grid: StakingGrid, cellKey: CellKey): string {
  return grid.formatCellId(toCell(cellKey));
}

/** Ignores case, spaces and punctuation. Returns null when `text` is not a cell ID of `grid`. */
export function parseCellId(grid: StakingGrid, text: string): CellKey | null {
  const cell = grid.parseCellId(text.toUpperCase().replace(/[^A-Z0-9]/g, ''));
  return cell && toCellKey(cell);
}

export function getCellCentre(grid: StakingGrid, cellKey: CellKey): LatLon {
  const { column, row } = toCell(cellKey);
  return toLatLon(fromGridPosition(grid, [column + 0.5, row + 0.5]));
}

/** The ring runs counter-clockwise from the south-west corner. */
export function getCellPolygon(grid: StakingGrid, cellKey: CellKey): Polygon {
  const { column, row } = toCell(cellKey);
  const corners: GridPosition[] = [
    [column + 1, row],
    [column, row],
    [column, row + 1],
    [column + 1, row + 1],
    [column + 1, row],
  ];
  return {
    type: 'Polygon',
    coordinates: [corners.map((corner) => fromGridPosition(grid, corner))],
  };
}

export function getCellBounds(grid: StakingGrid, cellKey: CellKey): Bounds {
  return getBounds(getCellPolygon(grid, cellKey));
}

export function measureCellsHectares(grid: StakingGrid, cellKeys: CellKey[]): number {
  return cellKeys.reduce(
    (sum, cellKey) => sum + measureAreaHectares(getCellPolygon(grid, cellKey)),
    0,
  );
}

/** Returns the four cells that share a side with `cellKey`. */
export function listAdjacentCellKeys(cellKey: CellKey): CellKey[] {
  return [cellKey - 1, cellKey + 1, cellKey - KEYS_PER_ROW, cellKey + KEYS_PER_ROW];
}
