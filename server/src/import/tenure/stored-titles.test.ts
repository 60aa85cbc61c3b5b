import { describe, expect, test } from 'vitest';
import {
  buildTitleRow,
  createTenureRegistry,
  getTestCellKey,
} from '../../../../test/support/tenure-registry';
import { findClaimRecord } from '../../claims/claim-repository';
import { findLayerVersion } from '../layer-versions';

const TENURE_ID = '600001';

function buildRow(options?) {
  return buildTitleRow('BC', TENURE_ID, options);
}

/** Imports each list of British Columbia titles on a night of its own. */
async function importNights(...nights) {
  const registry = await createTenureRegistry('BC');
  const { database } = registry.backend;
  let result;
  for (const rows of nights) {
    registry.publishClaims(rows);
    [result] = await registry.importNight();
  }
  return {
    result,
    claim: await findClaimRecord(database, 'BC', TENURE_ID),
    version: await findLayerVersion(database, 'BC', 'claims'),
    titleRecords: await registry.listTitleRecords(),
    openedCells: await registry.listOpenedCells(),
  };
}

function withRing(row, selectPositions) {
  const ring = selectPositions(row.geometry.coordinates[0]);
  return { ...row, geometry: { type: 'Polygon', coordinates: [ring] } };
}

describe('a title', () => {
  test('is stored with its fields, cells and area', async () => {
    const { claim } = await importNights([buildRow({ cellCount: 2 })]);

    expect(claim).toMatchObject({
      typeLabel: 'Mineral claim',
      holder: 'SAMPLE MINERALS LTD.',
      issuedAt: '2025-03-11',
      expiresAt: '2027-03-11',
      cellKeys: [getTestCellKey('BC', 0), getTestCellKey('BC', 1)],
      areaHectares: expect.closeTo(38.9, 0),
    });
  });

  test('keeps text that has the delimiters of COPY', async () => {
    const text = 'A\t"B" \\N {C,D}\r\nÉ\\';

    const { claim } = await importNights([buildRow({ CLAIM_NAME: text, OWNER_NAME: text })]);

    expect(claim).toMatchObject({ name: text, holderNames: [text] });
  });

  test('is merged from the rows that share its number', async () => {
    const { claim } = await importNights([buildRow(), buildRow({ cellIndex: 2 })]);

    expect(claim.cellKeys).toEqual([getTestCellKey('BC', 0), getTestCellKey('BC', 2)]);
    expect(claim.geometry.type).toBe('MultiPolygon');
  });

  test('is marked removed on the first night without it', async () => {
    const { claim } = await importNights([buildRow()], [buildRow()], [], []);

    expect(claim).toMatchObject({ lastSeenImport: '2027-01-11', removedAt: '2027-01-12' });
  });

  test('is held again when it returns', async () => {
    const { claim, result } = await importNights([buildRow()], [], [buildRow()]);

    expect(result.addedClaimCount).toBe(1);
    expect(claim).toMatchObject({ removedAt: null, lastSeenImport: '2027-01-12' });
  });
});

describe('the data version', () => {
  test('rises with a renewal', async () => {
    const renewed = buildRow({ GOOD_TO_DATE: '2028-03-11Z' });

    const { result, version } = await importNights([buildRow()], [renewed]);

    expect(result).toMatchObject({ status: 'succeeded', changedClaimCount: 1 });
    expect(version.dataVersion).toBe(2);
  });

  test('stays when nothing changed, while the import date moves', async () => {
    const { result, version } = await importNights([buildRow()], [buildRow()]);

    expect(result.status).toBe('unchanged');
    expect(version).toMatchObject({ dataVersion: 1, importDate: '2027-01-11' });
  });
});

describe('geometry repair', () => {
  const bowtie = withRing(buildRow(), ([a, b, c, d]) => [a, c, b, d, a]);

  test('splits a ring that crosses itself', async () => {
    const { claim } = await importNights([bowtie]);

    expect(claim.geometry.type).toBe('MultiPolygon');
    expect(claim.areaHectares).toBeCloseTo(9.7, 0);
  });

  test('does not make an unchanged title look changed', async () => {
    expect((await importNights([bowtie], [bowtie])).result.status).toBe('unchanged');
  });

  test('closes an open ring', async () => {
    const { claim } = await importNights([withRing(buildRow(), (ring) => ring.slice(0, -1))]);

    expect(claim.areaHectares).toBeCloseTo(19.4, 0);
  });
});

describe('an unreadable row', () => {
  test('with a malformed date keeps the previous fields', async () => {
    const row = buildRow({ GOOD_TO_DATE: 'soon', CLAIM_NAME: 'NEW' });

    const { claim, result } = await importNights([buildRow()], [row]);

    expect(result).toMatchObject({ status: 'unchanged', brokenRowCount: 1 });
    expect(claim).toMatchObject({ removedAt: null, name: null, expiresAt: '2027-03-11' });
  });

  const renewed = buildRow({ GOOD_TO_DATE: '2028-03-11Z' });

  test.each([
    ['no geometry', { ...renewed, geometry: null }],
    ['no area', withRing(renewed, ([a, b]) => [a, b, b, a])],
  ])('with %s is renewed on its previous polygon', async (_, row) => {
    const { claim, result } = await importNights([buildRow()], [row]);

    expect(result).toMatchObject({ brokenRowCount: 1, openedCellCount: 0 });
    expect(claim).toMatchObject({ expiresAt: '2028-03-11', cellKeys: [getTestCellKey('BC', 0)] });
  });

  test('of an unknown type holds its ground as a mineral title', async () => {
    const { claim } = await importNights([buildRow({ TENURE_TYPE_CODE: 'X' })]);

    expect(claim).toMatchObject({ tenureRight: 'mineral', removedAt: null });
  });

  test('without a number keeps the titles under it', async () => {
    const registry = await createTenureRegistry('NS');
    registry.publishClaims([buildTitleRow('NS', '1')]);
    await registry.importNight();
    registry.publishClaims([buildTitleRow('NS', null)]);

    const [result] = await registry.importNight();

    expect(result).toMatchObject({ brokenRowCount: 1, removedClaimCount: 0, openedCellCount: 0 });
  });

  test('of a new title with a malformed date holds its ground', async () => {
    const lapsed = buildTitleRow('BC', '600000');

    const { claim, openedCells } = await importNights([lapsed], [buildRow({ ISSUE_DATE: '?' })]);

    expect(claim).toMatchObject({ issuedAt: null, expiresAt: '2027-03-11' });
    expect(openedCells).toEqual([]);
  });
});

describe('the history', () => {
  const transferred = buildRow({ OWNER_NAME: 'SAMPLE GOLD LTD.' });

  test('has one period for each holder of a removed title', async () => {
    const { titleRecords } = await importNights([buildRow()], [transferred], []);

    expect(titleRecords).toMatchObject([
      {
        endReason: 'transferred',
        holder: 'SAMPLE MINERALS LTD.',
        fromDate: '2025-03-11',
        toDate: '2027-01-11',
      },
      {
        endReason: 'removed',
        holder: 'SAMPLE GOLD LTD.',
        fromDate: '2027-01-11',
        toDate: '2027-01-12',
      },
    ]);
  });

  test('records the cells that a title gave up', async () => {
    const { titleRecords } = await importNights([buildRow({ cellCount: 2 })], [buildRow()]);

    expect(titleRecords).toMatchObject([
      { endReason: 'reduced', cellKeys: [getTestCellKey('BC', 1)] },
    ]);
  });

  test('has no ended period for a reinstated title', async () => {
    expect((await importNights([buildRow()], [], [buildRow()])).titleRecords).toEqual([]);
  });
});
