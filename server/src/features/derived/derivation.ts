import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import type { Database } from '../../database/database';
import type { FeatureRow } from '../../sources/source-definition';

export interface DerivationContext {
  database: Database;
  province: ProvinceCode;
  today: CalendarDate;
}

/** How one layer is computed from others. */
export interface Derivation {
  layerId: string;
  /** The layer has no features until all of these are loaded. */
  listRequiredLayerIds(province: ProvinceCode): string[];
  optionalLayerIds?: string[];
  /** True when the result also depends on the date. */
  isDaily?: boolean;
  /** True when the features are multipolygons of adjoining rectangles. */
  needsDissolving?: boolean;
  generateFeatures(context: DerivationContext): AsyncIterable<FeatureRow>;
}
