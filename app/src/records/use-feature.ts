import type { FeatureRecord } from '@mining-claims/core/features/feature';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import useSWR, { type SWRResponse } from 'swr';
import { useGeodata } from '../api/use-api';

export function useFeature(
  province: ProvinceCode,
  layerId: string,
  featureId: string,
): SWRResponse<FeatureRecord> {
  const geodata = useGeodata();
  return useSWR(['feature', province, layerId, featureId], () =>
    geodata.getFeature(province, layerId, featureId),
  );
}
