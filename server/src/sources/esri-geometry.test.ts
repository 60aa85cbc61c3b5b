import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSquare } from '../../../test/support/source-rows';
import { convertEsriGeometry } from './esri-geometry';

function createCounterClockwiseRing(halfSize: number) {
  return createSquare(-81 - halfSize, 48 - halfSize, 2 * halfSize).coordinates[0];
}

function createClockwiseRing(halfSize: number) {
  return createCounterClockwiseRing(halfSize).toReversed();
}

test('gives each hole to the smallest outer ring around it, in any ring order', () => {
  const rings = [
    createClockwiseRing(4),
    createCounterClockwiseRing(3),
    createClockwiseRing(2),
    createCounterClockwiseRing(1),
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(rings, { minLength: 4 }), (shuffledRings) => {
      expect(convertEsriGeometry({ rings: shuffledRings })).toEqual({
        type: 'MultiPolygon',
        coordinates: [
          [createCounterClockwiseRing(4), createClockwiseRing(3)],
          [createCounterClockwiseRing(2), createClockwiseRing(1)],
        ],
      });
    }),
    { seed: 1 },
  );
});

test('reads a counter-clockwise ring with none around it as an outer ring', () => {
  const rings = [createCounterClockwiseRing(1)];
  expect(convertEsriGeometry({ rings })).toEqual({ type: 'Polygon', coordinates: rings });
});

test('closes an open ring', () => {
  const rings = [createClockwiseRing(1).slice(0, -1)];
  expect(convertEsriGeometry({ rings })?.coordinates).toEqual([createCounterClockwiseRing(1)]);
});

test('drops Z and M', () => {
  const path = createClockwiseRing(1);
  const paths = [path.map((position) => [...position, 310, null])];
  expect(convertEsriGeometry({ paths })).toEqual({ type: 'LineString', coordinates: path });
});

test.each([
  undefined,
  { x: null },
  { x: 'NaN', y: 'NaN' },
  { rings: [] },
  { x: 475_627, y: 5_373_040 },
])('returns null for %j', (geometry) => {
  expect(convertEsriGeometry(geometry)).toBeNull();
});
