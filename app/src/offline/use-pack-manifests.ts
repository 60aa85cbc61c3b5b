import { anyPackManifestSchema, type AnyPackManifest } from '@mining-claims/core/packs/manifest';
import { PROVINCE_CODES, type ProvinceCode } from '@mining-claims/core/provinces/province-config';
import useSWR, { type SWRResponse } from 'swr';
import { useApi } from '../api/use-api';

export type PackManifests = Partial<Record<ProvinceCode, AnyPackManifest>>;

export function usePackManifests(): SWRResponse<PackManifests> {
  const api = useApi();
  return useSWR(
    'pack-manifests',
    async () => {
      const entries = PROVINCE_CODES.map(async (province) => [
        province,
        await api.request(`/provinces/${province}/pack`, anyPackManifestSchema, {
          isAnonymous: true,
        }),
      ]);
      return Object.fromEntries(await Promise.all(entries));
    },
    { dedupingInterval: 0 },
  );
}
