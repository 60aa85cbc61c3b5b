import { readPhoto } from '@mining-claims/server/media/photo-files';
import { listItemsOfKind } from '@mining-claims/server/saved-items/saved-item-repository';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createTestServer, createTestUser } from '../support/backend';
import { buildNote } from '../support/saved-items';
import { createSyncPhone } from '../support/sync-phone';

const EMAIL = 'prospector@example.com';

/** Returns a function that recreates the tables of a sync with today's rows, as pg_restore does. */
async function backUp({ database }) {
  const tables = ['users', 'saved_items', 'media_files'];
  const runScript = (buildStatement) =>
    sql.raw(tables.map(buildStatement).join(';')).execute(database);
  await runScript((table) => `create table ${table}_backup as table ${table}`);
  return () =>
    runScript(
      (table) => `
        alter table ${table} rename to ${table}_lost;
        create table ${table} (like ${table}_lost including all);
        insert into ${table} table ${table}_backup;
        drop table ${table}_lost cascade`,
    );
}

/** Two phones that have synced one note, titled "Backed up", before a backup. */
async function setUpBackup() {
  const api = await createTestServer();
  const { session, userId } = await createTestUser(api.backend, { isPro: true });
  const phone = await createSyncPhone(api, session);
  const otherPhone = await createSyncPhone(api, session);
  await phone.save(buildNote({ title: 'Backed up' }));
  await phone.sync();
  await otherPhone.sync();
  const [note] = await phone.listItems();
  const restoreBackup = await backUp(api.backend);
  const listServerNotes = () => listItemsOfKind(api.backend.database, userId, 'note');
  return { backend: api.backend, userId, phone, otherPhone, note, restoreBackup, listServerNotes };
}

function listTitles(notes) {
  return notes.map(({ title }) => title).sort();
}

test('pushes a synced note again when the restored server lacks it', async () => {
  const { phone, restoreBackup, listServerNotes } = await setUpBackup();
  await phone.save(buildNote({ title: 'Later' }));
  await phone.sync();
  await restoreBackup();

  await phone.sync();

  expect(listTitles(await listServerNotes())).toEqual(['Backed up', 'Later']);
  expect(await phone.listQueue()).toEqual([]);
});

test('uploads a photo again when the restored server lacks it', async () => {
  const { backend, userId, phone, note, restoreBackup } = await setUpBackup();
  const photoId = await phone.takePhoto();
  await phone.save({ ...note, photoIds: [photoId] }, note);
  await phone.sync();
  await restoreBackup();

  await phone.sync();

  expect(
    await readPhoto(backend, { userId, kind: 'note', itemId: note.id, photoId }),
  ).not.toBeNull();
});

test('pulls a change whose sequence number is behind the cursor from before the restore', async () => {
  const { phone, otherPhone, restoreBackup } = await setUpBackup();
  await phone.save(buildNote({ title: 'Later' }));
  await phone.sync();
  await phone.sync();
  await restoreBackup();
  await otherPhone.save(buildNote({ title: 'From the other phone' }));
  await otherPhone.sync();

  await phone.sync();

  expect(listTitles(await phone.listItems())).toEqual([
    'Backed up',
    'From the other phone',
    'Later',
  ]);
});

test('keeps a lost edit when another phone edits the restored note', async () => {
  const { phone, otherPhone, note, restoreBackup, listServerNotes } = await setUpBackup();
  await phone.save({ ...note, title: 'Lost edit' }, note);
  await phone.sync();
  await restoreBackup();
  await otherPhone.save({ ...note, title: 'New edit' }, note);
  await otherPhone.sync();

  await phone.sync();

  expect(listTitles(await listServerNotes())).toEqual(['Lost edit', 'New edit']);
});

test('syncs the notes of an account that the backup lacks after a new sign-up', async () => {
  const api = await createTestServer();
  const restoreBackup = await backUp(api.backend);
  const phone = await createSyncPhone(
    api,
    (await createTestUser(api.backend, { email: EMAIL })).session,
  );
  await phone.save(buildNote({ title: 'Later' }));
  await phone.sync();
  await restoreBackup();
  const { session, userId } = await createTestUser(api.backend, { email: EMAIL });
  phone.session = session;

  await phone.sync();

  expect(listTitles(await listItemsOfKind(api.backend.database, userId, 'note'))).toEqual([
    'Later',
  ]);
});
