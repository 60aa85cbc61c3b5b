import { assessmentSchema, type Assessment } from '@mining-claims/core/assessment/assessment';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { feeTableSchema, type FeeTable } from '@mining-claims/core/staking/fee-table';
import {
  targetPageSchema,
  type TargetPage,
  type TargetRequest,
} from '@mining-claims/core/targets/target';
import type { ApiClient } from '../api/api-client';

/** `assessClaim` and `listTargets` are the `core/` functions of those names, which take a store in place of `province`. */
export interface ProspectingQueries {
  assessClaim(province: ProvinceCode, tenureId: string): Promise<Assessment>;
  listTargets(province: ProvinceCode, request: TargetRequest): Promise<TargetPage>;
  getFeeTable(province: ProvinceCode): Promise<FeeTable>;
}

export function createHttpProspectingQueries(api: ApiClient): ProspectingQueries {
  return {
    assessClaim: (province, tenureId) =>
      api.request(
        `/provinces/${province}/claims/${encodeURIComponent(tenureId)}/assessment`,
        assessmentSchema,
      ),
    listTargets: (province, request) =>
      api.request(`/provinces/${province}/targets`, targetPageSchema, {
        method: 'POST',
        body: request,
      }),
    getFeeTable: (province) =>
      api.request(`/provinces/${province}/fees`, feeTableSchema, { isAnonymous: true }),
  };
}
