import { MAX_PHOTO_COUNTS, type SavedItem } from './saved-item';

export interface MergeResult {
  /** Null when the item is deleted. */
  item: SavedItem | null;
  /** The local version under a new ID, when both sides changed one field differently. */
  conflictCopy: SavedItem | null;
}

/** Items come from their schema, which gives their keys one order. */
export function isSameValue(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

function listAddedPhotoIds(base: SavedItem | null, local: SavedItem, remote: SavedItem): string[] {
  return local.photoIds.filter(
    (photoId) => !base?.photoIds.includes(photoId) && !remote.photoIds.includes(photoId),
  );
}

/** Returns null when the two sides conflict. */
function mergeFields(
  base: SavedItem | null,
  local: SavedItem,
  remote: SavedItem,
): SavedItem | null {
  const retainedPhotoIds = remote.photoIds.filter(
    (photoId) => local.photoIds.includes(photoId) || !base?.photoIds.includes(photoId),
  );
  const photoIds = [...retainedPhotoIds, ...listAddedPhotoIds(base, local, remote)];
  if (photoIds.length > MAX_PHOTO_COUNTS[remote.kind]) return null;

  const updatedAt = local.updatedAt > remote.updatedAt ? local.updatedAt : remote.updatedAt;
  const merged = { ...remote, photoIds, updatedAt };
  for (const field of Object.keys(local) as (keyof SavedItem)[]) {
    if (field === 'photoIds' || field === 'updatedAt') continue;
    if (isSameValue(local[field], remote[field]) || isSameValue(local[field], base?.[field]))
      continue;
    if (!isSameValue(remote[field], base?.[field])) return null;
    Object.assign(merged, { [field]: local[field] });
  }
  return merged;
}

/**
 * Merges two versions that were both made from `base`, and loses the text of neither.
 * Null is a deleted item, and an edit takes precedence over a deletion.
 */
export function mergeItems(
  base: SavedItem | null,
  local: SavedItem | null,
  remote: SavedItem | null,
  createId: () => string,
): MergeResult {
  if (isSameValue(local, base)) return { item: remote, conflictCopy: null };
  if (isSameValue(remote, base)) return { item: local, conflictCopy: null };
  if (local === null || remote === null) return { item: local ?? remote, conflictCopy: null };

  const merged = mergeFields(base, local, remote);
  if (merged) return { item: merged, conflictCopy: null };
  // The copy takes only the photos that this phone added: it has their files.
  const photoIds = listAddedPhotoIds(base, local, remote);
  return {
    item: remote,
    conflictCopy: { ...local, id: createId(), photoIds, isConflictCopy: true },
  };
}
