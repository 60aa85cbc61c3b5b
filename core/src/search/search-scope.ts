import type { ProvinceCode } from '../provinces/province-config';
import { TIERS } from './search-entry';
import {
  EXPIRED_CLAIMS_LAYER_ID,
  HOLDERS_LAYER_ID,
  isTenureLayer,
  listSearchableLayers,
  PLACE_NAMES_LAYER_ID,
  SETTLEMENTS_LAYER_ID,
} from './search-layers';
import type { SearchRequest } from './search-request';
import { createSearchArea, type SearchArea } from './search-store';

/** What the filters of a request leave to be searched. */
export interface SearchScope {
  tenureLayerIds: string[];
  featureLayerIds: string[];
  /** The tenure and feature layers, with the holders and the bundled settlements where they apply. */
  indexLayerIds: string[];
  tiers: number[];
  includesExpiredClaims: boolean;
  commodity: string | undefined;
  area: SearchArea | undefined;
  /** The number of rows to request: enough for a page after duplicates are dropped. */
  candidateLimit: number;
}

export function createSearchScope(
  province: ProvinceCode,
  { text, layerId, commodity, near, limit, includesProLayers }: SearchRequest,
): SearchScope {
  // Rock units and land-use areas surround every position, and would head every Near me list.
  const omitsAreas = near !== undefined && layerId === undefined && text.trim() === '';
  const layers = listSearchableLayers(province).filter(
    (layer) =>
      (includesProLayers || !layer.isPro) &&
      (commodity === undefined || !isTenureLayer(layer)) &&
      !(omitsAreas && layer.symbol.kind === 'area') &&
      // Of the layers that copy occurrences, only the mines say more than the original.
      (layerId ? layer.id === layerId : !layer.copiedFromLayerId || layer.role === 'mines'),
  );
  const layerIds = layers.map(({ id }) => id);
  const tenureLayerIds = layers.filter(isTenureLayer).map(({ id }) => id);
  return {
    tenureLayerIds,
    featureLayerIds: layerIds.filter((id) => !tenureLayerIds.includes(id)),
    indexLayerIds: [
      ...layerIds,
      ...(tenureLayerIds.length > 0 && !near ? [HOLDERS_LAYER_ID] : []),
      ...(layerIds.includes(PLACE_NAMES_LAYER_ID) ? [SETTLEMENTS_LAYER_ID] : []),
    ],
    tiers: TIERS,
    includesExpiredClaims: layerIds.includes(EXPIRED_CLAIMS_LAYER_ID) && commodity === undefined,
    commodity,
    area: near && createSearchArea(near, near.radiusKm * 1000),
    candidateLimit: Math.ceil(limit * 1.5) + 1,
  };
}
