import { describe, expect, test } from 'vitest';
import { buildWorkEntry } from '../../../test/support/saved-items';
import { WORK_RULES } from './provinces/work-rules-by-province';
import { DEFAULT_CATEGORY_ID, getCategory } from './work-rules';
import { computeTotals, formatQuantities } from './work-totals';

describe('computeTotals', () => {
  test('sums each category in the order of the form', () => {
    const { categoryTotals } = computeTotals(WORK_RULES.NS, [
      buildWorkEntry({ category: 'assays', costCents: 10 }),
      buildWorkEntry({ category: 'prospecting', costCents: 25_000 }),
      buildWorkEntry({ category: 'assays', costCents: 20 }),
    ]);
    expect(categoryTotals.map(({ category, costCents }) => [category.id, costCents])).toEqual([
      ['prospecting', 25_000],
      ['assays', 30],
    ]);
  });

  test.each([
    [100_000, 9_999, 109_999],
    [100_000, 10_000, 110_000],
    [100_000, 10_001, 110_000],
    [100_009, 50_000, 110_009],
    [0, 5_000, 0],
  ])(
    'credits work of %i and overhead of %i as %i cents in Nova Scotia',
    (workCents, overheadCents, expectedCents) => {
      const totals = computeTotals(WORK_RULES.NS, [
        buildWorkEntry({ category: 'prospecting', costCents: workCents }),
        buildWorkEntry({ category: 'field-supplies', costCents: overheadCents }),
      ]);
      expect(totals.creditedCents).toBe(expectedCents);
    },
  );

  test('credits supplies in full in Ontario', () => {
    const entries = [buildWorkEntry({ category: 'supplies', costCents: 5_000 })];
    expect(computeTotals(WORK_RULES.ON, entries).creditedCents).toBe(5_000);
  });

  test('leaves out a conflict copy', () => {
    const entries = [
      buildWorkEntry({ costCents: 700 }),
      buildWorkEntry({ costCents: 900, isConflictCopy: true }),
    ];
    expect(computeTotals(WORK_RULES.ON, entries).creditedCents).toBe(700);
  });
});

describe.each(Object.entries(WORK_RULES))('the rules of %s', (_province, rules) => {
  test('count an unknown category as other', () => {
    const { categoryTotals } = computeTotals(rules, [
      buildWorkEntry({ category: 'unknown', costCents: 700 }),
    ]);
    expect(categoryTotals).toMatchObject([{ category: { id: 'other' }, costCents: 700 }]);
  });

  test('have unique category IDs', () => {
    expect(new Set(rules.categories.map(({ id }) => id)).size).toBe(rules.categories.length);
  });

  test('have the default category', () => {
    expect(getCategory(rules, DEFAULT_CATEGORY_ID).id).toBe(DEFAULT_CATEGORY_ID);
  });
});

describe('formatQuantities', () => {
  test('sums each unit apart', () => {
    const entries = [
      buildWorkEntry({ quantity: 1199.9, unit: 'm' }),
      buildWorkEntry({ quantity: 1, unit: 'holes' }),
      buildWorkEntry({ quantity: 0.1, unit: 'm' }),
      buildWorkEntry({ quantity: null }),
    ];
    expect(formatQuantities(entries)).toBe('1,200 m, 1 hole');
  });
});
