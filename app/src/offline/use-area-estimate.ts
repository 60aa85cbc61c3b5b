import { getBoundsCentre } from '@mining-claims/core/geometry/bounds';
import type { Bounds } from '@mining-claims/core/geometry/types';
import { lidarEstimateSchema, type LidarEstimate } from '@mining-claims/core/packs/lidar-area';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { PLACE_NAMES_LAYER_ID } from '@mining-claims/core/search/search-layers';
import useSWR, { type SWRResponse } from 'swr';
import type { GeodataRepository } from '../api/geodata-repository';
import { useApi, useGeodata } from '../api/use-api';
import { useDebouncedValue } from '../search/use-debounced-value';

/** The frame must rest this long before its estimate is requested. */
const DEBOUNCE_MS = 500;
const NAMING_RADIUS_KM = 25;
/** The server waits up to 15 s for the publisher's images. */
const ESTIMATE_TIMEOUT_MS = 25_000;

export interface AreaEstimate extends LidarEstimate {
  name: string;
}

async function findAreaName(
  geodata: GeodataRepository,
  province: ProvinceCode,
  bounds: Bounds,
): Promise<string> {
  const { results } = await geodata.searchProvince(province, {
    text: '',
    layerId: PLACE_NAMES_LAYER_ID,
    near: { ...getBoundsCentre(bounds), radiusKm: NAMING_RADIUS_KM },
    limit: 1,
    includesProLayers: true,
  });
  return results[0] ? `Near ${results[0].name}` : `${PROVINCES[province].name} area`;
}

/** Has no data while `bounds` is null or changing. */
export function useAreaEstimate(
  province: ProvinceCode,
  bounds: Bounds | null,
): SWRResponse<AreaEstimate> {
  const api = useApi();
  const geodata = useGeodata();
  const boundsKey = bounds?.join();
  const restingKey = useDebouncedValue(boundsKey, DEBOUNCE_MS);

  return useSWR(
    bounds && boundsKey === restingKey ? (['lidar-estimate', province, bounds] as const) : null,
    async ([, , areaBounds]) => {
      const [estimate, name] = await Promise.all([
        api.request(`/provinces/${province}/lidar-estimate`, lidarEstimateSchema, {
          method: 'POST',
          body: { bounds: areaBounds },
          timeoutMs: ESTIMATE_TIMEOUT_MS,
        }),
        findAreaName(geodata, province, areaBounds),
      ]);
      return { ...estimate, name };
    },
    { revalidateOnFocus: false, shouldRetryOnError: false },
  );
}
