import { isSameValue, mergeItems } from '@mining-claims/core/saved-items/merge-items';
import {
  descendsFrom,
  extendHistory,
  getChangeId,
  type Revision,
} from '@mining-claims/core/saved-items/revision';
import type { SavedItem } from '@mining-claims/core/saved-items/saved-item';

/** The owner of what is saved while signed out. */
export const GUEST_ID = 'guest';

/** The phone's revision of an item. */
export interface LocalRecord extends Revision {
  /** A user's ID, or `GUEST_ID`. */
  ownerId: string;
  /** The last revision that the server is known to hold: the base of a merge. */
  serverRevision: Revision | null;
}

export function hasUnsentChange(record: LocalRecord): boolean {
  return !record.serverRevision || getChangeId(record.serverRevision) !== getChangeId(record);
}

export function toRevision({ id, item, changeIds }: Revision): Revision {
  return { id, item, changeIds };
}

export function createRecord(ownerId: string, item: SavedItem, changeId: string): LocalRecord {
  return { id: item.id, ownerId, item, changeIds: [changeId], serverRevision: null };
}

export function changeRecord(
  record: LocalRecord,
  item: SavedItem | null,
  changeId: string,
): LocalRecord {
  return { ...record, item, changeIds: extendHistory(record, changeId) };
}

/** Returns the records to write after learning that the server holds `remote`. */
export function applyServerRevision(
  ownerId: string,
  record: LocalRecord | undefined,
  remote: Revision,
  createId: () => string,
): LocalRecord[] {
  const remoteRecord = { ...toRevision(remote), ownerId, serverRevision: remote };
  if (!record) return [remoteRecord];
  if (!hasUnsentChange(record))
    return getChangeId(record) === getChangeId(remote) ? [] : [remoteRecord];
  if (descendsFrom(remote, record)) return [remoteRecord];
  if (descendsFrom(record, remote)) return [{ ...record, serverRevision: remote }];

  const base = record.serverRevision?.item ?? null;
  const { item, conflictCopy } = mergeItems(base, record.item, remote.item, createId);
  const merged = isSameValue(item, remote.item)
    ? remoteRecord
    : changeRecord(remoteRecord, item, createId());
  return conflictCopy ? [merged, createRecord(ownerId, conflictCopy, createId())] : [merged];
}
