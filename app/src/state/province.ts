import {
  provinceCodeSchema,
  type ProvinceConfig,
} from '@mining-claims/core/provinces/province-config';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { useAtomValue } from 'jotai';
import { createPersistedAtom } from './persisted-atom';

/** Null until the user has picked one. */
export const currentProvinceAtom = createPersistedAtom(
  'current-province',
  provinceCodeSchema.nullable(),
  null,
);

/** For the screens behind the province picker. */
export function useProvince(): ProvinceConfig {
  const province = useAtomValue(currentProvinceAtom);
  if (province === null)
    throw new Error('useProvince was called before currentProvinceAtom was set');
  return PROVINCES[province];
}
