import { descendsFrom, getChangeId, type Revision } from '@mining-claims/core/saved-items/revision';
import { findFreeSaveRefusal } from '@mining-claims/core/saved-items/save-rules';
import type { SavedItem } from '@mining-claims/core/saved-items/saved-item';
import type { PushResult } from '@mining-claims/core/saved-items/sync-protocol';
import type { RequestUser } from '../accounts/access';
import type { Dependencies } from '../dependencies';
import { listMediaFiles } from '../media/media-repository';
import {
  countItemsByKind,
  findRevisions,
  storeRevisions,
  withUserLock,
} from './saved-item-repository';

/** The most rows that one account may have, deleted items included. */
const MAX_ROW_COUNT = 100_000;

/** Stores each of `revisions` that was made from the server's revision and that the user's plan allows. */
export function pushRevisions(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  user: RequestUser,
  revisions: Revision[],
): Promise<PushResult[]> {
  return withUserLock(database, user.id, async (transaction) => {
    const ids = revisions.map(({ id }) => id);
    const storedRevisions = await findRevisions(transaction, user.id, ids);
    const mediaFiles = await listMediaFiles(transaction, user.id, ids);
    const itemCounts = await countItemsByKind(transaction, user.id);
    let rowCount = [...itemCounts.values()].reduce((sum, count) => sum + count, 0);
    const acceptedRevisions: Revision[] = [];

    function addToCount(item: SavedItem | null, difference: number): void {
      if (item) itemCounts.set(item.kind, (itemCounts.get(item.kind) ?? 0) + difference);
    }

    function reportStored({ id, item }: Revision): PushResult {
      const missingPhotoIds = (item?.photoIds ?? []).filter(
        (photoId) => !mediaFiles.some((file) => file.itemId === id && file.photoId === photoId),
      );
      return { status: 'stored', id, missingPhotoIds };
    }

    function acceptRevision(revision: Revision): PushResult {
      const { id, item } = revision;
      const stored = storedRevisions.find((storedRevision) => storedRevision.id === id);
      if (stored && getChangeId(stored) === getChangeId(revision)) return reportStored(stored);
      if (stored && !descendsFrom(revision, stored))
        return { status: 'outdated', id, revision: stored };
      if (!stored && rowCount >= MAX_ROW_COUNT)
        return { status: 'refused', id, reason: 'quota_exceeded' };

      const storedItem = stored?.item ?? null;
      if (item && !user.isPro) {
        const reason = findFreeSaveRefusal(item, storedItem, itemCounts.get(item.kind) ?? 0);
        if (reason) return { status: 'refused', id, reason };
      }
      if (!stored) rowCount++;
      addToCount(storedItem, -1);
      addToCount(item, 1);
      acceptedRevisions.push(revision);
      return reportStored(revision);
    }

    const results = revisions.map(acceptRevision);
    await storeRevisions(transaction, user.id, acceptedRevisions, clock.getNow());
    return results;
  });
}
