import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readGoldResult } from './gold-results';

test.each([
  [{ AU_PPB: 12.5 }, 12.5, '12.5'],
  [{ 'AU (PPB)': '12,5' }, 12.5, '12.5'],
  [{ AU_PPB: '1,250.5' }, 1250.5, '1250.5'],
  [{ AU_PPB: '1.250,5' }, 1250.5, '1250.5'],
  [{ AU_PPB: '1 250' }, 1250, '1250'],
  [{ AU_PPB: '>10000' }, 10000, '>10000'],
  [{ AU_PPM: '0.035' }, 35, '35'],
  [{ 'GOLD G/T': '0,125' }, 125, '125'],
  [{ AU_PPB: '<2' }, 0, '<2'],
  [{ AU_PPB: -2 }, 0, '<2'],
  [{ AU_PPB: 0 }, 0, 'Below detection'],
  [{ AU_PPB: 'BDL' }, 0, 'Below detection'],
  [{ GOLD_ICP_PPB: 3, GOLD_INAA_PPB: 9, GOLD_FA_PPB: null }, 9, '9'],
  [{ AU_DL_PPB: 2, AU_PPB: 7, WATER_GOLD_PPB: 90 }, 7, '7'],
])('reads %j as %d ppb', (attributes, goldPpb, displayValue) => {
  expect(readGoldResult(attributes)).toMatchObject({
    goldPpb: expect.closeTo(goldPpb),
    displayValue,
  });
});

test.each([null, 'n/a', '-9999'])('reads %j as no result', (value) => {
  expect(readGoldResult({ AU_PPB: value })).toBeNull();
});

test('refuses a comma that could mark thousands or decimals', () => {
  expect(() => readGoldResult({ AU_PPB: '1,250' })).toThrow(
    'AU_PPB is "1,250": the comma may mark',
  );
});

test('refuses a gold field without a unit, and names the fields', () => {
  expect(() => readGoldResult({ AU: 5, AUTHOR: 'x' })).toThrow('is among: AU, AUTHOR');
});

test('accepts a gold field without a unit when the source implies ppb', () => {
  expect(readGoldResult({ AUTHOR: 'x', AU_WT: 30, AU: 5 }, true).goldPpb).toBe(5);
});

test('reads a decimal comma as it reads a decimal point', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e7 }), (hundredths) => {
      const text = (hundredths / 100).toFixed(2);
      expect(readGoldResult({ AU_PPB: text.replace('.', ',') }).goldPpb).toBe(Number(text));
    }),
    { seed: 1 },
  );
});
