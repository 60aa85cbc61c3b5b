import type { WorkEntry } from '@mining-claims/core/saved-items/saved-item';
import type { Database } from '../database/database';
import { readPhoto, type MediaDependencies } from '../media/photo-files';
import { listItemsOfKind } from './saved-item-repository';

/** Returns the user's synced work entries, oldest first. */
export async function listWorkEntries(database: Database, userId: string): Promise<WorkEntry[]> {
  const entries = await listItemsOfKind(database, userId, 'work-entry');
  return entries.sort(
    (a, b) => a.date.localeCompare(b.date) || a.createdAt.localeCompare(b.createdAt),
  );
}

/** Returns the JPEG of the entry's current receipt, or null when it has none or it is not uploaded yet. */
export async function readReceipt(
  dependencies: MediaDependencies,
  userId: string,
  { id, kind, photoIds: [photoId] }: WorkEntry,
): Promise<Buffer | null> {
  return photoId ? readPhoto(dependencies, { userId, kind, itemId: id, photoId }) : null;
}
