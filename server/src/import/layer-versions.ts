import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import type { LayerVersionTable } from './tables';

/** Records a successful import. Call it in the transaction that wrote the layer's rows. */
export async function recordLayerImport(
  database: Database,
  { hasChanged, ...values }: Omit<LayerVersionTable, 'dataVersion'> & { hasChanged: boolean },
): Promise<void> {
  await database
    .insertInto('layerVersions')
    .values({ ...values, dataVersion: 1 })
    .onConflict((conflict) =>
      conflict.columns(['province', 'layerId']).doUpdateSet({
        ...values,
        dataVersion: sql`layer_versions.data_version + ${hasChanged ? 1 : 0}`,
      }),
    )
    .execute();
}

export function findLayerVersion(
  database: Database,
  province: ProvinceCode,
  layerId: string,
): Promise<LayerVersionTable | undefined> {
  return database
    .selectFrom('layerVersions')
    .selectAll()
    .where('province', '=', province)
    .where('layerId', '=', layerId)
    .executeTakeFirst();
}

/** Returns a row for each layer that has been imported or derived, or for those of `layerIds`, by ID. */
export function listLayerVersions(
  database: Database,
  province: ProvinceCode,
  layerIds?: string[],
): Promise<LayerVersionTable[]> {
  return database
    .selectFrom('layerVersions')
    .selectAll()
    .where('province', '=', province)
    .$if(layerIds !== undefined, (query) =>
      query.where('layerId', '=', sql<string>`any(${layerIds})`),
    )
    .orderBy('layerId')
    .execute();
}
