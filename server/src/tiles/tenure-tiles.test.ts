import { createHash } from 'node:crypto';
import { toBoundsPolygon, getBounds } from '@mining-claims/core/geometry/bounds';
import { getTileAt, getTileBounds } from '@mining-claims/core/tiles/tile-coordinates';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestServer } from '../../../test/support/backend';
import { insertClaims } from '../../../test/support/insert-records';
import { buildClaim } from '../../../test/support/records';
import {
  fetchPropertiesAt,
  fetchTileFeatures,
  getLayerStatus,
} from '../../../test/support/vector-tiles';
import { buildTiles } from './build-tiles';

const ZOOMS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
const CLAIM_CENTRE = [-81.328125, 48.502083];

async function serveClaims(claims, layerId = 'claims') {
  const { backend, server } = await createTestServer();
  const { province } = claims[0];
  await insertClaims(backend, claims, layerId);
  await buildTiles(backend, province);
  const { tileUrl } = await getLayerStatus(server, layerId, province);
  return {
    readAt: (position, zoom) => fetchPropertiesAt(server, tileUrl, position, zoom),
    readTile: (tile) => fetchTileFeatures(server, tileUrl, tile),
  };
}

test('draws an isolated claim with its expiry date at every zoom', async () => {
  const { readAt } = await serveClaims([buildClaim({ expiresAt: '2027-03-15' })]);

  for (const zoom of ZOOMS) {
    expect(await readAt(CLAIM_CENTRE, zoom), `zoom ${zoom}`).toMatchObject([
      { kind: 'claim', right: 'mineral', expiryDay: 20892 },
    ]);
  }
});

test('names a title from zoom 9 and not in an overview', async () => {
  const { readAt } = await serveClaims([buildClaim({ tenureId: '612847' })]);

  expect((await readAt(CLAIM_CENTRE, 8))[0].id).toBeUndefined();
  expect((await readAt(CLAIM_CENTRE, 9))[0].id).toBe('612847');
});

test('continues a claim past a tile edge, so that no boundary is drawn there', async () => {
  const geometry = toBoundsPolygon([-81.2125, 48.5, -81.20625, 48.5041667]);
  const { readTile } = await serveClaims([buildClaim({ geometry })]);
  const westTile = getTileAt([-81.212, 48.502], 12);
  const edgeLon = getTileBounds(westTile)[2];

  const [westPart] = await readTile(westTile);
  const [eastPart] = await readTile({ ...westTile, x: westTile.x + 1 });

  // 0.0005° is three screen pixels at zoom 12.
  expect(getBounds(westPart.geometry)[2]).toBeGreaterThan(edgeLon + 0.0005);
  expect(getBounds(eastPart.geometry)[0]).toBeLessThan(edgeLon - 0.0005);
});

test('gives one result for a tap on either side of a tile edge', async () => {
  const geometry = toBoundsPolygon([-81.2125, 48.5, -81.20625, 48.5041667]);
  const { readAt } = await serveClaims([buildClaim({ tenureId: '612847', geometry })]);

  expect(await readAt([-81.211, 48.502], 12)).toMatchObject([{ id: '612847' }]);
  expect(await readAt([-81.2109, 48.502], 12)).toMatchObject([{ id: '612847' }]);
});

test('leaves a removed claim out', async () => {
  const { readAt } = await serveClaims([buildClaim({ removedAt: '2027-01-09' })]);

  expect(await readAt(CLAIM_CENTRE, 12)).toEqual([]);
});

test('draws an undated application without an expiry day', async () => {
  const { readAt } = await serveClaims([buildClaim({ kind: 'application', expiresAt: null })]);

  expect(await readAt(CLAIM_CENTRE, 4)).toEqual([{ kind: 'application', right: 'mineral' }]);
});

test('draws a patent in the layer of patents and leases', async () => {
  const patent = buildClaim({ tenureId: 'PAT-1', kind: 'patent', expiresAt: null });
  const { readAt } = await serveClaims([patent], 'patents-leases');

  expect(await readAt(CLAIM_CENTRE, 0)).toEqual([{ kind: 'patent', right: 'mineral' }]);
});

test('keeps overlapping mineral and placer claims apart in an overview', async () => {
  const { readAt } = await serveClaims([
    buildClaim({ province: 'BC', tenureId: '1', tenureRight: 'mineral' }),
    buildClaim({ province: 'BC', tenureId: '2', tenureRight: 'placer' }),
  ]);

  const properties = await readAt([-121.52, 53.07], 5);

  expect(properties.map(({ right }) => right).sort()).toEqual(['mineral', 'placer']);
});

test.each([7, 12])('leaves the hole of a claim open at zoom %i', async (zoom) => {
  const geometry = toBoundsPolygon([-81.5, 48.4, -81.2, 48.6]);
  geometry.coordinates.push(...toBoundsPolygon([-81.4, 48.45, -81.3, 48.55]).coordinates);
  const { readAt } = await serveClaims([buildClaim({ geometry })]);

  expect(await readAt([-81.35, 48.5], zoom)).toEqual([]);
  expect(await readAt([-81.45, 48.5], zoom)).toHaveLength(1);
});

test('draws a title of one metre in width along its whole length', async () => {
  const geometry = toBoundsPolygon([-81.34, 48.5, -81.3, 48.500009]);
  const { readAt } = await serveClaims([buildClaim({ geometry })]);

  for (const lon of [-81.339, -81.32, -81.301])
    expect(await readAt([lon, 48.5000045], 9)).toHaveLength(1);
});

test('draws every generated triangle at its centroid at every zoom', async () => {
  const offset = fc.integer({ min: -200, max: 200 }).map((step) => step / 200);
  const triangle = fc.record({
    east: offset,
    north: offset,
    sizeDegrees: fc.constantFrom(0.00001, 0.001, 0.01, 0.05),
    angle: offset,
  });
  const shapes = fc.sample(triangle, { seed: 1, numRuns: 40 });
  const centres = shapes.map(({ east, north }) => [-81.3 + east, 48.5 + north]);
  const claims = shapes.map(({ sizeDegrees, angle }, index) => {
    const ring = [0, 1, 2, 0].map((corner) => [
      centres[index][0] + sizeDegrees * Math.cos(angle + (2 * Math.PI * corner) / 3),
      centres[index][1] + sizeDegrees * Math.sin(angle + (2 * Math.PI * corner) / 3),
    ]);
    const geometry = { type: 'Polygon', coordinates: [ring] };
    return buildClaim({ tenureId: String(index), geometry });
  });
  const { readAt } = await serveClaims(claims);

  for (const centre of centres)
    for (const zoom of ZOOMS)
      expect(await readAt(centre, zoom), `${centre} at zoom ${zoom}`).not.toEqual([]);
});

test('replaces a tile that would pass 64 KB with an overview, except at zoom 12', async () => {
  const claims = Array.from({ length: 2400 }, (_, index) =>
    buildClaim({ tenureId: createHash('sha256').update(String(index)).digest('base64') }),
  );
  const { readAt } = await serveClaims(claims);

  expect(await readAt(CLAIM_CENTRE, 11)).toEqual([
    { kind: 'claim', right: 'mineral', expiryDay: 21619 },
  ]);
  expect(await readAt(CLAIM_CENTRE, 12)).toHaveLength(2400);
});
