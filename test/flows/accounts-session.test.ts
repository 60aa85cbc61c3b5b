import {
  deleteAccount,
  refreshAccount,
  signOut,
} from '@mining-claims/app/src/account/account-actions';
import { sessionAtom, startSession } from '@mining-claims/app/src/account/session';
import { allDraftsAtom, storeDraft } from '@mining-claims/app/src/saved-items/note-drafts';
import { retrySync } from '@mining-claims/app/src/saved-items/run-sync';
import {
  getSyncContext,
  savedItemsAtom,
} from '@mining-claims/app/src/saved-items/saved-item-state';
import { saveItem } from '@mining-claims/app/src/saved-items/sync/edit-items';
import { GUEST_ID } from '@mining-claims/app/src/saved-items/sync/local-record';
import { listItemsOfKind } from '@mining-claims/server/saved-items/saved-item-repository';
import { expect, test } from 'vitest';
import { createTestServer, createTestUser } from '../support/backend';
import { createHeadlessApp } from '../support/headless-app';
import { buildNote } from '../support/saved-items';

const CREDENTIALS = { email: 'prospector@example.com', password: 'quartz vein 42' };

async function setUpAccount() {
  const api = await createTestServer();
  const { session } = await createTestUser(api.backend, { ...CREDENTIALS, isPro: true });
  return { api, backend: api.backend, session, phone: await createHeadlessApp(api, session) };
}

/** The server handles each refresh, and the phone gets no response. */
async function dropRefreshResponse({ url }, send) {
  const response = await send();
  if (url === '/auth/refresh') throw new TypeError('Network request failed');
  return response;
}

test('keeps a session whose refresh response was lost before a restart', async () => {
  const { backend, phone } = await setUpAccount();
  backend.clock.setNow('2027-04-10T17:00:00.000Z');
  phone.intercept = dropRefreshResponse;
  await expect(refreshAccount(await phone.startApp())).rejects.toThrow();
  phone.restart();
  const store = await phone.startApp();

  await refreshAccount(store);

  expect(store.get(sessionAtom)).toMatchObject({
    verifiedAt: '2027-04-10T17:00:00.000Z',
    isExpired: false,
  });
});

test('syncs the notes of a signed-out user to the account that signs in', async () => {
  const { backend, phone } = await setUpAccount();
  const store = await phone.startApp();
  await signOut(store);
  await saveItem(getSyncContext(store), GUEST_ID, buildNote(), null);
  const { session, userId } = await createTestUser(backend);

  await startSession(store, session);
  await retrySync(store);

  expect(await listItemsOfKind(backend.database, userId, 'note')).toHaveLength(1);
});

test('hides the unsynced notes of one user from the next', async () => {
  const { backend, phone } = await setUpAccount();
  await phone.save(buildNote());
  const store = await phone.startApp();

  await startSession(store, (await createTestUser(backend)).session);
  await retrySync(store);

  expect(store.get(savedItemsAtom)).toEqual([]);
});

test('shows unsynced notes again when their user signs in again', async () => {
  const { phone, session } = await setUpAccount();
  await phone.save(buildNote());
  const store = await phone.startApp();
  await signOut(store);

  await startSession(store, session);

  expect(store.get(savedItemsAtom)).toHaveLength(1);
});

test('deletes the notes, drafts and photos of a deleted account from the phone', async () => {
  const { phone } = await setUpAccount();
  await phone.save(buildNote({ photoIds: [await phone.takePhoto()] }));
  const store = await phone.startApp();
  await storeDraft(store, {
    input: buildNote({ photoIds: [await phone.takePhoto()] }),
    original: null,
  });

  await deleteAccount(store, CREDENTIALS.password);

  phone.restart();
  expect(await phone.listItems()).toEqual([]);
  expect(store.get(allDraftsAtom)).toEqual([]);
  expect(await phone.services.fileStorage.listFiles('photos')).toEqual([]);
});

test('uploads no note of a deleted account to a new one with the same address', async () => {
  const { api, backend, phone, session } = await setUpAccount();
  await phone.save(buildNote());
  await phone.sync();
  const otherPhone = await createHeadlessApp(api, session);
  await deleteAccount(await otherPhone.startApp(), CREDENTIALS.password);
  const newUser = await createTestUser(backend, CREDENTIALS);
  const store = await phone.startApp();

  await startSession(store, newUser.session);
  await retrySync(store);

  expect(await listItemsOfKind(backend.database, newUser.userId, 'note')).toEqual([]);
});
