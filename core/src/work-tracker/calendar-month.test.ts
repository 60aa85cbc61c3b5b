import { expect, test } from 'vitest';
import { addMonths, listMonthWeeks } from './calendar-month';

test.each([
  ['2027-01-10', -1, '2026-12-10'],
  ['2027-03-31', -1, '2027-02-28'],
  ['2028-02-29', -12, '2027-02-28'],
])('addMonths(%s, %i) is %s', (date, monthCount, expected) => {
  expect(addMonths(date, monthCount)).toBe(expected);
});

test('listMonthWeeks pads the first and the last week', () => {
  const weeks = listMonthWeeks('2027-01-10');
  expect([weeks[0], weeks.at(-1)]).toEqual([
    [null, null, null, null, null, '2027-01-01', '2027-01-02'],
    ['2027-01-31', null, null, null, null, null, null],
  ]);
});
