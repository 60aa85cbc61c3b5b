import type { FeatureRecord } from '@mining-claims/core/features/feature';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/database';
import { selectGeoJson } from '../database/geometry-sql';
import type { Tables } from '../database/tables';

/** Starts a query for whole feature records. */
export function selectFeatureRecords(
  database: Database,
  province: ProvinceCode,
): SelectQueryBuilder<Tables, 'features', FeatureRecord> {
  return database
    .selectFrom('features')
    .select([
      'province',
      'layerId',
      'id',
      'name',
      'category',
      'commodities',
      'importance',
      'value',
      'attributes',
      'recordUrl',
      selectGeoJson('geometry').as('geometry'),
    ])
    .where('province', '=', province);
}
