import { getCellPolygon } from '@mining-claims/core/grids/staking-grid';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { describe, expect, test } from 'vitest';
import { createTestBackend } from '../../../../test/support/backend';
import { listStoredFeatures } from '../../../../test/support/feature-layer';
import { insertClaims, markLayerLoaded } from '../../../../test/support/insert-records';
import { buildClaim, buildFeature } from '../../../../test/support/records';
import { toPostgisGeometry } from '../../database/geometry-sql';
import { deriveLayers } from '../derive-layers';

describe('expired claims', () => {
  const { cellKeys } = buildClaim();
  const geometry = getCellPolygon(PROVINCES.ON.grid, cellKeys[0]);

  async function deriveExpiredClaims(record, { claims = [], hasOpenedCell = false } = {}) {
    const backend = await createTestBackend();
    const title = { province: 'ON', tenureRight: 'mineral' };
    await backend.database
      .insertInto('titleRecords')
      .values({
        ...title,
        tenureId: '100',
        holder: 'Sample Gold Ltd.',
        fromDate: '2020-03-01',
        toDate: '2026-12-01',
        origin: 'registry',
        cellKeys,
        geometry: toPostgisGeometry(geometry),
        ...record,
      })
      .execute();
    if (hasOpenedCell)
      await backend.database
        .insertInto('openedCells')
        .values({
          ...title,
          cellKey: cellKeys[0],
          formerTenureId: '100',
          lapsedAt: '2026-12-01',
          centre: toPostgisGeometry(buildFeature().geometry),
        })
        .execute();
    await (claims.length > 0
      ? insertClaims(backend, claims)
      : markLayerLoaded(backend, 'ON', 'claims'));
    await deriveLayers(backend, 'ON');
    return listStoredFeatures(backend, 'expired-claims');
  }

  test('show a cancelled claim with its holder and dates', async () => {
    expect(await deriveExpiredClaims({ endReason: 'cancelled' })).toMatchObject([
      {
        id: '100',
        category: 'recent',
        attributes: { HOLDER: 'Sample Gold Ltd.', LAPSE_DATE: '1 Dec 2026' },
      },
    ]);
  });

  test.each([
    ['a removed claim that opened a cell', { endReason: 'removed' }, { hasOpenedCell: true }, 1],
    ['a claim that ended for an unknown reason on unheld ground', { endReason: 'unknown' }, {}, 1],
    ['a removed claim that opened no cell', { endReason: 'removed' }, {}, 0],
    [
      'a claim that ended for an unknown reason on held ground',
      { endReason: 'unknown' },
      { claims: [buildClaim()] },
      0,
    ],
    ['an amalgamated claim', { endReason: 'amalgamated' }, {}, 0],
    [
      'a reinstated claim',
      { endReason: 'cancelled' },
      { claims: [buildClaim({ tenureId: '100' })] },
      0,
    ],
    [
      'a claim cancelled over two years ago',
      { endReason: 'cancelled', toDate: '2025-01-01' },
      {},
      0,
    ],
  ])('count %s', async (_, record, options, expectedCount) => {
    expect(await deriveExpiredClaims(record, options)).toHaveLength(expectedCount);
  });
});
