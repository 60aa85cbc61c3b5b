import { measureCellOverlap } from '@mining-claims/core/grids/cell-overlap';
import { ontarioGrid } from '@mining-claims/core/grids/ontario-grid';
import { getCellPolygon, toCellKey } from '@mining-claims/core/grids/staking-grid';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { generateBlockFeatures } from './cell-blocks';
import { CellRaster } from './cell-raster';

const BOUNDS = [-81.06, 48.001, -81.001, 48.04];

function listCells(raster) {
  const cells = [];
  for (let row = raster.minRow; row <= raster.maxRow; row++)
    for (let column = raster.minColumn; column <= raster.maxColumn; column++)
      cells.push({ cellKey: toCellKey({ column, row }), level: raster.getLevel(column, row) });
  return cells;
}

/** Triangles of any shape, which may reach beyond the raster. */
const triangles = fc
  .array(
    fc.tuple(fc.integer({ min: -81_080, max: -80_980 }), fc.integer({ min: 47_990, max: 48_050 })),
    { minLength: 3, maxLength: 3 },
  )
  .map((corners) => ({
    type: 'Polygon',
    coordinates: [[...corners, corners[0]].map(([lon, lat]) => [lon / 1000, lat / 1000])],
  }));

function assertForTriangles(check) {
  fc.assert(
    fc.property(triangles, (triangle) => check(triangle, new CellRaster(ontarioGrid, BOUNDS))),
    { seed: 1, numRuns: 60 },
  );
}

test('markArea marks every cell that a polygon overlaps', () => {
  assertForTriangles((triangle, raster) => {
    raster.markArea(triangle, 1, 0);

    for (const { cellKey, level } of listCells(raster))
      if (level === 0) expect(measureCellOverlap(ontarioGrid, cellKey, triangle)).toBeCloseTo(0, 4);
  });
});

test('markOutsideArea leaves only cells that a polygon covers whole', () => {
  assertForTriangles((triangle, raster) => {
    raster.markOutsideArea(triangle, 1, 0);

    for (const { cellKey, level } of listCells(raster))
      if (level === 0) expect(measureCellOverlap(ontarioGrid, cellKey, triangle)).toBeCloseTo(1, 4);
  });
});

test.each([
  [-0.01, 1],
  [0.5, 9],
])('a cell with a margin of %d marks %d cells', (marginCells, expectedCount) => {
  const raster = new CellRaster(ontarioGrid, BOUNDS);
  const cellKey = toCellKey({ column: raster.minColumn + 4, row: raster.minRow + 4 });

  raster.markArea(getCellPolygon(ontarioGrid, cellKey), 1, marginCells);

  expect(listCells(raster).filter(({ level }) => level === 1)).toHaveLength(expectedCount);
});

test('block features cover each marked cell once, and no other', () => {
  assertForTriangles((triangle, raster) => {
    raster.markArea(triangle, 1, 0);
    const [feature] = generateBlockFeatures(raster, 0, 'available');

    for (const { cellKey, level } of listCells(raster))
      expect(feature ? measureCellOverlap(ontarioGrid, cellKey, feature.geometry) : 0).toBeCloseTo(
        1 - level,
        4,
      );
  });
});
