import { expect, test } from 'vitest';
import { buildClaim } from '../../../test/support/records';
import { toEpochDay } from '../time/calendar-date';
import { buildTenureOverview, createTenureProjector } from './tenure-overview';

function buildWorldOverview(claims) {
  const areas = claims.map(createTenureProjector('2027-01-10'));
  return buildTenureOverview(areas, { z: 0, x: 0, y: 0 }, { pixelsPerSide: 256, hasMargin: false });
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
    const regions = buildWorldOverview(orderedClaims);
    expect(regions.map(({ properties }) => properties.expiryDay)).toEqual([
      expectedDate === null ? undefined : toEpochDay(expectedDate),
    ]);
  }
});
