import { useNavigation } from '@react-navigation/native';
import { atom, useStore } from 'jotai';
import { useCallback } from 'react';
import { entitlementAtom } from './entitlement';
import type { ProFeature } from './pro-features';

/** What the open Paywall runs once the user is Pro. Route parameters must not hold functions. */
export const gatedActionAtom = atom<{ run(): void } | null>(null);

/**
 * Returns a function that runs `action` now for a Pro user, or else after a purchase on the Paywall.
 * `action` then keeps the values of its render, so it must read the entitlement from the store.
 */
export function useProGate(): (feature: ProFeature, action: () => void) => void {
  const store = useStore();
  const navigation = useNavigation();
  return useCallback(
    (feature, action) => {
      if (store.get(entitlementAtom) === 'pro') return action();
      store.set(gatedActionAtom, { run: action });
      navigation.navigate('Paywall', { feature });
    },
    [store, navigation],
  );
}
