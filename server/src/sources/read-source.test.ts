import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { startFakeRegistries, type FakeRegistries } from '../../../dev/registries/fake-registries';
import type { FaultKind } from '../../../dev/registries/faults';
import type { ArcGisQuirk } from '../../../dev/registries/publication';
import { collectRows, createSquare } from '../../../test/support/source-rows';
import { readSource } from './read-source';
import type { SourceLocation } from './source-definition';
import { RowCountMismatchError, SourceError } from './source-error';

const ARCGIS = {
  protocol: 'arcgis',
  serviceUrl: 'https://gis.example/arcgis/rest/services/Tenure/FeatureServer',
  layerId: 1,
} as const;
const WFS = {
  protocol: 'wfs',
  serviceUrl: 'https://maps.example/geo/pub/wfs',
  typeName: 'pub:TENURE',
  sortBy: 'NUMBER',
} as const;
const SOCRATA = {
  protocol: 'socrata',
  resourceUrl: 'https://data.example/resource/abcd-1234.geojson',
} as const;
const STAC = {
  protocol: 'stac',
  searchUrl: 'https://cube.example/stac/api/search?collections=lidar',
} as const;
const ZIP = { protocol: 'file', url: 'https://files.example/tenure.zip' } as const;
const SERVICES = [ARCGIS, WFS, SOCRATA, STAC];
const SOURCE = { id: 'claims' };

const NUMBERS = ['01', '02', '03', '04', '05', '06', '07'];
const ROWS = NUMBERS.map((number, index) => ({
  attributes: { NUMBER: number, NAME: 'Rivière Dorée' },
  geometry: createSquare(-81 + index, 48, 0.5),
}));

let registries: FakeRegistries;
beforeEach(async () => {
  registries = await startFakeRegistries();
});
afterEach(() => registries.close());

function publishRows(location: SourceLocation, options = {}, rows = ROWS) {
  registries.publish({ ...SOURCE, location }, rows, { maxPageSize: 3, ...options });
}

function openSource(location: SourceLocation, options = {}) {
  return readSource(location, { sourceAccess: registries.sourceAccess, ...options });
}

async function readNumbers(location: SourceLocation, options = {}) {
  const rows = await collectRows(await openSource(location, options));
  return rows.map((row) => row.attributes.NUMBER);
}

function recordDelays() {
  const delays: number[] = [];
  registries.sourceAccess.requestPolicy = { sleep: async (delay) => void delays.push(delay) };
  return delays;
}

describe.each([...SERVICES, ZIP])('$protocol', (location) => {
  const faultKinds: FaultKind[] = [
    'http-error',
    'error-body',
    'html-body',
    'empty-body',
    'connection-reset',
    'rate-limit',
  ];
  const fromPage = location === ZIP ? 1 : 2;

  test('reads 7 rows from a service that returns at most 3 a page', async () => {
    publishRows(location);
    expect(await collectRows(await openSource(location))).toMatchObject(ROWS);
  });

  test('reads an empty layer', async () => {
    publishRows(location, {}, []);
    expect(await readNumbers(location)).toEqual([]);
  });

  test.each(faultKinds)('yields each row once after two %s faults', async (kind) => {
    publishRows(location);
    registries.injectFault(SOURCE, { kind, fromPage, times: 2 });
    expect(await readNumbers(location)).toEqual(NUMBERS);
  });

  test.each([...faultKinds, 'truncated-body'] as const)('fails on a lasting %s', async (kind) => {
    publishRows(location);
    registries.injectFault(SOURCE, { kind, fromPage });
    await expect(readNumbers(location)).rejects.toThrow(SourceError);
  });

  test('names a missing required field', async () => {
    publishRows(location);
    await expect(readNumbers(location, { requiredFields: ['NUMBER', 'DUE'] })).rejects.toThrow(
      'The source lacks the fields DUE.',
    );
  });
});

describe('row counts', () => {
  test.each(SERVICES)('returns the count of a $protocol service', async (location) => {
    publishRows(location);
    expect((await openSource(location)).rowCount).toBe(7);
  });

  test.each(SERVICES)('rejects a $protocol download below the count', async (location) => {
    publishRows(location);
    registries.injectFault(SOURCE, { kind: 'wrong-count' });
    await expect(readNumbers(location)).rejects.toThrow(new RowCountMismatchError(7, 8));
  });

  test('rejects a download when the count has changed by its end', async () => {
    publishRows(ARCGIS);
    const contents = await openSource(ARCGIS);
    registries.injectFault(SOURCE, { kind: 'wrong-count' });
    await expect(collectRows(contents)).rejects.toThrow(RowCountMismatchError);
  });
});

describe.each([ARCGIS, SOCRATA, ZIP])('$protocol fingerprint', (location) => {
  async function getFingerprint(rows: typeof ROWS) {
    publishRows(location, {}, rows);
    return (await openSource(location)).fingerprint;
  }

  test('stays the same for the same rows', async () => {
    expect(await getFingerprint(ROWS)).toBe(await getFingerprint(ROWS));
  });

  test('changes with the rows', async () => {
    expect(await getFingerprint(ROWS)).not.toBe(await getFingerprint(ROWS.toReversed()));
  });
});

describe('retries', () => {
  test('doubles the delay after each failure', async () => {
    const delays = recordDelays();
    publishRows(WFS);
    registries.injectFault(SOURCE, { kind: 'http-error' });
    await expect(readNumbers(WFS)).rejects.toThrow('answered HTTP 503');
    expect(delays).toEqual([2000, 4000, 8000, 16_000, 32_000]);
  });

  test('waits as long as Retry-After asks', async () => {
    const delays = recordDelays();
    publishRows(WFS);
    registries.injectFault(SOURCE, { kind: 'rate-limit', times: 1 });
    await readNumbers(WFS);
    expect(delays).toEqual([30_000]);
  });

  test('does not retry a WFS request error', async () => {
    await expect(openSource(WFS)).rejects.toThrow('HTTP 400: Feature type pub:TENURE unknown');
    expect(registries.requestUrls).toHaveLength(1);
  });

  test('does not retry an ArcGIS token refusal', async () => {
    publishRows(ARCGIS);
    registries.injectFault(SOURCE, { kind: 'token-required', times: 1 });
    await expect(readNumbers(ARCGIS)).rejects.toThrow('Token Required');
  });

  test('times out when a reply stalls', async () => {
    publishRows(ZIP);
    registries.injectFault(SOURCE, { kind: 'stall' });
    registries.sourceAccess.requestPolicy = { timeoutMilliseconds: 50, retryCount: 0 };
    await expect(readNumbers(ZIP)).rejects.toThrow('no data for 50 ms');
  });

  test.each([ARCGIS, WFS])('reduces an oversized $protocol page', async (location) => {
    const rows = Array.from({ length: 300 }, (_, index) => ({
      ...ROWS[0],
      attributes: { NUMBER: index },
    }));
    publishRows(location, { maxPageSize: 2000, maxRenderableRowCount: 250 }, rows);
    expect(await readNumbers(location)).toHaveLength(300);
  });

  test('stops when the signal is aborted', async () => {
    publishRows(ARCGIS);
    await expect(openSource(ARCGIS, { signal: AbortSignal.abort() })).rejects.toThrow('aborted');
  });
});

describe('ArcGIS', () => {
  test.each<ArcGisQuirk[]>([
    ['no-pagination'],
    ['no-transfer-limit-flag'],
    ['short-pages'],
    ['empty-second-page'],
    ['html-past-last-page'],
    ['count-fails'],
    ['count-fails', 'ids-fail', 'no-transfer-limit-flag'],
  ])('reads every row of a server with the quirks %s', async (...quirks) => {
    publishRows(ARCGIS, { quirks });
    expect(await readNumbers(ARCGIS)).toEqual(NUMBERS);
  });

  test('fails when the server repeats the first page', async () => {
    publishRows(ARCGIS, { quirks: ['repeats-first-page'] });
    await expect(readNumbers(ARCGIS)).rejects.toThrow('repeats a page');
  });

  test('refuses a group layer', async () => {
    publishRows(ARCGIS, { quirks: ['group-layer'] });
    await expect(openSource(ARCGIS)).rejects.toThrow('is the group layer');
  });

  test('finds a renumbered layer by its name', async () => {
    const location = { ...ARCGIS, layerName: 'Mineral Leases' };
    publishRows(location, { layerId: 10 });
    expect(await readNumbers(location)).toEqual(NUMBERS);
  });

  test('posts a query that is too long for a URL', async () => {
    const location = { ...ARCGIS, where: `NUMBER IN (${"'01',".repeat(400)}'02')` };
    publishRows(location);
    expect(await readNumbers(location)).toEqual(NUMBERS);
  });

  test('lists the fields before reading any row', async () => {
    publishRows(ARCGIS);
    expect((await openSource(ARCGIS)).fields).toEqual(['OBJECTID', 'NUMBER', 'NAME']);
  });
});

test('fails when a WFS layer shifts between pages with its count unchanged', async () => {
  publishRows(WFS);
  const { rows } = await openSource(WFS);
  await rows[Symbol.asyncIterator]().next();
  publishRows(WFS, {}, [
    ...ROWS.slice(1),
    { ...ROWS[0], attributes: { NUMBER: '08', NAME: 'New' } },
  ]);
  await expect(collectRows({ rows })).rejects.toThrow('changed during the download');
});
