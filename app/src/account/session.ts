import {
  sessionSchema,
  type Account,
  type Session,
  type User,
} from '@mining-claims/core/accounts/user';
import { ApiError } from '@mining-claims/core/api/api-error';
import { atom, useAtomValue } from 'jotai';
import { selectAtom } from 'jotai/utils';
import { z } from 'zod';
import type { Authenticator } from '../api/api-client';
import { apiAtom } from '../api/use-api';
import type { SecureStorage } from '../platform/secure-storage';
import { servicesAtom, type AppStore } from '../state/services';

const SESSION_KEY = 'session';

const storedSessionSchema = sessionSchema.extend({
  /** When the server last confirmed the user's entitlement, by the phone's clock. */
  verifiedAt: z.iso.datetime(),
  /** The server refused the refresh token, so the user must sign in again. */
  isExpired: z.boolean().default(false),
});
export type StoredSession = z.infer<typeof storedSessionSchema>;

export const sessionAtom = atom<StoredSession | null>(null);

/**
 * The user whose data the phone shows, also while the session is expired. Null when signed out.
 * The object stays the same until one of its fields changes.
 */
export const userAtom = selectAtom(
  sessionAtom,
  (session): User | null => session?.user ?? null,
  (first, second) => JSON.stringify(first) === JSON.stringify(second),
);

export const isSessionExpiredAtom = atom((get) => get(sessionAtom)?.isExpired ?? false);

/** False when signed out, and also when the session is expired. */
export const canAuthenticateAtom = atom((get) => get(sessionAtom)?.isExpired === false);

/** Set when the server says that the session's user has deleted the account. */
export const deletedUserIdAtom = atom<string | null>(null);

/** The latest refresh, which all requests that were refused with `accessToken` share. */
const refreshAtom = atom<{ accessToken: string; completion: Promise<void> } | null>(null);

export function useUser(): User | null {
  return useAtomValue(userAtom);
}

/** `verifiedAt` is when the server last confirmed the user's entitlement. */
export function storeSession(
  secureStorage: SecureStorage,
  session: Session,
  verifiedAt: Date,
): Promise<void> {
  return secureStorage.write(SESSION_KEY, JSON.stringify({ ...session, verifiedAt }));
}

/** Starts signed out when the value cannot be read: Android's keystore can fail to decrypt it for good. */
export async function loadSession(store: AppStore): Promise<void> {
  const { secureStorage } = store.get(servicesAtom);
  const json = await secureStorage.read(SESSION_KEY).catch(console.error);
  const storedValue: unknown = JSON.parse(json ?? 'null');
  store.set(sessionAtom, storedSessionSchema.nullable().catch(null).parse(storedValue));
}

function saveSession(
  store: AppStore,
  session: Session,
  verifiedAt: Date,
  isExpired = false,
): Promise<void> {
  const storedSession = { ...session, verifiedAt: verifiedAt.toISOString(), isExpired };
  store.set(sessionAtom, storedSession);
  return storeSession(store.get(servicesAtom).secureStorage, storedSession, verifiedAt);
}

function getNow(store: AppStore): Date {
  return store.get(servicesAtom).clock.getNow();
}

export function startSession(store: AppStore, session: Session): Promise<void> {
  store.set(refreshAtom, null);
  return saveSession(store, session, getNow(store));
}

export function clearSession(store: AppStore): Promise<void> {
  store.set(refreshAtom, null);
  store.set(sessionAtom, null);
  return store.get(servicesAtom).secureStorage.remove(SESSION_KEY);
}

/** Records what the server just said of the user, unless that user has signed out meanwhile. */
export async function saveAccount(store: AppStore, account: Account): Promise<void> {
  const session = store.get(sessionAtom);
  if (session?.user.id !== account.user.id) return;
  await saveSession(store, { ...session, ...account }, getNow(store), session.isExpired);
}

/** Only a 401 expires the session. Any other failure is thrown, and the same token is sent next time. */
async function rotateTokens(store: AppStore, refreshToken: string): Promise<void> {
  const response = await store
    .get(apiAtom)
    .request('/auth/refresh', sessionSchema, {
      method: 'POST',
      body: { refreshToken },
      isAnonymous: true,
    })
    .catch((error: unknown) => {
      if (error instanceof ApiError && error.statusCode === 401) return error;
      throw error;
    });
  const session = store.get(sessionAtom);
  if (session?.refreshToken !== refreshToken) return;
  if (!(response instanceof ApiError)) return saveSession(store, response, getNow(store));
  if (response.code !== 'account_deleted')
    return saveSession(store, session, new Date(session.verifiedAt), true);
  // Not stored, so that the next start asks again if the app is killed before it has deleted the data.
  store.set(sessionAtom, { ...session, isExpired: true });
  store.set(deletedUserIdAtom, session.user.id);
}

export function createAuthenticator(store: AppStore): Authenticator {
  function getAccessToken(): string | null {
    const session = store.get(sessionAtom);
    return session && !session.isExpired ? session.accessToken : null;
  }

  return {
    getAccessToken,
    async refreshAccessToken(rejectedToken) {
      let refresh = store.get(refreshAtom);
      if (refresh?.accessToken !== rejectedToken) {
        const session = store.get(sessionAtom);
        // A request of an earlier session must not be repeated as the current user.
        if (session?.accessToken !== rejectedToken) return null;
        refresh = {
          accessToken: rejectedToken,
          completion: rotateTokens(store, session.refreshToken),
        };
        store.set(refreshAtom, refresh);
      }
      try {
        await refresh.completion;
      } catch (error) {
        if (store.get(refreshAtom) === refresh) store.set(refreshAtom, null);
        throw error;
      }
      return store.get(refreshAtom) === refresh ? getAccessToken() : null;
    },
  };
}
