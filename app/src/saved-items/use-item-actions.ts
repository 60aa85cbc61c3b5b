import { findFreeSaveRefusal } from '@mining-claims/core/saved-items/save-rules';
import type {
  ItemInput,
  PlacedItem,
  SavedItem,
  WorkEntry,
} from '@mining-claims/core/saved-items/saved-item';
import { useStore } from 'jotai';
import { useMemo } from 'react';
import { entitlementAtom } from '../account/entitlement';
import type { ProFeature } from '../account/pro-features';
import { useProGate } from '../account/use-pro-gate';
import type { AppStore } from '../state/services';
import { toastAtom } from '../ui/Toast';
import { retrySync, runSync } from './run-sync';
import { getSyncContext, ownerIdAtom, savedItemsAtom } from './saved-item-state';
import { deleteItems, restoreItem, saveItem } from './sync/edit-items';

type DeletableItem = PlacedItem | WorkEntry;

const DELETION_MESSAGES: Record<DeletableItem['kind'], string> = {
  favourite: 'Favourite removed',
  note: 'Note deleted',
  'work-entry': 'Entry deleted',
};

/** Longer than a toast with Undo stays on the screen. */
const UNDO_PERIOD_MS = 10_000;

export const STORAGE_ERROR_MESSAGE =
  'Couldn’t save on this phone. Free up some space and try again.';

export interface ItemActions {
  /**
   * Stores the item on the phone and starts a sync. Rejects when the phone's storage fails.
   * `original` is the item as the form first showed it, or null for a new one.
   */
  saveItem(input: ItemInput, original: SavedItem | null): Promise<void>;
  /** Shows a toast with Undo, or with the failure. */
  deleteItem(item: DeletableItem): Promise<void>;
  restoreItem(item: SavedItem): Promise<void>;
  /** Sends what is pending or failed. Resolves when the sync ends, whatever its result. */
  retrySync(): Promise<void>;
}

function createItemActions(store: AppStore): ItemActions {
  const showStorageError = (): void => store.set(toastAtom, { message: STORAGE_ERROR_MESSAGE });
  const actions: ItemActions = {
    async saveItem(input, original) {
      await saveItem(getSyncContext(store), store.get(ownerIdAtom), input, original);
      void runSync(store);
    },
    async deleteItem(item) {
      try {
        await deleteItems(getSyncContext(store), store.get(ownerIdAtom), [item.id]);
      } catch {
        return showStorageError();
      }
      const undo = {
        label: 'Undo',
        onPress: () => void actions.restoreItem(item).catch(showStorageError),
      };
      store.set(toastAtom, { message: DELETION_MESSAGES[item.kind], action: undo });
      // Once synced, a deletion by a user whose Pro has lapsed may be refused its undo.
      if (findRequiredFeature(store, item)) setTimeout(() => void retrySync(store), UNDO_PERIOD_MS);
      // After the deletion, the free limit may admit an item that it had refused.
      else void retrySync(store);
    },
    async restoreItem(item) {
      await restoreItem(getSyncContext(store), store.get(ownerIdAtom), item);
      void runSync(store);
    },
    retrySync: () => retrySync(store),
  };
  return actions;
}

export function useItemActions(): ItemActions {
  const store = useStore();
  return useMemo(() => createItemActions(store), [store]);
}

type GatedItem = Pick<SavedItem, 'id' | 'kind' | 'photoIds'>;

/** An unverified entitlement counts as Pro: the server decides once it answers. */
function findRequiredFeature(store: AppStore, item: GatedItem): ProFeature | null {
  if (store.get(entitlementAtom) !== 'free') return null;
  const items = store.get(savedItemsAtom).filter(({ kind }) => kind === item.kind);
  const storedItem = items.find(({ id }) => id === item.id) ?? null;
  const refusal = findFreeSaveRefusal(item, storedItem, items.length);
  if (refusal === null) return null;
  if (item.kind === 'work-entry') return 'work-tracker';
  return refusal === 'limit_reached' ? 'unlimited-saves' : 'photos';
}

/** Returns a function that runs `save` now if the user's plan allows `item`, or else after a purchase. */
export function useSaveGate(): (item: GatedItem, save: () => void) => void {
  const store = useStore();
  const runWithPro = useProGate();
  return (item, save) => {
    const feature = findRequiredFeature(store, item);
    if (feature === null) save();
    else runWithPro(feature, save);
  };
}
