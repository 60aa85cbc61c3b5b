import { atom, useAtomValue, useStore } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { entitlementAtom } from '../account/entitlement';
import { sessionAtom } from '../account/session';
import { useIsOnline } from '../state/services';
import { loadSavedItems } from './load-saved-items';
import { adoptGuestDrafts } from './note-drafts';
import { retrySync } from './run-sync';
import { ownerIdAtom, unsyncedChangesAtom } from './saved-item-state';

/** The phone can report a connection that carries nothing, and then no event says when it recovers. */
const RETRY_INTERVAL_MS = 60_000;

const accessTokenAtom = atom((get) => get(sessionAtom)?.accessToken);

const hasRetryableChangeAtom = atom((get) =>
  get(unsyncedChangesAtom).some(
    (failure) => failure === null || failure === 'upload_failed' || failure === 'server_error',
  ),
);

/** Reads the saved items at startup, and syncs whenever a sync may succeed that did not before. */
export function SyncEffects(): ReactNode {
  const store = useStore();
  const ownerId = useAtomValue(ownerIdAtom);
  const accessToken = useAtomValue(accessTokenAtom);
  const entitlement = useAtomValue(entitlementAtom);
  const isOnline = useIsOnline();
  const hasRetryableChange = useAtomValue(hasRetryableChangeAtom);

  useEffect(() => void loadSavedItems(store), [store]);

  useEffect(() => void adoptGuestDrafts(store).catch(console.error), [store, ownerId]);

  useEffect(() => void retrySync(store), [store, accessToken, entitlement, isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void retrySync(store);
    });
    return () => subscription.remove();
  }, [store]);

  useEffect(() => {
    if (!hasRetryableChange || !isOnline) return;
    const interval = setInterval(() => void retrySync(store), RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [store, hasRetryableChange, isOnline]);

  return null;
}
