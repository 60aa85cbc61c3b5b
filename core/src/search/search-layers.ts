import { listLayers } from '../layers/catalog';
import type { LayerDefinition } from '../layers/layer-definition';
import type { ProvinceCode } from '../provinces/province-config';

/** Index layers that are not in the catalog. */
export const HOLDERS_LAYER_ID = 'holders';
export const SETTLEMENTS_LAYER_ID = 'settlements';

export const PLACE_NAMES_LAYER_ID = 'place-names';
/** It changes every night and its IDs are tenure numbers, so it is searched by ID, not indexed. */
export const EXPIRED_CLAIMS_LAYER_ID = 'expired-claims';

const SEARCHABLE_SYMBOL_KINDS = ['tenure', 'point', 'line', 'area', 'labels'];
/** Dissolved summaries of the claims, which have no names or records of their own. */
const SUMMARY_LAYER_IDS = ['available-ground', 'held-tenure'];

export function isTenureLayer(layer: LayerDefinition): boolean {
  return layer.symbol.kind === 'tenure';
}

/** Drill holes and samples are the most numerous features, and are named by a code. */
export function isSampleLayer({ role }: LayerDefinition): boolean {
  return role === 'drill-holes' || role === 'geochemistry';
}

/** Returns the layers that have records to find. Rasters, the grid and summaries have none. */
export function listSearchableLayers(province: ProvinceCode): LayerDefinition[] {
  return listLayers(province).filter(
    ({ id, symbol }) =>
      SEARCHABLE_SYMBOL_KINDS.includes(symbol.kind) && !SUMMARY_LAYER_IDS.includes(id),
  );
}

export function listIndexedLayers(province: ProvinceCode): LayerDefinition[] {
  return listSearchableLayers(province).filter(({ id }) => id !== EXPIRED_CLAIMS_LAYER_ID);
}
