import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatMoney } from '../text/format-number';
import { parseCents, parseDecimal } from './parse-decimal';

const PROPERTY_OPTIONS = { seed: 610, numRuns: 1000 };
const centsArbitrary = fc.integer({ min: 0, max: 10_000_000_000 });

describe('parseCents', () => {
  test.each([
    ['1,234.50', 123450],
    ['$1234.5', 123450],
    ['1 234,50', 123450],
    ['1\u202f234,50\u00a0$', 123450],
    ['1.234,50', 123450],
    [' CA$ 1,234.50 ', 123450],
    ['1234.50 cad', 123450],
    ['1,234', 123400],
    ['1,234,567', 123456700],
    ['12,5', 1250],
    ['12.', 1200],
    ['.07', 7],
    ['1.15', 115],
    ['0', 0],
  ])('reads %j as %i cents', (text, expectedCents) => {
    expect(parseCents(text)).toEqual({ value: expectedCents });
  });

  test.each([
    ['1.234', 'The point has three digits after it. Type 1234, or use 2 decimals.'],
    ['1234.567', 'Use at most 2 decimals.'],
    ['0,125', 'Use at most 2 decimals.'],
    ['12,34,56', 'groups of three'],
    ['12 50', 'groups of three'],
    ['1,23.45', 'groups of three'],
    ['1.2.3', 'groups of three'],
    ['-5', 'negative'],
    ['$-5', 'negative'],
    ['1e3', 'digits only'],
    ['US$5', 'digits only'],
    ['$', 'digits only'],
    ['.', 'digits only'],
  ])('refuses %j and names the cause', (text, expectedProblem) => {
    expect(parseCents(text)).toEqual({ problem: expect.stringContaining(expectedProblem) });
  });

  test('reads any amount alike in every notation', () => {
    const separators = fc.constantFrom(
      ['', '.'],
      ['', ','],
      [',', '.'],
      [' ', ','],
      ['\u00a0', '.'],
      ['.', ','],
    );
    const currency = fc.constantFrom(['', ''], ['$', ''], ['', ' $'], ['CAD ', '']);
    fc.assert(
      fc.property(
        centsArbitrary,
        separators,
        currency,
        (cents, [group, mark], [prefix, suffix]) => {
          const digits = String(cents).padStart(3, '0');
          const dollars = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, group);
          expect(parseCents(prefix + dollars + mark + digits.slice(-2) + suffix)).toEqual({
            value: cents,
          });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('reads back what formatMoney writes', () => {
    const wholeDollars = fc.nat(2_000_000).map((dollars) => 100 * dollars);
    fc.assert(
      fc.property(fc.oneof(centsArbitrary, wholeDollars), (cents) => {
        expect(parseCents(formatMoney(cents))).toEqual({ value: cents });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('returns whole cents or a problem for any text', () => {
    const text = fc.string({ unit: fc.constantFrom(...'0123456789 ,.$-e') });
    fc.assert(
      fc.property(text, (input) => {
        const result = parseCents(input);
        return 'problem' in result || (Number.isInteger(result.value) && result.value >= 0);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseDecimal with three decimals', () => {
  test.each([
    ['1.234', 1.234],
    ['0,125', 0.125],
    ['1 234', 1234],
  ])('reads %j as %d', (text, expected) => {
    expect(parseDecimal(text, 3)).toEqual({ value: expected });
  });

  test('offers both readings of 1,234', () => {
    expect(parseDecimal('1,234', 3)).toEqual({
      problem: 'The comma could mark thousands or decimals. Type 1234 or 1.234.',
    });
  });
});
