import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalizeText, splitWords } from './normalize-text';

test.each([
  ["O'Brien Mine", 'obrienmine'],
  ['o’brien', 'obrien'],
  ['Rivière Dorée', 'rivieredoree'],
  ['Lac du Cœur', 'lacducoeur'],
  ['ḰENNES', 'kennes'],
  ['ȽÁU,WELṈEW̱', 'lauwelnew'],
  ['DDH-87/12', 'ddh8712'],
  ['Ｒｅｄ　Ｌａｋｅ', 'redlake'],
])('normalises %s to %s', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test('keeps a possessive in its word', () => {
  expect(splitWords('St. Mary’s River')).toEqual(['st', 'marys', 'river']);
});

test('returns only ASCII letters and digits, whatever the input', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => /^[a-z0-9]*$/.test(normalizeText(text))),
    { seed: 1 },
  );
});
