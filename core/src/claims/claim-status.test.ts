import { describe, expect, test } from 'vitest';
import { buildClaim } from '../../../test/support/records';
import { addDays, formatDate } from '../time/calendar-date';
import { getClaimStatus, toClaim } from './claim-status';

const TODAY = '2027-01-10';

test.each([
  [366, 'active'],
  [365, 'expiring_year'],
  [91, 'expiring_year'],
  [90, 'expiring_90'],
  [0, 'expiring_90'],
  [-1, 'expired'],
])('with %i days left the status is %s', (daysLeft, expected) => {
  expect(
    getClaimStatus({ kind: 'claim', expiresAt: addDays(TODAY, daysLeft), removedAt: null }, TODAY),
  ).toBe(expected);
});

test('an application is pending whatever its date', () => {
  expect(
    getClaimStatus({ kind: 'application', expiresAt: '2020-01-01', removedAt: null }, TODAY),
  ).toBe('pending');
});

test('a claim that left the registry before its date is removed', () => {
  expect(
    getClaimStatus({ kind: 'claim', expiresAt: '2027-01-05', removedAt: '2027-01-02' }, TODAY),
  ).toBe('removed');
});

test('a listed claim past its date is still held', () => {
  expect(toClaim(buildClaim({ expiresAt: '2020-01-01' }), new Date(TODAY))).toMatchObject({
    status: 'expired',
    isHeld: true,
  });
});

describe('the date is that of the province', () => {
  test.each([
    ['ON', '2027-03-15', '2027-03-16T03:30Z', 'expiring_90'],
    ['BC', '2027-03-15', '2027-03-16T03:30Z', 'expiring_90'],
    ['NS', '2027-03-15', '2027-03-16T03:30Z', 'expired'],
    ['BC', '2027-01-15', '2027-01-16T07:30Z', 'expired'],
  ])('%s, due %s, at %s is %s', (province, expiresAt, instant, expected) => {
    expect(toClaim(buildClaim({ province, expiresAt }), new Date(instant)).status).toBe(expected);
  });

  test('a due date is shown as its own day', () => {
    expect(formatDate('2027-03-15')).toBe('15 Mar 2027');
  });
});
