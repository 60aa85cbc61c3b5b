import { sessionSchema, type Session, type User } from '@mining-claims/core/accounts/user';
import { atom, useAtomValue } from 'jotai';
import type { Authenticator } from '../api/api-client';
import type { SecureStorage } from '../platform/secure-storage';
import { servicesAtom, type AppStore } from '../state/services';

const SESSION_KEY = 'session';

export const sessionAtom = atom<Session | null>(null);

/** The user whose data the phone shows, also while the token is expired. Null when signed out. */
export const userAtom = atom((get) => get(sessionAtom)?.user ?? null);

export function useUser(): User | null {
  return useAtomValue(userAtom);
}

/** `verifiedAt` is when the server last confirmed the user's entitlement. */
export const storeSession: (
  secureStorage: SecureStorage,
  session: Session,
  verifiedAt: Date,
) => Promise<void> = (secureStorage, session) =>
  secureStorage.write(SESSION_KEY, JSON.stringify(session));

export async function loadSession(store: AppStore): Promise<void> {
  const json = await store.get(servicesAtom).secureStorage.read(SESSION_KEY);
  store.set(sessionAtom, json === null ? null : sessionSchema.parse(JSON.parse(json)));
}

export function createAuthenticator(store: AppStore): Authenticator {
  return {
    getAccessToken: () => store.get(sessionAtom)?.accessToken ?? null,
    refreshAccessToken: async () => null,
  };
}
