import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Polygon } from 'geojson';
import { listPolygons, type AreaGeometry } from '../geometry/types';
import { measureCellOverlap, SLIVER_FRACTION } from './cell-overlap';
import {
  fromGridPosition,
  toCellKey,
  toGridPosition,
  type Cell,
  type CellKey,
  type GridPosition,
  type StakingGrid,
} from './staking-grid';

/** About 20,000 km². No title is near this size, so a larger polygon is a fault in the data. */
const MAX_SPANNED_CELL_COUNT = 100_000;

/** How far a vertex may lie from a cell corner and still be on the grid, in cell widths. */
const CORNER_TOLERANCE = 0.1;

/** One polygon of a title, and its rings in grid coordinates. */
interface Part {
  polygon: Polygon;
  gridRings: GridPosition[][];
}

function isCellCorner(position: GridPosition): boolean {
  return position.every((value) => Math.abs(value - Math.round(value)) < CORNER_TOLERANCE);
}

/** Returns the cells that the bounding box of `ring` reaches into by more than `margin`. */
function listSpannedCells(ring: GridPosition[], margin: number): Cell[] {
  let [minColumn, minRow, maxColumn, maxRow] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [column, row] of ring) {
    minColumn = Math.min(minColumn, column);
    maxColumn = Math.max(maxColumn, column);
    minRow = Math.min(minRow, row);
    maxRow = Math.max(maxRow, row);
  }
  const cellCount = Math.round((maxColumn - minColumn) * (maxRow - minRow));
  if (cellCount > MAX_SPANNED_CELL_COUNT)
    throw new RangeError(
      `A polygon may span at most ${MAX_SPANNED_CELL_COUNT} cells, received ${cellCount}`,
    );

  const cells: Cell[] = [];
  for (let row = Math.floor(minRow + margin); row <= maxRow - margin; row++)
    for (let column = Math.floor(minColumn + margin); column <= maxColumn - margin; column++)
      cells.push({ column, row });
  return cells;
}

function listCellsByCentre(grid: StakingGrid, { polygon, gridRings }: Part): CellKey[] {
  return listSpannedCells(gridRings[0] ?? [], CORNER_TOLERANCE)
    .filter(({ column, row }) =>
      booleanPointInPolygon(fromGridPosition(grid, [column + 0.5, row + 0.5]), polygon),
    )
    .map(toCellKey);
}

function listCellsByOverlap(grid: StakingGrid, parts: Part[]): CellKey[] {
  const overlaps = new Map<CellKey, number>();
  for (const { polygon, gridRings } of parts) {
    for (const cellKey of listSpannedCells(gridRings[0] ?? [], 0).map(toCellKey)) {
      const overlap = measureCellOverlap(grid, cellKey, polygon);
      overlaps.set(cellKey, (overlaps.get(cellKey) ?? 0) + overlap);
    }
  }
  return [...overlaps]
    .sort(([, a], [, b]) => b - a)
    .filter(([, overlap], rank) => overlap > SLIVER_FRACTION || rank === 0)
    .map(([cellKey]) => cellKey);
}

/**
 * Returns the cells that a title covers, in ascending order, and always at least one. A title whose
 * vertices are all cell corners covers the cells whose centres it contains. A clipped or legacy
 * title covers those that it overlaps by more than a sliver. Each ring must be closed.
 */
export function listCoveredCellKeys(
  grid: StakingGrid,
  { geometry, isLegacy }: { geometry: AreaGeometry; isLegacy: boolean },
): CellKey[] {
  const parts = listPolygons(geometry).map((rings): Part => ({
    polygon: { type: 'Polygon', coordinates: rings },
    gridRings: rings.map((ring) => ring.map((position) => toGridPosition(grid, position))),
  }));
  const isOnGrid =
    !isLegacy && parts.every((part) => part.gridRings.every((ring) => ring.every(isCellCorner)));
  const centreKeys = isOnGrid ? parts.flatMap((part) => listCellsByCentre(grid, part)) : [];
  const cellKeys = centreKeys.length > 0 ? centreKeys : listCellsByOverlap(grid, parts);
  return cellKeys.length === 1 ? cellKeys : [...new Set(cellKeys)].sort((a, b) => a - b);
}
