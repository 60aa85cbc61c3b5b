import { expandBounds, getPointBounds } from '@mining-claims/core/geometry/bounds';
import { containsPoint } from '@mining-claims/core/geometry/nearest-point';
import { getCellKeyAt } from '@mining-claims/core/grids/staking-grid';
import { listLayers } from '@mining-claims/core/layers/catalog';
import { MAX_VIEWPORT_FEATURE_COUNT, queryViewport } from '@mining-claims/core/packs/viewport';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { listSearchableLayers } from '@mining-claims/core/search/search-layers';
import { importProvince } from '@mining-claims/server/import/import-province';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  publishSampleTenure,
  startSampleRegistries,
} from '../../dev/sample-data/sample-registries';
import { createTemporaryBackend } from '../../dev/server/create-temporary-backend';
import { startLoopbackServer } from '../../dev/server/start-loopback-server';
import { expectSameAnswers, expectSameSearches, openRepositories } from './compare-repositories';

const TODAY = '2027-01-10';

describe('the Ontario pack, on the sample data', () => {
  const province = 'ON';
  const cleanups = [];
  let repositories, claims, features;

  /** Returns the first `rowCount` rows of each group, in an arbitrary but fixed order. */
  async function sampleRows(database, table, idColumn, groupColumns, rowCount) {
    const { rows } = await sql`
      select *, ${sql.ref(idColumn)} as id, json_build_object(
        'lat', ST_Y(ST_PointOnSurface(geometry)), 'lon', ST_X(ST_PointOnSurface(geometry))) as point
      from (
        select *, row_number() over (
          partition by ${sql.raw(groupColumns)} order by md5(${sql.ref(idColumn)})) as row_number
        from ${sql.table(table)}
      ) as numbered_rows where row_number <= ${rowCount}`.execute(database);
    expect(rows.length).toBeGreaterThan(10);
    return rows;
  }

  const listNames = () => [...claims, ...features].flatMap(({ name }) => name ?? []);
  const listPoints = () => [...claims, ...features].map(({ point }) => point);
  const listHolders = () => [...new Set(claims.flatMap(({ holderNames }) => holderNames))];

  beforeAll(async () => {
    const sample = { startDate: '2027-01-09', provinces: [province] };
    const registries = await startSampleRegistries(sample);
    const backend = await createTemporaryBackend(process.env.TEMPLATE_DATABASE_URL);
    cleanups.push(registries.close, backend.dispose);
    backend.sourceAccess = registries.sourceAccess;
    const server = await startLoopbackServer(backend);
    cleanups.push(() => server.close());
    // The second night leaves removed titles and opened cells.
    await importProvince(backend, province, { layerId: 'claims', importDate: sample.startDate });
    publishSampleTenure(registries, { ...sample, nightIndex: 1 });
    await importProvince(backend, province);

    repositories = await openRepositories(backend, province);
    const claimGroups = 'kind, tenure_right, is_legacy, removed_at';
    claims = await sampleRows(backend.database, 'claims', 'tenure_id', claimGroups, 4);
    features = await sampleRows(backend.database, 'features', 'id', 'layer_id', 1);
  });

  afterAll(async () => {
    for (const cleanup of cleanups.reverse()) await cleanup();
  });

  test('lists the same layers', () => expectSameAnswers(repositories, 'listLayers', [[]]));

  test('has the same fees', () => expectSameAnswers(repositories, 'getFeeTable', [[]]));

  test('returns the same claims', () =>
    expectSameAnswers(
      repositories,
      'getClaim',
      claims.map(({ id }) => [id]),
    ));

  test('returns the same features', () =>
    expectSameAnswers(
      repositories,
      'getFeature',
      features.map(({ layerId, id }) => [layerId, id]),
    ));

  test.each(['getGroundStatus', 'getPointReport'])('gives the same %s', (method) =>
    expectSameAnswers(
      repositories,
      method,
      listPoints().map((point) => [point]),
    ),
  );

  test('gives the same cell conditions', () => {
    const { grid, tenureRights } = PROVINCES[province];
    const cellKeys = [...new Set(listPoints().map((point) => getCellKeyAt(grid, point)))];
    return expectSameAnswers(
      repositories,
      'getCellConditions',
      tenureRights.map((tenureRight) => [cellKeys, tenureRight]),
    );
  });

  test('gives the same assessments', () =>
    expectSameAnswers(
      repositories,
      'assessClaim',
      claims.map(({ id }) => [id]),
    ));

  test('ranks the same targets', () =>
    expectSameAnswers(repositories, 'listTargets', [
      [{ offset: 0, isOpenGroundOnly: false }],
      [{ offset: 20, isOpenGroundOnly: false, commodity: 'Gold' }],
    ]));

  test('summarises holders alike', () =>
    expectSameAnswers(
      repositories,
      'getHolderSummary',
      listHolders().map((name) => [name]),
    ));

  test('pages the claims of holders alike', () =>
    expectSameAnswers(
      repositories,
      'getHolderPage',
      listHolders().map((name) => [name, 3, 10]),
    ));

  test.each([
    ['whole names', () => listNames()],
    ['prefixes', () => listNames().map((name, index) => name.slice(0, 1 + (index % 4)))],
    ['reversed words', () => listNames().map((name) => name.split(' ').reverse().join(' '))],
    ['typos', () => listNames().map((name) => `${name.slice(0, 3)}x${name.slice(4)}`)],
    ['tenure numbers', () => claims.flatMap(({ id }) => [id, id.slice(0, 3)])],
    ['holders', () => listHolders()],
  ])('finds the same results for %s', (_description, listTexts) =>
    expectSameSearches(
      repositories,
      listTexts().map((text) => ({ text })),
    ),
  );

  test('finds the same results in each layer', () =>
    expectSameSearches(
      repositories,
      listSearchableLayers(province).map(({ id }) => ({ layerId: id })),
    ));

  test('finds the same results for a commodity', () =>
    expectSameSearches(repositories, [{ commodity: 'Gold' }, { commodity: 'Copper', text: 's' }]));

  test('finds the same results near a point', () =>
    expectSameSearches(
      repositories,
      listPoints().map((point, index) => ({
        text: ['', 'la', 'gold'][index % 3],
        near: { ...point, radiusKm: [1, 10, 25, 50][index % 4] },
      })),
    ));

  test.each([3, 6, 8, 9, 10, 13])(
    'covers held ground within the limit at zoom %d',
    async (zoom) => {
      const layerIds = listLayers(province).map(({ id }) => id);
      for (const { layerId, point } of claims.filter(({ removedAt }) => !removedAt).slice(0, 6)) {
        const bounds = expandBounds(getPointBounds(point), 25_000_000 / 2 ** zoom);

        const collections = await queryViewport(repositories.pack, {
          layerIds,
          bounds,
          zoom,
          today: TODAY,
        });

        const drawnTitles = collections[layerId].features;
        const allFeatures = Object.values(collections).flatMap((collection) => collection.features);
        expect(drawnTitles.some(({ geometry }) => containsPoint(geometry, point))).toBe(true);
        expect(allFeatures.length).toBeLessThanOrEqual(MAX_VIEWPORT_FEATURE_COUNT);
      }
    },
  );
});
