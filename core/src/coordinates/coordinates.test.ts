import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { measureCourse } from '../geometry/geodesy';
import { COORDINATE_FORMATS, formatCoordinate } from './format-coordinate';
import { parseCoordinate } from './parse-coordinate';
import { toUtm } from './utm';

const TIMMINS = { lat: 48.51, lon: -81.33 };
const SEED = { seed: 1, numRuns: 300 };

describe('formatCoordinate', () => {
  test.each([
    ['decimal', '48.51000, -81.33000'],
    ['degrees-minutes', `48°30.600'N 81°19.800'W`],
    ['dms', `48°30'36.0"N 81°19'48.0"W`],
    ['utm', '17U 475627 5373040'],
  ] as const)('formats %s', (format, expected) => {
    expect(formatCoordinate(TIMMINS, format)).toBe(expected);
  });

  test('carries rounded seconds into the degrees', () => {
    expect(formatCoordinate({ lat: 48.9999999, lon: -81 }, 'dms')).toBe(
      `49°00'00.0"N 81°00'00.0"W`,
    );
  });

  test('carries rounded minutes into the degrees', () => {
    expect(formatCoordinate({ lat: 48.9999999, lon: -81 }, 'degrees-minutes')).toBe(
      `49°00.000'N 81°00.000'W`,
    );
  });
});

test.each([
  [{ lat: 44.65, lon: -63.57 }, 20, 'T'],
  [{ lat: 58.4, lon: -130 }, 9, 'V'],
])('toUtm puts %o in zone %i, band %s', (point, zone, band) => {
  expect(toUtm(point)).toMatchObject({ zone, band });
});

describe('parseCoordinate', () => {
  test.each([
    `N 48° 30.600' W 081° 19.800'`,
    '48°30’36”N 81°19’48”W',
    '48,51, -81,33',
    '17U 475627 5373040',
    '48.51,-81.33',
    '(48.51, −81.33)',
    '48,51;-81,33',
    '48,51 -81,33',
    '48.51 81.33',
    '-81.33, 48.51',
    '81.33W 48.51N',
    '48.51° N, 81.33° W',
    'n48.51 w81.33',
    'Lat: 48.51 Long: -81.33',
    '48.51 north 81.33 west',
    '48 30.6 -81 19.8',
    '48 30 36 81 19 48',
    '48:30:36N 81:19:48W',
    '48-30-36N 81-19-48W',
    `48º30'36'' -81º19'48''`,
    `N48°30,6' W81°19,8'`,
    '17 475627 5373040',
    '48.51, -81.33 WGS-84',
    '17N 0475627 5373040',
    'UTM Zone 17, 475627mE, 5373040mN (NAD83)',
    '17U 475 627 E 5 373 040 N',
    '475627E 5373040N zone 17',
    '17u 475,627 5,373,040',
  ])('reads %s', (text) => {
    expect(parseCoordinate(text)).toEqual({
      kind: 'point',
      point: { lat: expect.closeTo(48.51, 4), lon: expect.closeTo(-81.33, 4) },
    });
  });

  test('keeps an eastern longitude that is marked as one', () => {
    expect(parseCoordinate('48.51N 81.33E')).toMatchObject({ point: { lat: 48.51, lon: 81.33 } });
  });

  test.each([
    [`48°61'N 81°W`, 'The minutes must be under 60, not 61.'],
    [`48°30'75"N 81°W`, 'The seconds must be under 60, not 75.'],
    ['98.5, -81.3', 'The latitude must be 90° or less, not 98°.'],
    ['48.5, -181.3', 'The longitude must be 180° or less, not -181°.'],
    ['48.5N 81.3N', 'Give one latitude (N or S) and one longitude (E or W).'],
    ['475627 5373040', 'Add the UTM zone before the easting, as in 17U 475627 5373040.'],
    ['71U 475627 5373040', 'The UTM zone must be from 1 to 60, not 71.'],
    [
      '17U 475627 5373040 NAD27',
      'NAD27 can be over 200 m from this map’s NAD83. Convert the coordinates first.',
    ],
  ])('names the problem of %s', (text, message) => {
    expect(parseCoordinate(text)).toEqual({ kind: 'invalid', message });
  });

  test.each([
    '',
    'Red Lake',
    'New',
    '612847',
    '612 847',
    '48-81',
    '87-12',
    '48.51',
    '42A06K123',
    '11E/02A-59-K',
    'W-12',
  ])('does not take "%s" for a coordinate', (text) => {
    expect(parseCoordinate(text)).toBeNull();
  });

  test.each(COORDINATE_FORMATS)('reads %s back to within 2 m anywhere in Canada', (format) => {
    const generateMicrodegrees = (min, max) =>
      fc.integer({ min: min * 1e6, max: max * 1e6 }).map((value) => value / 1e6);
    fc.assert(
      fc.property(
        fc.record({ lat: generateMicrodegrees(42, 83), lon: generateMicrodegrees(-141, -53) }),
        (point) => {
          const parsed = parseCoordinate(formatCoordinate(point, format));
          expect(measureCourse(point, parsed.point).distanceMetres).toBeLessThan(2);
        },
      ),
      SEED,
    );
  });

  test('never returns a point that is off the globe', () => {
    const unit = fc.constantFrom('48', '81', '9', '475627', '9973040', '17U ', ...` ,.-°'"NSEW`);
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 10 }), (text) => {
        const { lat = 0, lon = 0 } = parseCoordinate(text)?.point ?? {};
        expect(Math.abs(lat) <= 90 && Math.abs(lon) <= 180).toBe(true);
      }),
      { ...SEED, numRuns: 5000 },
    );
  });
});
