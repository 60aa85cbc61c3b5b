import type { TenureKind, TenureRight } from '../claims/claim';

/** Up to this zoom a tenure tile is an overview: merged pixels that belong to no single title. */
export const MAX_OVERVIEW_ZOOM = 8;

/** The properties of a feature in a tenure tile, or in a tenure viewport of an offline pack. */
export interface TenureTileProperties {
  /** The tenure ID. Absent in an overview. */
  id?: string;
  kind: TenureKind;
  right: TenureRight;
  /** The expiry date in days since 1970-01-01. Absent for an undated title. */
  expiryDay?: number;
}

/** The properties of a feature in any other vector tile. See `FeatureRecord`. */
export interface FeatureTileProperties {
  /** Absent where features were merged at low zoom. */
  id?: string;
  category: string;
  importance: number;
  name?: string;
  value?: number;
}
