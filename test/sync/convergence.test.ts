import { deleteItems, restoreItem } from '@mining-claims/app/src/saved-items/sync/edit-items';
import { deleteUnusedPhotos } from '@mining-claims/app/src/saved-items/sync/photo-files';
import { readPhoto } from '@mining-claims/server/media/photo-files';
import { listItemsOfKind } from '@mining-claims/server/saved-items/saved-item-repository';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestServer, createTestUser } from '../support/backend';
import { buildNote, insertSavedItems } from '../support/saved-items';
import { createSyncPhone } from '../support/sync-phone';

/** Every word and photo that a user adds is a unique token. Only a user who sees a token may discard it. */
function createTokenLog() {
  const log = {
    added: [],
    discarded: new Set(),
    wordCount: 0,
    createWord: () => `word${++log.wordCount}`,
  };
  return log;
}

function listTokens({ title, body, photoIds }) {
  return [title, ...body.split(' '), ...photoIds];
}

async function pickNote(phone, noteIndex) {
  const notes = await phone.listItems();
  return notes[noteIndex % notes.length];
}

async function saveAndLog(phone, log, note, original) {
  const tokens = listTokens(note);
  const originalTokens = original ? listTokens(original) : [];
  for (const token of originalTokens) if (!tokens.includes(token)) log.discarded.add(token);
  await phone.save(note, original);
  log.added.push(...tokens.filter((token) => !originalTokens.includes(token)));
}

async function appendWord(phone, log, note) {
  if (note)
    await saveAndLog(phone, log, { ...note, body: `${note.body} ${log.createWord()}` }, note);
}

async function restartPhone(phone) {
  phone.restart();
  phone.deletedNote = undefined;
  await deleteUnusedPhotos(phone.services.fileStorage, phone.context.itemStore, []);
}

const failNetwork = () => Promise.reject(new TypeError('Network request failed'));

/** Each replaces one request of a sync. */
const FAULTS = {
  none: (send) => send(),
  lostRequest: failNetwork,
  lostResponse: (send) => send().then(failNetwork),
  serverError: async () => Response.json({ code: 'internal_error', message: '' }, { status: 500 }),
  delayedRequest(send, phone) {
    phone.sendDelayedRequest = send;
    return failNetwork();
  },
  async editInFlight(send, phone, log) {
    await appendWord(phone, log, await pickNote(phone, 0));
    return send();
  },
  async otherPhoneSyncsFirst(send, phone) {
    await phone.otherPhone.retry();
    return send();
  },
};

const ACTIONS = {
  create: (phone, log) =>
    saveAndLog(phone, log, buildNote({ title: log.createWord(), body: log.createWord() }), null),
  append: (phone, log, note) => appendWord(phone, log, note),
  async appendPastHistoryLimit(phone, log, _note, { noteIndex }) {
    for (let count = 0; count < 9; count++)
      await appendWord(phone, log, await pickNote(phone, noteIndex));
  },
  rename: (phone, log, note) =>
    note && saveAndLog(phone, log, { ...note, title: log.createWord() }, note),
  async addPhoto(phone, log, note) {
    if (!note || note.photoIds.length === 10) return;
    await saveAndLog(
      phone,
      log,
      { ...note, photoIds: [...note.photoIds, await phone.takePhoto()] },
      note,
    );
  },
  removePhoto: (phone, log, note) =>
    note && saveAndLog(phone, log, { ...note, photoIds: note.photoIds.slice(1) }, note),
  openEditor: (phone, _log, note) => (phone.openNote = note),
  async saveEditor(phone, log) {
    await appendWord(phone, log, phone.openNote);
    phone.openNote = undefined;
  },
  async delete(phone, log, note) {
    if (!note) return;
    for (const token of listTokens(note)) log.discarded.add(token);
    await deleteItems(phone.context, phone.userId, [note.id]);
    phone.deletedNote = note;
  },
  undo: (phone) => phone.deletedNote && restoreItem(phone.context, phone.userId, phone.deletedNote),
  deliverDelayedRequest: (phone) => phone.sendDelayedRequest?.(),
  restart: restartPhone,
  async killBeforeQueueWrite(phone, log, note) {
    const { settingsStorage } = phone.services;
    const queueJson = (await settingsStorage.read('pending-queue')) ?? '[]';
    await appendWord(phone, log, note);
    await settingsStorage.write('pending-queue', queueJson);
    await restartPhone(phone);
  },
  async sync(phone, log, _note, { fault, faultyRequestIndex }) {
    let requestIndex = 0;
    phone.intercept = (_request, send) =>
      requestIndex++ === faultyRequestIndex ? FAULTS[fault](send, phone, log) : send();
    await phone.retry().catch((error) => {
      if (fault === 'none') throw error;
    });
    phone.intercept = (_request, send) => send();
  },
};

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  action: fc.constantFrom(
    ...Object.keys(ACTIONS),
    'append',
    'append',
    'sync',
    'sync',
    'sync',
    'sync',
    'sync',
  ),
  noteIndex: fc.nat(1),
  fault: fc.constantFrom(...Object.keys(FAULTS)),
  faultyRequestIndex: fc.nat(2),
});

const sortById = (items) => items.toSorted((a, b) => a.id.localeCompare(b.id));

test('two phones converge and lose no text or photo, in any order of edits, faults and restarts', async () => {
  const api = await createTestServer();
  const { backend } = api;

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
    async (steps) => {
      const { session, userId } = await createTestUser(backend, { isPro: true });
      await insertSavedItems(backend, userId, [buildNote()]);
      const phones = [await createSyncPhone(api, session), await createSyncPhone(api, session)];
      [phones[0].otherPhone, phones[1].otherPhone] = [phones[1], phones[0]];
      const log = createTokenLog();
      for (const phone of phones) await phone.sync();

      for (const step of steps) {
        const phone = phones[step.phoneIndex];
        await ACTIONS[step.action](phone, log, await pickNote(phone, step.noteIndex), step);
      }
      for (const phone of [...phones, phones[0]]) await phone.retry();

      const notes = sortById(await listItemsOfKind(backend.database, userId, 'note'));
      for (const phone of phones) {
        expect(sortById(await phone.listItems())).toEqual(notes);
        expect(await phone.listQueue()).toEqual([]);
      }
      const storedTokens = new Set(
        notes.flatMap(({ title, body }) => listTokens({ title, body, photoIds: [] })),
      );
      for (const { id, kind, photoIds } of notes)
        for (const photoId of photoIds)
          if (await readPhoto(backend, { userId, kind, itemId: id, photoId }))
            storedTokens.add(photoId);
      expect(
        log.added.filter((token) => !storedTokens.has(token) && !log.discarded.has(token)),
      ).toEqual([]);
    },
  );

  await fc.assert(property, { seed: 20270110, numRuns: 60 });
});
