import type { LatLon } from '@mining-claims/core/geometry/types';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';

/** What a favourite or a note is about: a record, or a bare point. */
export interface SaveSubject {
  province: ProvinceCode;
  label: string;
  point: LatLon;
  /** For a claim, `layerId` is `claims` and `featureId` is the tenure ID. */
  record: { layerId: string; featureId: string } | null;
}
