import { getBoundsCentre, getBounds } from '@mining-claims/core/geometry/bounds';
import { containsPoint } from '@mining-claims/core/geometry/nearest-point';
import { expect, test } from 'vitest';
import { createTestServer } from '../../../test/support/backend';
import { insertClaims } from '../../../test/support/insert-records';
import { buildClaim } from '../../../test/support/records';

const HOLDER = 'Sample "A" & B/C {1}, Ltd.';

async function createHolderClient(claims) {
  const { backend, server } = await createTestServer();
  await insertClaims(backend, claims);
  return async (path, query = {}) =>
    (
      await server.inject({ url: `/provinces/ON/${path}`, query: { name: HOLDER, ...query } })
    ).json();
}

test('counts the listed titles of a holder, shared ones included', async () => {
  const getJson = await createHolderClient([
    buildClaim({ tenureId: '1', holder: HOLDER }),
    buildClaim({ tenureId: '2', holderNames: ['Sample Partner Ltd.', HOLDER] }),
    buildClaim({ tenureId: '3', holder: HOLDER, removedAt: '2027-01-01' }),
    buildClaim({ tenureId: '4' }),
    buildClaim({ tenureId: '5', holder: HOLDER, province: 'BC' }),
  ]);

  expect(await getJson('holder')).toMatchObject({
    titleCount: 2,
    areaHectares: expect.closeTo(42.8, 1),
    isGeneralized: false,
  });
});

test('pages the titles with the next due first', async () => {
  const getJson = await createHolderClient(
    [null, '2028-01-01', '2027-06-01'].map((expiresAt, index) =>
      buildClaim({ tenureId: String(index), holder: HOLDER, expiresAt }),
    ),
  );

  const firstPage = await getJson('holder/claims', { limit: '2' });
  const lastPage = await getJson('holder/claims', {
    limit: '2',
    offset: String(firstPage.nextOffset),
  });

  expect([firstPage, lastPage]).toMatchObject([
    { titles: [{ tenureId: '2' }, { tenureId: '1' }] },
    { titles: [{ tenureId: '0' }], nextOffset: null },
  ]);
});

test('outlines every title of a large holder', async () => {
  const claims = Array.from({ length: 600 }, (_, index) => {
    const point = { lat: 47 + (index % 30) * 0.2, lon: -92 + Math.floor(index / 30) * 0.6 };
    return buildClaim({ tenureId: String(index), holder: HOLDER, point });
  });
  const getJson = await createHolderClient(claims);

  const { outline, isGeneralized } = await getJson('holder');

  expect(isGeneralized).toBe(true);
  expect(
    claims.filter(({ geometry }) => !containsPoint(outline, getBoundsCentre(getBounds(geometry)))),
  ).toEqual([]);
});
