import type { FlatPolygon } from './flat-path';
import type { ProjectedArea } from './projected-area';

/** A raster window. The point `[x, y]` is in column `x × scale − left` and row `y × scale − top`. */
export interface PixelWindow {
  scale: number;
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface PixelGrid extends PixelWindow {
  /** Row by row. 0 is an unpainted pixel. */
  values: Int32Array;
  priorities: Int32Array;
}

export interface Paint {
  value: number;
  /** An integer from 0. A pixel takes the paint of the highest priority, and the last of equals. */
  priority: number;
}

export function createPixelGrid(window: PixelWindow): PixelGrid {
  const pixelCount = window.width * window.height;
  return { ...window, values: new Int32Array(pixelCount), priorities: new Int32Array(pixelCount) };
}

function paintSpan(
  { values, priorities, width }: PixelGrid,
  row: number,
  firstColumn: number,
  lastColumn: number,
  paint: Paint,
): void {
  const endIndex = row * width + Math.min(lastColumn + 1, width);
  for (let index = row * width + Math.max(firstColumn, 0); index < endIndex; index++) {
    if (paint.priority < (priorities[index] as number)) continue;
    values[index] = paint.value;
    priorities[index] = paint.priority;
  }
}

type EdgeVisitor = (topX: number, topY: number, bottomX: number, bottomY: number) => void;

/** Calls `visitEdge` in pixel coordinates, with the upper end of each edge first. */
function visitEdges(
  { scale, left, top }: PixelGrid,
  polygon: FlatPolygon,
  visitEdge: EdgeVisitor,
): void {
  for (const ring of polygon) {
    for (let index = 2; index < ring.length; index += 2) {
      const startX = (ring[index - 2] as number) * scale - left;
      const startY = (ring[index - 1] as number) * scale - top;
      const endX = (ring[index] as number) * scale - left;
      const endY = (ring[index + 1] as number) * scale - top;
      if (startY <= endY) visitEdge(startX, startY, endX, endY);
      else visitEdge(endX, endY, startX, startY);
    }
  }
}

/** Paints the pixels that a ring of `polygon` passes through. */
function paintOutline(grid: PixelGrid, polygon: FlatPolygon, paint: Paint): void {
  visitEdges(grid, polygon, (topX, topY, bottomX, bottomY) => {
    const slope = (bottomX - topX) / (bottomY - topY);
    const lastRow = Math.min(Math.floor(bottomY), grid.height - 1);
    for (let row = Math.max(Math.floor(topY), 0); row <= lastRow; row++) {
      const entryX = row <= topY ? topX : topX + slope * (row - topY);
      const exitX = row + 1 > bottomY ? bottomX : topX + slope * (row + 1 - topY);
      const firstColumn = Math.floor(Math.min(entryX, exitX));
      paintSpan(grid, row, firstColumn, Math.floor(Math.max(entryX, exitX)), paint);
    }
  });
}

/** Paints the pixels whose centres are inside `polygon`, by the even-odd rule. */
function paintInterior(grid: PixelGrid, polygon: FlatPolygon, paint: Paint): void {
  const crossingsByRow = new Map<number, number[]>();
  visitEdges(grid, polygon, (topX, topY, bottomX, bottomY) => {
    const slope = (bottomX - topX) / (bottomY - topY);
    const endRow = Math.min(Math.ceil(bottomY - 0.5), grid.height);
    for (let row = Math.max(Math.ceil(topY - 0.5), 0); row < endRow; row++) {
      const crossings = crossingsByRow.get(row) ?? [];
      crossings.push(topX + slope * (row + 0.5 - topY));
      crossingsByRow.set(row, crossings);
    }
  });
  for (const [row, crossings] of crossingsByRow) {
    const columns = crossings.map((x) => Math.ceil(x - 0.5)).sort((a, b) => a - b);
    for (let index = 1; index < columns.length; index += 2)
      paintSpan(grid, row, columns[index - 1] as number, (columns[index] as number) - 1, paint);
  }
}

/** Paints the pixels whose centres `area` contains. Areas that share edges leave no gap. */
export function paintPixelCentres(grid: PixelGrid, area: ProjectedArea, paint: Paint): void {
  for (const polygon of area.polygons) paintInterior(grid, polygon, paint);
}

/** Paints every pixel that `area` touches, however small or thin it is. */
export function paintTouchedPixels(grid: PixelGrid, area: ProjectedArea, paint: Paint): void {
  const { scale, left, top } = grid;
  const firstColumn = Math.floor(area.box[0] * scale - left);
  const firstRow = Math.floor(area.box[1] * scale - top);
  const columnCount = Math.floor(area.box[2] * scale - left) - firstColumn + 1;
  const rowCount = Math.floor(area.box[3] * scale - top) - firstRow + 1;
  if (columnCount === 1 && rowCount === 1) {
    if (firstRow >= 0 && firstRow < grid.height)
      paintSpan(grid, firstRow, firstColumn, firstColumn, paint);
    return;
  }
  for (const polygon of area.polygons) paintOutline(grid, polygon, paint);
  // A box of two rows or two columns has no pixel that the outline can enclose without touching.
  if (columnCount > 2 && rowCount > 2) paintPixelCentres(grid, area, paint);
}
