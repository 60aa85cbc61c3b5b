import type { ClaimRecord } from '../claims/claim';
import type { Reduction } from '../claims/reduction';
import type { FeatureRecord } from '../features/feature';
import type { Bounds } from '../geometry/types';
import type { ProvinceCode } from '../provinces/province-config';

/**
 * The rows of one province, in PostGIS or in an offline pack. A store only selects candidates, by
 * key or by bounding box and in no particular order. Functions in `core/` measure, rank and score
 * them, so that online and offline answers agree.
 */
export interface GeodataStore {
  province: ProvinceCode;
  /** The layers that have been imported. "None nearby" is true only of these. */
  listLoadedLayerIds(): Promise<string[]>;
  /** Also finds a title that has left the registry. */
  findClaim(tenureId: string): Promise<ClaimRecord | null>;
  /** Selects the listed titles of every kind and right. */
  listHeldClaims(bounds: Bounds): Promise<ClaimRecord[]>;
  /**
   * Selects the titles that left the registry on or after `since`, a calendar date, and at any age
   * the undecided ones: those whose ground another title may hold.
   */
  listRemovedClaims(bounds: Bounds, since: string): Promise<ClaimRecord[]>;
  /** Selects the province's reductions from `since` on, and the undecided ones. */
  listReductions(since: string): Promise<Reduction[]>;
  findFeature(layerId: string, featureId: string): Promise<FeatureRecord | null>;
  /** A large geometry may be clipped to a little beyond `bounds`. */
  listFeatures(layerIds: string[], bounds: Bounds): Promise<FeatureRecord[]>;
}

const LAST_DATE = '9999-12-31';

/** Selects the removed titles whose ground another title may hold. */
export function listUndecidedClaims(store: GeodataStore, bounds: Bounds): Promise<ClaimRecord[]> {
  return store.listRemovedClaims(bounds, LAST_DATE);
}
