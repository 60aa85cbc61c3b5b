import type { FeatureRecord } from '@mining-claims/core/features/feature';

export interface FeatureTable extends Omit<FeatureRecord, 'geometry'> {
  geometry: string;
}

export interface FeatureTables {
  features: FeatureTable;
}
