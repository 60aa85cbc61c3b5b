import {
  fromGridPosition,
  toCellKey,
  type CellKey,
  type GridPosition,
  type StakingGrid,
} from '@mining-claims/core/grids/staking-grid';
import type { Polygon } from 'geojson';

/** The cells of one row, from `firstColumn` to `lastColumn`, both included. */
export interface Span {
  row: number;
  firstColumn: number;
  lastColumn: number;
}

/** One span a row from south to north, each sharing a side with the next. So it has no holes. */
export type CellShape = Span[];

export function listCellKeys(shape: CellShape): CellKey[] {
  return shape.flatMap(({ row, firstColumn, lastColumn }) =>
    Array.from({ length: lastColumn - firstColumn + 1 }, (_, index) =>
      toCellKey({ column: firstColumn + index, row }),
    ),
  );
}

/** Returns whether `upper` is in the row above `lower`, and shares a side with it. */
export function canStack(lower: Span | undefined, upper: Span | undefined): boolean {
  if (!lower || upper?.row !== lower.row + 1) return false;
  return upper.firstColumn <= lower.lastColumn && lower.firstColumn <= upper.lastColumn;
}

export function splitIntoCells(shape: CellShape): CellShape[] {
  return shape.flatMap(({ row, firstColumn, lastColumn }) =>
    Array.from({ length: lastColumn - firstColumn + 1 }, (_, index) => [
      { row, firstColumn: firstColumn + index, lastColumn: firstColumn + index },
    ]),
  );
}

/** Splits `shape` between rows into parts of at most `maxCellCount` cells, or else of one row. */
export function splitIntoBands(shape: CellShape, maxCellCount: number): CellShape[] {
  const bands: CellShape[] = [];
  for (const span of shape) {
    const band = bands.at(-1);
    if (band && listCellKeys([...band, span]).length <= maxCellCount) band.push(span);
    else bands.push([span]);
  }
  return bands;
}

/** Returns the corners of one side from south to north. `getColumn` gives a span's edge. */
function traceSide(shape: CellShape, getColumn: (span: Span) => number): GridPosition[] {
  const corners = shape.flatMap((span): GridPosition[] => [
    [getColumn(span), span.row],
    [getColumn(span), span.row + 1],
  ]);
  return corners.filter(
    ([column], index) => corners[index - 1]?.[0] !== column || corners[index + 1]?.[0] !== column,
  );
}

export function toPolygon(grid: StakingGrid, shape: CellShape): Polygon {
  // Columns count westward, so this is up the east side and down the west side.
  const corners = [
    ...traceSide(shape, (span) => span.firstColumn),
    ...traceSide(shape, (span) => span.lastColumn + 1).reverse(),
  ];
  const ring = [...corners, ...corners.slice(0, 1)].map((corner) => fromGridPosition(grid, corner));
  return { type: 'Polygon', coordinates: [ring] };
}
