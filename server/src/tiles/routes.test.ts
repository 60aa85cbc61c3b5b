import { gunzipSync } from 'node:zlib';
import { toBoundsPolygon } from '@mining-claims/core/geometry/bounds';
import { listLayers } from '@mining-claims/core/layers/catalog';
import { getTileAt } from '@mining-claims/core/tiles/tile-coordinates';
import { expect, test } from 'vitest';
import { createTestServer, createTestUser } from '../../../test/support/backend';
import { insertClaims, insertFeatures } from '../../../test/support/insert-records';
import { buildClaim, buildFeature } from '../../../test/support/records';
import {
  fetchTileFeatures,
  formatTilePath,
  getLayerStatus,
} from '../../../test/support/vector-tiles';
import { buildTiles } from './build-tiles';

const TILE = getTileAt([-81.328, 48.502], 12);

async function createFixture() {
  const { backend, server } = await createTestServer();
  const geometry = toBoundsPolygon([-81.33, 48.5, -81.32, 48.51]);
  await insertClaims(backend, [buildClaim()]);
  await insertFeatures(backend, [buildFeature({ layerId: 'expired-claims', geometry })]);
  await buildTiles(backend, 'ON');
  const getTilePath = async (layerId, tile = TILE) =>
    formatTilePath((await getLayerStatus(server, layerId)).tileUrl, tile);
  return { backend, server, getTilePath };
}

test("lists the province's catalog with the data label", async () => {
  const { backend, server } = await createTestServer();
  backend.settings.dataLabel = 'Sample data';

  const { layers, dataLabel } = (await server.inject('/provinces/NS/layers')).json();

  expect(layers.map(({ id }) => id)).toEqual(listLayers('NS').map(({ id }) => id));
  expect(dataLabel).toBe('Sample data');
});

test('gives an imported layer its date and an absolute tile URL', async () => {
  const { server } = await createFixture();

  expect(await getLayerStatus(server, 'claims')).toMatchObject({
    source: 'vector',
    offlineCapable: true,
    hasData: true,
    updatedAt: '2027-01-10T17:00:00.000Z',
    maxZoom: 12,
    tileUrl: expect.stringMatching(
      /^http:\/\/127.0.0.1\/tiles\/ON\/claims\/\w+\/{z}\/{x}\/{y}.pbf$/,
    ),
  });
});

test('gives a layer that was never imported no data and no tile URL', async () => {
  const { server } = await createTestServer();

  expect(await getLayerStatus(server, 'claims')).toMatchObject({
    hasData: false,
    updatedAt: null,
    tileUrl: null,
  });
});

test('lets any cache keep a free tile', async () => {
  const { server, getTilePath } = await createFixture();

  const response = await server.inject(await getTilePath('claims'));

  expect(response.headers['cache-control']).toBe('public, max-age=31536000, immutable');
});

test('sends the same tile gzipped to a client that accepts gzip', async () => {
  const { server, getTilePath } = await createFixture();
  const url = await getTilePath('claims');

  const response = await server.inject({ url, headers: { 'accept-encoding': 'gzip, br' } });

  expect(response.headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'Accept-Encoding' });
  expect(gunzipSync(response.rawPayload)).toEqual((await server.inject(url)).rawPayload);
});

test('answers 204 for a tile without claims', async () => {
  const { server, getTilePath } = await createFixture();

  const response = await server.inject(await getTilePath('claims', { ...TILE, x: TILE.x + 5 }));

  expect(response.statusCode).toBe(204);
});

test('refuses a malformed tile path or one that the layer does not have', async () => {
  const { server } = await createFixture();
  const expectedStatuses = {
    'ON/claims/000000000000/2/4/0.pbf': 400,
    'ON/claims/000000000000/2/-1/0.pbf': 400,
    'ON/claims/..%2F..%2Fmedia/0/0/0.pbf': 400,
    'QC/claims/000000000000/0/0/0.pbf': 400,
    'ON/claims/000000000000/13/0/0.pbf': 404,
    'ON/claims/000000000000/0/0/0.png': 404,
    'ON/staking-grid/000000000000/0/0/0.pbf': 404,
    'ON/treasure/000000000000/0/0/0.pbf': 404,
    'NS/claims/000000000000/0/0/0.pbf': 404,
  };

  for (const [tilePath, expectedStatus] of Object.entries(expectedStatuses))
    expect((await server.inject(`/tiles/${tilePath}`)).statusCode, tilePath).toBe(expectedStatus);
});

test('computes the staking grid without an import', async () => {
  const { server } = await createTestServer();
  const { tileUrl } = await getLayerStatus(server, 'staking-grid');

  const [grid] = await fetchTileFeatures(server, tileUrl, TILE);

  expect(grid.geometry.coordinates.map(([[lon]]) => lon)).toContainEqual(
    expect.closeTo(-81.33125, 4),
  );
});

test('sends a Pro tile to a Pro user, for a private cache', async () => {
  const { backend, server, getTilePath } = await createFixture();
  const { headers } = await createTestUser(backend, { isPro: true });

  const response = await server.inject({ url: await getTilePath('expired-claims'), headers });

  expect(response.statusCode).toBe(200);
  expect(response.headers['cache-control']).toMatch(/^private,/);
});

test('refuses a Pro tile without a token', async () => {
  const { server, getTilePath } = await createFixture();

  expect((await server.inject(await getTilePath('expired-claims'))).statusCode).toBe(401);
});

test('refuses a Pro tile to a free user', async () => {
  const { backend, server, getTilePath } = await createFixture();
  const { headers } = await createTestUser(backend);

  const response = await server.inject({ url: await getTilePath('expired-claims'), headers });

  expect(response.statusCode).toBe(403);
});

test('does not serve a Pro layer from the free path', async () => {
  const { server, getTilePath } = await createFixture();
  const freePath = (await getTilePath('expired-claims')).replace('/tiles/pro/', '/tiles/');

  expect((await server.inject(freePath)).statusCode).toBe(404);
});

test('gives tiles a rate limit of their own', async () => {
  const { server, getTilePath } = await createFixture();

  const response = await server.inject(await getTilePath('claims'));

  expect(response.headers['x-ratelimit-limit']).toBe('60000');
});
