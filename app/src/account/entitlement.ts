import { atom, useAtomValue } from 'jotai';
import { userAtom } from './session';

/** `unverified` is Pro that the server has not confirmed for too long: tools lock, saving does not. */
export type Entitlement = 'free' | 'pro' | 'unverified';

export const entitlementAtom = atom<Entitlement>((get) => (get(userAtom)?.isPro ? 'pro' : 'free'));

export function useIsPro(): boolean {
  return useAtomValue(entitlementAtom) === 'pro';
}
