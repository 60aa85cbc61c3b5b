import { expect, test } from 'vitest';
import { describeAlert } from './describe-alert';

const REMINDER = { kind: 'reminder', claimCount: 1, tenureIds: ['1'], expiresAt: '2027-03-15' };
const OPEN_GROUND = {
  kind: 'open_ground',
  areaName: 'North Belt',
  lapsedAt: '2027-01-10',
  dueDate: '2027-01-09',
  cellCount: 1,
  areaHectares: 21.4,
};

test.each([
  ['ON', 'Claim 1 expires today'],
  ['NS', 'Claim 1 reached the due date'],
])('counts the days of a reminder on the calendar of %s', (province, expectedTitle) => {
  const { title } = describeAlert({ ...REMINDER, province }, new Date('2027-03-16T03:30Z'));

  expect(title).toBe(expectedTitle);
});

test.each([
  ['ON', '2027-01-10', '21.4 ha · no staking before 12 Jan at 10:00.'],
  ['BC', '2027-01-10', '21.4 ha · no staking before 10 Jan at 10:00 (expected).'],
  ['NS', '2027-01-10', '21.4 ha.'],
  ['ON', '2027-01-13', '21.4 ha.'],
])('gives the reopening in %s on %s only if it is known and ahead', (province, date, expected) => {
  const { body } = describeAlert({ ...OPEN_GROUND, province }, new Date(`${date}T15:00Z`));

  expect(body.split(' See the ledger')[0]).toBe(expected);
});
