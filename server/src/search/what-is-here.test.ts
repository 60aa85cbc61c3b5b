import { listMissingGroundLayers } from '@mining-claims/core/ground/restrictions';
import { findLayer, listLegendClasses } from '@mining-claims/core/layers/catalog';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { expect, test } from 'vitest';
import { createTestServer, createTestUser } from '../../../test/support/backend';
import {
  insertClaims,
  insertFeatures,
  markLayerLoaded,
} from '../../../test/support/insert-records';
import { buildClaim, buildFeature, TEST_POINTS } from '../../../test/support/records';

const POINT = TEST_POINTS.ON;

function buildPointNorth(distanceMetres) {
  return { type: 'Point', coordinates: [POINT.lon, POINT.lat + distanceMetres / 111_200] };
}

function buildSquare({ lat, lon }, halfSide) {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  return {
    type: 'Polygon',
    coordinates: [corners.map(([x, y]) => [lon + x * halfSide, lat + y * halfSide])],
  };
}

async function getReport({
  claims = [],
  features = [],
  province = 'ON',
  point = TEST_POINTS[province],
  hasGroundLayers = true,
}) {
  const { backend, server } = await createTestServer();
  const groundLayers = listMissingGroundLayers(province, PROVINCES[province].tenureRights, []);
  for (const layer of hasGroundLayers ? groundLayers : [])
    await markLayerLoaded(backend, province, layer.id);
  if (claims.length > 0) await insertClaims(backend, claims);
  if (features.length > 0) await insertFeatures(backend, features);
  const { headers } = await createTestUser(backend, { isPro: true });
  const url = `/provinces/${province}/what-is-here?lat=${point.lat}&lon=${point.lon}`;
  return (await server.inject({ url, headers })).json();
}

test('names the cell and the claim that holds it, also past its date', async () => {
  const { ground } = await getReport({ claims: [buildClaim({ expiresAt: '2026-12-01' })] });

  expect(ground).toMatchObject([
    { cellId: '42A11C388', verdict: 'held', heldBy: [{ tenureId: '612847' }] },
  ]);
});

test('calls a point held when a title covers it but not its cell', async () => {
  const { ground } = await getReport({
    claims: [buildClaim({ cellKeys: [], geometry: buildSquare(POINT, 0.0001) })],
  });

  expect(ground[0].verdict).toBe('held');
});

test('calls a cell unheld when every deciding layer is loaded and empty', async () => {
  expect((await getReport({})).ground[0].verdict).toBe('unheld');
});

test('does not call a cell unheld while a deciding layer is missing', async () => {
  const { ground } = await getReport({ hasGroundLayers: false });

  expect(ground[0]).toMatchObject({
    verdict: 'unknown',
    missingLayerNames: expect.arrayContaining(['Claims']),
  });
});

test('does not call a cell in Quebec unheld', async () => {
  const { ground } = await getReport({ point: { lat: 48.1, lon: -77.8 } });

  expect(ground[0].verdict).toBe('possibly-outside-province');
});

test('says nothing of the ground outside the province', async () => {
  expect((await getReport({ point: TEST_POINTS.BC })).ground).toEqual([]);
});

test('calls a park closed', async () => {
  const { category } = listLegendClasses(findLayer('ON', 'protected-areas')).find(
    ({ restriction }) => restriction?.effect === 'closed',
  );
  const park = buildFeature({
    layerId: 'protected-areas',
    category,
    geometry: buildSquare(POINT, 0.1),
  });

  expect((await getReport({ features: [park] })).ground[0].verdict).toBe('closed');
});

test('reports a recent lapse', async () => {
  const { ground } = await getReport({
    claims: [buildClaim({ expiresAt: '2027-01-09', removedAt: '2027-01-10' })],
  });

  expect(ground[0]).toMatchObject({
    verdict: 'recently-lapsed',
    recentLapse: { reopening: { date: '2027-01-12' } },
  });
});

test('judges mineral and placer rights separately in British Columbia', async () => {
  const { ground } = await getReport({
    province: 'BC',
    claims: [buildClaim({ province: 'BC', tenureRight: 'placer' })],
  });

  expect(ground.map(({ verdict }) => verdict)).toEqual(['unheld', 'held']);
});

test('gives only the bedrock unit under the point', async () => {
  const { units } = await getReport({
    features: [
      buildFeature({ layerId: 'bedrock', id: 'under', geometry: buildSquare(POINT, 0.001) }),
      buildFeature({
        layerId: 'bedrock',
        id: 'beside',
        geometry: buildSquare({ ...POINT, lat: 48.504 }, 0.001),
      }),
    ],
  });

  expect(units[0].features).toMatchObject([{ id: 'under' }]);
});

test('lists occurrences within 500 m, nearest first, with distance and direction', async () => {
  const features = [490, -240, 510].map((metres) =>
    buildFeature({ id: String(metres), geometry: buildPointNorth(metres) }),
  );

  const { nearby } = await getReport({ features });

  expect(nearby[0].features).toMatchObject([
    { distanceMetres: expect.closeTo(240, 0), bearingDegrees: 180 },
    { distanceMetres: expect.closeTo(490, 0), bearingDegrees: 0 },
  ]);
});

test('tells a layer without data from one with nothing nearby', async () => {
  const { nearby } = await getReport({
    features: [buildFeature({ geometry: buildPointNorth(5000) })],
  });

  expect(nearby.slice(0, 2)).toMatchObject([
    { role: 'occurrences', hasData: true, totalCount: 0 },
    { role: 'geochemistry', hasData: false, totalCount: 0 },
  ]);
});

test('refuses a free user', async () => {
  const { backend, server } = await createTestServer();
  const { headers } = await createTestUser(backend);

  const response = await server.inject({
    url: '/provinces/ON/what-is-here?lat=48&lon=-81',
    headers,
  });

  expect(response.statusCode).toBe(403);
});
