import { useAtomValue, useStore } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import useSWR from 'swr';
import { currentProvinceAtom } from '../state/province';
import { useIsOnline, type AppStore } from '../state/services';
import { useShowToast } from '../ui/Toast';
import { deleteLocalAccount, refreshAccount } from './account-actions';
import { clockTickAtom } from './entitlement';
import { submitUnfinishedPurchases } from './purchases';
import { canAuthenticateAtom, deletedUserIdAtom, useUser } from './session';

const CLOCK_TICK_INTERVAL_MS = 60_000;
const REFRESH_INTERVAL_MS = 10 * 60_000;

async function syncAccount(store: AppStore): Promise<void> {
  await refreshAccount(store);
  await submitUnfinishedPurchases(store);
}

/**
 * Keeps the entitlement current: at start, on return to the foreground, on reconnection and by
 * interval. Deletes the data of an account that was deleted on another phone.
 */
export function AccountEffects(): ReactNode {
  const store = useStore();
  const userId = useUser()?.id;
  const province = useAtomValue(currentProvinceAtom);
  const canAuthenticate = useAtomValue(canAuthenticateAtom);
  const deletedUserId = useAtomValue(deletedUserIdAtom);
  const isOnline = useIsOnline();
  const showToast = useShowToast();

  useSWR(
    canAuthenticate && isOnline ? ['account', userId, province] : null,
    () => syncAccount(store),
    { refreshInterval: REFRESH_INTERVAL_MS, dedupingInterval: 0, revalidateOnReconnect: false },
  );

  useEffect(() => {
    if (deletedUserId === null) return;
    deleteLocalAccount(store, deletedUserId).then(
      () => showToast({ message: 'Your account was deleted' }),
      console.error,
    );
  }, [store, deletedUserId, showToast]);

  useEffect(() => {
    function advanceClockTick(): void {
      store.set(clockTickAtom, (tickCount) => tickCount + 1);
    }
    advanceClockTick();
    const interval = setInterval(advanceClockTick, CLOCK_TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', advanceClockTick);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [store, isOnline]);

  return null;
}
