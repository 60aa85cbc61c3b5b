import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { Dependencies } from '../dependencies';

export const buildTargets: (
  dependencies: Dependencies,
  province: ProvinceCode,
) => Promise<void> = async () => {};
