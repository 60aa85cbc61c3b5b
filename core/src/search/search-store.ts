import type { ClaimRecord } from '../claims/claim';
import type { FeatureRecord } from '../features/feature';
import { expandBounds, getPointBounds } from '../geometry/bounds';
import type { Bounds, LatLon } from '../geometry/types';
import type { ProvinceCode } from '../provinces/province-config';
import type { TermRow } from './search-entry';

/**
 * Selects the rows whose bounds intersect `bounds`, nearest first: by `dx × dx + dy × dy`, where
 * `dx = max(west − lon, lon − east, 0) × lonScale` and `dy = max(south − lat, lat − north, 0)`.
 */
export interface SearchArea extends LatLon {
  bounds: Bounds;
  lonScale: number;
}

export function createSearchArea({ lat, lon }: LatLon, radiusMetres: number): SearchArea {
  return {
    lat,
    lon,
    bounds: expandBounds(getPointBounds({ lat, lon }), radiusMetres),
    lonScale: Math.cos((lat * Math.PI) / 180),
  };
}

/** Sorts after every character of a term or a tenure number. */
export const PREFIX_END = '~';

interface Selection {
  layerIds: string[];
  area?: SearchArea;
  limit: number;
}

export interface TermSelection extends Selection {
  /** The start of `term`. Like every normalised text, it has only `a-z` and `0-9`. */
  prefix: string;
  /** Each must follow a space in `allTerms`. */
  requiredPrefixes: string[];
  commodity?: string;
  tiers: number[];
}

export interface RecordSelection extends Selection {
  idPrefix?: string;
  ids?: string[];
}

export type LayeredClaim = ClaimRecord & { layerId: string };

/**
 * The search index and records of one province, in PostgreSQL or in an offline pack. Every order
 * is total and compares text by code point, so that both truncate at the same row.
 */
export interface SearchStore {
  province: ProvinceCode;
  /** For each prefix, the number of rows whose `term` starts with it, up to `maxCount`. */
  countTerms(prefixes: string[], layerIds: string[], maxCount: number): Promise<number[]>;
  /**
   * Without `area`: the first `limit` rows of each tier, by term, descending weight, layer and ID.
   * With `area`: the first `limit` rows by distance, layer, ID and term.
   */
  listTermRows(selection: TermSelection): Promise<TermRow[]>;
  /** The first `limit` listed titles, by distance if there is an `area`, then by tenure ID. */
  listClaims(selection: RecordSelection): Promise<LayeredClaim[]>;
  /**
   * The first `limit` features, by distance if there is an `area`, then by layer and ID. A large
   * geometry may be clipped just beyond the area.
   */
  listFeatures(selection: RecordSelection & { commodity?: string }): Promise<FeatureRecord[]>;
}
