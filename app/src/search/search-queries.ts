import type { LatLon } from '@mining-claims/core/geometry/types';
import {
  holderPageSchema,
  holderSummarySchema,
  type HolderPage,
  type HolderSummary,
} from '@mining-claims/core/nearby/holder-claims';
import { pointReportSchema, type PointReport } from '@mining-claims/core/nearby/what-is-here';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import {
  searchResponseSchema,
  type SearchRequest,
  type SearchResponse,
} from '@mining-claims/core/search/search-request';
import type { ApiClient } from '../api/api-client';

/** Each method is the `core/` function of the same name, which takes a store in place of `province`. */
export interface SearchQueries {
  searchProvince(province: ProvinceCode, request: SearchRequest): Promise<SearchResponse>;
  getPointReport(province: ProvinceCode, point: LatLon): Promise<PointReport>;
  getHolderSummary(province: ProvinceCode, holderName: string): Promise<HolderSummary>;
  getHolderPage(
    province: ProvinceCode,
    holderName: string,
    offset: number,
    limit: number,
  ): Promise<HolderPage>;
}

export function createHttpSearchQueries(api: ApiClient): SearchQueries {
  return {
    searchProvince: (province, { text, layerId, commodity, near, limit, includesProLayers }) =>
      api.request(`/provinces/${province}/search`, searchResponseSchema, {
        query: { q: text, layerId, commodity, ...near, limit },
        // A free search must not fail on a session that has expired.
        isAnonymous: !includesProLayers,
      }),
    getPointReport: (province, { lat, lon }) =>
      api.request(`/provinces/${province}/what-is-here`, pointReportSchema, {
        query: { lat, lon },
      }),
    getHolderSummary: (province, name) =>
      api.request(`/provinces/${province}/holder`, holderSummarySchema, { query: { name } }),
    getHolderPage: (province, name, offset, limit) =>
      api.request(`/provinces/${province}/holder/claims`, holderPageSchema, {
        query: { name, offset, limit },
      }),
  };
}
