import { PROVINCE_CODES } from '@mining-claims/core/provinces/province-config';
import { kinks } from '@turf/kinks';
import { describe, expect, test } from 'vitest';
import { advanceNight } from './advance-night';
import { listCellKeys } from './cell-shape';
import { generateTenure } from './generate-tenure';

const START_DATE = '2027-01-10';

function listHeldCellKeys(titles) {
  return titles.filter((title) => !title.isPlacer).flatMap((title) => listCellKeys(title.shape));
}

test('has claim 612847, of 16 cells, due 60 days after the start date', () => {
  const claim = generateTenure('ON', START_DATE).titles.find(({ number }) => number === 612_847);
  expect([listCellKeys(claim.shape).length, claim.dueDate]).toEqual([16, '2027-03-11']);
});

describe.each(PROVINCE_CODES)('%s', (province) => {
  const tenure = generateTenure(province, START_DATE);
  const nextTenure = advanceNight(province, tenure, '2027-01-11');

  test('is the same every time', () => {
    expect(JSON.stringify(generateTenure(province, START_DATE))).toBe(JSON.stringify(tenure));
  });

  test('holds no cell twice', () => {
    const cellKeys = listHeldCellKeys(nextTenure.titles);
    expect(new Set(cellKeys).size).toBe(cellKeys.length);
  });

  test('has no polygon that crosses itself', () => {
    expect(nextTenure.titles.flatMap(({ geometry }) => kinks(geometry).features)).toEqual([]);
  });

  test('renews a claim overnight', () => {
    const dueDates = new Map(tenure.titles.map((title) => [title.number, title.dueDate]));
    const isRenewed = (title) => title.dueDate > dueDates.get(title.number);
    expect(nextTenure.titles.some(isRenewed)).toBe(true);
  });

  test('opens the cells of cancelled claims overnight, and not those of a regroup', () => {
    const endedTitles = nextTenure.endedTitles.slice(tenure.endedTitles.length);
    const cancelled = endedTitles.filter(({ endReason }) => endReason === 'Cancelled');
    const heldCellKeys = new Set(listHeldCellKeys(nextTenure.titles));
    const openedCellKeys = listHeldCellKeys(tenure.titles).filter((key) => !heldCellKeys.has(key));
    expect(endedTitles.length - cancelled.length).toBe(2);
    expect(new Set(openedCellKeys)).toEqual(new Set(listHeldCellKeys(cancelled)));
  });
});
