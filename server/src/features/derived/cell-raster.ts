import { listPolygons, type AreaGeometry, type Bounds } from '@mining-claims/core/geometry/types';
import {
  toCell,
  toGridPosition,
  type CellKey,
  type GridPosition,
  type StakingGrid,
} from '@mining-claims/core/grids/staking-grid';

interface Edge {
  startColumn: number;
  startRow: number;
  endColumn: number;
  endRow: number;
}

/** Returns the column at which `edge` crosses the fractional `row`. The edge must not be horizontal. */
function interpolateColumn(
  { startColumn, startRow, endColumn, endRow }: Edge,
  row: number,
): number {
  return startColumn + ((endColumn - startColumn) * (row - startRow)) / (endRow - startRow);
}

/**
 * A level from 0 to 255 for each cell of a staking grid within some bounds. Levels start at 0 and
 * only rise, so the order of marking does not matter. Marks outside the bounds are ignored.
 */
export class CellRaster {
  readonly minColumn: number;
  readonly maxColumn: number;
  readonly minRow: number;
  readonly maxRow: number;
  private readonly levels: Uint8Array;

  constructor(
    readonly grid: StakingGrid,
    [west, south, east, north]: Bounds,
  ) {
    [this.minColumn, this.minRow] = toGridPosition(grid, [east, south]).map(
      Math.floor,
    ) as GridPosition;
    [this.maxColumn, this.maxRow] = toGridPosition(grid, [west, north]).map(
      Math.floor,
    ) as GridPosition;
    this.levels = new Uint8Array(this.getIndex(this.maxColumn, this.maxRow) + 1);
  }

  /** `column` and `row` must be within the raster. */
  getLevel(column: number, row: number): number {
    return this.levels[this.getIndex(column, row)] ?? 0;
  }

  markCells(cellKeys: CellKey[], level: number): void {
    for (const cellKey of cellKeys) {
      const { column, row } = toCell(cellKey);
      this.markRun(row, column, column, level);
    }
  }

  /**
   * Marks the cells that `geometry` overlaps, after growing it by `marginCells` cell widths. A small
   * negative margin leaves out the cells that it only touches.
   */
  markArea(geometry: AreaGeometry, level: number, marginCells: number): void {
    const edges = this.listEdges(geometry);
    this.markCentresInside(edges, level);
    for (const edge of edges) this.markEdge(edge, level, marginCells);
  }

  /** Marks the cells that are outside `geometry`, or within `marginCells` cell widths of its outline. */
  markOutsideArea(geometry: AreaGeometry, level: number, marginCells: number): void {
    const edges = this.listEdges(geometry);
    // By the even-odd rule, a crossing before the first column and after the last inverts each row.
    const frame = [-1, Number.MAX_SAFE_INTEGER].map((column): Edge => ({
      startColumn: column,
      startRow: this.minRow,
      endColumn: column,
      endRow: this.maxRow + 1,
    }));
    this.markCentresInside([...edges, ...frame], level);
    for (const edge of edges) this.markEdge(edge, level, marginCells);
  }

  private getIndex(column: number, row: number): number {
    return (row - this.minRow) * (this.maxColumn - this.minColumn + 1) + column - this.minColumn;
  }

  private listEdges(geometry: AreaGeometry): Edge[] {
    return listPolygons(geometry)
      .flat()
      .flatMap((ring) => {
        const positions = ring.map((position) => toGridPosition(this.grid, position));
        return positions.slice(1).map(([endColumn, endRow], index): Edge => {
          const [startColumn, startRow] = positions[index] as GridPosition;
          return { startColumn, startRow, endColumn, endRow };
        });
      });
  }

  private markRun(row: number, firstColumn: number, lastColumn: number, level: number): void {
    if (row < this.minRow || row > this.maxRow) return;
    const lastIndex = this.getIndex(Math.min(lastColumn, this.maxColumn), row);
    for (
      let index = this.getIndex(Math.max(firstColumn, this.minColumn), row);
      index <= lastIndex;
      index++
    )
      if ((this.levels[index] ?? 0) < level) this.levels[index] = level;
  }

  /** Scanline fill: along the centre line of each row, the crossings of the edges pair up. */
  private markCentresInside(edges: Edge[], level: number): void {
    const crossingsByRow = new Map<number, number[]>();
    for (const edge of edges) {
      const { startRow, endRow } = edge;
      const firstRow = Math.max(this.minRow, Math.ceil(Math.min(startRow, endRow) - 0.5));
      const lastRow = Math.min(this.maxRow, Math.ceil(Math.max(startRow, endRow) - 0.5) - 1);
      for (let row = firstRow; row <= lastRow; row++) {
        const crossings = crossingsByRow.get(row) ?? [];
        crossings.push(interpolateColumn(edge, row + 0.5));
        crossingsByRow.set(row, crossings);
      }
    }
    for (const [row, crossings] of crossingsByRow) {
      crossings.sort((a, b) => a - b);
      for (let index = 0; index + 1 < crossings.length; index += 2) {
        const [entry, exit] = crossings.slice(index, index + 2) as [number, number];
        this.markRun(row, Math.ceil(entry - 0.5), Math.floor(exit - 0.5), level);
      }
    }
  }

  /** Marks each cell that `edge` meets once the cell is grown by `marginCells` on every side. */
  private markEdge(edge: Edge, level: number, marginCells: number): void {
    const { startColumn, startRow, endColumn, endRow } = edge;
    const [south, north] = [Math.min(startRow, endRow), Math.max(startRow, endRow)];
    const firstRow = Math.max(this.minRow, Math.floor(south - marginCells));
    const lastRow = Math.min(this.maxRow, Math.floor(north + marginCells));
    for (let row = firstRow; row <= lastRow; row++) {
      const entry =
        south === north ? startColumn : interpolateColumn(edge, Math.max(south, row - marginCells));
      const exit =
        south === north
          ? endColumn
          : interpolateColumn(edge, Math.min(north, row + 1 + marginCells));
      const firstColumn = Math.floor(Math.min(entry, exit) - marginCells);
      this.markRun(row, firstColumn, Math.floor(Math.max(entry, exit) + marginCells), level);
    }
  }
}
