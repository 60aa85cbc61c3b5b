import { ApiError } from '@mining-claims/core/api/api-error';
import { assessClaim } from '@mining-claims/core/assessment/assess-claim';
import { toClaim } from '@mining-claims/core/claims/claim-status';
import { getCellConditions } from '@mining-claims/core/ground/cell-conditions';
import { getGroundStatus } from '@mining-claims/core/ground/ground-status';
import { getHolderPage, getHolderSummary } from '@mining-claims/core/nearby/holder-claims';
import { getPointReport } from '@mining-claims/core/nearby/what-is-here';
import type { Pack } from '@mining-claims/core/packs/pack';
import { createPackGeodataStore } from '@mining-claims/core/packs/pack-geodata-store';
import { createPackHolderStore } from '@mining-claims/core/packs/pack-holder-store';
import { getPackLayerList } from '@mining-claims/core/packs/pack-layer-list';
import { createPackSearchStore } from '@mining-claims/core/packs/pack-search-store';
import { createPackTargetStore } from '@mining-claims/core/packs/pack-target-store';
import { searchProvince } from '@mining-claims/core/search/search-province';
import { listTargets } from '@mining-claims/core/targets/list-targets';
import type { Clock } from '@mining-claims/core/time/clock';
import type { GeodataRepository } from '../api/geodata-repository';

/** Answers from `pack`, by the same functions that the server's routes call. */
export function createPackQueries(pack: Pack, clock: Clock): GeodataRepository {
  const store = createPackGeodataStore(pack);
  const searchStore = createPackSearchStore(pack);
  const holderStore = createPackHolderStore(pack);
  return {
    listLayers: async () => getPackLayerList(pack),

    async getClaim(_province, tenureId) {
      const record = await store.findClaim(tenureId);
      if (!record) throw new ApiError(404, 'claim_not_found', `The pack has no claim ${tenureId}`);
      return toClaim(record, clock.getNow());
    },

    async getFeature(_province, layerId, featureId) {
      const record = await store.findFeature(layerId, featureId);
      if (!record)
        throw new ApiError(404, 'feature_not_found', `The pack has no ${layerId}/${featureId}`);
      return record;
    },

    getCellConditions: (_province, cellKeys, tenureRight) =>
      getCellConditions(store, cellKeys, tenureRight, clock.getNow()),
    getGroundStatus: (_province, point) => getGroundStatus(store, point),
    searchProvince: (_province, request) => searchProvince(searchStore, request),
    getPointReport: (_province, point) => getPointReport(store, point, clock.getNow()),
    getHolderSummary: (_province, holderName) => getHolderSummary(holderStore, holderName),
    getHolderPage: (_province, holderName, offset, limit) =>
      getHolderPage(holderStore, holderName, offset, limit),
    getFeeTable: async () => pack.tenure.feeTable,
    assessClaim: (_province, tenureId) => assessClaim(store, tenureId),
    listTargets: (_province, request) =>
      listTargets(createPackTargetStore(pack), request, clock.getNow()),
  };
}
