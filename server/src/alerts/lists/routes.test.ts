import { getCellCentre } from '@mining-claims/core/grids/staking-grid';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { addDays } from '@mining-claims/core/time/calendar-date';
import { describe, expect, test } from 'vitest';
import { createTestBackend } from '../../../../test/support/backend';
import { insertClaims } from '../../../../test/support/insert-records';
import { buildClaim } from '../../../../test/support/records';
import {
  buildTitleRow,
  createTenureRegistry,
  getTestCellKey,
} from '../../../../test/support/tenure-registry';
import { createWatcher } from '../../../../test/support/watcher';

function buildCellClaim(cellIndex, overrides = {}) {
  const point = getCellCentre(PROVINCES.ON.grid, getTestCellKey('ON', cellIndex));
  return buildClaim({ tenureId: String(cellIndex), point, expiresAt: '2027-02-01', ...overrides });
}

async function storeClaims(claims) {
  const backend = await createTestBackend();
  await insertClaims(backend, claims);
  return createWatcher(backend);
}

async function listIds(watcher, url) {
  return (await watcher.get(url)).items.map((item) => item.tenureId);
}

describe('the expiring list', () => {
  test('groups only the adjoining claims of one known holder and one date', async () => {
    const watcher = await storeClaims([
      buildCellClaim(0),
      buildCellClaim(1),
      buildCellClaim(2, { holder: 'Sample Gold Corp.' }),
      buildCellClaim(3),
      buildCellClaim(4, { expiresAt: '2027-01-20' }),
      buildCellClaim(5, { holder: null }),
      buildCellClaim(6, { holder: null }),
    ]);

    const { items } = await watcher.get('/provinces/ON/expiring');

    expect(items.map((group) => `${group.tenureId}×${group.claimCount}`)).toEqual([
      '4×1',
      '0×2',
      '2×1',
      '3×1',
      '5×1',
      '6×1',
    ]);
  });

  test('returns every row once, by date, across pages', async () => {
    const claims = Array.from({ length: 120 }, (_, index) =>
      buildCellClaim(2 * index, {
        tenureId: String(1000 + index),
        expiresAt: addDays('2027-01-10', Math.floor(index / 7)),
      }),
    );
    const watcher = await storeClaims(claims);

    const tenureIds = [];
    for (let query = ''; query !== null;) {
      const { items, nextCursor } = await watcher.get(`/provinces/ON/expiring${query}`);
      tenureIds.push(...items.map((group) => group.tenureId));
      query = nextCursor && `?cursor=${nextCursor}`;
    }

    expect(tenureIds).toEqual(claims.map((claim) => claim.tenureId));
  });

  test('leaves held claims that are past their date to the overdue list', async () => {
    const watcher = await storeClaims([
      buildCellClaim(0, { expiresAt: '2027-01-10' }),
      buildCellClaim(2, { expiresAt: '2027-01-09' }),
      buildCellClaim(4, { expiresAt: '2027-01-08', removedAt: '2027-01-09' }),
    ]);

    expect(await listIds(watcher, '/provinces/ON/expiring')).toEqual(['0']);
    expect(await listIds(watcher, '/provinces/ON/overdue')).toEqual(['2']);
  });

  test('filters by a holder typed without accents and with another apostrophe', async () => {
    const watcher = await storeClaims([
      buildCellClaim(0),
      buildCellClaim(2, { holder: "Sample O'Rivière Ltd." }),
    ]);

    const url = `/provinces/ON/expiring?holder=${encodeURIComponent(' o’riviere')}`;

    expect(await listIds(watcher, url)).toEqual(['2']);
  });

  test('filters by distance', async () => {
    const watcher = await storeClaims([buildCellClaim(10), buildCellClaim(12)]);

    const { items } = await watcher.get('/provinces/ON/expiring?lat=48.502&lon=-81.328&radiusKm=5');

    expect(items).toMatchObject([{ tenureId: '10', distanceMetres: expect.closeTo(4400, -2) }]);
  });

  test('refuses a malformed cursor and a partial distance filter', async () => {
    const watcher = await storeClaims([buildCellClaim(0)]);

    for (const query of ['cursor=2027-13-45_1', 'cursor=x', 'radiusKm=5'])
      expect((await watcher.request('GET', `/provinces/ON/expiring?${query}`)).statusCode).toBe(
        400,
      );
  });

  test('splits a group when the import drops its middle claim', async () => {
    const { backend, publishClaims, importNight } = await createTenureRegistry('ON');
    const rows = [0, 1, 2].map((cellIndex) => buildTitleRow('ON', `${cellIndex}`, { cellIndex }));
    publishClaims(rows);
    await importNight();

    publishClaims([rows[0], rows[2]]);
    await importNight();

    const { items } = await (await createWatcher(backend)).get('/provinces/ON/expiring');
    expect(items.map((group) => group.claimCount)).toEqual([1, 1, 60]);
  });
});

test('the released list has the newest first, and counts the cells staked again', async () => {
  const { backend, publishClaims, importNight } = await createTenureRegistry('ON');
  const laterClaim = buildTitleRow('ON', '2', { cellIndex: 5 });
  for (const rows of [
    [buildTitleRow('ON', '1', { cellCount: 2 }), laterClaim],
    [laterClaim],
    [buildTitleRow('ON', '3')],
  ]) {
    publishClaims(rows);
    await importNight();
  }

  const { items } = await (await createWatcher(backend)).get('/provinces/ON/released');

  expect(items).toMatchObject([
    { tenureId: '2', lapsedAt: '2027-01-12', cellCount: 1, restakedCellCount: 0 },
    { tenureId: '1', lapsedAt: '2027-01-11', cellCount: 2, restakedCellCount: 1 },
  ]);
});

test.each([
  ['lat=48.502&lon=-81.328&radiusKm=1', [['1', 4]]],
  ['holder=other', [['2', 1]]],
])('the released list, filtered by %s, has whole releases', async (query, expected) => {
  const { backend, publishClaims, importNight } = await createTenureRegistry('ON');
  publishClaims([
    buildTitleRow('ON', '1', { cellCount: 4 }),
    buildTitleRow('ON', '2', { cellIndex: 10, HOLDER: '(100) Sample Other Ltd.' }),
  ]);
  await importNight();
  publishClaims([]);
  await importNight();

  const { items } = await (await createWatcher(backend)).get(`/provinces/ON/released?${query}`);

  expect(items.map(({ tenureId, cellCount }) => [tenureId, cellCount])).toEqual(expected);
});
