import { z } from 'zod';
import type { TenureRight } from '../claims/claim';
import type { FeatureRecord } from '../features/feature';
import { findLayer, listLayers, listLegendClasses } from '../layers/catalog';
import type { LayerDefinition, LegendClass } from '../layers/layer-definition';
import type { ProvinceCode } from '../provinces/province-config';

export const restrictionSchema = z.object({
  layerId: z.string(),
  featureId: z.string(),
  name: z.string().nullable(),
  /** The legend's name for the kind of restriction, such as `Provincial park`. */
  label: z.string(),
  /** `designated` marks the only ground on which a right may be staked. */
  effect: z.enum(['closed', 'conditional', 'designated']),
});
export type Restriction = z.infer<typeof restrictionSchema>;

function listRestrictingClasses(
  layer: LayerDefinition,
  tenureRights: readonly TenureRight[],
): LegendClass[] {
  return listLegendClasses(layer).filter(({ restriction }) =>
    restriction?.tenureRights.some((right) => tenureRights.includes(right)),
  );
}

/** Returns the layers that can restrict the staking of any of `tenureRights`. */
export function listRestrictionLayers(
  province: ProvinceCode,
  tenureRights: readonly TenureRight[],
): LayerDefinition[] {
  return listLayers(province).filter(
    (layer) => listRestrictingClasses(layer, tenureRights).length > 0,
  );
}

export function hasDesignatedAreas(layer: LayerDefinition, tenureRight: TenureRight): boolean {
  return listRestrictingClasses(layer, [tenureRight]).some(
    ({ restriction }) => restriction?.effect === 'designated',
  );
}

/** Returns null when `feature` restricts none of `tenureRights`. */
export function getRestriction(
  feature: FeatureRecord,
  tenureRights: readonly TenureRight[],
): Restriction | null {
  const layer = findLayer(feature.province, feature.layerId);
  const legendClass =
    layer &&
    listRestrictingClasses(layer, tenureRights).find(
      ({ category }) => category === feature.category,
    );
  if (!legendClass?.restriction) return null;
  return {
    layerId: feature.layerId,
    featureId: feature.id,
    name: feature.name,
    label: legendClass.label,
    effect: legendClass.restriction.effect,
  };
}

/** Returns the layers that decide whether ground is open, and that are not in `loadedLayerIds`. */
export function listMissingGroundLayers(
  province: ProvinceCode,
  tenureRights: readonly TenureRight[],
  loadedLayerIds: string[],
): LayerDefinition[] {
  const tenureLayers = listLayers(province).filter((layer) => layer.symbol.kind === 'tenure');
  return [...tenureLayers, ...listRestrictionLayers(province, tenureRights)].filter(
    (layer) => !loadedLayerIds.includes(layer.id),
  );
}

/** Orders restrictions by key, so that every store gives the same order. */
export function compareRestrictions(a: Restriction, b: Restriction): number {
  return `${a.layerId}/${a.featureId}` < `${b.layerId}/${b.featureId}` ? -1 : 1;
}
