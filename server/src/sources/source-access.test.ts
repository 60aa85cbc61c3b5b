import { expect, test, vi } from 'vitest';
import { relocateSource, resolveLocation } from './resolve-location';
import { readSourceAccess } from './source-access';

const SERVICE_URL = 'https://new.example/arcgis/rest/services/Tenure/MapServer';
const ARCGIS = {
  protocol: 'arcgis',
  serviceUrl: 'https://old.example',
  layerId: 1,
  layerName: 'Licences',
} as const;
const WFS = {
  protocol: 'wfs',
  serviceUrl: 'https://old.example',
  typeName: 'T',
  sortBy: 'ID',
} as const;
const OPERATOR = { protocol: 'operator' } as const;

function readAccess(environment, warn = vi.fn()) {
  return readSourceAccess(environment, { warn });
}

test('permits only the listed sources', () => {
  const { isPermitted } = readAccess({ PERMITTED_SOURCE_IDS: 'on-claims, on-grid' });
  expect(['on-claims', 'on-grid', 'on-patents-leases'].map(isPermitted)).toEqual([
    true,
    true,
    false,
  ]);
});

test('logs the sources that still need permission', () => {
  const warn = vi.fn();
  readAccess({ PERMITTED_SOURCE_IDS: 'on-claims' }, warn);
  const { unpermittedSourceIds } = warn.mock.calls[0][0];
  expect(unpermittedSourceIds).toContain('on-patents-leases');
  expect(unpermittedSourceIds).not.toContain('on-claims');
});

test.each([
  [{ PERMITTED_SOURCE_IDS: 'on-claim' }, 'names no source: on-claim.'],
  [{ SOURCE_URL_ON_CLAIM: '/data/a.zip' }, 'names no source: SOURCE_URL_ON_CLAIM.'],
])('refuses the misspelt setting %j', (environment, expectedMessage) => {
  expect(() => readAccess(environment)).toThrow(expectedMessage);
});

test("gives an operator source the operator's file", () => {
  const sourceAccess = readAccess({ SOURCE_URL_BC_GRID: '/data/grid.gpkg' });
  expect(resolveLocation({ id: 'bc-grid', location: OPERATOR }, sourceAccess)).toEqual({
    protocol: 'file',
    url: '/data/grid.gpkg',
  });
});

test.each([
  [ARCGIS, SERVICE_URL, { ...ARCGIS, serviceUrl: SERVICE_URL }],
  [ARCGIS, `${SERVICE_URL}/7`, { protocol: 'arcgis', serviceUrl: SERVICE_URL, layerId: 7 }],
  [WFS, 'https://new.example/geo/wfs', { ...WFS, serviceUrl: 'https://new.example/geo/wfs' }],
  [WFS, 'claims.geojson', { protocol: 'file', url: 'claims.geojson' }],
])('relocates %j to %s', (location, url, expectedLocation) => {
  expect(relocateSource(location, url)).toEqual(expectedLocation);
});

test('chooses an archive member by the whole name after #', () => {
  const { memberPattern } = relocateSource(OPERATOR, '/data/a.zip#Faults (old)');
  const names = ['shp/faults (old).shp', 'minor faults (old).shp'];
  expect(names.filter((name) => memberPattern.test(name))).toEqual(['shp/faults (old).shp']);
});
