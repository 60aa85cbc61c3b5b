import {
  challengeSchema,
  type ChallengePurpose,
  type Credentials,
} from '@mining-claims/core/accounts/credentials';
import { accountSchema, sessionSchema } from '@mining-claims/core/accounts/user';
import { ApiError } from '@mining-claims/core/api/api-error';
import { atom } from 'jotai';
import { z } from 'zod';
import { unregisterPushToken } from '../alerts/push-registration';
import type { RequestOptions } from '../api/api-client';
import { apiAtom } from '../api/use-api';
import { deleteLocalUserData } from '../saved-items/delete-local-user-data';
import { currentProvinceAtom } from '../state/province';
import type { AppStore } from '../state/services';
import { clearSession, saveAccount, sessionAtom, startSession, userAtom } from './session';

/** The server answers only after its SMTP server has accepted the message. */
const MAIL_TIMEOUT_MS = 30_000;

/** True when the latest `refreshAccount` failed. */
export const hasRefreshFailedAtom = atom(false);

/** Has the server e-mail a code. Returns the challenge ID. */
export async function requestCode(
  store: AppStore,
  purpose: ChallengePurpose,
  credentials: Credentials,
): Promise<string> {
  const { challengeId } = await store.get(apiAtom).request(`/auth/${purpose}`, challengeSchema, {
    method: 'POST',
    body: credentials,
    isAnonymous: true,
    timeoutMs: MAIL_TIMEOUT_MS,
  });
  return challengeId;
}

export async function confirmCode(
  store: AppStore,
  challengeId: string,
  code: string,
): Promise<void> {
  const session = await store.get(apiAtom).request('/auth/confirm', sessionSchema, {
    method: 'POST',
    body: { challengeId, code },
    isAnonymous: true,
  });
  await startSession(store, session);
}

/** Confirms the entitlement with the server, and tells it of a change of province. */
export async function refreshAccount(store: AppStore): Promise<void> {
  const currentProvince = store.get(currentProvinceAtom);
  const session = store.get(sessionAtom);
  const options: RequestOptions =
    currentProvince === null || currentProvince === session?.user.currentProvince
      ? {}
      : { method: 'PATCH', body: { currentProvince } };
  try {
    const account = await store.get(apiAtom).request('/account', accountSchema, options);
    // A purchase that was saved meanwhile can be newer than this response.
    const hasBecomePro = !session?.user.isPro && store.get(userAtom)?.isPro;
    if (!hasBecomePro) await saveAccount(store, account);
    store.set(hasRefreshFailedAtom, false);
  } catch (error) {
    store.set(hasRefreshFailedAtom, true);
    throw error;
  }
}

/** Works offline: a refresh token that the server never hears of again expires by itself. */
export async function signOut(store: AppStore): Promise<void> {
  const session = store.get(sessionAtom);
  if (!session) return;
  await unregisterPushToken(store);
  await clearSession(store);
  void Promise.allSettled([
    store.get(apiAtom).request('/auth/sign-out', z.null(), {
      method: 'POST',
      body: { refreshToken: session.refreshToken },
      isAnonymous: true,
    }),
  ]);
}

/** Deletes the data of a deleted account from this phone, and signs its user out. */
export async function deleteLocalAccount(store: AppStore, userId: string): Promise<void> {
  try {
    await deleteLocalUserData(store, userId);
  } finally {
    if (store.get(userAtom)?.id === userId) await signOut(store);
  }
}

/** Deletes the account on the server, and then its data on this phone. */
export async function deleteAccount(store: AppStore, password: string): Promise<void> {
  const user = store.get(userAtom);
  if (!user) return;
  try {
    await store
      .get(apiAtom)
      .request('/account', z.null(), { method: 'DELETE', body: { password } });
  } catch (error) {
    // An earlier attempt succeeded, and its response was lost.
    if (!(error instanceof ApiError && error.code === 'account_deleted')) throw error;
  }
  await deleteLocalAccount(store, user.id);
}
