import { rm, symlink, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getTileAt } from '@mining-claims/core/tiles/tile-coordinates';
import { expect, test } from 'vitest';
import { createTestServer } from '../../../test/support/backend';
import {
  insertClaims,
  insertFeatures,
  markLayerLoaded,
} from '../../../test/support/insert-records';
import { buildClaim, buildFeature } from '../../../test/support/records';
import {
  fetchPropertiesAt,
  fetchTileFeatures,
  formatTilePath,
  getLayerStatus,
} from '../../../test/support/vector-tiles';
import { createServer } from '../create-server';
import { listLayerVersions } from '../import/layer-versions';
import { buildTiles } from './build-tiles';
import { removeOldTiles } from './remove-old-tiles';
import { createTileSetDirectory, getTileSetDirectory, listTileSetDirectories } from './tile-files';
import { insertTileSet } from './tile-set-repository';

const POSITION = [-81.328, 48.502];
const TILE = getTileAt(POSITION, 12);
const THREE_DAYS_LATER = '2027-01-13T17:00:00Z';

/** Serves one claim, `first`, and one occurrence, `first`. */
async function createFixture() {
  const { backend, server } = await createTestServer();
  await insertClaims(backend, [buildClaim({ tenureId: 'first' })]);
  await insertFeatures(backend, [buildFeature({ id: 'first' })]);
  await buildTiles(backend, 'ON');
  const getTileUrl = async (layerId = 'claims') => (await getLayerStatus(server, layerId)).tileUrl;
  return {
    backend,
    server,
    getTileUrl,
    claimsUrl: await getTileUrl(),
    listDirectories: () => listTileSetDirectories(backend.settings.dataDirectory),
    addSecondClaim: () => insertClaims(backend, [buildClaim({ tenureId: 'second' })]),
    readIds: async (tileUrl) =>
      (await fetchTileFeatures(server, tileUrl, TILE)).map(({ properties }) => properties.id),
  };
}

/** Leaves what a build leaves when it is killed: a row that is not completed, and a directory. */
async function startBuild({ database, clock, settings }) {
  const [version] = await listLayerVersions(database, 'ON', ['claims']);
  const tileSet = await insertTileSet(database, version, '', clock.getNow());
  await createTileSetDirectory(getTileSetDirectory(settings.dataDirectory, tileSet));
}

test('rebuilds only the layers whose data changed', async () => {
  const { backend, getTileUrl, claimsUrl } = await createFixture();
  const occurrencesUrl = await getTileUrl('occurrences');
  await markLayerLoaded(backend, 'ON', 'occurrences', 1);

  await buildTiles(backend, 'ON');

  expect(await getTileUrl()).toBe(claimsUrl);
  expect(await getTileUrl('occurrences')).not.toBe(occurrencesUrl);
});

test('keeps the content of the previous URL after a rebuild', async () => {
  const { backend, getTileUrl, claimsUrl, addSecondClaim, readIds } = await createFixture();
  await addSecondClaim();

  await buildTiles(backend, 'ON');

  expect(await readIds(claimsUrl)).toEqual(['first']);
  expect(await readIds(await getTileUrl())).toEqual(['first', 'second']);
});

test('does not publish the set of a killed build', async () => {
  const { backend, getTileUrl, claimsUrl, addSecondClaim } = await createFixture();
  await addSecondClaim();

  await startBuild(backend);

  expect(await getTileUrl()).toBe(claimsUrl);
});

test('reports each layer whose build failed, and publishes none of them', async () => {
  const { backend, getTileUrl, claimsUrl } = await createFixture();
  const tilesDirectory = path.join(backend.settings.dataDirectory, 'tiles');
  await rm(tilesDirectory, { recursive: true });
  await writeFile(tilesDirectory, 'not a directory');

  await expect(buildTiles(backend, 'ON')).rejects.toThrow(/claims: ENOTDIR.*occurrences: ENOTDIR/);

  expect(await getTileUrl()).toBe(claimsUrl);
});

test('dates a layer by its tiles while they are behind its data', async () => {
  const { backend, server, addSecondClaim } = await createFixture();
  backend.clock.setNow(THREE_DAYS_LATER);

  await addSecondClaim();

  expect((await getLayerStatus(server, 'claims')).updatedAt).toBe('2027-01-10T17:00:00.000Z');
});

test('serves a complete set from a second API process after two builds at once', async () => {
  const { backend, getTileUrl, addSecondClaim } = await createFixture();
  await addSecondClaim();
  const secondServer = await createServer(backend);

  await Promise.all([buildTiles(backend, 'ON'), buildTiles(backend, 'ON')]);

  expect(await fetchPropertiesAt(secondServer, await getTileUrl(), POSITION, 12)).toHaveLength(2);
});

test('does not store newer rows in the tile set of an older data version', async () => {
  const { backend, server, getTileUrl } = await createFixture();
  const url = formatTilePath(await getTileUrl('occurrences'), TILE);
  await insertFeatures(backend, [buildFeature({ id: 'second' })]);

  await server.inject(url);
  const secondResponse = await server.inject(url);

  expect(secondResponse.headers['cache-control']).toBe('public, max-age=60');
});

test('serves a feature tile from its set after its first request', async () => {
  const { backend, getTileUrl, readIds } = await createFixture();
  const tileUrl = await getTileUrl('occurrences');
  await readIds(tileUrl);

  await insertFeatures(backend, [buildFeature({ id: 'second' })]);

  expect(await readIds(tileUrl)).toEqual(['first']);
});

test('answers the URL of a removed set with the current tiles', async () => {
  const { backend, claimsUrl, addSecondClaim, readIds } = await createFixture();
  await addSecondClaim();
  await buildTiles(backend, 'ON');
  backend.clock.setNow(THREE_DAYS_LATER);

  await removeOldTiles(backend);

  expect(await readIds(claimsUrl)).toEqual(['first', 'second']);
});

test('removes a killed build after two days, and keeps current sets of any age', async () => {
  const { backend, listDirectories } = await createFixture();
  const currentDirectories = await listDirectories();
  await startBuild(backend);
  backend.clock.setNow(THREE_DAYS_LATER);

  await removeOldTiles(backend);

  expect(await listDirectories()).toEqual(currentDirectories);
});

test('keeps a running build and a set that was just superseded', async () => {
  const { backend, listDirectories, addSecondClaim } = await createFixture();
  backend.clock.setNow(THREE_DAYS_LATER);
  await addSecondClaim();
  await buildTiles(backend, 'ON');
  await startBuild(backend);

  await removeOldTiles(backend);

  expect(await listDirectories()).toHaveLength(4);
});

test('answers 503, not an empty tile, when the claim tiles are lost from the disk', async () => {
  const { backend, server, claimsUrl } = await createFixture();

  await rm(backend.settings.dataDirectory, { recursive: true });

  expect((await server.inject(formatTilePath(claimsUrl, TILE))).statusCode).toBe(503);
});

test('rebuilds tiles that are lost from the disk', async () => {
  const { backend, getTileUrl, readIds } = await createFixture();
  await rm(backend.settings.dataDirectory, { recursive: true });

  await buildTiles(backend, 'ON');

  expect(await readIds(await getTileUrl())).toEqual(['first']);
});

test('answers 500, not an empty tile, for a truncated file', async () => {
  const { server, claimsUrl, listDirectories } = await createFixture();
  const directory = (await listDirectories()).find((name) => name.includes('ON.claims.'));

  await truncate(path.join(directory, `12-${TILE.x}-${TILE.y}.pbf.gz`));

  expect((await server.inject(formatTilePath(claimsUrl, TILE))).statusCode).toBe(500);
});

test('serves a rendered tile that cannot be stored', async () => {
  const { getTileUrl, listDirectories, readIds } = await createFixture();
  const directory = (await listDirectories()).find((name) => name.includes('ON.occurrences.'));
  await rm(directory, { recursive: true });
  // Through a dangling link, a read finds no file and a write fails.
  await symlink(`${directory}-missing`, directory);

  expect(await readIds(await getTileUrl('occurrences'))).toEqual(['first']);
});

test('renders a feature tile again when its file is truncated', async () => {
  const { getTileUrl, listDirectories, readIds } = await createFixture();
  const directory = (await listDirectories()).find((name) => name.includes('ON.occurrences.'));
  await writeFile(path.join(directory, `12-${TILE.x}-${TILE.y}.pbf.gz`), '');

  expect(await readIds(await getTileUrl('occurrences'))).toEqual(['first']);
});
