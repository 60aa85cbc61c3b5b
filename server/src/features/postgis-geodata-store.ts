import type { GeodataStore } from '@mining-claims/core/geodata/geodata-store';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import {
  findClaimRecord,
  hasVacatedCells,
  listReductions,
  selectClaimRecords,
} from '../claims/claim-repository';
import type { Database } from '../database/database';
import { matchBounds } from '../database/geometry-sql';
import { findFeatureRecord, listFeatureRecords } from './feature-repository';

export function createPostgisGeodataStore(
  database: Database,
  province: ProvinceCode,
): GeodataStore {
  return {
    province,

    async listLoadedLayerIds() {
      const rows = await database
        .selectFrom('layerVersions')
        .select('layerId')
        .where('province', '=', province)
        .execute();
      return rows.map((row) => row.layerId);
    },

    findClaim: (tenureId) => findClaimRecord(database, province, tenureId),

    listHeldClaims: (bounds) =>
      selectClaimRecords(database, province)
        .where('removedAt', 'is', null)
        .where(matchBounds('geometry', bounds))
        .execute(),

    listRemovedClaims: (bounds, since) =>
      selectClaimRecords(database, province)
        .where('removedAt', 'is not', null)
        .where((where) => where.or([where('removedAt', '>=', since), hasVacatedCells('claims')]))
        .where(matchBounds('geometry', bounds))
        .execute(),

    listReductions: (since) => listReductions(database, province, since),

    findFeature: (layerId, featureId) => findFeatureRecord(database, province, layerId, featureId),

    listFeatures: (layerIds, bounds) => listFeatureRecords(database, province, layerIds, bounds),
  };
}
