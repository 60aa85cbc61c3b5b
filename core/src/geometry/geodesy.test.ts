import { expect, test } from 'vitest';
import { formatCompassPoint, measureAreaHectares, measureCourse } from './geodesy';
import { measureCourseToGeometry } from './nearest-point';

const buildRing = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];
const CELL_RING = buildRing(-81.33125, 48.5, -81.325, 48.5041667);

test('measures a line on the ellipsoid', () => {
  expect(
    measureCourse({ lat: 48.51, lon: -81.33 }, { lat: 48.51, lon: -81.3 }).distanceMetres,
  ).toBeCloseTo(2217, 0);
});

test('subtracts a hole from an area', () => {
  const polygon = {
    type: 'Polygon',
    coordinates: [CELL_RING, buildRing(-81.33, 48.501, -81.326875, 48.50308335)],
  };

  expect(measureAreaHectares(polygon)).toBeCloseTo(21.4 * 0.75, 1);
});

test('measures to the nearest edge of a polygon, not to a vertex', () => {
  const course = measureCourseToGeometry(
    { lat: 48.499, lon: -81.328 },
    { type: 'Polygon', coordinates: [CELL_RING] },
  );

  expect(course.distanceMetres).toBeCloseTo(111.2, 0);
});

test.each([
  [0, 'north'],
  [44, 'north-east'],
  [268, 'west'],
  [350, 'north'],
])('a bearing of %i° is %s', (bearingDegrees, expected) => {
  expect(formatCompassPoint(bearingDegrees)).toBe(expected);
});
