import { expandBounds } from '@mining-claims/core/geometry/bounds';
import type { Bounds } from '@mining-claims/core/geometry/types';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';

/** Titles, parks and survey lines reach offshore. */
const PROVINCE_MARGIN_METRES = 100_000;

/** Returns the bounds outside which a position of the province's data is an error. */
export function getDataBounds(province: ProvinceCode): Bounds {
  return expandBounds(PROVINCES[province].bounds, PROVINCE_MARGIN_METRES);
}
