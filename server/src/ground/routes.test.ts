import { getCellKeyAt, getCellPolygon } from '@mining-claims/core/grids/staking-grid';
import { listMissingGroundLayers } from '@mining-claims/core/ground/restrictions';
import { findLayer, listLegendClasses } from '@mining-claims/core/layers/catalog';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { describe, expect, test } from 'vitest';
import { createTestServer, createTestUser } from '../../../test/support/backend';
import {
  insertClaims,
  insertFeatures,
  markLayerLoaded,
} from '../../../test/support/insert-records';
import { buildClaim, buildFeature, TEST_POINTS } from '../../../test/support/records';
import { toPostgisGeometry } from '../database/geometry-sql';

function buildArea(province, layerId) {
  const { grid } = PROVINCES[province];
  const [{ category }] = listLegendClasses(findLayer(province, layerId));
  return buildFeature({
    province,
    layerId,
    category,
    name: 'Sample Area',
    geometry: getCellPolygon(grid, getCellKeyAt(grid, TEST_POINTS[province])),
  });
}

async function insertReduction(
  { database },
  { province, tenureId, tenureRight, cellKeys, geometry },
) {
  const ending = { toDate: '2027-01-10', endReason: 'reduced', origin: 'import' };
  await database
    .insertInto('titleRecords')
    .values({
      province,
      tenureId,
      tenureRight,
      cellKeys,
      geometry: toPostgisGeometry(geometry),
      ...ending,
    })
    .execute();
}

async function requestGround(
  route,
  {
    province = 'ON',
    claims = [],
    features = [],
    reducedClaim = null,
    isLoaded = true,
    tenureRight = 'mineral',
    point = TEST_POINTS[province],
  },
) {
  const { backend, server } = await createTestServer();
  if (claims.length > 0) await insertClaims(backend, claims);
  if (reducedClaim) await insertReduction(backend, reducedClaim);
  if (features.length > 0) await insertFeatures(backend, features);
  for (const { id } of isLoaded ? listMissingGroundLayers(province, ['mineral', 'placer'], []) : [])
    await markLayerLoaded(backend, province, id);
  const { headers } = await createTestUser(backend, { isPro: true });
  const payload = {
    ...point,
    cellKeys: [getCellKeyAt(PROVINCES[province].grid, point)],
    tenureRight,
  };
  return (
    await server.inject({
      method: 'POST',
      url: `/provinces/${province}/${route}`,
      headers,
      payload,
    })
  ).json();
}

describe('cell conditions', () => {
  const getCell = async (options) => (await requestGround('cell-conditions', options)).cells[0];

  test('name a holding claim that is past its date', async () => {
    expect(
      (await getCell({ claims: [buildClaim({ expiresAt: '2020-01-01' })] })).heldBy,
    ).toMatchObject([{ tenureId: '612847' }]);
  });

  test('do not count a placer claim against a mineral one', async () => {
    expect(
      (
        await getCell({
          province: 'BC',
          claims: [buildClaim({ province: 'BC', tenureRight: 'placer' })],
        })
      ).heldBy,
    ).toEqual([]);
  });

  test('give the reopening time of an Ontario claim that lapsed', async () => {
    const cell = await getCell({
      claims: [buildClaim({ expiresAt: '2027-01-09', removedAt: '2027-01-10' })],
    });

    expect(cell.recentLapse.reopening).toEqual({
      date: '2027-01-12',
      localTime: '10:00',
      isConfirmed: true,
    });
  });

  test('give no reopening time for a claim that stayed listed long after its date', async () => {
    const cell = await getCell({
      claims: [buildClaim({ expiresAt: '2026-11-01', removedAt: '2027-01-10' })],
    });

    expect(cell.recentLapse.reopening).toBeNull();
  });

  test('report a cell that a listed claim gave up as a recent lapse', async () => {
    const cell = await getCell({ reducedClaim: buildClaim() });

    expect(cell.recentLapse).toEqual({
      tenureId: '612847',
      removedAt: '2027-01-10',
      reopening: null,
    });
  });

  test('name a park over the cell', async () => {
    expect(
      (await getCell({ features: [buildArea('ON', 'protected-areas')] })).restrictions,
    ).toMatchObject([{ name: 'Sample Area', effect: 'closed' }]);
  });

  test('do not name a park that only touches the cell', async () => {
    const cell = await getCell({
      features: [buildArea('ON', 'protected-areas')],
      point: { lat: 48.506, lon: -81.328 },
    });

    expect(cell.restrictions).toEqual([]);
  });

  test('flag a placer cell outside the designated areas', async () => {
    expect((await getCell({ province: 'BC', tenureRight: 'placer' })).isOutsideDesignatedArea).toBe(
      true,
    );
  });

  test('do not flag a placer cell inside a designated area', async () => {
    expect(
      (
        await getCell({
          province: 'BC',
          tenureRight: 'placer',
          features: [buildArea('BC', 'placer-areas')],
        })
      ).isOutsideDesignatedArea,
    ).toBe(false);
  });

  test('name the claims layer when it is not loaded', async () => {
    expect(
      (await requestGround('cell-conditions', { isLoaded: false })).missingLayerNames,
    ).toContain('Claims');
  });
});

describe('ground status', () => {
  test('gives the distance to the boundary of the claim under the point', async () => {
    const { titles } = await requestGround('ground-status', {
      claims: [buildClaim()],
      point: { lat: 48.501, lon: -81.328 },
    });

    expect(titles).toMatchObject([{ isInside: true, boundaryMetres: 111 }]);
  });

  test('lists a legacy claim before the cell claim over it', async () => {
    const claims = [
      buildClaim({ province: 'BC', tenureId: '1000001' }),
      buildClaim({ province: 'BC', tenureId: '207716', isLegacy: true }),
    ];

    const { titles } = await requestGround('ground-status', { province: 'BC', claims });

    expect(titles.map(({ tenureId }) => tenureId)).toEqual(['207716', '1000001']);
  });

  test('reports a claim that is near the point as not containing it', async () => {
    const { titles } = await requestGround('ground-status', {
      claims: [buildClaim()],
      point: { lat: 48.499, lon: -81.328 },
    });

    expect(titles).toMatchObject([{ isInside: false }]);
  });
});
