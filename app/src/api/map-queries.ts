import { claimSchema, type Claim, type TenureRight } from '@mining-claims/core/claims/claim';
import { featureRecordSchema, type FeatureRecord } from '@mining-claims/core/features/feature';
import type { CellKey } from '@mining-claims/core/grids/staking-grid';
import {
  cellConditionsSchema,
  type CellConditions,
} from '@mining-claims/core/ground/cell-conditions';
import type { LatLon } from '@mining-claims/core/geometry/types';
import { groundStatusSchema, type GroundStatus } from '@mining-claims/core/ground/ground-status';
import { layerListSchema, type LayerList } from '@mining-claims/core/layers/layer-status';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { ApiClient } from './api-client';

/** `getClaim` and `getFeature` throw an `ApiError` with status 404 for an unknown ID. */
export interface MapQueries {
  listLayers(province: ProvinceCode): Promise<LayerList>;
  getClaim(province: ProvinceCode, tenureId: string): Promise<Claim>;
  getFeature(province: ProvinceCode, layerId: string, featureId: string): Promise<FeatureRecord>;
  getCellConditions(
    province: ProvinceCode,
    cellKeys: CellKey[],
    tenureRight: TenureRight,
  ): Promise<CellConditions>;
  getGroundStatus(province: ProvinceCode, point: LatLon): Promise<GroundStatus>;
}

export function createHttpMapQueries(api: ApiClient): MapQueries {
  return {
    listLayers: (province) => api.request(`/provinces/${province}/layers`, layerListSchema),
    getClaim: (province, tenureId) =>
      api.request(`/provinces/${province}/claims/${encodeURIComponent(tenureId)}`, claimSchema),
    getFeature: (province, layerId, featureId) =>
      api.request(
        `/provinces/${province}/layers/${layerId}/features/${encodeURIComponent(featureId)}`,
        featureRecordSchema,
      ),
    getGroundStatus: (province, { lat, lon }) =>
      api.request(`/provinces/${province}/ground-status`, groundStatusSchema, {
        method: 'POST',
        body: { lat, lon },
        isAnonymous: true,
      }),
    getCellConditions: (province, cellKeys, tenureRight) =>
      api.request(`/provinces/${province}/cell-conditions`, cellConditionsSchema, {
        method: 'POST',
        body: { cellKeys, tenureRight },
      }),
  };
}
