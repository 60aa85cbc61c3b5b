import fc from 'fast-check';
import { expect, test } from 'vitest';
import { intersectsBounds } from '../geometry/bounds';
import { getFirstCellKey, getLevel, listKeyBlocks, ROW_FACTOR, ROWS_PER_CELL } from './spatial-key';

const OPTIONS = { seed: 1, numRuns: 2000 };

/** Sides range from a point to 4°, and many corners lie exactly on a cell's edge. */
const side = fc.integer({ min: 0, max: 256 }).map((step) => (step / 128) ** 2);
const offset = fc.integer({ min: -64, max: 64 }).map((step) => step / 128);
const bounds = fc
  .tuple(offset, offset, side, side)
  .map(([x, y, width, height]) => [-81 + x, 48 + y, -81 + x + width, 48 + y + height]);

function countContainingRanges(layerIndex, rowBounds, queryBounds, key) {
  const layer = { index: layerIndex, levels: [getLevel(rowBounds)], bounds: [-180, -90, 180, 90] };
  return listKeyBlocks(layer, queryBounds)
    .flatMap(([firstKey, lastKey, rowCount]) =>
      Array.from({ length: rowCount }, (_, row) => [
        firstKey + row * ROW_FACTOR,
        lastKey + row * ROW_FACTOR,
      ]),
    )
    .filter(([firstKey, lastKey]) => firstKey <= key && key <= lastKey).length;
}

test('exactly one range contains the key of a row that intersects the query', () => {
  const sequenceNumber = fc.constantFrom(0, ROWS_PER_CELL - 1);
  fc.assert(
    fc.property(bounds, bounds, sequenceNumber, (rowBounds, queryBounds, sequence) => {
      fc.pre(intersectsBounds(rowBounds, queryBounds));
      const key = getFirstCellKey(63, rowBounds) + sequence;
      expect(countContainingRanges(63, rowBounds, queryBounds, key)).toBe(1);
    }),
    OPTIONS,
  );
});

test('no range contains a key of another layer', () => {
  fc.assert(
    fc.property(bounds, (rowBounds) => {
      expect(countContainingRanges(1, rowBounds, rowBounds, getFirstCellKey(2, rowBounds))).toBe(0);
    }),
    OPTIONS,
  );
});

test('the highest key is a safe integer', () => {
  const key = getFirstCellKey(63, [180, 90, 180, 90]) + ROWS_PER_CELL - 1;

  expect(Number.isSafeInteger(key)).toBe(true);
});
