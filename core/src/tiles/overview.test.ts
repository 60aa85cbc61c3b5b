import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { measureFlatBox } from './flat-path';
import { buildOverview } from './overview';
import { createPixelGrid } from './pixel-grid';
import { traceRegions } from './trace-regions';

const WORLD_TILE = { z: 0, x: 0, y: 0 };

function traceValues(values, width) {
  const grid = createPixelGrid({ scale: 1, left: 0, top: 0, width, height: values.length / width });
  grid.values.set(values);
  return traceRegions(grid);
}

const containsPoint = (polygons, point) =>
  booleanPointInPolygon(point, { type: 'MultiPolygon', coordinates: polygons });

function buildArea(points, isAlwaysDrawn = true) {
  const polygons = [[[...points, points[0]].flat()]];
  return {
    polygons,
    box: measureFlatBox(polygons),
    overviewProperties: {},
    priority: 0,
    isAlwaysDrawn,
  };
}

test('outlines a block of equal pixels as one clockwise rectangle', () => {
  const [[ring]] = traceValues([1, 1, 1, 1, 1, 1], 3).get(1);

  expect(ring.join(' ')).toBe('0,0 3,0 3,2 0,2 0,0');
});

test('gives an enclosed pixel a counter-clockwise hole', () => {
  const [[, hole]] = traceValues([1, 1, 1, 1, 0, 1, 1, 1, 1], 3).get(1);

  expect(hole.join(' ')).toBe('1,2 2,2 2,1 1,1 1,2');
});

test('keeps pixels that meet at a corner in separate polygons', () => {
  expect(traceValues([1, 0, 0, 1], 2).get(1)).toHaveLength(2);
});

test('outlines exactly the pixels of each value', () => {
  const pixelValues = fc.array(fc.constantFrom(0, 1, 1, 1, 2), { minLength: 64, maxLength: 64 });

  fc.assert(
    fc.property(pixelValues, (values) => {
      const regions = [...traceValues(values, 8)];
      const tracedValues = values.map((_, index) => {
        const centre = [(index % 8) + 0.5, Math.floor(index / 8) + 0.5];
        return regions
          .filter(([, polygons]) => containsPoint(polygons, centre))
          .map(([value]) => value);
      });
      expect(tracedValues).toEqual(values.map((value) => (value === 0 ? [] : [value])));
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('covers every point of an area that is always drawn', () => {
  const fraction = fc.integer({ min: 1, max: 9999 }).map((step) => step / 10_000);
  const triangle = fc.array(fc.tuple(fraction, fraction), { minLength: 3, maxLength: 3 });

  fc.assert(
    fc.property(triangle, fraction, fraction, ([a, b, c], s, t) => {
      const point = [0, 1].map(
        (axis) => a[axis] + s * (b[axis] - a[axis] + t * (c[axis] - b[axis])),
      );
      const options = { pixelsPerSide: 16, hasMargin: true };
      const [{ polygons }] = buildOverview([buildArea([a, b, c])], WORLD_TILE, options);
      expect(containsPoint(polygons, [16 * point[0], 16 * point[1]])).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('leaves out an area between pixel centres unless it is always drawn', () => {
  const points = [
    [0.01, 0.01],
    [0.02, 0.01],
    [0.02, 0.02],
  ];

  expect(
    buildOverview([buildArea(points, false)], WORLD_TILE, { pixelsPerSide: 4, hasMargin: false }),
  ).toEqual([]);
});
