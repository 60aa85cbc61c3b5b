import { listLayers } from '@mining-claims/core/layers/catalog';
import { PROVINCE_CODES } from '@mining-claims/core/provinces/province-config';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DERIVATIONS } from '../../features/derive-layers';
import { listFeatureSources, listImportedLayerIds } from './feature-sources';
import { listRasterSources } from './raster-sources';

const ALL_SOURCES = PROVINCE_CODES.flatMap(listFeatureSources);
const POINT = { type: 'Point', coordinates: [-81.33, 48.51] };

function parseRow(sourceId, attributes, importDate = '2027-01-10') {
  return ALL_SOURCES.find(({ id }) => id === sourceId).parseRow(
    { attributes, geometry: POINT },
    importDate,
  );
}

function listLayerIds(province, symbolKinds) {
  return listLayers(province)
    .filter(({ symbol }) => symbolKinds.includes(symbol.kind))
    .map(({ id }) => id);
}

describe.each(PROVINCE_CODES)('in %s', (province) => {
  test('every feature layer is either imported or derived', () => {
    const derivedIds = DERIVATIONS.map(({ layerId }) => layerId);
    const importedIds = listLayerIds(province, ['point', 'line', 'area', 'labels']).filter(
      (id) => !derivedIds.includes(id),
    );

    expect(listImportedLayerIds(province).sort()).toEqual(importedIds.sort());
  });

  test('every raster layer has one source', () => {
    const layerIds = listRasterSources(province).map(({ layerId }) => layerId);

    expect(layerIds.sort()).toEqual(listLayerIds(province, ['raster']).sort());
  });

  test('every source of a layer whose licence is not open needs permission', () => {
    const restrictedIds = listLayers(province)
      .filter(({ licence }) => /permission|Restricted Map|No licence/.test(licence.name))
      .map(({ id }) => id);
    const sources = [...listFeatureSources(province), ...listRasterSources(province)];

    expect(sources.filter((source) => source.needsPermission)).toEqual(
      sources.filter((source) => restrictedIds.includes(source.layerId)),
    );
  });
});

test('source IDs are unique across provinces', () => {
  expect(new Set(ALL_SOURCES.map(({ id }) => id)).size).toBe(ALL_SOURCES.length);
});

describe('a feature ID', () => {
  test("is the publisher's identifier", () => {
    expect(parseRow('on-occurrences', { OBJECTID: 7, MDI_IDENT: 'MDI42A06' }).id).toBe('MDI42A06');
  });

  test('without one does not depend on OBJECTID or on the order of the fields', () => {
    fc.assert(
      fc.property(
        fc.dictionary(fc.stringMatching(/^F_[A-Z]{1,6}$/), fc.string({ minLength: 1 })),
        (values) => {
          const reversedValues = Object.fromEntries(Object.entries(values).reverse());
          expect(parseRow('on-faults', { OBJECTID: 1, ...values }).id).toBe(
            parseRow('on-faults', { ...reversedValues, OBJECTID: 2 }).id,
          );
        },
      ),
      { seed: 1 },
    );
  });

  test('without one differs between rows that differ', () => {
    expect(parseRow('on-faults', { TYPE: 'a' }).id).not.toBe(
      parseRow('on-faults', { TYPE: 'b' }).id,
    );
  });
});

test('names a feature by its name field, and not by that of its township', () => {
  const feature = parseRow('on-faults', { TOWNSHIP_NAME: 'TISDALE', FAULT_NAME: 'SAMPLE BREAK' });

  expect(feature).toMatchObject({ name: 'Sample Break', attributes: { TOWNSHIP_NAME: 'TISDALE' } });
});

test('drops a record link that is not an HTTP URL', () => {
  expect(parseRow('ns-protected-areas', { WEB_URL: 'tel:5550100' }).recordUrl).toBeNull();
});

test('reads a Nova Scotia occurrence with its commodities in words and its record link', () => {
  const attributes = {
    OCC_NUM: 'Z99-001',
    COMM_PRIM: 'W',
    COMM_LIST: 'Pb,  W,  Au',
    STATUS: 'Prospect',
  };

  expect(parseRow('ns-occurrences', attributes)).toMatchObject({
    category: 'rare-metals',
    commodities: ['Tungsten', 'Lead', 'Gold'],
    recordUrl: 'https://gesner.novascotia.ca/modb/queryView/singlereport.aspx?Occ_number=Z99-001',
  });
});

test('converts the length of a drill hole from feet', () => {
  expect(parseRow('on-drill-holes', { LENGTH: 500, LENGTH_UNIT: 'ft' }).attributes.LENGTH).toBe(
    '152.4',
  );
});

test("drops a drill hole's out-of-range values", () => {
  const attributes = { HOLE_IDENT: 1, AZIMUTH: 900, DIP: -990, LENGTH: -289, YEAR_DRILLED: 2034 };

  expect(parseRow('on-drill-holes', attributes).attributes).toEqual({ HOLE_IDENT: '1' });
});

test('keeps a drill year once the import date has reached it', () => {
  const hole = parseRow('on-drill-holes', { YEAR_DRILLED: 2034 }, '2034-01-01');

  expect(hole.attributes.YEAR_DRILLED).toBe('2034');
});

test.each([
  [{ AZIMUTH: '135' }, 135],
  [{ AZIMUTH: '135,5°' }, 135.5],
  [{ BEARING: 360 }, 0],
  [{ AZIMUTH: 999 }, null],
  [{ TYPE: 'Drumlin' }, null],
])('reads the ice flow of %j as %j', (attributes, expected) => {
  expect(parseRow('on-ice-flow', attributes).value).toBe(expected);
});

test.each([
  ['N', 'Y', 'Y', 'N', 'closed'],
  ['N', 'Y', 'N', 'N', 'closed-mineral'],
  ['N', 'N', 'Y', 'N', 'closed-placer'],
  ['N', 'N', 'N', 'Y', 'coal'],
  ['N', null, null, null, 'closed'],
  ['N', 'N', 'N', 'N', 'conditional'],
  ['C', 'Y', 'Y', 'N', 'conditional'],
  ['?', 'Y', 'N', 'N', 'conditional'],
  ['T', 'N', 'Y', 'N', undefined],
])(
  'classes reserve code %s (mineral %s, placer %s, coal %s) as %s',
  (code, mineral, placer, coal, expected) => {
    const attributes = {
      MTA_SITE_ORDER_RESTR_CODE: code,
      SITE_MINERAL_IND: mineral,
      SITE_PLACER_IND: placer,
      SITE_COAL_IND: coal,
    };

    expect(parseRow('bc-mineral-reserves', attributes)?.category).toBe(expected);
  },
);

test('keeps a no-registration reserve out of the placer areas', () => {
  expect(parseRow('bc-placer-areas', { MTA_SITE_ORDER_RESTR_CODE: 'N' })).toBeNull();
});

test("separates British Columbia's surveys by material and method", () => {
  const feature = parseRow('bc-geochemistry', { MATERIAL: 'LAKE SEDIMENT', GOLD_INAA_PPB: 4 });

  expect(feature.attributes.SURVEY).toBe('Lake sediment, neutron activation');
});
