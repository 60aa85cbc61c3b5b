import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { getMediaUrlPath } from '@mining-claims/core/saved-items/sync-protocol';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createTestServer, createTestUser } from '../../../test/support/backend';
import {
  buildNote,
  buildWorkEntry,
  createJpeg,
  insertSavedItems,
} from '../../../test/support/saved-items';
import { pushRevisions } from '../saved-items/push-revisions';
import { findRevisions } from '../saved-items/saved-item-repository';
import { listWorkEntries, readReceipt } from '../saved-items/work-entries';
import { MAX_PHOTO_BYTES } from './photo-files';
import { removeUnusedMedia } from './remove-unused-media';
import { removeUserMedia } from './remove-user-media';

/** The account has a note and a work entry, each with one uploaded photo. */
async function setUpMedia({ isPro = true } = {}) {
  const { backend, server } = await createTestServer();
  const { userId, headers } = await createTestUser(backend, { isPro });
  const note = buildNote({ photoIds: [randomUUID()] });
  const entry = buildWorkEntry({ photoIds: [randomUUID()] });
  await insertSavedItems(backend, userId, [note, entry]);
  const getUrl = ({ id, kind, photoIds }) =>
    getMediaUrlPath({ userId, kind, itemId: id, photoId: photoIds[0] });
  const mediaDirectory = path.join(backend.settings.dataDirectory, 'media');
  return {
    backend,
    userId,
    note,
    entry,
    download: (item, authorization = headers) =>
      server.inject({ url: getUrl(item), headers: authorization }),
    upload: (item, body, authorization = headers) =>
      server.inject({
        method: 'PUT',
        url: getUrl(item),
        headers: { ...authorization, 'content-type': 'image/jpeg' },
        body,
      }),
    async replaceItem(id, item) {
      const [{ changeIds }] = await findRevisions(backend.database, userId, [id]);
      await pushRevisions(backend, { id: userId, isPro }, [
        { id, item, changeIds: [randomUUID(), ...changeIds] },
      ]);
    },
    listFiles: () =>
      readdirSync(mediaDirectory, { recursive: true })
        .filter((name) => name.includes('.'))
        .sort(),
  };
}

test('stores photos under notes/ and receipts/', async () => {
  const { userId, note, entry, listFiles } = await setUpMedia();

  expect(listFiles()).toEqual([
    `notes/${userId}/${note.id}/${note.photoIds[0]}.jpg`,
    `receipts/${userId}/${entry.id}.jpg`,
  ]);
});

test('returns the bytes that were uploaded', async () => {
  const { note, upload, download } = await setUpMedia();
  const jpeg = await createJpeg(2048, 1536);

  await upload(note, jpeg);
  const response = await download(note);

  expect(response.headers['content-type']).toBe('image/jpeg');
  expect(response.rawPayload.equals(jpeg)).toBe(true);
});

test('refuses a body that is not a complete JPEG, and keeps the stored file', async () => {
  const { note, upload, download } = await setUpMedia();
  const jpeg = await createJpeg(2048, 1536);
  const bodies = [
    Buffer.from('<svg/>'),
    await sharp(jpeg).png().toBuffer(),
    jpeg.subarray(0, jpeg.length / 2),
  ];

  for (const body of bodies)
    expect((await upload(note, body)).json()).toMatchObject({ code: 'invalid_image' });

  expect((await download(note)).rawPayload.equals(await createJpeg())).toBe(true);
});

test('refuses a body over the size limit', async () => {
  const { note, upload } = await setUpMedia();

  expect((await upload(note, Buffer.alloc(MAX_PHOTO_BYTES + 1))).statusCode).toBe(413);
});

test('refuses an upload that would exceed the quota', async () => {
  const { backend, userId, note, upload } = await setUpMedia();
  await insertSavedItems(backend, userId, [
    buildNote({ photoIds: Array.from({ length: 9 }, () => randomUUID()) }),
  ]);
  await backend.database
    .updateTable('mediaFiles')
    .set({ sizeBytes: 1024 ** 3 })
    .where('itemId', '!=', note.id)
    .execute();

  expect((await upload(note, await createJpeg())).json()).toMatchObject({ code: 'quota_exceeded' });
});

test('refuses a photo that the note does not list', async () => {
  const { note, upload } = await setUpMedia();

  const response = await upload({ ...note, photoIds: [randomUUID()] }, await createJpeg());

  expect(response.json()).toMatchObject({ code: 'photo_not_listed' });
});

test('lets a lapsed user read photos but not upload them', async () => {
  const { note, upload, download } = await setUpMedia({ isPro: false });

  expect((await download(note)).statusCode).toBe(200);
  expect((await upload(note, await createJpeg())).json()).toMatchObject({ code: 'pro_required' });
});

test('refuses another user on every media route', async () => {
  const { backend, note, entry, upload, download } = await setUpMedia();
  const { headers } = await createTestUser(backend, { isPro: true });

  for (const item of [note, entry]) {
    expect((await download(item, headers)).statusCode).toBe(403);
    expect((await upload(item, await createJpeg(), headers)).statusCode).toBe(403);
  }
});

test('does not return the old receipt while its replacement is not uploaded', async () => {
  const { backend, userId, entry, replaceItem, download } = await setUpMedia();

  await replaceItem(entry.id, { ...entry, photoIds: [randomUUID()] });

  const [storedEntry] = await listWorkEntries(backend.database, userId);
  expect((await download(storedEntry)).statusCode).toBe(404);
  expect(await readReceipt(backend, userId, storedEntry)).toBeNull();
});

test.each([
  ['2027-02-08T17:00:00Z', 2],
  ['2027-02-10T17:00:00Z', 1],
])(
  'at %s, keeps %i files after a note was deleted on 2027-01-10',
  async (instant, expectedFileCount) => {
    const { backend, note, replaceItem, listFiles } = await setUpMedia();
    await replaceItem(note.id, null);

    await removeUnusedMedia({ ...backend, clock: { getNow: () => new Date(instant) } });

    expect(listFiles()).toHaveLength(expectedFileCount);
  },
);

test('removes the files of one user and of no other', async () => {
  const { backend, userId, listFiles } = await setUpMedia();
  const otherUser = await createTestUser(backend);
  await insertSavedItems(backend, otherUser.userId, [buildNote({ photoIds: [randomUUID()] })]);

  await removeUserMedia(backend.settings.dataDirectory, userId);

  expect(listFiles()).toEqual([expect.stringContaining(otherUser.userId)]);
});
