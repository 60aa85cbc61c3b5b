import fc from 'fast-check';
import { expect, test } from 'vitest';
import { containsPoint } from '../geometry/nearest-point';
import { ontarioGrid } from '../grids/ontario-grid';
import { getCellCentre, toCellKey } from '../grids/staking-grid';
import { MAX_OUTLINE_POSITION_COUNT, outlineCells } from './outline-cells';

const toKey = (column, row) => toCellKey({ column: 12_000 + column, row: 11_000 + row });

test('joins adjacent cells into one rectangle', () => {
  const { coordinates } = outlineCells(ontarioGrid, [toKey(0, 0), toKey(1, 0)]);

  expect(coordinates.flat(2)).toHaveLength(5);
});

test('contains every cell, however far apart', () => {
  const cellKey = fc.tuple(fc.nat(3000), fc.nat(2000)).map(([column, row]) => toKey(column, row));
  fc.assert(
    fc.property(fc.array(cellKey, { minLength: 1 }), (cellKeys) => {
      const outline = outlineCells(ontarioGrid, cellKeys);
      return cellKeys.every((key) => containsPoint(outline, getCellCentre(ontarioGrid, key)));
    }),
    { seed: 1, numRuns: 15 },
  );
});

test('stays within the position limit for 40,000 isolated cells', () => {
  const cellKeys = Array.from({ length: 40_000 }, (_, index) =>
    toKey(3 * (index % 200), 3 * Math.floor(index / 200)),
  );

  const { coordinates } = outlineCells(ontarioGrid, cellKeys);

  expect(coordinates.flat(2).length).toBeLessThanOrEqual(MAX_OUTLINE_POSITION_COUNT);
});
