import { measureCellsHectares } from '@mining-claims/core/grids/staking-grid';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import type { Database } from '../database/database';
import { insertRemovalAlerts, refreshClaimWatches } from './recording/claim-alert-repository';
import { lockProvince, lockWatchers } from './recording/lock-repository';
import {
  insertOpenGroundAlerts,
  takeNewOpenedCells,
  type TenureComparison,
} from './recording/open-ground-repository';

/**
 * Records the removal and open ground alerts of a complete tenure import. Call it in the import's
 * transaction, after the claims, the opened cells and the layer versions are written.
 */
export async function recordTenureAlerts(
  transaction: Database,
  comparison: TenureComparison,
): Promise<void> {
  const { province, now } = comparison;
  await lockProvince(transaction, province);

  await lockWatchers(transaction, province);
  await refreshClaimWatches(transaction, province);
  await insertRemovalAlerts(transaction, province, now);

  const cells = (await takeNewOpenedCells(transaction, comparison)).map(({ id, cellKey }) => ({
    id,
    areaHectares: measureCellsHectares(PROVINCES[province].grid, [cellKey]),
  }));
  if (cells.length > 0) await insertOpenGroundAlerts(transaction, comparison, cells);
}
