import { rm } from 'node:fs/promises';
import type { Dependencies } from '../dependencies';
import { withUserLock } from '../saved-items/saved-item-repository';
import { deleteMediaFile, listUnusedMediaFiles } from './media-repository';
import { resolveMediaPath } from './photo-files';

/** Until then, Undo or an edit from a phone that was offline brings an item back with its photos. */
const RETENTION_MS = 30 * 86_400_000;

/** Deletes the files of photos that were removed, or whose item was deleted, more than 30 days ago. */
export async function removeUnusedMedia({
  database,
  clock,
  settings,
}: Pick<Dependencies, 'database' | 'clock' | 'settings'>): Promise<void> {
  const changedBefore = new Date(clock.getNow().getTime() - RETENTION_MS);
  const candidates = await listUnusedMediaFiles(database, changedBefore);
  for (const userId of new Set(candidates.map((file) => file.userId))) {
    await withUserLock(database, userId, async (transaction) => {
      // Listed again under the lock, because a push may have restored an item meanwhile.
      for (const { key } of await listUnusedMediaFiles(transaction, changedBefore, userId)) {
        await rm(resolveMediaPath(settings.dataDirectory, key), { force: true });
        await deleteMediaFile(transaction, key);
      }
    });
  }
}
