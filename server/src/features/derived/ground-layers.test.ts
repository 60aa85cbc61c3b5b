import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTemporaryBackend } from '../../../../dev/server/create-temporary-backend';
import { createTestBackend } from '../../../../test/support/backend';
import { listStoredFeatures } from '../../../../test/support/feature-layer';
import {
  insertClaims,
  insertFeatures,
  markLayerLoaded,
} from '../../../../test/support/insert-records';
import { buildClaim, buildFeature } from '../../../../test/support/records';
import { deriveLayers } from '../derive-layers';

async function listCategoriesAt({ database }, layerId, { lat, lon }) {
  const rows = await database
    .selectFrom('features')
    .select('category')
    .where('layerId', '=', layerId)
    .where(sql`ST_Intersects(geometry, ST_Point(${lon}, ${lat}, 4326))`)
    .execute();
  return rows.map(({ category }) => category);
}

describe('available ground and held tenure', () => {
  // Each case has a cell of its own, in one row of the grid.
  const [OPEN, CLAIM, PATENT, PARK, WITHDRAWAL, LAPSED, REOPENED, SLIVER, VACATED, REDUCED] =
    Array.from({ length: 10 }, (_, index) => ({
      lat: 48.502,
      lon: -81.328 - index * 0.025,
    }));
  let backend;

  function buildCorner({ lat, lon }) {
    const [west, south] = [lon + 0.002, lat + 0.001];
    const ring = [
      [west, south],
      [west + 0.0005, south],
      [west, south + 0.0005],
      [west, south],
    ];
    return { type: 'Polygon', coordinates: [ring] };
  }

  beforeAll(async () => {
    backend = await createTemporaryBackend(process.env.TEMPLATE_DATABASE_URL);
    await insertClaims(backend, [
      buildClaim({ tenureId: '1', point: CLAIM, expiresAt: '1995-01-01' }),
      buildClaim({ tenureId: '2', point: LAPSED, removedAt: '2027-01-09' }),
      buildClaim({ tenureId: '3', point: REOPENED, removedAt: '2027-01-01' }),
    ]);
    const buildCell = (point) => ({
      province: 'ON',
      tenureRight: 'mineral',
      cellKey: buildClaim({ point }).cellKeys[0],
      formerTenureId: '1',
    });
    await backend.database
      .insertInto('vacatedCells')
      .values({ ...buildCell(VACATED), vacatedAt: '2026-01-01' })
      .execute();
    await backend.database
      .insertInto('openedCells')
      .values({
        ...buildCell(REDUCED),
        lapsedAt: '2027-01-09',
        centre: sql`ST_Point(${REDUCED.lon}, ${REDUCED.lat}, 4326)`,
      })
      .execute();
    const patents = [
      buildClaim({ tenureId: 'PAT-1', kind: 'patent', point: PATENT }),
      buildClaim({
        tenureId: 'PAT-2',
        kind: 'patent',
        point: PATENT,
        geometry: buildCorner(SLIVER),
      }),
    ];
    await insertClaims(backend, patents, 'patents-leases');
    await insertFeatures(backend, [
      buildFeature({ layerId: 'protected-areas', category: 'park', geometry: buildCorner(PARK) }),
      buildFeature({
        layerId: 'withdrawn-lands',
        category: 'alienation',
        geometry: buildCorner(WITHDRAWAL),
      }),
    ]);
    await markLayerLoaded(backend, 'ON', 'first-nation-reserves');
    await deriveLayers(backend, 'ON');
  }, 60_000);
  afterAll(() => backend.dispose());

  test.each([
    ['an unheld cell', OPEN, ['available']],
    ['the cell beside a patent', { ...PATENT, lon: PATENT.lon + 0.00625 }, ['available']],
    ['a cell that lapsed and has reopened', REOPENED, ['available']],
    ['a cell that lapsed yesterday', LAPSED, ['conditional']],
    ['a cell that a listed claim gave up yesterday', REDUCED, ['conditional']],
    ['a vacated cell that awaits a complete import', VACATED, ['conditional']],
    ['a cell with a corner of a withdrawal', WITHDRAWAL, ['conditional']],
    ['a cell with a sliver of a patent', SLIVER, ['conditional']],
    ['a listed claim past its date', CLAIM, []],
    ['a patent', PATENT, []],
    ['a cell with a corner of a park', PARK, []],
    ['Quebec, 1 km from the border', { lat: 48.2, lon: -79.504 }, []],
    ['Hudson Bay', { lat: 56.5, lon: -84 }, []],
  ])('available ground at %s', async (_, point, expected) => {
    expect(await listCategoriesAt(backend, 'available-ground', point)).toEqual(expected);
  });

  test.each([
    ['a claim', CLAIM, ['default']],
    ['a patent', PATENT, ['default']],
    ['a lapsed claim', LAPSED, []],
  ])('held tenure at %s', async (_, point, expected) => {
    expect(await listCategoriesAt(backend, 'held-tenure', point)).toEqual(expected);
  });

  test('every geometry is valid', async () => {
    const { rows } = await sql`select id from features where not ST_IsValid(geometry, 0)`.execute(
      backend.database,
    );

    expect(rows).toEqual([]);
  });
});

describe('available ground', () => {
  const REQUIRED_LAYER_IDS = [
    'claims',
    'restricted-lands',
    'protected-areas',
    'first-nation-reserves',
  ];

  test.each(REQUIRED_LAYER_IDS)('is empty while %s is not loaded', async (missingLayerId) => {
    const backend = await createTestBackend();
    for (const layerId of REQUIRED_LAYER_IDS)
      if (layerId !== missingLayerId) await markLayerLoaded(backend, 'NS', layerId);

    await deriveLayers(backend, 'NS');

    expect(await listStoredFeatures(backend, 'available-ground', 'NS')).toEqual([]);
  });

  test('is conditional where a claim left after the last import of the leases', async () => {
    const backend = await createTestBackend();
    const point = { lat: 48.502, lon: -81.328 };
    for (const layerId of [
      'patents-leases',
      'withdrawn-lands',
      'protected-areas',
      'first-nation-reserves',
    ])
      await markLayerLoaded(backend, 'ON', layerId);
    backend.clock.setNow('2027-02-10T17:00:00Z');
    await insertClaims(backend, [buildClaim({ point, removedAt: '2027-01-20' })]);

    await deriveLayers(backend, 'ON');

    expect(await listCategoriesAt(backend, 'available-ground', point)).toEqual(['conditional']);
  });
});
