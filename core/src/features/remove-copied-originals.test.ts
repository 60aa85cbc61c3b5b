import { expect, test } from 'vitest';
import { removeCopiedOriginals } from './remove-copied-originals';

test('drops only the occurrence that is also listed as a mine', () => {
  const [original, mine, otherOccurrence, drillHole] = [
    ['occurrences', '1'],
    ['mines', '1'],
    ['occurrences', '2'],
    ['drill-holes', '1'],
  ].map(([layerId, id]) => ({ province: 'ON', layerId, id }));

  expect(removeCopiedOriginals([original, mine, otherOccurrence, drillHole])).toEqual([
    mine,
    otherOccurrence,
    drillHole,
  ]);
});
