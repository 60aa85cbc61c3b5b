import { findLayer } from '@mining-claims/core/layers/catalog';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { RecordKey } from '@mining-claims/core/saved-items/saved-item';

export interface RecordAddress extends RecordKey {
  province: ProvinceCode;
}

/** True for a claim, an application, a lease or a patent, whose `featureId` is its tenure ID. */
export function isTenureRecord({ province, layerId }: RecordAddress): boolean {
  return findLayer(province, layerId)?.symbol.kind === 'tenure';
}
