import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import {
  buildBackgroundRows,
  buildTitleRow,
  createTenureRegistry,
} from '../../../../test/support/tenure-registry';
import { findClaimRecord } from '../../claims/claim-repository';
import { findLayerVersion } from '../layer-versions';

async function createLoadedRegistry(rowCount, publishOptions?) {
  const registry = await createTenureRegistry('NS');
  registry.publish('ns-claims', buildBackgroundRows('NS', rowCount), publishOptions);
  await registry.importNight();
  return registry;
}

async function countHeldTitles({ backend }) {
  const query = backend.database.selectFrom('claims').select('tenureId');
  return (await query.where('removedAt', 'is', null).execute()).length;
}

describe('a paged service', () => {
  test('gives all 7 claims in pages of 3', async () => {
    expect(await countHeldTitles(await createLoadedRegistry(7, { maxPageSize: 3 }))).toBe(7);
  });

  test('fails and keeps the previous claims when page 2 keeps failing', async () => {
    const registry = await createLoadedRegistry(7, { maxPageSize: 3 });
    registry.registries.injectFault({ id: 'ns-claims' }, { kind: 'error-body', fromPage: 2 });

    const [result] = await registry.importNight({ allowRowCountDecrease: true });

    expect(result.status).toBe('failed');
    expect(await countHeldTitles(registry)).toBe(7);
    expect(await registry.listOpenedCells()).toEqual([]);
  });
});

describe('the guard', () => {
  test("rejects a download that differs from the service's count", async () => {
    const registry = await createLoadedRegistry(7);
    registry.registries.injectFault({ id: 'ns-claims' }, { kind: 'wrong-count' });

    expect(await registry.importNight()).toMatchObject([{ status: 'rejected' }]);
  });

  test('accepts a fall of 5%', async () => {
    const registry = await createLoadedRegistry(100);
    registry.publish('ns-claims', buildBackgroundRows('NS', 95));

    expect(await registry.importNight()).toMatchObject([{ removedClaimCount: 5 }]);
  });

  test('rejects a fall of 6% and changes nothing', async () => {
    const registry = await createLoadedRegistry(100);
    registry.publish('ns-claims', buildBackgroundRows('NS', 94));

    const [result] = await registry.importNight();

    expect(result).toMatchObject({
      status: 'rejected',
      message: expect.stringContaining('from 100 to 94'),
    });
    expect(await countHeldTitles(registry)).toBe(100);
    const version = await findLayerVersion(registry.backend.database, 'NS', 'claims');
    expect(version).toMatchObject({ dataVersion: 1, importDate: '2027-01-10' });
  });

  test('accepts any fall that the operator allows', async () => {
    const registry = await createLoadedRegistry(100);
    registry.publish('ns-claims', buildBackgroundRows('NS', 10));

    const [result] = await registry.importNight({ allowRowCountDecrease: true });

    expect(result).toMatchObject({ status: 'succeeded', openedCellCount: 90 });
  });

  test('rejects a small source that comes back empty within a large layer', async () => {
    const registry = await createLoadedRegistry(100);
    registry.publish('ns-leases', [buildTitleRow('NS', '98-1')]);
    await registry.importNight();
    registry.publish('ns-leases', []);

    const [result] = await registry.importNight();

    expect(result.message).toContain('ns-leases fell from 1 to 0');
  });

  test('rejects a first import without claims', async () => {
    const registry = await createTenureRegistry('NS');

    expect(await registry.importNight()).toMatchObject([{ status: 'rejected' }]);
  });

  test("rejects another province's claims", async () => {
    const registry = await createTenureRegistry('NS');
    const { geometry } = buildTitleRow('BC', '1');
    registry.publish('ns-claims', [{ ...buildTitleRow('NS', '1'), geometry }]);

    const [result] = await registry.importNight();

    expect(result.status).toBe('rejected');
    expect(result.message).toContain('geometry must be in NS');
  });
});

describe('older data', () => {
  async function importArchive(registry, archiveDate, options?) {
    registry.publish('on-claims', buildBackgroundRows('ON', 3), { archiveDate });
    const [result] = await registry.importNight(options);
    return result;
  }

  test('is rejected when its date is before that of the last import', async () => {
    const registry = await createLoadedRegistry(3);

    const results = await registry.importNight({
      importDate: '2027-01-09',
      allowRowCountDecrease: true,
    });

    expect(results).toMatchObject([
      { status: 'rejected', message: expect.stringContaining('(2027-01-10), received 2027-01-09') },
    ]);
  });

  test("an import dated in the future does not block today's", async () => {
    const registry = await createLoadedRegistry(3);
    await registry.importNight({ importDate: '2072-01-11' });
    registry.backend.clock.setNow('2027-01-12T17:00:00Z');

    expect(await registry.importNight()).toMatchObject([{ status: 'unchanged' }]);
  });

  test.each([
    ['2027-01-09', '2027-01-08', {}, 'rejected'],
    ['2027-01-09', '2027-01-08', { allowRowCountDecrease: true }, 'unchanged'],
    ['2027-01-09', '2027-01-09', {}, 'unchanged'],
    ['2072-01-09', '2027-01-11', {}, 'unchanged'],
  ])('after an archive of %s, one of %s with %j is %s', async (first, second, options, status) => {
    const registry = await createTenureRegistry('ON');
    await importArchive(registry, first);

    expect(await importArchive(registry, second, options)).toMatchObject({ status });
  });

  test.each([
    ['2027-01-09', '2027-01-10'],
    ['2027-01-10', '2027-01-11'],
  ])(
    'after an archive of 2027-01-09, one of %s dates the claims %s',
    async (archiveDate, importDate) => {
      const registry = await createTenureRegistry('ON');
      await importArchive(registry, '2027-01-09');

      await importArchive(registry, archiveDate);

      const version = await findLayerVersion(registry.backend.database, 'ON', 'claims');
      expect(version.importDate).toBe(importDate);
    },
  );
});

describe('concurrency', () => {
  async function terminateBlockedSession(database) {
    for (;;) {
      const { rows } = await sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'
      `.execute(database);
      if (rows.length > 0) return;
      await setTimeout(10);
    }
  }

  /** Ends the import's connection at its last write, after it has changed claims and cells. */
  function killImportBeforeCommit(registry) {
    const { database } = registry.backend;
    return database.transaction().execute(async (transaction) => {
      await transaction.selectFrom('layerVersions').selectAll().forUpdate().execute();
      const pendingResults = registry.importNight();
      await terminateBlockedSession(database);
      return pendingResults;
    });
  }

  test("a killed import leaves yesterday's claims", async () => {
    const registry = await createLoadedRegistry(100);
    registry.publish('ns-claims', buildBackgroundRows('NS', 99));

    const [result] = await killImportBeforeCommit(registry);

    expect(result.status).toBe('failed');
    const claim = await findClaimRecord(registry.backend.database, 'NS', '900099');
    expect(claim.removedAt).toBeNull();
    expect(await registry.listOpenedCells()).toEqual([]);
  });

  test('the import after a killed one finds its changes', async () => {
    const registry = await createLoadedRegistry(100);
    registry.publish('ns-claims', buildBackgroundRows('NS', 99));
    await killImportBeforeCommit(registry);

    expect(await registry.importNight()).toMatchObject([{ openedCellCount: 1 }]);
  });

  test('two imports at once record each change once', async () => {
    const registry = await createLoadedRegistry(100);
    registry.publish('ns-claims', buildBackgroundRows('NS', 99));

    const results = await Promise.all([registry.importNight(), registry.importNight()]);

    expect(results.map(([result]) => result.status).sort()).toEqual(['succeeded', 'unchanged']);
    expect(await registry.listOpenedCells()).toHaveLength(1);
    expect(await registry.listTitleRecords()).toHaveLength(1);
  });
});
