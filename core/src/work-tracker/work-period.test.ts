import { describe, expect, test } from 'vitest';
import { getPeriodStart } from './work-period';

const TODAY = '2027-01-10';

describe('getPeriodStart', () => {
  test.each([
    [
      'starts the day after the last anniversary',
      'ON',
      '2019-03-11',
      '2027-03-11',
      1,
      '2026-03-12',
    ],
    ['covers Ontario’s two-year first term', 'ON', '2025-03-11', '2027-03-11', 1, '2025-03-11'],
    [
      'ends the first term at the second anniversary',
      'ON',
      '2024-03-11',
      '2027-03-11',
      1,
      '2026-03-12',
    ],
    ['covers Nova Scotia’s two-year term', 'NS', '2020-06-01', '2028-06-01', 2, '2026-06-02'],
    [
      'contains today when the due date is years away',
      'BC',
      '2015-05-20',
      '2031-05-20',
      1,
      '2026-05-21',
    ],
    ['keeps the period on its last day', 'BC', '2015-01-10', '2028-01-10', 1, '2026-01-11'],
    ['keeps the last period after the due date', 'BC', '2015-11-01', '2026-11-01', 1, '2025-11-02'],
    ['is null without a due date', 'ON', '2015-11-01', null, 1, null],
  ])('%s', (_title, province, issuedAt, expiresAt, periodYears, expectedStart) => {
    expect(getPeriodStart({ province, issuedAt, expiresAt }, periodYears, TODAY)).toBe(
      expectedStart,
    );
  });
});
