import { randomBytes } from 'node:crypto';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import type { LayerVersionTable } from '../import/tables';
import type { TileSetTable } from './tables';

export type TileSet = Selectable<TileSetTable>;

/** Selects the completed set with the highest data version of each layer. */
function selectCurrentTileSets(
  database: Database,
): SelectQueryBuilder<Tables, 'tileSets', TileSet> {
  return database
    .selectFrom('tileSets')
    .selectAll()
    .distinctOn(['province', 'layerId'])
    .where('completedAt', 'is not', null)
    .orderBy('province')
    .orderBy('layerId')
    .orderBy('dataVersion', 'desc')
    .orderBy('buildNumber', 'desc');
}

export function listCurrentTileSets(
  database: Database,
  province: ProvinceCode,
): Promise<TileSet[]> {
  return selectCurrentTileSets(database).where('province', '=', province).execute();
}

export function findCurrentTileSet(
  database: Database,
  province: ProvinceCode,
  layerId: string,
): Promise<TileSet | undefined> {
  return selectCurrentTileSets(database)
    .where('province', '=', province)
    .where('layerId', '=', layerId)
    .executeTakeFirst();
}

export function insertTileSet(
  database: Database,
  { province, layerId, dataVersion, updatedAt }: LayerVersionTable,
  definitionHash: string,
  startedAt: Date,
): Promise<TileSet> {
  const id = randomBytes(6).toString('hex');
  return database
    .insertInto('tileSets')
    .values({
      id,
      province,
      layerId,
      dataVersion,
      dataUpdatedAt: updatedAt,
      definitionHash,
      startedAt,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function completeTileSet(
  database: Database,
  id: string,
  completedAt: Date,
): Promise<void> {
  await database.updateTable('tileSets').set({ completedAt }).where('id', '=', id).execute();
}

/** Deletes the sets that were superseded before `cutoff`, or started before it and never completed. */
export async function deleteTileSetsBefore(database: Database, cutoff: Date): Promise<void> {
  await sql`
    delete from tile_sets as old
    where (old.completed_at is null and old.started_at < ${cutoff})
      or (old.completed_at is not null and exists (
        select from tile_sets as newer
        where (newer.province, newer.layer_id) = (old.province, old.layer_id)
          and (newer.data_version, newer.build_number) > (old.data_version, old.build_number)
          and newer.completed_at < ${cutoff}
      ))
  `.execute(database);
}

export function listTileSets(database: Database): Promise<TileSet[]> {
  return database.selectFrom('tileSets').selectAll().execute();
}

/** Runs `read` on one snapshot of the database, and returns the layer's version in that snapshot. */
export function readLayerSnapshot<Result>(
  database: Database,
  province: ProvinceCode,
  layerId: string,
  read: (snapshot: Database) => Promise<Result>,
): Promise<{ version: LayerVersionTable; result: Result }> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => {
      const version = await snapshot
        .selectFrom('layerVersions')
        .selectAll()
        .where('province', '=', province)
        .where('layerId', '=', layerId)
        .executeTakeFirstOrThrow();
      return { version, result: await read(snapshot) };
    });
}
