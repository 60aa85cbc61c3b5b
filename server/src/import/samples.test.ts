import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { createTestBackend } from '../../../test/support/backend';
import { importTenure } from './tenure/import-tenure';

async function importSample(backend, province, fileName, importDate = '2027-01-10') {
  const file = path.join(process.env.SAMPLES_DIRECTORY, fileName);
  const [result] = await importTenure(backend, { province, layerId: 'claims', file, importDate });
  return result;
}

function listClaims(backend) {
  return backend.database.selectFrom('claims').selectAll().where('removedAt', 'is', null).execute();
}

describe.runIf(process.env.SAMPLES_DIRECTORY)('real registry data', () => {
  test('finds the lapses between two Nova Scotia snapshots', async () => {
    const backend = await createTestBackend();
    await importSample(backend, 'NS', 'ns/claims-2026-08-31.geojson', '2026-08-31');

    const result = await importSample(backend, 'NS', 'ns/claims-2026-09-09.geojson', '2026-09-09');

    expect(result).toMatchObject({
      status: 'succeeded',
      rowCount: 2071,
      brokenRowCount: 0,
      removedClaimCount: 26,
      addedClaimCount: 18,
      openedCellCount: 295,
    });
    const heldCellKeys = new Set((await listClaims(backend)).flatMap((claim) => claim.cellKeys));
    expect(heldCellKeys.size).toBe(55_542);
  });

  test('imports undated Nova Scotia applications', async () => {
    const backend = await createTestBackend();

    await importSample(backend, 'NS', 'ns/claims-2026-08-05.geojson');

    const claims = await listClaims(backend);
    expect(claims).toHaveLength(2129);
    expect(claims.filter((claim) => claim.kind === 'application')).toHaveLength(56);
  });

  test('imports every British Columbia claim, and finds no change in a repeat', async () => {
    const backend = await createTestBackend();

    const first = await importSample(backend, 'BC', 'bc/claims.geojson');
    const second = await importSample(backend, 'BC', 'bc/claims.geojson');

    expect(first).toMatchObject({ addedClaimCount: 4498, brokenRowCount: 0 });
    expect(second.status).toBe('unchanged');
    expect((await listClaims(backend)).filter((claim) => claim.isLegacy)).toHaveLength(693);
  });
});
