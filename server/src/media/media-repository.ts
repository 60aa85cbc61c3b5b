import { sql } from 'kysely';
import type { Database } from '../database/database';
import type { MediaFileTable } from '../saved-items/tables';

export async function listMediaFiles(
  database: Database,
  userId: string,
  itemIds: string[],
): Promise<MediaFileTable[]> {
  return database
    .selectFrom('mediaFiles')
    .selectAll()
    .where('userId', '=', userId)
    .where(({ eb, fn, val }) => eb('itemId', '=', fn.any(val(itemIds))))
    .execute();
}

export async function hasMediaFile(
  database: Database,
  key: string,
  photoId: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('mediaFiles')
    .select('key')
    .where('key', '=', key)
    .where('photoId', '=', photoId)
    .executeTakeFirst();
  return row !== undefined;
}

/** Sums the sizes of the user's files, without the file at `excludedKey`. */
export async function sumMediaBytes(
  database: Database,
  userId: string,
  excludedKey: string,
): Promise<number> {
  const { totalBytes } = await database
    .selectFrom('mediaFiles')
    .select(({ fn }) => fn.sum<number | null>('sizeBytes').as('totalBytes'))
    .where('userId', '=', userId)
    .where('key', '!=', excludedKey)
    .executeTakeFirstOrThrow();
  return totalBytes ?? 0;
}

export async function storeMediaFile(database: Database, file: MediaFileTable): Promise<void> {
  await database
    .insertInto('mediaFiles')
    .values(file)
    .onConflict((conflict) => conflict.column('key').doUpdateSet(file))
    .execute();
}

/** Lists the files that their item does not list, where the item last changed before `changedBefore`. */
export async function listUnusedMediaFiles(
  database: Database,
  changedBefore: Date,
  userId?: string,
): Promise<Pick<MediaFileTable, 'userId' | 'key'>[]> {
  const query = database
    .selectFrom('mediaFiles')
    .innerJoin('savedItems', (join) =>
      join
        .onRef('savedItems.userId', '=', 'mediaFiles.userId')
        .onRef('savedItems.id', '=', 'mediaFiles.itemId'),
    )
    .select(['mediaFiles.userId', 'key'])
    .where('changedAt', '<', changedBefore)
    .where(sql<boolean>`photo_id <> all (photo_ids)`);
  return (userId ? query.where('mediaFiles.userId', '=', userId) : query).execute();
}

export async function deleteMediaFile(database: Database, key: string): Promise<void> {
  await database.deleteFrom('mediaFiles').where('key', '=', key).execute();
}
