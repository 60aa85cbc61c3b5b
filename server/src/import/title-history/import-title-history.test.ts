import { expect, test } from 'vitest';
import {
  buildBackgroundRows,
  buildTitleRow,
  createTenureRegistry,
  getTestCellKey,
} from '../../../../test/support/tenure-registry';
import { listTitleHistorySources } from '../../sources/tenure/tenure-sources';
import { findLayerVersion } from '../layer-versions';
import { importTitleHistory } from './import-title-history';

function buildRevision(tenureId, fields = {}) {
  return buildTitleRow('ON', tenureId, {
    REVISION_N: 1,
    STATUS: 'Cancelled',
    TERMINATIO: '2026-03-12',
    HOLDER: '(10001) Sample Minerals Ltd. (100%)',
    ...fields,
  });
}

function importHistory(registry, province, rows, options = {}) {
  const [source] = listTitleHistorySources(province);
  registry.publish(source.id, rows);
  const request = { province, importDate: '2027-01-10', ...options };
  return importTitleHistory(registry.backend, request, source);
}

test('stores the last revision of each ended Ontario claim', async () => {
  const registry = await createTenureRegistry('ON');

  await importHistory(registry, 'ON', [
    buildRevision('1', { REVISION_N: 2 }),
    buildRevision('1', { STATUS: 'Active' }),
    buildRevision('2', { STATUS: 'Active' }),
  ]);

  expect(await registry.listTitleRecords()).toMatchObject([
    {
      tenureId: '1',
      origin: 'registry',
      endReason: 'cancelled',
      holder: 'Sample Minerals Ltd.',
      fromDate: '2025-03-11',
      toDate: '2026-03-12',
      cellKeys: [getTestCellKey('ON', 0)],
    },
  ]);
});

test('replaces a record that the registry corrected', async () => {
  const registry = await createTenureRegistry('ON');
  await importHistory(registry, 'ON', [buildRevision('1'), buildRevision('2')]);

  await importHistory(registry, 'ON', [
    buildRevision('1'),
    buildRevision('2', { STATUS: 'Leased' }),
  ]);

  expect(await registry.listTitleRecords()).toMatchObject([
    { endReason: 'cancelled' },
    { endReason: 'leased' },
  ]);
});

test('keeps the data version when the same records are read again', async () => {
  const registry = await createTenureRegistry('ON');
  await importHistory(registry, 'ON', [buildRevision('1')]);

  await importHistory(registry, 'ON', [buildRevision('1')], { layerId: 'title-history' });

  const version = await findLayerVersion(registry.backend.database, 'ON', 'title-history');
  expect(version.dataVersion).toBe(1);
});

test('keeps the records that imports wrote', async () => {
  const registry = await createTenureRegistry('NS');
  for (const rows of [[buildTitleRow('NS', '1')], []]) {
    registry.publishClaims(rows);
    await registry.importNight();
  }

  await importHistory(registry, 'NS', [buildTitleRow('NS', '2')]);

  const records = await registry.listTitleRecords();
  expect(records).toMatchObject([{ origin: 'import' }, { origin: 'registry' }]);
});

test('rejects a history that has lost rows', async () => {
  const registry = await createTenureRegistry('NS');
  await importHistory(registry, 'NS', buildBackgroundRows('NS', 10));

  const result = await importHistory(registry, 'NS', buildBackgroundRows('NS', 5), {
    importDate: '2027-02-10',
  });

  expect(result.status).toBe('rejected');
  expect(await registry.listTitleRecords()).toHaveLength(10);
});
