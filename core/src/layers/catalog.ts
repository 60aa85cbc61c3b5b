import type { ProvinceCode } from '../provinces/province-config';
import type { LayerDefinition } from './layer-definition';

const CLAIMS_LAYER: LayerDefinition = {
  id: 'claims',
  name: 'Claims',
  description: 'Coloured by expiry',
  featureLabel: 'Claim',
  group: 'tenure',
  isPro: false,
  isVisibleByDefault: true,
  presets: ['staking', 'geology', 'field'],
  symbol: { kind: 'tenure' },
  minZoom: 0,
  maxZoom: 12,
  fields: [],
  publisher: 'Provincial registry',
  licence: { name: 'Provincial registry', url: null, attribution: 'Provincial registry' },
};

const CATALOG: Record<ProvinceCode, LayerDefinition[]> = {
  NS: [CLAIMS_LAYER],
  ON: [CLAIMS_LAYER],
  BC: [CLAIMS_LAYER],
};

export function listLayers(province: ProvinceCode): readonly LayerDefinition[] {
  return CATALOG[province];
}

export function findLayer(province: ProvinceCode, layerId: string): LayerDefinition | undefined {
  return CATALOG[province].find((layer) => layer.id === layerId);
}
