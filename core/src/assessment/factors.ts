import { listLayerIdsByRole } from '../layers/catalog';
import type { ProvinceCode } from '../provinces/province-config';

/** Each ID is also the role of the layers that the factor reads. */
export const FACTOR_IDS = ['occurrences', 'geochemistry', 'faults', 'bedrock', 'workings'] as const;
export type FactorId = (typeof FACTOR_IDS)[number];

export const FACTORS: Record<FactorId, { name: string; shortName: string; maxPoints: number }> = {
  occurrences: { name: 'Occurrences', shortName: 'Occurrences', maxPoints: 30 },
  geochemistry: { name: 'Gold geochemistry', shortName: 'Geochemistry', maxPoints: 25 },
  faults: { name: 'Fault proximity', shortName: 'Faults', maxPoints: 15 },
  bedrock: { name: 'Favourable bedrock', shortName: 'Bedrock', maxPoints: 15 },
  workings: { name: 'Historic workings', shortName: 'Workings', maxPoints: 15 },
};

/** Mines are copies of occurrences, so they stand for workings only where no inventory of workings exists. */
export function listFactorLayerIds(province: ProvinceCode, factorId: FactorId): string[] {
  const layerIds = listLayerIdsByRole(province, factorId);
  return factorId === 'workings' && layerIds.length === 0
    ? listLayerIdsByRole(province, 'mines')
    : layerIds;
}
