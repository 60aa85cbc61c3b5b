import { createHash } from 'node:crypto';
import { toBoundsPolygon } from '@mining-claims/core/geometry/bounds';
import { getTileAt, getTileBounds } from '@mining-claims/core/tiles/tile-coordinates';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createTestServer } from '../../../test/support/backend';
import { insertFeatures, markLayerLoaded } from '../../../test/support/insert-records';
import { buildFeature } from '../../../test/support/records';
import {
  fetchTileFeatures,
  formatTilePath,
  getLayerStatus,
  listPropertiesAt,
} from '../../../test/support/vector-tiles';
import { buildTiles } from './build-tiles';

const POSITION = [-81.328, 48.502];

async function serveLayer(backend, server, layerId) {
  await buildTiles(backend, 'ON');
  const { tileUrl } = await getLayerStatus(server, layerId);
  return {
    readTile: (zoom, position = POSITION) =>
      fetchTileFeatures(server, tileUrl, getTileAt(position, zoom)),
    async measureGzippedBytes(zoom) {
      const url = formatTilePath(tileUrl, getTileAt(POSITION, zoom));
      const response = await server.inject({ url, headers: { 'accept-encoding': 'gzip' } });
      return response.rawPayload.length;
    },
  };
}

async function serveFeatures(features) {
  const { backend, server } = await createTestServer();
  await insertFeatures(backend, features);
  return serveLayer(backend, server, features[0].layerId);
}

/** Serves 120 × 120 squares of 0.01° from (−81.9, 47.6), each scaled about its corner by `sideRatio`. */
async function serveSquares(layerId, categories, sideRatio) {
  const { backend, server } = await createTestServer();
  await sql`
    insert into features (province, layer_id, id, category, commodities, importance, attributes, geometry)
    select 'ON', ${layerId}, x || '-' || y, (${categories}::text[])[1 + (x / 3 + y / 2) % 2], '{}', 0.5, '{}',
      ST_MakeEnvelope(-81.9 + x * 0.01, 47.6 + y * 0.01,
        -81.9 + (x + ${sideRatio}::numeric) * 0.01, 47.6 + (y + ${sideRatio}::numeric) * 0.01, 4326)
    from generate_series(0, 119) as x, generate_series(0, 119) as y
  `.execute(backend.database);
  await markLayerLoaded(backend, 'ON', layerId, 14_400);
  return serveLayer(backend, server, layerId);
}

function listSquareCorners() {
  return Array.from({ length: 60 }, (_, index) => [
    -81.9 + (1 + ((index * 37) % 118)) * 0.01,
    47.6 + (1 + ((index * 53) % 118)) * 0.01,
  ]);
}

const listIds = (features) => features.map(({ properties }) => properties.id);

test('gives a point its position and properties', async () => {
  const { readTile } = await serveFeatures([buildFeature({ id: 'A', value: 97.5 })]);

  const [{ properties, geometry }] = await readTile(12);

  expect({ ...properties }).toEqual({
    id: 'A',
    name: 'Sample Ridge',
    category: 'gold',
    importance: 0.5,
    value: 97.5,
  });
  expect(geometry.coordinates).toEqual([expect.closeTo(-81.328, 4), expect.closeTo(48.502, 4)]);
});

test('keeps only the most important of close points at low zoom', async () => {
  const { readTile } = await serveFeatures([
    buildFeature({ id: 'minor', importance: 0.2 }),
    buildFeature({ id: 'major', importance: 0.9 }),
  ]);

  expect(listIds(await readTile(6))).toEqual(['major']);
});

test('keeps stacked points at the highest zoom', async () => {
  const { readTile } = await serveFeatures([buildFeature({ id: 'A' }), buildFeature({ id: 'B' })]);

  expect(listIds(await readTile(12))).toEqual(['A', 'B']);
});

test('draws each point of a MultiPoint in its own tile', async () => {
  const geometry = { type: 'MultiPoint', coordinates: [POSITION, [-80.5, 48]] };
  const { readTile } = await serveFeatures([buildFeature({ id: 'A', geometry })]);

  expect(listIds(await readTile(12))).toEqual(['A']);
  expect(listIds(await readTile(12, [-80.5, 48]))).toEqual(['A']);
});

test('draws an area of a point layer as a point', async () => {
  const geometry = toBoundsPolygon([-81.329, 48.501, -81.327, 48.503]);
  const { readTile } = await serveFeatures([buildFeature({ geometry })]);

  expect(await readTile(12)).toMatchObject([{ geometry: { type: 'Point' } }]);
});

test('clips a long line to its tile', async () => {
  const coordinates = [
    [-85, 48.502],
    [-79, 48.502],
  ];
  const geometry = { type: 'LineString', coordinates };
  const { readTile } = await serveFeatures([buildFeature({ layerId: 'faults', geometry })]);
  const [west, , east] = getTileBounds(getTileAt(POSITION, 12));

  const [line] = await readTile(12);

  expect(line.geometry.coordinates.map(([lon]) => lon)).toEqual([
    expect.closeTo(west, 2),
    expect.closeTo(east, 2),
  ]);
});

test('draws both the streams and the lakes of the water layer', async () => {
  const stream = { type: 'LineString', coordinates: [POSITION, [-81.32, 48.51]] };
  const lake = toBoundsPolygon([-81.33, 48.5, -81.32, 48.505]);
  const { readTile } = await serveFeatures([
    buildFeature({ layerId: 'water', id: 'stream', geometry: stream }),
    buildFeature({ layerId: 'water', id: 'lake', geometry: lake }),
  ]);

  expect(listIds(await readTile(11))).toEqual(['lake', 'stream']);
});

test('fills a tile that lies inside one area', async () => {
  const geometry = toBoundsPolygon([-90, 45, -78, 52]);
  const { readTile } = await serveFeatures([
    buildFeature({ layerId: 'bedrock', id: 'A', geometry }),
  ]);

  expect(listPropertiesAt(await readTile(12), POSITION)).toMatchObject([{ id: 'A' }]);
});

test('draws a park of one hectare at zoom 0', async () => {
  const geometry = toBoundsPolygon([-81.3287, 48.5015, -81.3273, 48.5025]);
  const park = buildFeature({ layerId: 'protected-areas', category: 'park', geometry });
  const { readTile } = await serveFeatures([park]);

  expect(listPropertiesAt(await readTile(0), POSITION)).toMatchObject([{ category: 'park' }]);
});

test('merges dense bedrock by class without a hole', async () => {
  const { readTile } = await serveSquares('bedrock', ['ultramafic', 'metamorphic'], 1);

  const features = await readTile(6);

  expect(features).toHaveLength(2);
  for (const [lon, lat] of listSquareCorners())
    expect(listPropertiesAt(features, [lon, lat])).toHaveLength(1);
});

test('keeps every small withdrawal when it merges them', async () => {
  const { readTile } = await serveSquares('withdrawn-lands', ['disposition', 'alienation'], 0.01);

  const features = await readTile(6);

  for (const [lon, lat] of listSquareCorners())
    expect(listPropertiesAt(features, [lon + 0.00005, lat + 0.00005])).toHaveLength(1);
});

test('drops the least important points of a tile that would pass 128 KB', async () => {
  const features = Array.from({ length: 3000 }, (_, index) =>
    buildFeature({
      id: String(index),
      name: createHash('sha512').update(String(index)).digest('base64'),
      importance: 1 - index / 3000,
    }),
  );
  const { readTile, measureGzippedBytes } = await serveFeatures(features);

  expect(await measureGzippedBytes(12)).toBeLessThanOrEqual(128_000);
  expect(listIds(await readTile(12)).slice(0, 1000)).toEqual(
    features.slice(0, 1000).map(({ id }) => id),
  );
});
