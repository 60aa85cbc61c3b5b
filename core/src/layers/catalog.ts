import type { ProvinceCode } from '../provinces/province-config';
import { BRITISH_COLUMBIA_LAYERS } from './british-columbia-layers';
import type { LayerDefinition, LayerRole, LegendClass } from './layer-definition';
import { NOVA_SCOTIA_LAYERS } from './nova-scotia-layers';
import { ONTARIO_LAYERS } from './ontario-layers';

const CATALOG: Record<ProvinceCode, LayerDefinition[]> = {
  NS: NOVA_SCOTIA_LAYERS,
  ON: ONTARIO_LAYERS,
  BC: BRITISH_COLUMBIA_LAYERS,
};

/** Within a group, the order is that of the layer list. */
export function listLayers(province: ProvinceCode): readonly LayerDefinition[] {
  return CATALOG[province];
}

export function findLayer(province: ProvinceCode, layerId: string): LayerDefinition | undefined {
  return CATALOG[province].find((layer) => layer.id === layerId);
}

export function listLayerIdsByRole(province: ProvinceCode, role: LayerRole): string[] {
  return CATALOG[province].filter((layer) => layer.role === role).map((layer) => layer.id);
}

/** Empty for a symbol without classes. */
export function listLegendClasses({ symbol }: LayerDefinition): LegendClass[] {
  return 'classes' in symbol ? symbol.classes : [];
}

/** Returns the class of `category`, or the layer's last class for an unknown category. */
export function findLegendClass(layer: LayerDefinition, category: string): LegendClass | undefined {
  const classes = listLegendClasses(layer);
  return classes.find((legendClass) => legendClass.category === category) ?? classes.at(-1);
}
