import type { PixelGrid } from './pixel-grid';
import type { PlanarPolygon, Point } from './tile-coordinates';

/** Numbers each region from 1. A region is a set of equal painted pixels joined by their sides. */
function labelRegions({ values, width }: PixelGrid): Int32Array {
  const labels = new Int32Array(values.length);
  const pendingIndexes: number[] = [];
  let label = 0;
  const addPixel = (index: number, value: number | undefined): void => {
    if (values[index] !== value || labels[index] !== 0) return;
    labels[index] = label;
    pendingIndexes.push(index);
  };

  for (let seedIndex = 0; seedIndex < values.length; seedIndex++) {
    const value = values[seedIndex];
    if (value === 0 || labels[seedIndex] !== 0) continue;
    label++;
    addPixel(seedIndex, value);
    for (let index = pendingIndexes.pop(); index !== undefined; index = pendingIndexes.pop()) {
      if (index % width > 0) addPixel(index - 1, value);
      if (index % width < width - 1) addPixel(index + 1, value);
      if (index >= width) addPixel(index - width, value);
      if (index + width < values.length) addPixel(index + width, value);
    }
  }
  return labels;
}

/** Returns the label of the pixel that contains the point, and 0 outside the grid. */
function getLabel(labels: Int32Array, width: number, x: number, y: number): number {
  const index = Math.floor(y) * width + Math.floor(x);
  return x >= 0 && x < width && y >= 0 && index < labels.length ? (labels[index] as number) : 0;
}

/**
 * Follows a region's boundary with the region on the right, starting eastward along the top edge
 * of the pixel at `startIndex`. Marks in `tracedTopEdges` each top edge that it passes.
 */
function traceRing(
  { width }: PixelGrid,
  labels: Int32Array,
  tracedTopEdges: Uint8Array,
  startIndex: number,
): Point[] {
  const label = labels[startIndex];
  const startX = startIndex % width;
  const startY = Math.floor(startIndex / width);
  const ring: Point[] = [[startX, startY]];
  let [x, y, stepX, stepY] = [startX, startY, 1, 0];
  do {
    if (stepX === 1) tracedTopEdges[y * width + x] = 1;
    x += stepX;
    y += stepY;
    // The centres of the two pixels ahead of the corner (x, y).
    const isLeftInside =
      getLabel(labels, width, x + (stepX + stepY) / 2, y + (stepY - stepX) / 2) === label;
    const isRightInside =
      getLabel(labels, width, x + (stepX - stepY) / 2, y + (stepY + stepX) / 2) === label;
    if (isLeftInside || !isRightInside) {
      ring.push([x, y]);
      [stepX, stepY] = isLeftInside ? [stepY, -stepX] : [-stepY, stepX];
    }
  } while (x !== startX || y !== startY);
  return ring;
}

/**
 * Returns the outline of each region, grouped by pixel value, in columns and rows of `grid`. Outer
 * rings run clockwise on screen and holes counter-clockwise, as vector tiles require.
 */
export function traceRegions(grid: PixelGrid): Map<number, PlanarPolygon[]> {
  const labels = labelRegions(grid);
  const tracedTopEdges = new Uint8Array(labels.length);
  const polygonsByLabel = new Map<number, PlanarPolygon>();
  const polygonsByValue = new Map<number, PlanarPolygon[]>();

  for (let index = 0; index < labels.length; index++) {
    const label = labels[index] as number;
    if (label === 0 || tracedTopEdges[index] || labels[index - grid.width] === label) continue;
    const ring = traceRing(grid, labels, tracedTopEdges, index);
    // In row order, the first ring of a region is its outer ring.
    const enclosingPolygon = polygonsByLabel.get(label);
    if (enclosingPolygon) {
      enclosingPolygon.push(ring);
      continue;
    }
    const polygon = [ring];
    const value = grid.values[index] as number;
    const polygons = polygonsByValue.get(value) ?? [];
    polygons.push(polygon);
    polygonsByValue.set(value, polygons);
    polygonsByLabel.set(label, polygon);
  }
  return polygonsByValue;
}
