import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeGeometry, encodeGeometry } from './geometry-codec';

/** As PostGIS prints it with seven decimals. */
const toDegrees = (units) => Number((units / 1e7).toFixed(7));
const position = fc.tuple(
  fc.integer({ min: -1_400_000_000, max: -500_000_000 }).map(toDegrees),
  fc.integer({ min: 400_000_000, max: 620_000_000 }).map(toDegrees),
);
const generateArray = (item) => fc.array(item, { minLength: 1, maxLength: 4 });

test.each([
  ['Point', position],
  ['MultiPoint', generateArray(position)],
  ['LineString', generateArray(position)],
  ['MultiLineString', generateArray(generateArray(position))],
  ['Polygon', generateArray(generateArray(position))],
  ['MultiPolygon', generateArray(generateArray(generateArray(position)))],
])('a %s decodes to exactly what was encoded', (type, arbitraryCoordinates) => {
  fc.assert(
    fc.property(arbitraryCoordinates, (coordinates) => {
      const json = JSON.stringify(encodeGeometry({ type, coordinates }, -810_000_000, 480_000_000));

      expect(decodeGeometry(JSON.parse(json), -810_000_000, 480_000_000)).toEqual({
        type,
        coordinates,
      });
    }),
    { seed: 1 },
  );
});
