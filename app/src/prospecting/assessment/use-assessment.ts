import type { Assessment } from '@mining-claims/core/assessment/assessment';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import useSWR, { type SWRResponse } from 'swr';
import { useIsPro } from '../../account/entitlement';
import { useGeodata } from '../../api/use-api';

/** Requests nothing without Pro. */
export function useAssessment(province: ProvinceCode, tenureId: string): SWRResponse<Assessment> {
  const geodata = useGeodata();
  return useSWR(useIsPro() ? ['assessment', province, tenureId] : null, () =>
    geodata.assessClaim(province, tenureId),
  );
}
