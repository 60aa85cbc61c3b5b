import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildTitleRow } from '../../../../test/support/tenure-registry';
import { parseCurrentHolders, parseFormerHolders } from './ontario-holders';
import { readDate } from './tenure-fields';
import { listTenureSources, listTitleHistorySources } from './tenure-sources';

const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 500 };

function parseTitle(province, fields, sourceIndex = 0) {
  const source = listTenureSources(province)[sourceIndex];
  return source.parseRow(buildTitleRow(province, '600001', fields));
}

function readDateValue(value) {
  return readDate({ attributes: { DATE: value }, geometry: null }, 'DATE');
}

describe('a date', () => {
  test.each([
    [1_805_068_800_000, '2027-03-15'],
    ['1805068800000', '2027-03-15'],
    [305_251_200_000, '1979-09-04'],
    [-86_400_000, '1969-12-31'],
    ['2027-03-15Z', '2027-03-15'],
    ['2027-03-15T23:30:00-07:00', '2027-03-15'],
    ['2027/03/15 00:00:00', '2027-03-15'],
    [20_270_315, '2027-03-15'],
    ['1891-06-02Z', '1891-06-02'],
    ['1900-01-01Z', null],
    [null, null],
  ])('written as %j is %j', (value, expectedDate) => {
    expect(readDateValue(value)).toBe(expectedDate);
  });

  test.each(['2027-02-30', '03/04/2027', 'soon', 1e20, true, 1_805_068_800])(
    'written as %j is refused',
    (value) => {
      expect(() => readDateValue(value)).toThrow('DATE must be a date');
    },
  );

  test('is the same as epoch milliseconds and as text', () => {
    const property = fc.property(fc.integer({ min: -25_000, max: 50_000 }), (epochDay) => {
      const date = new Date(epochDay * 86_400_000);
      expect(readDateValue(date.getTime())).toBe(readDateValue(date.toISOString()));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('Nova Scotia', () => {
  test.each([
    ['GOOD_STAND', { kind: 'claim', registryStatus: 'Good standing' }],
    ['APPL_RNWL', { kind: 'claim', registryStatus: 'Renewal applied for' }],
    ['PENDING', { kind: 'application' }],
    ['NEW_CODE', { kind: 'claim', registryStatus: 'NEW_CODE' }],
  ])('holds ground with the status %s', (status, expectedTitle) => {
    expect(parseTitle('NS', { MINERAL_TENURE_STATUS_CODE: status })).toMatchObject(expectedTitle);
  });

  test('leaves out a terminated licence', () => {
    expect(parseTitle('NS', { MINERAL_TENURE_STATUS_CODE: 'TERMINATED' })).toBeNull();
  });

  test('recognises a lease among licences by its number', () => {
    expect(parseTitle('NS', { TENURE_NUMBER_ID: '98-1' }).kind).toBe('lease');
  });
});

describe('Ontario', () => {
  test('reads the same claim from the service and from the shapefile', () => {
    const [source] = listTenureSources('ON');
    const shapefileRow = buildTitleRow('ON', '600001', {
      TITLE_TY_1: 'Single Cell Mining Claim',
      TENURE_S_1: 'Active',
    });
    const attributes = {
      TENURE_NUMBER_ID: 600_001,
      TITLE_TYPE_DESC: 'Single Cell Mining Claim',
      TENURE_STATUS_DESC: 'Active',
      ISSUE_DATE: Date.parse('2025-03-11'),
      ANNIVERSARY_DATE: Date.parse('2026-03-11'),
      CLAIM_DUE_DATE: Date.parse('2027-03-11'),
      HOLDER: '(100) Sample Minerals Ltd.',
    };

    expect(source.parseRow({ ...shapefileRow, attributes })).toEqual(source.parseRow(shapefileRow));
  });

  test('refuses a row whose due date field is absent, as after a change of format', () => {
    const row = buildTitleRow('ON', '600001');
    delete row.attributes.CLAIM_DUE_;

    expect(() => listTenureSources('ON')[0].parseRow(row)).toThrow('CLAIM_DUE_DATE');
  });

  test.each([
    [{ TITLE_TYPE: 'Lease' }, 'LEA-600001', 'lease'],
    [{ TITLE_TYPE: 'PATENT' }, 'PAT-600001', 'patent'],
    [{ TITLE_TYPE: 'Licence of Occupation' }, 'MLO-600001', 'licence'],
    [{ TENURE_NUM: 'PAT-17' }, 'PAT-17', 'patent'],
  ])('numbers the land tenure %j as %s', (fields, tenureId, kind) => {
    expect(parseTitle('ON', fields, 1)).toMatchObject({ tenureId, kind });
  });

  test('splits holders whose names have commas and parentheses', () => {
    expect(parseCurrentHolders('(64.3) SAMPLE (CANADA) LTD., (35.7) SAMPLE, INC.')).toEqual({
      holder: 'SAMPLE (CANADA) LTD. (64.3%), SAMPLE, INC. (35.7%)',
      holderNames: ['SAMPLE (CANADA) LTD.', 'SAMPLE, INC.'],
    });
  });

  test('recovers any list of holder names', () => {
    const names = fc.array(fc.stringMatching(/^[A-Z][A-Z,.() ]{0,20}[A-Z.]$/), { minLength: 1 });
    const property = fc.property(names, (holderNames) => {
      const text = holderNames.map((name) => `(12.5) ${name}`).join(', ');
      expect(parseCurrentHolders(text).holderNames).toEqual(holderNames);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('does not take the client ID of a former holder for a share', () => {
    expect(parseFormerHolders('(101) Sample A Ltd. (60%), (102) Sample B Ltd. (40%)')).toBe(
      'Sample A Ltd. (60%), Sample B Ltd. (40%)',
    );
  });

  test("leaves the registry's test rows out of the history", () => {
    const row = buildTitleRow('ON', '1', { HOLDER: '(1) TEST CLIENT (100%)', STATUS: 'Cancelled' });

    expect(listTitleHistorySources('ON')[0].parseRow(row)).toBeNull();
  });
});

describe('British Columbia', () => {
  test.each([
    ['M', 'CLAIM', { tenureRight: 'mineral', kind: 'claim', typeLabel: 'Mineral claim' }],
    ['P', 'APPLICATION', { tenureRight: 'placer', kind: 'application' }],
    ['M', 'LEASE', { kind: 'lease' }],
    ['C', 'LICENSE', { tenureRight: 'coal', kind: 'licence' }],
  ])('reads the type %s %s', (type, subtype, expectedTitle) => {
    const fields = { TENURE_TYPE_CODE: type, TENURE_SUB_TYPE_DESCRIPTION: subtype };

    expect(parseTitle('BC', fields)).toMatchObject(expectedTitle);
  });

  test('counts the owners that the feed does not name', () => {
    expect(parseTitle('BC', { NUMBER_OF_OWNERS: 3 })).toMatchObject({
      holder: 'SAMPLE MINERALS LTD. and 2 others',
      holderNames: ['SAMPLE MINERALS LTD.'],
    });
  });
});
