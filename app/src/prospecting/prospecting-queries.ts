import { assessmentSchema, type Assessment } from '@mining-claims/core/assessment/assessment';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import {
  targetPageSchema,
  type TargetPage,
  type TargetRequest,
} from '@mining-claims/core/targets/target';
import type { ApiClient } from '../api/api-client';

/** Each method is the `core/` function of the same name, which takes a store in place of `province`. */
export interface ProspectingQueries {
  assessClaim(province: ProvinceCode, tenureId: string): Promise<Assessment>;
  listTargets(province: ProvinceCode, request: TargetRequest): Promise<TargetPage>;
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
  };
}
