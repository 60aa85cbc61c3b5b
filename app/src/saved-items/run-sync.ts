import { atom } from 'jotai';
import { userAtom } from '../account/session';
import { connectionAtom, type AppStore } from '../state/services';
import { getSyncContext } from './saved-item-state';
import { adoptGuestItems, requeueFailedItems } from './sync/edit-items';
import { syncItems } from './sync/sync-items';

/** Why the last sync stopped early, or null. */
export const syncErrorAtom = atom<unknown>(null);

/** True while this phone first tries to pull the user's items. */
export const isFirstSyncAtom = atom(false);

const lastSyncAtom = atom({ completion: Promise.resolve(), hasStarted: true });

async function syncCurrentUser(store: AppStore): Promise<void> {
  const user = store.get(userAtom);
  if (!user || !store.get(connectionAtom).isOnline) return;
  const context = getSyncContext(store);
  try {
    const { epoch } = await context.itemStore.readCursor(user.id);
    // A retry after a failure must not replace that failure's notice with a skeleton.
    store.set(isFirstSyncAtom, epoch === null && store.get(syncErrorAtom) === null);
    await syncItems(context, user.id);
    store.set(syncErrorAtom, null);
  } catch (error) {
    store.set(syncErrorAtom, error);
  }
  store.set(isFirstSyncAtom, false);
}

/**
 * Resolves after a sync that starts later than this call. Calls during one sync share the next.
 * It never rejects: a failure shows in `syncErrorAtom` and in the state of each item.
 */
export function runSync(store: AppStore): Promise<void> {
  const lastSync = store.get(lastSyncAtom);
  if (!lastSync.hasStarted) return lastSync.completion;
  const completion: Promise<void> = lastSync.completion.then(() => {
    store.set(lastSyncAtom, { completion, hasStarted: true });
    return syncCurrentUser(store);
  });
  store.set(lastSyncAtom, { completion, hasStarted: false });
  return completion;
}

/** Like `runSync`, and also sends the items that failed and those that were saved while signed out. */
export async function retrySync(store: AppStore): Promise<void> {
  const user = store.get(userAtom);
  if (!user) return;
  const context = getSyncContext(store);
  try {
    await Promise.all([adoptGuestItems(context, user.id), requeueFailedItems(context, user.id)]);
  } catch (error) {
    store.set(syncErrorAtom, error);
    return;
  }
  await runSync(store);
}
