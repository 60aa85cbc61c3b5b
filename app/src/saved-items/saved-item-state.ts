import type {
  ItemKind,
  ItemOfKind,
  PlacedItem,
  SavedItem,
} from '@mining-claims/core/saved-items/saved-item';
import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { userAtom } from '../account/session';
import { apiAtom } from '../api/use-api';
import { servicesAtom, type AppStore } from '../state/services';
import { createItemStore, listItems, type ItemState } from './sync/item-store';
import { GUEST_ID } from './sync/local-record';
import type { SyncFailure } from './sync/pending-queue';
import type { SyncContext } from './sync/sync-items';

/** Null until the phone's storage is read. */
export const itemStateAtom = atom<ItemState | null>(null);

export const hasLoadFailedAtom = atom(false);

export const ownerIdAtom = atom((get) => get(userAtom)?.id ?? GUEST_ID);

/** The items of the current user, and of nobody else. */
export const savedItemsAtom = atom((get): SavedItem[] => {
  const state = get(itemStateAtom);
  return state ? listItems(state, get(ownerIdAtom)) : [];
});

/** The last failure, or null, of each of the current user's changes that the server lacks. */
export const unsyncedChangesAtom = atom((get): (SyncFailure | null)[] => {
  const state = get(itemStateAtom);
  const ownerId = get(ownerIdAtom);
  return [...(state?.queue ?? [])]
    .filter(([id]) => state?.records.get(id)?.ownerId === ownerId)
    .map(([, failure]) => failure);
});

const syncContextAtom = atom<SyncContext | null>(null);

/** Creates the context at the first call, so call it from an effect or an event handler. */
export function getSyncContext(store: AppStore): SyncContext {
  const existingContext = store.get(syncContextAtom);
  if (existingContext) return existingContext;
  const services = store.get(servicesAtom);
  const context: SyncContext = {
    itemStore: createItemStore(services, (state) => store.set(itemStateAtom, state)),
    api: store.get(apiAtom),
    fileStorage: services.fileStorage,
    clock: services.clock,
    createId: () => services.system.createUuid(),
  };
  store.set(syncContextAtom, context);
  return context;
}

/** Returns the current user's items of `kind`, in no particular order. Empty until they are read. */
export function useSavedItems<Kind extends ItemKind>(kind: Kind): ItemOfKind<Kind>[] {
  const items = useAtomValue(savedItemsAtom);
  return useMemo(
    () => items.filter((item): item is ItemOfKind<Kind> => item.kind === kind),
    [items, kind],
  );
}

/** `local` is an item that was saved while signed out. */
export type SyncState = 'local' | 'pending' | 'synced' | SyncFailure;

export function useSyncState(itemId: string): SyncState {
  const syncStateAtom = useMemo(
    () =>
      atom((get): SyncState => {
        if (get(ownerIdAtom) === GUEST_ID) return 'local';
        const failure = get(itemStateAtom)?.queue.get(itemId);
        return failure === undefined ? 'synced' : (failure ?? 'pending');
      }),
    [itemId],
  );
  return useAtomValue(syncStateAtom);
}

export const placedItemsAtom = atom((get): PlacedItem[] =>
  get(savedItemsAtom).filter((item) => item.kind === 'note' || item.kind === 'favourite'),
);
