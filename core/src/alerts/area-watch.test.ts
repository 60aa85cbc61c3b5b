import { expect, test } from 'vitest';
import { findAreaProblem } from './area-watch';

/** Returns the corners of a rectangle near Timmins, where 0.1° by 0.1° is about 82 km². */
function buildRectangle(widthDegrees, heightDegrees = widthDegrees) {
  return [
    { lat: 48.5, lon: -81.3 },
    { lat: 48.5, lon: -81.3 + widthDegrees },
    { lat: 48.5 + heightDegrees, lon: -81.3 + widthDegrees },
    { lat: 48.5 + heightDegrees, lon: -81.3 },
  ];
}

const [a, b, c, d] = buildRectangle(0.1);

test.each([
  ['a rectangle', [a, b, c, d], null],
  ['a clockwise rectangle', [d, c, b, a], null],
  ['a last point on the first', [a, b, c, d, a], null],
  ['a point added twice', [a, b, b, c], null],
  ['493 km²', buildRectangle(0.6, 0.1), null],
  ['501 km²', buildRectangle(0.611, 0.1), 'too_large'],
  ['less than a hectare', buildRectangle(0.001), 'too_small'],
  ['no points', [], 'too_few_points'],
  ['two distinct points', [a, b, a], 'too_few_points'],
  ['crossing sides', [a, c, b, d], 'self_crossing'],
])('findAreaProblem of %s', (_description, points, expected) => {
  expect(findAreaProblem('ON', points)).toBe(expected);
});

test('refuses an area in another province', () => {
  expect(findAreaProblem('BC', [a, b, c, d])).toBe('outside_province');
});
