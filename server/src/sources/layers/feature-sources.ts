import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { FeatureSource } from '../source-definition';
import { BRITISH_COLUMBIA_GEOSCIENCE_SOURCES } from './british-columbia-geoscience-sources';
import { BRITISH_COLUMBIA_LAND_SOURCES } from './british-columbia-land-sources';
import { listNationalSources } from './national-sources';
import { NOVA_SCOTIA_GEOSCIENCE_SOURCES } from './nova-scotia-geoscience-sources';
import { NOVA_SCOTIA_LAND_SOURCES } from './nova-scotia-land-sources';
import { ONTARIO_SOURCES } from './ontario-sources';

const FEATURE_SOURCES: Record<ProvinceCode, FeatureSource[]> = {
  NS: [
    ...NOVA_SCOTIA_LAND_SOURCES,
    ...NOVA_SCOTIA_GEOSCIENCE_SOURCES,
    ...listNationalSources('NS'),
  ],
  ON: [...ONTARIO_SOURCES, ...listNationalSources('ON')],
  BC: [
    ...BRITISH_COLUMBIA_LAND_SOURCES,
    ...BRITISH_COLUMBIA_GEOSCIENCE_SOURCES,
    ...listNationalSources('BC'),
  ],
};

/** A layer can have several sources. Its first source parses an operator's `--file`. */
export function listFeatureSources(province: ProvinceCode): readonly FeatureSource[] {
  return FEATURE_SOURCES[province];
}

/** The layers that `importFeatureLayer` accepts. */
export function listImportedLayerIds(province: ProvinceCode): string[] {
  return [...new Set(FEATURE_SOURCES[province].map((source) => source.layerId))];
}
