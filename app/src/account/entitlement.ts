import {
  countOfflineHoursLeft,
  getEntitlement,
  type Entitlement,
} from '@mining-claims/core/accounts/entitlement';
import { atom, useAtomValue } from 'jotai';
import { servicesAtom } from '../state/services';
import { sessionAtom } from './session';

export type { Entitlement };

/** `AccountEffects` increments this as time passes, so that the atoms below read the clock again. */
export const clockTickAtom = atom(0);

export const entitlementAtom = atom<Entitlement>((get) => {
  get(clockTickAtom);
  return getEntitlement(get(sessionAtom), get(servicesAtom).clock.getNow());
});

/** Whole hours, rounded up, until Pro becomes unverified. Null unless the entitlement is `pro`. */
export const offlineHoursLeftAtom = atom((get) => {
  get(clockTickAtom);
  const session = get(sessionAtom);
  if (!session || get(entitlementAtom) !== 'pro') return null;
  return Math.ceil(countOfflineHoursLeft(session, get(servicesAtom).clock.getNow()));
});

export function useIsPro(): boolean {
  return useAtomValue(entitlementAtom) === 'pro';
}
