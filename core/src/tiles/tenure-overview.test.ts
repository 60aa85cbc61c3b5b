import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { expect, test } from 'vitest';
import { buildClaim } from '../../../test/support/records';
import { toEpochDay } from '../time/calendar-date';
import { createTenureProjector, listTenureOverviewTiles } from './tenure-overview';

const CLAIM_CENTRE = [-81.328125, 48.502083];

function listOverviewTiles(claims, maxZoom, maxFeaturesPerTile = 800) {
  const areas = claims.map(createTenureProjector('2027-01-10'));
  return [...listTenureOverviewTiles(areas, { maxZoom, maxFeaturesPerTile })];
}

test.each([
  ['the soonest of two future dates', '2027-02-01', '2028-02-01'],
  ['today over tomorrow', '2027-01-10', '2027-01-11'],
  ['a distant future date over a past one', '2040-01-01', '2027-01-09'],
  ['a future date over no date', '2040-01-01', null],
  ['no date over a past one', null, '2027-01-09'],
  ['the latest of two past dates', '2027-01-09', '1995-01-01'],
])('a shared pixel shows %s', (_rule, expectedDate, otherDate) => {
  const claims = [buildClaim({ expiresAt: expectedDate }), buildClaim({ expiresAt: otherDate })];

  for (const orderedClaims of [claims, claims.toReversed()]) {
    const [{ features }] = listOverviewTiles(orderedClaims, 0);
    expect(features.map(({ properties }) => properties.expiryDay)).toEqual([
      expectedDate === null ? undefined : toEpochDay(expectedDate),
    ]);
  }
});

test('covers a claim with one GeoJSON feature at each zoom', () => {
  const zooms = listOverviewTiles([buildClaim()], 8).flatMap(({ tile, features }) =>
    features.filter((feature) => booleanPointInPolygon(CLAIM_CENTRE, feature)).map(() => tile.z),
  );

  expect(zooms).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8]);
});

test('lowers the resolution of a tile that has more than maxFeaturesPerTile features', () => {
  const claims = Array.from({ length: 20 }, (_, index) =>
    buildClaim({
      point: { lat: 48.5, lon: -81.4 + index * 0.02 },
      expiresAt: `${2030 + index}-01-01`,
    }),
  );

  const featureCounts = listOverviewTiles(claims, 8, 5).map(({ features }) => features.length);

  expect(Math.max(...featureCounts)).toBeLessThanOrEqual(5);
});
