import type { ItemKind, SavedItem } from './saved-item';

export const FREE_ITEM_LIMITS: Record<ItemKind, number> = {
  favourite: 3,
  note: 3,
  'work-entry': 0,
  // A user whose Pro has lapsed can still adjust the claims that have entries.
  'tracked-claim': Infinity,
  holder: Infinity,
};

export type SaveRefusal = 'limit_reached' | 'pro_required';

/**
 * Returns why a user without Pro may not save `item`, or null. `storedItem` is its previous
 * version, and `itemCount` the number of stored items of its kind. An existing item can always
 * be edited, so that nothing is locked away when Pro lapses.
 */
export function findFreeSaveRefusal(
  item: Pick<SavedItem, 'kind' | 'photoIds'>,
  storedItem: Pick<SavedItem, 'kind' | 'photoIds'> | null,
  itemCount: number,
): SaveRefusal | null {
  const previousItem = storedItem?.kind === item.kind ? storedItem : null;
  const limit = FREE_ITEM_LIMITS[item.kind];
  if (!previousItem && itemCount >= limit) return limit === 0 ? 'pro_required' : 'limit_reached';
  const hasNewPhoto = item.photoIds.some((photoId) => !previousItem?.photoIds.includes(photoId));
  return hasNewPhoto ? 'pro_required' : null;
}
