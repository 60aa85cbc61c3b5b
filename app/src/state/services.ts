import { atom, useAtomValue, type createStore } from 'jotai';
import type { ConnectionState } from '../platform/connectivity';
import type { PlatformServices } from '../platform/platform-services';

/** All app state lives in one store, so a new store is a restart. */
export type AppStore = ReturnType<typeof createStore>;

/** Set by `createAppStore` before anything renders. */
export const servicesAtom = atom(undefined as unknown as PlatformServices);

export const connectionAtom = atom<ConnectionState>({ isOnline: true, isMetered: false });

export function useServices(): PlatformServices {
  return useAtomValue(servicesAtom);
}

export function useIsOnline(): boolean {
  return useAtomValue(connectionAtom).isOnline;
}
