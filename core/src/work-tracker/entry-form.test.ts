import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildWorkEntry } from '../../../test/support/saved-items';
import { entryFormSchema, toEntryFormValues } from './entry-form';
import { WORK_RULES } from './provinces/work-rules-by-province';

function parseForm(overrides) {
  return entryFormSchema.safeParse({
    ...toEntryFormValues(WORK_RULES.ON, buildWorkEntry()),
    ...overrides,
  });
}

describe('entryFormSchema', () => {
  test('stores hours without a cost as 0 cents', () => {
    expect(parseForm({ cost: ' ', hours: '7,5' }).data).toMatchObject({ costCents: 0, hours: 7.5 });
  });

  test('stores no unit without a quantity', () => {
    expect(parseForm({ quantity: '', unit: 'days' }).data).toMatchObject({
      quantity: null,
      unit: null,
    });
  });

  test.each([
    [{ cost: '', hours: '' }, 'cost', 'Enter a cost, the hours, or both.'],
    [{ cost: '100000000.01' }, 'cost', 'This is too large. Check the digits.'],
    [{ hours: '9'.repeat(400) }, 'hours', 'This is too large. Check the digits.'],
    [{ workers: 'x'.repeat(1001) }, 'workers', 'Keep this to 1,000 characters.'],
  ])('refuses case %# with a message at its field', (overrides, field, message) => {
    expect(parseForm(overrides).error.issues).toMatchObject([{ path: [field], message }]);
  });

  test('changes no number of an entry that is opened and saved', () => {
    const numbers = fc.record({
      costCents: fc.integer({ min: 0, max: 10_000_000_000 }),
      hours: fc.nat(1_000_000).map((value) => value / 100),
      quantity: fc.nat(2_000_000).map((value) => value / 1000),
    });
    fc.assert(
      fc.property(numbers, (fields) => {
        const values = toEntryFormValues(WORK_RULES.ON, buildWorkEntry(fields));
        expect(entryFormSchema.parse(values)).toMatchObject(fields);
      }),
      { seed: 611, numRuns: 300 },
    );
  });
});
