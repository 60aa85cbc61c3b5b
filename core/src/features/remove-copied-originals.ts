import { findLayer } from '../layers/catalog';
import type { FeatureRecord } from './feature';

type FeatureKey = Pick<FeatureRecord, 'province' | 'layerId' | 'id'>;

/** Drops each feature whose copy is also in `features`: an occurrence that is a mine stays as the mine. */
export function removeCopiedOriginals<Feature extends FeatureKey>(features: Feature[]): Feature[] {
  const originalKeys = new Set(
    features.flatMap(({ province, layerId, id }) => {
      const originalLayerId = findLayer(province, layerId)?.copiedFromLayerId;
      return originalLayerId === undefined ? [] : [`${originalLayerId}/${id}`];
    }),
  );
  return features.filter(({ layerId, id }) => !originalKeys.has(`${layerId}/${id}`));
}
