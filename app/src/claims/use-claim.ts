import type { Claim } from '@mining-claims/core/claims/claim';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import useSWR, { type SWRResponse } from 'swr';
import { useGeodata } from '../api/use-api';
import { useToday } from '../state/use-today';

export function useClaim(province: ProvinceCode, tenureId: string): SWRResponse<Claim> {
  const geodata = useGeodata();
  // The status depends on the date, so a cached claim is not reused on another day.
  return useSWR(['claim', province, tenureId, useToday(province)], () =>
    geodata.getClaim(province, tenureId),
  );
}
