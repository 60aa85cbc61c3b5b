import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseCellId, toCellKey } from '../grids/staking-grid';
import { PROVINCES } from '../provinces/provinces';
import { groupAdjoiningCells } from './group-cells';
import { createCellGroups, quoteCharge } from './staking-quote';
import { formatTractDescription } from './tract-description';

function buildFeeTable(unit, tiers) {
  const fees = tiers.map(([tierStart, amountCents]) => ({
    kind: 'staking',
    tenureRight: 'mineral',
    tierStart,
    amountCents,
    isConfirmed: true,
    updatedOn: '2027-01-10',
  }));
  return { unit, fees };
}

function describeCells(province, cellIds) {
  const cellKeys = cellIds.map((cellId) => parseCellId(PROVINCES[province].grid, cellId));
  return formatTractDescription(
    province,
    'mineral',
    createCellGroups(province, cellKeys),
    'decimal',
  );
}

describe('the fee', () => {
  test('by area is rounded to the cent', () => {
    const groups = [{ cellCount: 4, areaHectares: 77.71 }];

    const fee = quoteCharge(buildFeeTable('hectare', [[1, 175]]), 'staking', 'mineral', groups);

    expect(fee.amountCents).toBe(13_599);
  });

  test('of each group comes from its own tier', () => {
    const feeTable = buildFeeTable('cell', [
      [1, 1000],
      [11, 1500],
    ]);

    const fee = quoteCharge(feeTable, 'staking', 'mineral', [{ cellCount: 10 }, { cellCount: 11 }]);

    expect(fee).toMatchObject({ amountCents: 26_500, rateCents: null });
  });

  test('is null for a right that the table lacks', () => {
    expect(quoteCharge(buildFeeTable('cell', [[1, 1000]]), 'staking', 'placer', [])).toBeNull();
  });
});

describe('groups', () => {
  const cellKeysArbitrary = fc.uniqueArray(
    fc.record({ column: fc.nat(9), row: fc.nat(9) }).map(toCellKey),
    { maxLength: 80, size: 'max' },
  );

  test('cells that share only a corner do not adjoin', () => {
    const cellKeys = [toCellKey({ column: 1, row: 1 }), toCellKey({ column: 2, row: 2 })];

    expect(groupAdjoiningCells(cellKeys, 25)).toHaveLength(2);
  });

  test('every cell is in exactly one group', () => {
    fc.assert(
      fc.property(cellKeysArbitrary, (cellKeys) => {
        expect(groupAdjoiningCells(cellKeys, 25).flat().sort()).toEqual([...cellKeys].sort());
      }),
      { seed: 1 },
    );
  });

  test('every group is connected and within the limit', () => {
    fc.assert(
      fc.property(cellKeysArbitrary, (cellKeys) =>
        groupAdjoiningCells(cellKeys, 25).every(
          (group) => group.length <= 25 && groupAdjoiningCells(group, Infinity).length === 1,
        ),
      ),
      { seed: 1 },
    );
  });

  test.each([
    ['NS', [80, 20]],
    ['ON', [25, 25, 25, 25]],
    ['BC', [100]],
  ])('in %s a row of 100 cells becomes %j', (province, expectedCounts) => {
    const cellKeys = Array.from({ length: 100 }, (_, index) =>
      toCellKey({ column: 19_000 + index, row: 12_500 }),
    );

    expect(createCellGroups(province, cellKeys).map(({ cellCount }) => cellCount)).toEqual(
      expectedCounts,
    );
  });
});

describe('the tract description', () => {
  test('has a line for each Nova Scotia tract, with the letters in order', () => {
    const cellIds = ['Q', 'K', 'J', 'P'].map((letter) => `11E/02A-59-${letter}`);

    expect(describeCells('NS', [...cellIds, '11E/02A-58-N'])).toContain(
      '11E/02A Tract 58 Claim N\n11E/02A Tract 59 Claims JK PQ\n',
    );
  });

  test('numbers the groups that do not adjoin', () => {
    const text = describeCells('ON', ['42A06K124', '42A06A400', '42A06K123']);

    expect(text).toContain(
      'Ontario mineral claim 1 of 2: 2 cells, 42.8 ha\n42A06K123, 42A06K124\n',
    );
    expect(text).toContain('Ontario mineral claim 2 of 2: 1 cell, 21.5 ha\n42A06A400\n');
  });

  test('gives the corners of the group, not of each cell', () => {
    const corners = describeCells('ON', ['42A06K123', '42A06K124']).match(/^48.*$/gm);

    expect(corners.sort()).toEqual([
      '48.47083, -81.35000',
      '48.47083, -81.36250',
      '48.47500, -81.35000',
      '48.47500, -81.36250',
    ]);
  });

  test('is an application in British Columbia', () => {
    expect(describeCells('BC', ['094H02B057D'])).toMatch(
      /^British Columbia mineral application: 1 cell.*\n094H02B057D\n/,
    );
  });
});
