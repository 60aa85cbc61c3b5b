import { expandBounds, getPointBounds } from '@mining-claims/core/geometry/bounds';
import { containsPoint } from '@mining-claims/core/geometry/nearest-point';
import { getCellId, getCellKeyAt } from '@mining-claims/core/grids/staking-grid';
import { listMissingGroundLayers } from '@mining-claims/core/ground/restrictions';
import { listLayers, listLegendClasses } from '@mining-claims/core/layers/catalog';
import { queryViewport } from '@mining-claims/core/packs/viewport';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { buildPacks } from '@mining-claims/server/packs/build-packs';
import { buildSearchIndex } from '@mining-claims/server/search/build-search-index';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTemporaryBackend } from '../../dev/server/create-temporary-backend';
import { startLoopbackServer } from '../../dev/server/start-loopback-server';
import { insertClaims, insertFeatures, markLayerLoaded } from '../support/insert-records';
import { buildClaim, buildFeature, TEST_POINTS } from '../support/records';
import { expectSameAnswers, expectSameSearches, openRepositories } from './compare-repositories';

// What differs from Ontario, on a few rows: the grid, the rights and the classes of closed ground.

/** Each `index` is in a cell of its own. Titles have row 0, and restrictions row 1. */
function getPoint(province, row, index) {
  const { lat, lon } = TEST_POINTS[province];
  return { lat: lat + 0.02 * row, lon: lon - 0.02 * index };
}

/** `verdicts` has one for each of the province's rights, on the cell of the title. */
const TITLES = {
  NS: [
    { values: { tenureId: '09520A', holder: null }, verdicts: ['held'] },
    { values: { tenureId: '55001', kind: 'application', holder: null }, verdicts: ['held'] },
    { values: { tenureId: '55002', removedAt: '2027-01-09' }, verdicts: ['recently-lapsed'] },
  ],
  BC: [
    { values: { tenureId: '1' }, verdicts: ['held', 'outside-designated-area'] },
    { values: { tenureId: '2', tenureRight: 'placer' }, verdicts: ['unheld', 'held'] },
    {
      values: { tenureId: '3', tenureRight: 'coal' },
      verdicts: ['unheld', 'outside-designated-area'],
    },
    {
      values: { tenureId: '4', removedAt: '2027-01-09' },
      verdicts: ['recently-lapsed', 'outside-designated-area'],
    },
  ],
};

/** Returns a one-cell area of every legend class that restricts staking. */
function listRestrictedCells(province) {
  return listLayers(province)
    .flatMap((layer) => listLegendClasses(layer).map((item) => ({ ...item, layerId: layer.id })))
    .filter(({ restriction }) => restriction)
    .map(({ layerId, category, restriction }, index) => {
      const point = getPoint(province, 1, index);
      const { geometry } = buildClaim({ province, point });
      const feature = buildFeature({ province, layerId, category, id: `${index}`, geometry });
      return { point, feature, restriction };
    });
}

let backend, server;

beforeAll(async () => {
  backend = await createTemporaryBackend(process.env.TEMPLATE_DATABASE_URL);
  server = await startLoopbackServer(backend);
});

afterAll(async () => {
  await server.close();
  await backend.dispose();
});

describe.each(['NS', 'BC'])('the pack of %s', (province) => {
  const { grid, tenureRights } = PROVINCES[province];
  const titles = TITLES[province].map((title, index) => ({
    ...title,
    point: getPoint(province, 0, index),
  }));
  const restrictedCells = listRestrictedCells(province);
  const points = [...titles, ...restrictedCells].map(({ point }) => point);
  const cellKeys = points.map((point) => getCellKeyAt(grid, point));
  let repositories;

  beforeAll(async () => {
    for (const { id } of listMissingGroundLayers(province, tenureRights, []))
      await markLayerLoaded(backend, province, id);
    await insertClaims(
      backend,
      titles.map(({ values, point }) => buildClaim({ province, point, ...values })),
    );
    await insertFeatures(
      backend,
      restrictedCells.map(({ feature }) => feature),
    );
    await buildSearchIndex(backend, province);
    await buildPacks(backend, province);
    repositories = await openRepositories(backend, province);
  });

  async function listVerdicts(point) {
    const { ground } = await repositories.offline.getPointReport(province, point);
    return ground.map(({ verdict }) => verdict);
  }

  test.each(titles)('judges the cell of $values.tenureId $verdicts', async (title) => {
    expect(await listVerdicts(title.point)).toEqual(title.verdicts);
  });

  test('closes a cell for exactly the rights that its restriction closes', async () => {
    for (const { point, feature, restriction } of restrictedCells) {
      const isClosed = (right) =>
        restriction.effect === 'closed' && restriction.tenureRights.includes(right);

      const verdicts = await listVerdicts(point);

      expect(
        verdicts.map((verdict) => verdict === 'closed'),
        `${feature.layerId}/${feature.category}`,
      ).toEqual(tenureRights.map(isClosed));
    }
  });

  test.each(['getGroundStatus', 'getPointReport'])('gives the same %s', (method) =>
    expectSameAnswers(
      repositories,
      method,
      points.map((point) => [point]),
    ),
  );

  test('gives the same cell conditions for each right', () =>
    expectSameAnswers(
      repositories,
      'getCellConditions',
      tenureRights.map((tenureRight) => [cellKeys, tenureRight]),
    ));

  test('has the same fees', () => expectSameAnswers(repositories, 'getFeeTable', [[]]));

  test('finds the same results for cell IDs and tenure numbers', () =>
    expectSameSearches(
      repositories,
      titles
        .flatMap(({ values, point }) => [
          values.tenureId,
          getCellId(grid, getCellKeyAt(grid, point)),
        ])
        .map((text) => ({ text })),
    ));

  test.each([7, 13])('draws each listed title with its right at zoom %d', async (zoom) => {
    const bounds = expandBounds(getPointBounds(TEST_POINTS[province]), 10_000);
    const request = { layerIds: ['claims'], bounds, zoom, today: '2027-01-10' };

    const { claims } = await queryViewport(repositories.pack, request);

    const findRight = ({ point }) =>
      claims.features.find(({ geometry }) => containsPoint(geometry, point))?.properties.right;
    const listedTitles = titles.filter(({ values }) => !values.removedAt);
    expect(listedTitles.map(findRight)).toEqual(
      listedTitles.map(({ values }) => values.tenureRight ?? 'mineral'),
    );
  });
});
