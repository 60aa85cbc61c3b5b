import { expect, test } from 'vitest';
import {
  buildTitleRow,
  createTenureRegistry,
  getTestCellKey,
} from '../../../../test/support/tenure-registry';
import { createWatcher } from '../../../../test/support/watcher';
import { importProvince } from '../../import/import-province';

const CELL_URL = `/provinces/ON/cells/${getTestCellKey('ON', 0)}/history`;

async function importNights(...nights) {
  const registry = await createTenureRegistry('ON');
  for (const rows of nights) {
    registry.publishClaims(rows);
    await registry.importNight();
  }
  return { ...registry, watcher: await createWatcher(registry.backend) };
}

test('lists a cell’s titles from the current one back, without those of the next cell', async () => {
  const neighbour = buildTitleRow('ON', '9', { cellIndex: 1 });
  const buildRestakedRow = (HOLDER) =>
    buildTitleRow('ON', '2', { ISSUE_DATE: '2027-01-11', HOLDER });
  const { watcher } = await importNights(
    [buildTitleRow('ON', '1'), neighbour],
    [buildRestakedRow('(100) Sample Gold Corp.'), neighbour],
    [buildRestakedRow('(100) Sample Ridge Mining'), neighbour],
  );

  expect(await watcher.get(CELL_URL)).toMatchObject({
    recordedSince: '2027-01-10',
    publishedSince: null,
    periods: [
      { tenureId: '2', holder: 'Sample Ridge Mining', fromDate: '2027-01-12', endReason: null },
      { tenureId: '2', holder: 'Sample Gold Corp.', endReason: 'transferred' },
      { tenureId: '1', fromDate: '2025-03-11', toDate: '2027-01-11', endReason: 'removed' },
    ],
  });
});

test('counts how many of a claim’s cells an earlier title covered', async () => {
  const { watcher } = await importNights(
    [buildTitleRow('ON', '1', { cellIndex: 2, cellCount: 4 })],
    [buildTitleRow('ON', '2', { cellCount: 3 })],
  );

  expect(await watcher.get('/provinces/ON/claims/2/history')).toMatchObject({
    cellCount: 3,
    periods: [{ cellCount: 3 }, { tenureId: '1', cellCount: 1 }],
  });
});

test('shows an ending once, from the registry, when the import recorded it too', async () => {
  const { watcher, backend, publish } = await importNights([buildTitleRow('ON', '1')], []);
  publish('on-title-history', [
    buildTitleRow('ON', '1', { STATUS: 'Cancelled', TERMINATIO: '2027-01-10', REVISION_N: 1 }),
  ]);

  await importProvince(backend, 'ON', { layerId: 'title-history' });

  expect(await watcher.get(CELL_URL)).toMatchObject({
    publishedSince: '2027-01-10',
    periods: [{ tenureId: '1', toDate: '2027-01-10', endReason: 'cancelled' }],
  });
});
