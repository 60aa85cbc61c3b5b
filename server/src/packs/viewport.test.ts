import { toBoundsPolygon } from '@mining-claims/core/geometry/bounds';
import { containsPoint } from '@mining-claims/core/geometry/nearest-point';
import { joinBounds } from '@mining-claims/core/packs/spatial-sql';
import { sql } from '@mining-claims/core/packs/sql';
import { queryViewport } from '@mining-claims/core/packs/viewport';
import { toEpochDay } from '@mining-claims/core/time/calendar-date';
import { expect, test } from 'vitest';
import { extractServerPack, openPackInDirectory } from '../../../dev/node/open-server-pack';
import { createTestBackend } from '../../../test/support/backend';
import { insertClaims, insertFeatures } from '../../../test/support/insert-records';
import { buildClaim, buildFeature } from '../../../test/support/records';
import { buildPacks } from './build-packs';

const BOUNDS = [-82.1, 47.9, -80.9, 49.1];

/** Returns `sideCount`² points, 0.02° apart. */
function listPoints(sideCount) {
  return Array.from({ length: sideCount ** 2 }, (_, index) => ({
    lon: -81.997 + 0.02 * (index % sideCount),
    lat: 48.002 + 0.02 * Math.floor(index / sideCount),
  }));
}

async function buildPack({ claims = [buildClaim()], features }) {
  const backend = await createTestBackend();
  await insertClaims(backend, claims);
  if (features) await insertFeatures(backend, features);
  await buildPacks(backend, 'ON');
  return openPackInDirectory(await extractServerPack(backend, 'ON'));
}

async function drawLayer(records, layerId, zoom, today = '2027-01-10') {
  const request = { layerIds: [layerId], bounds: BOUNDS, zoom, today };
  return (await queryViewport(await buildPack(records), request))[layerId].features;
}

function listUncoveredPoints(features, points) {
  return points.filter((point) => !features.some(({ geometry }) => containsPoint(geometry, point)));
}

test('finds the rows in bounds by ranges of the primary key', async () => {
  const { geology } = await buildPack({ features: [buildFeature()] });
  const source = joinBounds(sql`features`, geology.layers, BOUNDS);

  const steps = await geology.selectRows(
    sql`explain query plan select id from ${source} where is_area = 0`,
  );

  expect(steps.at(-1).detail).toMatch(/^SEARCH features USING INTEGER PRIMARY KEY/);
});

test('draws a title with the properties of a tile', async () => {
  const [feature] = await drawLayer({}, 'claims', 12);

  expect(feature.properties).toEqual({
    id: '612847',
    kind: 'claim',
    right: 'mineral',
    expiryDay: 21_619,
  });
});

test('does not draw a removed title', async () => {
  const claims = [buildClaim({ removedAt: '2027-01-09' })];

  expect(await drawLayer({ claims }, 'claims', 12)).toEqual([]);
});

test('covers every title with an overview when there are too many to draw', async () => {
  const points = listPoints(51);
  const claims = points.map((point, index) => buildClaim({ tenureId: `${index}`, point }));

  const features = await drawLayer({ claims }, 'claims', 10);

  expect(features).toHaveLength(1);
  expect(listUncoveredPoints(features, points.slice(0, 200))).toEqual([]);
});

test('keeps titles apart in an overview once their statuses differ', async () => {
  const dates = ['2027-02-01', '2027-03-01'];
  const claims = dates.map((expiresAt, index) =>
    buildClaim({ tenureId: `${index}`, expiresAt, point: { lat: 48.2 + index / 2, lon: -81.5 } }),
  );

  const features = await drawLayer({ claims }, 'claims', 7, '2027-02-15');

  const expiryDays = features.map(({ properties }) => properties.expiryDay);
  expect(expiryDays.sort()).toEqual(dates.map(toEpochDay));
});

test('covers every closed area with an overview when there are too many to draw', async () => {
  const points = listPoints(30);
  const features = points.map(({ lat, lon }, index) =>
    buildFeature({
      layerId: 'first-nation-reserves',
      id: `${index}`,
      category: 'default',
      geometry: toBoundsPolygon([lon - 0.0002, lat - 0.0002, lon + 0.0002, lat + 0.0002]),
    }),
  );

  const drawnFeatures = await drawLayer({ features }, 'first-nation-reserves', 7);

  expect(drawnFeatures).toHaveLength(1);
  expect(listUncoveredPoints(drawnFeatures, points)).toEqual([]);
});

test.each([6, 9])('thins dense points to the most important at zoom %d', async (zoom) => {
  const features = listPoints(30).map(({ lat, lon }, index) =>
    buildFeature({
      id: `${index}`,
      importance: index === 444 ? 1 : 0.1,
      geometry: { type: 'Point', coordinates: [lon, lat] },
    }),
  );

  const drawnFeatures = await drawLayer({ features }, 'occurrences', zoom);

  expect(drawnFeatures.length).toBeLessThan(features.length);
  expect(drawnFeatures.map(({ properties }) => properties.id)).toContain('444');
});
