import type { FeatureRecord } from '../features/feature';
import { getFeatureSubtitle } from '../features/feature-display';
import { getBounds, getBoundsCentre } from '../geometry/bounds';
import type { Bounds, Geometry } from '../geometry/types';
import { toTitleSummary } from '../ground/cell-conditions';
import { findLayer } from '../layers/catalog';
import type { ProvinceCode } from '../provinces/province-config';
import { CLAIM_WEIGHT, createFeatureEntry, joinDetails } from './create-entries';
import type { SearchEntry } from './search-entry';
import { HOLDERS_LAYER_ID, PLACE_NAMES_LAYER_ID } from './search-layers';
import type { SearchResult } from './search-request';
import type { LayeredClaim } from './search-store';

/** How well a candidate matches the text. Lower values rank first, `quality` before `tier`. */
export interface Match {
  quality: number;
  tier: number;
}

export const MATCH_QUALITY = { exact: 0, prefix: 1, anyOrder: 2 };
export const EXACT_MATCH: Match = { quality: MATCH_QUALITY.exact, tier: 0 };

export interface Candidate {
  result: SearchResult;
  match: Match;
  weight: number;
  /** Absent when only the index has been read. */
  geometry?: Geometry;
}

const MAX_COMMODITY_COUNT = 3;

export function createResult(
  values: Pick<SearchResult, 'kind' | 'id' | 'name' | 'detail'> &
    Partial<Pick<SearchResult, 'layerId' | 'category' | 'title'>>,
  bounds: Bounds,
): SearchResult {
  const { kind, id, name, detail, layerId = null, category = null, title = null } = values;
  const { lat, lon } = getBoundsCentre(bounds);
  return { kind, id, name, detail, layerId, category, title, course: null, lat, lon, bounds };
}

export function toEntryCandidate(
  province: ProvinceCode,
  entry: SearchEntry,
  match: Match,
): Candidate {
  const { layerId, id, name, category, detail, weight, bounds } = entry;
  const layer = findLayer(province, layerId);
  if (!layer) {
    const kind = layerId === HOLDERS_LAYER_ID ? 'holder' : 'settlement';
    return { result: createResult({ kind, id, name, detail }, bounds), match, weight };
  }
  const subtitle = getFeatureSubtitle(layer, entry);
  const isSubtitleRedundant = subtitle === name || (layerId === PLACE_NAMES_LAYER_ID && detail);
  const fullDetail = joinDetails([
    isSubtitleRedundant ? null : subtitle,
    listOtherCommodities(entry.commodities, subtitle),
    detail,
  ]);
  return {
    result: createResult(
      { kind: 'feature', layerId, id, name, category, detail: fullDetail },
      bounds,
    ),
    match,
    weight,
  };
}

/** Leaves out a commodity that `subtitle` already names as the legend class. */
function listOtherCommodities(commodities: string[], subtitle: string): string {
  return commodities
    .filter((commodity) => !subtitle.toLowerCase().includes(commodity.toLowerCase()))
    .slice(0, MAX_COMMODITY_COUNT)
    .join(', ');
}

export function toFeatureCandidate(feature: FeatureRecord, match: Match): Candidate {
  const { province, layerId, geometry } = feature;
  const layer = findLayer(province, layerId);
  if (!layer) throw new RangeError(`layerId ${layerId} is not in the catalog of ${province}`);
  const entry = createFeatureEntry(layer, { ...feature, bounds: getBounds(geometry) }, []);
  return { ...toEntryCandidate(province, entry, match), geometry };
}

export function formatTitleName({
  tenureId,
  name,
}: Pick<LayeredClaim, 'tenureId' | 'name'>): string {
  return name === null ? tenureId : `${name} (${tenureId})`;
}

export function toClaimCandidate(claim: LayeredClaim, match: Match): Candidate {
  const { layerId, tenureId, geometry } = claim;
  const result = createResult(
    {
      kind: 'claim',
      layerId,
      id: tenureId,
      name: formatTitleName(claim),
      detail: joinDetails([claim.typeLabel, claim.holder]),
      title: toTitleSummary(claim),
    },
    getBounds(geometry),
  );
  return { result, match, weight: CLAIM_WEIGHT, geometry };
}
