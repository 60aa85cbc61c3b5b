import { describe, expect, test } from 'vitest';
import { insertFeatures } from '../../../test/support/insert-records';
import { buildFeature } from '../../../test/support/records';
import { buildTitleRow, createTenureRegistry } from '../../../test/support/tenure-registry';
import { createWatcher, listTitles } from '../../../test/support/watcher';
import { recordReminders } from './record-reminders';

/** Imports `rows` on 2027-01-10. Each call of the returned `importRows` is a later night. */
async function startRegistry(province, rows) {
  const registry = await createTenureRegistry(province);
  async function importRows(nextRows) {
    registry.publishClaims(nextRows);
    await registry.importNight();
  }
  await importRows(rows);
  return { ...registry, importRows, watcher: await createWatcher(registry.backend, province) };
}

const TWO_CELL_CLAIM = buildTitleRow('ON', '1', { cellCount: 2 });

describe('a watched claim', () => {
  async function watchClaim(row = TWO_CELL_CLAIM) {
    const registry = await startRegistry('ON', [row]);
    await registry.watcher.watchClaim('1');
    return registry;
  }

  test('that leaves early makes one alert, however many nights follow', async () => {
    const { watcher, importRows, backend } = await watchClaim();

    await importRows([]);
    await importRows([]);
    await recordReminders(backend);

    expect(await watcher.listPushes()).toMatchObject([
      {
        title: 'Claim 1 left the registry early',
        body: 'Ontario · not listed since 11 Jan 2027. Check MLAS for the reason.',
        data: { target: { type: 'claim', province: 'ON', tenureId: '1' } },
      },
    ]);
  });

  test.each([
    [2, 'The ground is still held under 2.'],
    [1, 'Part of the ground is still held under 2.'],
  ])('replaced on %i of its 2 cells says so', async (cellCount, expectedText) => {
    const { watcher, importRows } = await watchClaim();

    await importRows([buildTitleRow('ON', '2', { cellCount })]);

    expect((await watcher.listPushes())[0].body).toContain(expectedText);
  });

  test('that leaves after its date is expired, without an alert', async () => {
    const { watcher, importRows } = await watchClaim(
      buildTitleRow('ON', '1', { CLAIM_DUE_: '2027-01-10' }),
    );

    await importRows([]);

    expect(await watcher.listPushes()).toEqual([]);
    expect(await watcher.listClaimWatches()).toMatchObject([{ state: 'expired' }]);
  });

  test('that comes back is watched again', async () => {
    const { watcher, importRows } = await watchClaim();
    await importRows([]);

    await importRows([TWO_CELL_CLAIM]);

    expect(await watcher.listClaimWatches()).toMatchObject([{ state: 'watching' }]);
  });
});

describe('a watched area', () => {
  test('gets one push for the cells of several claims, and none for cells outside', async () => {
    const { watcher, importRows } = await startRegistry('ON', [
      buildTitleRow('ON', '1', { cellCount: 2, CLAIM_DUE_: '2027-01-10' }),
      buildTitleRow('ON', '2', { cellIndex: 9, cellCount: 3, CLAIM_DUE_: '2027-01-10' }),
    ]);
    await watcher.watchArea();

    await importRows([]);

    expect(await watcher.listPushes()).toMatchObject([
      {
        title: '3 cells lapsed in North Belt',
        body: '64.2 ha · no staking before 13 Jan at 10:00. See the ledger for restrictions, and confirm in MLAS.',
      },
    ]);
  });

  test('gets no second push from a repeat of the import on the same date', async () => {
    const { watcher, importRows, importNight } = await startRegistry('ON', [TWO_CELL_CLAIM]);
    await watcher.watchArea();
    await importRows([]);

    await importNight({ importDate: '2027-01-11' });

    expect(await watcher.listPushes()).toHaveLength(1);
  });

  test('gets the cells that a shrinking claim gave up', async () => {
    const { watcher, importRows } = await startRegistry('ON', [TWO_CELL_CLAIM]);
    const areaId = await watcher.watchArea();

    await importRows([buildTitleRow('ON', '1')]);

    expect((await watcher.get(`/ledger/${areaId}/2027-01-11`)).lapses).toMatchObject([
      { tenureId: '1', reopening: null, cells: [{ cellId: '42A11C387' }] },
    ]);
  });

  test('gets nothing from a conversion to lease', async () => {
    const { watcher, importRows, publish } = await startRegistry('ON', [TWO_CELL_CLAIM]);
    await watcher.watchArea();

    publish('on-patents-leases', [buildTitleRow('ON', 'LEA-1', { cellCount: 2 })]);
    await importRows([]);

    expect(await watcher.listPushes()).toEqual([]);
  });

  test('in British Columbia gets only the rights that it watches', async () => {
    const placerClaim = buildTitleRow('BC', '2', { TENURE_TYPE_CODE: 'P' });
    const { watcher, importRows } = await startRegistry('BC', [
      buildTitleRow('BC', '1'),
      placerClaim,
    ]);
    await watcher.watchArea({ name: 'Placer', tenureRights: ['placer'] });
    await watcher.watchArea({ name: 'Both', tenureRights: ['mineral', 'placer'] });

    await importRows([placerClaim]);

    expect(listTitles(await watcher.listPushes())).toEqual(['1 cell lapsed in Both']);
  });

  test('keeps its ledger without a push while Pro has lapsed', async () => {
    const { watcher, importRows } = await startRegistry('ON', [TWO_CELL_CLAIM]);
    await watcher.watchArea();
    await watcher.setProExpiry('2027-01-01');

    await importRows([]);

    await watcher.setProExpiry('2028-01-01');
    expect(await watcher.listPushes()).toEqual([]);
    expect((await watcher.get('/ledger')).items).toMatchObject([
      { cellCount: 2, notifiedAt: null },
    ]);
  });
});

describe('the ledger', () => {
  async function lapseClaim(row = TWO_CELL_CLAIM) {
    const registry = await startRegistry('ON', [row]);
    const areaId = await registry.watcher.watchArea();
    await registry.importRows([]);
    return { ...registry, entryUrl: `/ledger/${areaId}/2027-01-11` };
  }

  test('says which cells have been staked again', async () => {
    const { watcher, importRows, entryUrl } = await lapseClaim();

    await importRows([buildTitleRow('ON', '2')]);

    expect((await watcher.get(entryUrl)).lapses[0].cells).toMatchObject([
      { cellId: '42A11C388', heldBy: [{ tenureId: '2' }] },
      { cellId: '42A11C387', heldBy: [] },
    ]);
  });

  test('names a restriction on a cell, and the restriction layers that are not loaded', async () => {
    const { watcher, backend, entryUrl } = await lapseClaim();
    const { geometry } = buildTitleRow('ON', '0');
    await insertFeatures(backend, [
      buildFeature({ layerId: 'protected-areas', category: 'park', name: 'Sample Park', geometry }),
    ]);

    const { lapses, missingLayerNames } = await watcher.get(entryUrl);

    expect(lapses[0].cells).toMatchObject([
      { restrictions: [{ name: 'Sample Park', effect: 'closed' }] },
      { restrictions: [] },
    ]);
    expect(missingLayerNames).toContain('Withdrawn lands');
  });

  test('gives no reopening for a claim that stayed listed long after its date', async () => {
    const { watcher, entryUrl } = await lapseClaim(
      buildTitleRow('ON', '1', { CLAIM_DUE_: '2026-10-01' }),
    );

    expect((await watcher.get(entryUrl)).lapses).toMatchObject([{ reopening: null }]);
  });

  test('is closed to another user', async () => {
    const { backend, watcher, entryUrl } = await lapseClaim();
    const other = await createWatcher(backend, 'ON', watcher.server);

    expect((await other.request('GET', entryUrl)).statusCode).toBe(404);
    expect((await other.get('/ledger')).items).toEqual([]);
    expect((await other.get('/alerts')).items).toEqual([]);
  });
});
