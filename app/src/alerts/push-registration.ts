import type { PushToken } from '@mining-claims/core/alerts/push';
import { z } from 'zod';
import { userAtom } from '../account/session';
import { apiAtom } from '../api/use-api';
import { createPersistedAtom } from '../state/persisted-atom';
import { servicesAtom, type AppStore } from '../state/services';
import { createTaskQueueAtom } from './task-queue';

/**
 * The registration that the server may hold for this phone. It is stored before it is sent, and
 * cleared only once the server has removed it. `userId` is null after a sign-out.
 */
const registrationAtom = createPersistedAtom(
  'push-registration',
  z.object({ id: z.uuid(), userId: z.string().nullable() }).nullable(),
  null,
);

/** Keeps a removal from overtaking the request that it undoes. */
const requestQueueAtom = createTaskQueueAtom();

async function removeUnlessOwnedBy(store: AppStore, userId: string | null): Promise<void> {
  const registration = store.get(registrationAtom);
  if (!registration || (userId !== null && registration.userId === userId)) return;
  // The random ID authorizes the removal, so it works after the session has ended.
  await store.get(apiAtom).request(`/push-registrations/${registration.id}`, z.null(), {
    method: 'DELETE',
    isAnonymous: true,
  });
  await store.set(registrationAtom, null);
}

/** Removes a registration that is not of `userId`, such as one left by a sign-out without a network. */
export function removeStalePushRegistration(store: AppStore, userId: string | null): Promise<void> {
  return store.get(requestQueueAtom)(() => removeUnlessOwnedBy(store, userId));
}

export function registerPushToken(
  store: AppStore,
  userId: string,
  token: PushToken,
): Promise<void> {
  return store.get(requestQueueAtom)(async () => {
    // The user may have signed out while the token was being fetched.
    if (store.get(userAtom)?.id !== userId) return;
    await removeUnlessOwnedBy(store, userId);
    const id = store.get(registrationAtom)?.id ?? store.get(servicesAtom).system.createUuid();
    await store.set(registrationAtom, { id, userId });
    await store
      .get(apiAtom)
      .request(`/push-registrations/${id}`, z.null(), { method: 'PUT', body: token });
  });
}

/**
 * Stops the user's pushes to this phone, at sign-out. Never rejects and does not wait for the
 * network: `AlertEffects` repeats the removal at each start and reconnection until it succeeds.
 */
export async function unregisterPushToken(store: AppStore): Promise<void> {
  const registration = store.get(registrationAtom);
  if (!registration) return;
  const stored = store.set(registrationAtom, { ...registration, userId: null });
  void Promise.allSettled([
    store.get(servicesAtom).push.revokeToken(),
    removeStalePushRegistration(store, null),
  ]);
  await Promise.allSettled([stored]);
}
