import {
  adoptGuestItems,
  deleteItems,
  restoreItem,
  saveItem,
} from '@mining-claims/app/src/saved-items/sync/edit-items';
import { GUEST_ID } from '@mining-claims/app/src/saved-items/sync/local-record';
import {
  deleteUnusedPhotos,
  getPhotoPath,
  loadPhotoUri,
} from '@mining-claims/app/src/saved-items/sync/photo-files';
import { listItemsOfKind } from '@mining-claims/server/saved-items/saved-item-repository';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createTestServer, createTestUser } from '../support/backend';
import {
  buildFavourite,
  buildNote,
  buildWorkEntry,
  insertSavedItems,
} from '../support/saved-items';
import { createSyncPhone } from '../support/sync-phone';

async function setUpPhones({ isPro = true, items = [] } = {}) {
  const api = await createTestServer();
  const { session, userId } = await createTestUser(api.backend, { isPro });
  await insertSavedItems(api.backend, userId, items);
  const phone = await createSyncPhone(api, session);
  const otherPhone = await createSyncPhone(api, session);
  await phone.sync();
  await otherPhone.sync();
  const listServerNotes = () => listItemsOfKind(api.backend.database, userId, 'note');
  return { backend: api.backend, userId, phone, otherPhone, listServerNotes };
}

/** The server handles each push, and the phone gets no response. */
async function dropPushResponse({ method }, send) {
  const response = await send();
  if (method === 'POST') throw new TypeError('Network request failed');
  return response;
}

function refuseUploadOf(photoId) {
  return ({ url }, send) =>
    url.includes(photoId)
      ? Response.json({ code: 'forbidden', message: '' }, { status: 403 })
      : send();
}

test('stores three notes once when a response is lost and the app restarts', async () => {
  const { phone, listServerNotes } = await setUpPhones();
  await phone.save(buildNote({ title: 'First' }));
  await phone.sync();
  await phone.save(buildNote({ title: 'Second' }));
  phone.intercept = dropPushResponse;
  await expect(phone.sync()).rejects.toThrow();
  await phone.save(buildNote({ title: 'Third' }));

  phone.restart();
  await phone.sync();

  expect(await phone.listItems()).toHaveLength(3);
  expect(await listServerNotes()).toHaveLength(3);
  expect(await phone.listQueue()).toEqual([]);
});

test('makes no second version when a note is edited after its response was lost', async () => {
  const { phone, listServerNotes } = await setUpPhones();
  await phone.save(buildNote());
  phone.intercept = dropPushResponse;
  await expect(phone.sync()).rejects.toThrow();
  phone.restart();
  const [note] = await phone.listItems();

  await phone.save({ ...note, body: 'Edited' }, note);
  await phone.sync();

  expect(await listServerNotes()).toMatchObject([{ body: 'Edited' }]);
});

test('marks a note failed and keeps both files when its second upload gets 403', async () => {
  const { phone } = await setUpPhones();
  const photoIds = [await phone.takePhoto(), await phone.takePhoto()];
  await phone.save(buildNote({ photoIds }));
  phone.intercept = refuseUploadOf(photoIds[1]);

  await phone.sync();
  await phone.sync();
  await deleteUnusedPhotos(phone.services.fileStorage, phone.context.itemStore, []);

  expect(await phone.listQueue()).toEqual(['upload_failed']);
  expect(await phone.services.fileStorage.listFiles('photos')).toHaveLength(2);
});

test('uploads only the missing photo on Retry', async () => {
  const { phone } = await setUpPhones();
  const photoIds = [await phone.takePhoto(), await phone.takePhoto()];
  await phone.save(buildNote({ photoIds }));
  phone.intercept = refuseUploadOf(photoIds[1]);
  await phone.sync();
  phone.restart();
  phone.requests = [];

  await phone.retry();

  expect(phone.requests.filter(({ method }) => method === 'PUT')).toMatchObject([
    { url: expect.stringContaining(photoIds[1]) },
  ]);
  expect(await phone.listQueue()).toEqual([]);
});

test('keeps notes pending while the token is expired, and syncs them with a new one', async () => {
  const { phone, listServerNotes } = await setUpPhones();
  const { session } = phone;
  await phone.save(buildNote());
  await phone.save(buildNote());
  phone.session = { ...session, accessToken: 'expired' };
  await expect(phone.sync()).rejects.toMatchObject({ statusCode: 401 });
  expect(await phone.listQueue()).toEqual([null, null]);

  phone.session = session;
  await phone.sync();

  expect(await listServerNotes()).toHaveLength(2);
});

test('marks a note failed when the server answers its push with 500', async () => {
  const { phone } = await setUpPhones();
  await phone.save(buildNote());
  phone.intercept = ({ method }, send) =>
    method === 'POST' ? Response.json({}, { status: 500 }) : send();

  await phone.sync();

  expect(await phone.listQueue()).toEqual(['server_error']);
});

test('sends nothing to an account that signed in during the sync', async () => {
  const { backend, phone } = await setUpPhones();
  const otherUser = await createTestUser(backend);
  await phone.save(buildNote());
  phone.intercept = (_request, send) => {
    phone.session = otherUser.session;
    return send();
  };

  await expect(phone.sync()).rejects.toMatchObject({ statusCode: 403 });

  expect(await listItemsOfKind(backend.database, otherUser.userId, 'note')).toEqual([]);
});

test('syncs a note whose queue entry was never written', async () => {
  const { phone, listServerNotes } = await setUpPhones();
  await phone.save(buildNote());
  await phone.services.settingsStorage.remove('pending-queue');

  phone.restart();
  await phone.sync();

  expect(await listServerNotes()).toHaveLength(1);
});

test('keeps both texts when two phones edit one note', async () => {
  const note = buildNote();
  const { phone, otherPhone, listServerNotes } = await setUpPhones({ items: [note] });
  await phone.save({ ...note, body: 'From the first phone' }, note);
  await otherPhone.save({ ...note, body: 'From the second phone' }, note);

  await phone.sync();
  await otherPhone.sync();

  expect((await listServerNotes()).map(({ body }) => body).sort()).toEqual([
    'From the first phone',
    'From the second phone',
  ]);
});

test('keeps text that a sync brought while the editor was open', async () => {
  const note = buildNote();
  const { phone, otherPhone } = await setUpPhones({ items: [note] });
  await otherPhone.save({ ...note, body: 'From the second phone' }, note);
  await otherPhone.sync();
  await phone.sync();

  await phone.save({ ...note, title: 'Renamed' }, note);

  expect(await phone.listItems()).toMatchObject([
    { title: 'Renamed', body: 'From the second phone' },
  ]);
});

test('carries a deletion to the other phone', async () => {
  const note = buildNote();
  const { userId, phone, otherPhone } = await setUpPhones({ items: [note] });
  await deleteItems(phone.context, userId, [note.id]);

  await phone.sync();
  await otherPhone.sync();

  expect(await otherPhone.listItems()).toEqual([]);
});

test('uploads the photo of a note that another phone deleted and restored first', async () => {
  const { userId, phone, otherPhone } = await setUpPhones();
  const photoId = await phone.takePhoto();
  await phone.save(buildNote({ photoIds: [photoId] }));
  phone.intercept = refuseUploadOf(photoId);
  await phone.sync();
  phone.restart();
  await otherPhone.sync();
  const [note] = await otherPhone.listItems();
  await deleteItems(otherPhone.context, userId, [note.id]);
  await otherPhone.sync();
  await phone.retry();
  await restoreItem(otherPhone.context, userId, note);
  await otherPhone.sync();

  await phone.sync();

  expect(
    await loadPhotoUri(otherPhone.context, { userId, kind: 'note', itemId: note.id, photoId }),
  ).toMatch(/\.jpg$/);
});

test('keeps on the phone the signed-out notes that exceed the free limit', async () => {
  const { userId, phone, listServerNotes } = await setUpPhones({
    isPro: false,
    items: [buildNote(), buildNote()],
  });
  await saveItem(phone.context, GUEST_ID, buildNote(), null);
  await saveItem(phone.context, GUEST_ID, buildNote(), null);

  await adoptGuestItems(phone.context, userId);
  await phone.sync();

  expect(await phone.listItems()).toHaveLength(4);
  expect(await listServerNotes()).toHaveLength(3);
  expect(await phone.listQueue()).toEqual(['limit_reached']);
});

test('keeps one favourite when two phones add the same record', async () => {
  const { phone, otherPhone } = await setUpPhones();
  const record = { layerId: 'claims', featureId: '612847' };
  await phone.save(buildFavourite({ record }));
  await otherPhone.save(buildFavourite({ record }));

  for (const syncingPhone of [phone, otherPhone, phone]) await syncingPhone.sync();

  expect(await phone.listItems()).toHaveLength(1);
  expect(await otherPhone.listItems()).toEqual(await phone.listItems());
});

test('shows the other phone the receipt that replaced the one it had', async () => {
  const entry = buildWorkEntry({ photoIds: [crypto.randomUUID()] });
  const { userId, phone, otherPhone } = await setUpPhones({ items: [entry] });
  const address = { userId, kind: entry.kind, itemId: entry.id };
  await loadPhotoUri(otherPhone.context, { ...address, photoId: entry.photoIds[0] });
  await phone.save({ ...entry, photoIds: [await phone.takePhoto(99)] }, entry);
  await phone.sync();

  await otherPhone.sync();
  const [{ photoIds }] = await otherPhone.listItems();
  await loadPhotoUri(otherPhone.context, { ...address, photoId: photoIds[0] });

  const bytes = await otherPhone.services.fileStorage.readFile(getPhotoPath(photoIds[0]));
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 99 });
});

test('pulls more items than one page holds', async () => {
  const { phone } = await setUpPhones({ items: Array.from({ length: 501 }, () => buildNote()) });

  expect(await phone.listItems()).toHaveLength(501);
});

test('carries text with a NUL character and half a surrogate pair unchanged', async () => {
  const { phone, otherPhone } = await setUpPhones();
  const body = `'); drop table records; --\0 \ud83d "Rivière" 🪨`;
  await phone.save(buildNote({ body }));

  phone.restart();
  await phone.sync();
  await otherPhone.sync();

  expect(await otherPhone.listItems()).toMatchObject([{ body }]);
});
