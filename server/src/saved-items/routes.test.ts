import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestServer, createTestUser } from '../../../test/support/backend';
import {
  buildFavourite,
  buildNote,
  buildWorkEntry,
  insertSavedItems,
} from '../../../test/support/saved-items';

/** `items` were saved with Pro, which has lapsed unless `isPro`. */
async function setUpAccount({ isPro = false, items = [] } = {}) {
  const { backend, server } = await createTestServer();
  const { userId, headers } = await createTestUser(backend, { isPro });
  await insertSavedItems(backend, userId, items);
  const url = `/users/${userId}/saved-items`;
  const pushRevisions = (...revisions) =>
    server.inject({ method: 'POST', url, headers, body: { revisions } });
  const pullRevisions = async (after = 0) =>
    (await server.inject({ url: `${url}?after=${after}`, headers })).json();
  const pushOne = async (revision) => (await pushRevisions(revision)).json().results[0];
  return {
    backend,
    server,
    url,
    pushRevisions,
    pushOne,
    pullRevisions,
    revisions: (await pullRevisions()).revisions,
  };
}

const createRevision = (item) => ({ id: item.id, item, changeIds: [randomUUID()] });

const reviseItem = ({ id, changeIds }, item) => ({
  id,
  item,
  changeIds: [randomUUID(), ...changeIds],
});

const buildNotes = (count) => Array.from({ length: count }, () => buildNote());

test('stores a repeated push once', async () => {
  const { pushOne, pullRevisions } = await setUpAccount();
  const revision = createRevision(buildNote());
  await pushOne(revision);

  expect(await pushOne(revision)).toMatchObject({ status: 'stored' });
  expect(await pullRevisions()).toEqual({
    revisions: [revision],
    cursor: 1,
    hasMore: false,
    epoch: expect.any(String),
  });
});

test('answers a push that was made from an older revision with the stored one', async () => {
  const { pushOne, revisions } = await setUpAccount({ items: [buildNote()] });
  const firstEdit = reviseItem(revisions[0], { ...revisions[0].item, body: 'First' });
  await pushOne(firstEdit);

  const result = await pushOne(reviseItem(revisions[0], { ...revisions[0].item, body: 'Second' }));

  expect(result).toMatchObject({ status: 'outdated', revision: firstEdit });
});

test('pulls only what changed after the cursor, deletions included', async () => {
  const { pushOne, pullRevisions, revisions } = await setUpAccount({ items: buildNotes(2) });
  await pushOne(reviseItem(revisions[0], null));

  expect((await pullRevisions(2)).revisions).toMatchObject([{ id: revisions[0].id, item: null }]);
});

test.each([
  ['note', buildNote],
  ['favourite', buildFavourite],
])('refuses the fourth %s of a free user', async (_kind, buildItem) => {
  const { pushRevisions } = await setUpAccount();

  const response = await pushRevisions(
    ...Array.from({ length: 4 }, () => createRevision(buildItem())),
  );

  expect(response.json().results.map(({ status, reason }) => reason ?? status)).toEqual([
    'stored',
    'stored',
    'stored',
    'limit_reached',
  ]);
});

test('holds the free limit under concurrent requests', async () => {
  const { pushOne, pullRevisions } = await setUpAccount();

  await Promise.all(buildNotes(12).map((note) => pushOne(createRevision(note))));

  expect((await pullRevisions()).revisions).toHaveLength(3);
});

test('does not let a free user turn a favourite into a fourth note', async () => {
  const { pushOne, revisions } = await setUpAccount({
    items: [buildFavourite(), ...buildNotes(3)],
  });

  const result = await pushOne(reviseItem(revisions[0], buildNote({ id: revisions[0].id })));

  expect(result).toMatchObject({ reason: 'limit_reached' });
});

test.each([
  ['a photo', buildNote({ photoIds: [randomUUID()] })],
  ['a work entry', buildWorkEntry()],
])('refuses %s without Pro', async (_name, item) => {
  const { pushOne } = await setUpAccount();

  expect(await pushOne(createRevision(item))).toMatchObject({ reason: 'pro_required' });
});

test('lets a lapsed user edit a note that has photos, above the limit', async () => {
  const note = buildNote({ photoIds: [randomUUID()] });
  const { pushOne, revisions } = await setUpAccount({ items: [note, ...buildNotes(4)] });

  const result = await pushOne(reviseItem(revisions[0], { ...note, title: 'Renamed' }));

  expect(result).toMatchObject({ status: 'stored', missingPhotoIds: [] });
});

test('refuses the new notes of a lapsed user until the count is under the limit', async () => {
  const { pushOne, revisions } = await setUpAccount({ items: buildNotes(4) });
  const newRevision = createRevision(buildNote());

  await pushOne(reviseItem(revisions[0], null));
  expect(await pushOne(newRevision)).toMatchObject({ reason: 'limit_reached' });
  await pushOne(reviseItem(revisions[1], null));
  expect(await pushOne(newRevision)).toMatchObject({ status: 'stored' });
});

test('refuses an item past a limit of its schema, and names the field', async () => {
  const { pushRevisions } = await setUpAccount({ isPro: true });
  const changes = {
    title: 'a'.repeat(121),
    body: 'a'.repeat(5001),
    photoIds: Array.from({ length: 11 }, () => randomUUID()),
  };

  for (const [field, value] of Object.entries(changes)) {
    const response = await pushRevisions(createRevision({ ...buildNote(), [field]: value }));
    expect(response.json()).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining(field),
    });
  }
});

test.each(['GET', 'POST'])('refuses another user’s %s', async (method) => {
  const { backend, server, url } = await setUpAccount({ items: [buildNote()] });
  const { headers } = await createTestUser(backend, { isPro: true });

  const response = await server.inject({ method, url, headers, body: { revisions: [] } });

  expect(response.statusCode).toBe(403);
});

test('leaves an item alone when another user pushes its ID', async () => {
  const note = buildNote();
  const { backend, pullRevisions } = await setUpAccount({ items: [note] });
  const otherUser = await createTestUser(backend);

  await insertSavedItems(backend, otherUser.userId, [{ ...note, body: 'Overwritten' }]);

  expect((await pullRevisions()).revisions).toMatchObject([{ item: note }]);
});
