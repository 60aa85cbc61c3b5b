import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildSample,
  buildSite,
  buildTargetSources,
  getTargetCentre,
  moveNorth,
} from '../../../test/support/prospecting-fixtures';
import { measureAreaHectares } from '../geometry/geodesy';
import { containsPoint } from '../geometry/nearest-point';
import { findTargetFeatures } from './target-features';
import { getSquareCentre, getSquareKeyAt, getSquarePolygon } from './target-grid';

const CENTRE = getTargetCentre();
const [OCCURRENCE, FAULT, ROCK] = buildTargetSources('Sample Ridge', CENTRE);
const NO_SOURCES = { occurrences: [], geochemistry: [], faults: [], bedrock: [], workings: [] };

function findTargets(sources) {
  return findTargetFeatures('ON', { ...NO_SOURCES, faults: [FAULT], bedrock: [ROCK], ...sources });
}

test('three sources that agree make a target, with a reason for each', () => {
  expect(findTargets({ occurrences: [OCCURRENCE] })).toMatchObject([
    {
      name: 'Near Sample Ridge',
      value: 30.2,
      commodities: ['Gold'],
      attributes: {
        OCCURRENCES: '1 occurrence',
        FAULTS: 'Mapped fault',
        BEDROCK: 'Mafic volcanic rocks',
      },
    },
  ]);
});

test.each([
  [5000, ['Gold'], 32.12],
  [10_100, ['Gold'], 30.2],
  [5000, ['Copper'], 30.2],
])('a second occurrence %i m away, of %j, makes the score %d', (metres, commodities, expected) => {
  const distantSite = buildSite('2', moveNorth(CENTRE, metres), { commodities });

  expect(findTargets({ occurrences: [OCCURRENCE, distantSite] })).toMatchObject([
    { value: expected },
  ]);
});

test('many features of two sources make no target', () => {
  const occurrences = [...'abcde'].map((id) => buildSite(id, CENTRE));

  expect(findTargets({ occurrences, faults: [] })).toEqual([]);
});

test('unfavourable rock does not agree', () => {
  const bedrock = [{ ...ROCK, category: 'felsic-intrusive' }];

  expect(findTargets({ occurrences: [OCCURRENCE], bedrock })).toEqual([]);
});

test.each([
  [990, 1],
  [1010, 0],
])('an occurrence %i m from the centre makes %i target', (metres, expectedCount) => {
  expect(findTargets({ occurrences: [buildSite('1', moveNorth(CENTRE, metres))] })).toHaveLength(
    expectedCount,
  );
});

test.each([
  [90, 1],
  [89.9, 0],
])('a sample at percentile %d makes %i target', (percentile, expectedCount) => {
  expect(findTargets({ geochemistry: [buildSample('1', CENTRE, percentile)] })).toHaveLength(
    expectedCount,
  );
});

const pointArbitrary = fc.record({
  lat: fc.integer({ min: 41_600, max: 56_900 }).map((value) => (value + 0.123) / 1000),
  lon: fc.integer({ min: -95_200, max: -59_600 }).map((value) => (value + 0.123) / 1000),
});

function getSquareAt(point) {
  return getSquarePolygon(getSquareCentre(getSquareKeyAt(point)));
}

test('every point is in its own square', () => {
  fc.assert(
    fc.property(pointArbitrary, (point) => containsPoint(getSquareAt(point), point)),
    { seed: 1 },
  );
});

test('every square is within 0.5% of 100 ha', () => {
  fc.assert(
    fc.property(
      pointArbitrary,
      (point) => Math.abs(measureAreaHectares(getSquareAt(point)) - 100) < 0.5,
    ),
    { seed: 1 },
  );
});
