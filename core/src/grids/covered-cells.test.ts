import fc from 'fast-check';
import { expect, test } from 'vitest';
import { britishColumbiaGrid as grid } from './british-columbia-grid';
import { listCoveredCellKeys } from './covered-cells';
import { fromGridPosition, getCellKeyAt, toCell } from './staking-grid';

const ORIGIN = toCell(getCellKeyAt(grid, { lat: 53.07, lon: -121.52 }));

/** Positions are columns and rows from `ORIGIN`. */
function buildRing(...positions) {
  return [...positions, positions[0]].map(([column, row]) =>
    fromGridPosition(grid, [ORIGIN.column + column, ORIGIN.row + row]),
  );
}

function buildRectangle(minColumn, minRow, maxColumn, maxRow) {
  return buildRing(
    [minColumn, minRow],
    [maxColumn, minRow],
    [maxColumn, maxRow],
    [minColumn, maxRow],
  );
}

/** Returns each covered cell as `column,row` from `ORIGIN`. */
function listCells(polygons, isLegacy = false) {
  const geometry = { type: 'MultiPolygon', coordinates: polygons };
  return listCoveredCellKeys(grid, { geometry, isLegacy })
    .map(toCell)
    .map(({ column, row }) => `${column - ORIGIN.column},${row - ORIGIN.row}`);
}

test('a claim whose edges miss the grid by metres covers no neighbour', () => {
  expect(listCells([[buildRectangle(-0.07, -0.02, 2.07, 1.02)]])).toEqual(['0,0', '1,0']);
});

test('a hole is not covered', () => {
  const cells = listCells([[buildRectangle(0, 0, 3, 3), buildRectangle(1, 1, 2, 2)]]);

  expect(cells).toEqual(['0,0', '1,0', '2,0', '0,1', '2,1', '0,2', '1,2', '2,2']);
});

test('the ground between two distant parts is not covered', () => {
  const parts = [[buildRectangle(0, 0, 1, 1)], [buildRectangle(900, 900, 901, 901)]];

  expect(listCells(parts)).toEqual(['0,0', '900,900']);
});

test('a diagonal between cell corners follows the centre rule', () => {
  expect(listCells([[buildRing([0, 0], [2, 0], [0, 1])]])).toEqual(['0,0']);
});

test('a legacy claim of the same shape covers every cell that it overlaps', () => {
  expect(listCells([[buildRing([0, 0], [2, 0], [0, 1])]], true)).toEqual(['0,0', '1,0']);
});

test('a clipped claim covers a cell without containing its centre', () => {
  expect(listCells([[buildRectangle(0, 0, 1.2, 1)]])).toEqual(['0,0', '1,0']);
});

test('a clipped claim does not cover a cell that it overlaps by a sliver', () => {
  expect(listCells([[buildRectangle(0.4, 0, 1.04, 1)]])).toEqual(['0,0']);
});

test('a claim that is only slivers covers the cell with the largest', () => {
  expect(listCells([[buildRectangle(0.99, 0, 1.03, 0.05)]])).toEqual(['1,0']);
});

test('refuses a polygon that spans more cells than any title', () => {
  expect(() => listCells([[buildRectangle(0, 0, 400, 400)]])).toThrow('received 160000');
});

test('any triangle covers at least one cell, and none twice', () => {
  const offsets = fc.integer({ min: 0, max: 80 }).map((step) => step / 20);
  const triangles = fc.array(fc.tuple(offsets, offsets), { minLength: 3, maxLength: 3 });
  const property = fc.property(triangles, fc.boolean(), (positions, isLegacy) => {
    const cells = listCells([[buildRing(...positions)]], isLegacy);
    return cells.length > 0 && new Set(cells).size === cells.length;
  });

  fc.assert(property, { seed: 20_270_110, numRuns: 1000 });
});
