import { expect, test } from 'vitest';
import { getEntitlement } from './entitlement';

const verification = {
  user: { isPro: true },
  verifiedAt: '2027-01-10T12:00:00Z',
  offlineEntitlementHours: 72,
};

test.each([
  ['pro', '71 hours after verification', '2027-01-13T11:00:00Z'],
  ['unverified', '72 hours after verification', '2027-01-13T12:00:00Z'],
  ['pro', 'when the clock is corrected by a minute', '2027-01-10T11:59:00Z'],
  ['unverified', 'when the clock is set back by a year', '2026-01-10T12:00:00Z'],
])('is %s %s', (expected, _description, now) => {
  expect(getEntitlement(verification, new Date(now))).toBe(expected);
});

test('never makes a free user unverified', () => {
  const freeVerification = { ...verification, user: { isPro: false } };

  expect(getEntitlement(freeVerification, new Date('2028-01-01T00:00:00Z'))).toBe('free');
});
