import type { GeodataStore } from '@mining-claims/core/geodata/geodata-store';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { sql } from 'kysely';
import { findClaimRecord, selectClaimRecords } from '../claims/claim-repository';
import type { Database } from '../database/database';
import { matchBounds } from '../database/geometry-sql';
import { selectFeatureRecords } from './feature-repository';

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
        .where('removedAt', '>=', since)
        .where(matchBounds('geometry', bounds))
        .execute(),

    async findFeature(layerId, featureId) {
      return (
        (await selectFeatureRecords(database, province)
          .where('layerId', '=', layerId)
          .where('id', '=', featureId)
          .executeTakeFirst()) ?? null
      );
    },

    listFeatures: (layerIds, bounds) =>
      selectFeatureRecords(database, province)
        .where('layerId', '=', sql<string>`any(${layerIds})`)
        .where(matchBounds('geometry', bounds))
        .execute(),
  };
}
