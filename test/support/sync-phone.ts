import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { requeueFailedItems, saveItem } from '@mining-claims/app/src/saved-items/sync/edit-items';
import { getPhotoPath } from '@mining-claims/app/src/saved-items/sync/photo-files';
import { syncItems } from '@mining-claims/app/src/saved-items/sync/sync-items';
import { onTestFinished } from 'vitest';
import { listPhoneItems, startHeadlessPhone } from '../../dev/node/headless-phone';
import { createNodeFileStorage } from '../../dev/node/node-file-storage';
import { createNodeSqlite } from '../../dev/node/node-sqlite';
import { createKeyValueStorage } from '../../dev/stand-ins/key-value-storage';
import { createJpeg } from './saved-items';

let phoneCount = 0;

/**
 * A phone with the sync engine and no screens, signed in to `session`. Set `intercept` to
 * `(request, send) => Promise<Response>` to inject network faults.
 */
export async function createSyncPhone({ backend, server }, session) {
  const directory = mkdtempSync(path.join(tmpdir(), 'mining-claims-phone-'));
  // Each phone has its own address, and with it its own rate limit.
  const remoteAddress = `2001:db8:${(++phoneCount).toString(16)}::1`;
  const database = await createNodeSqlite(directory).openDatabase(':memory:');
  onTestFinished(async () => {
    await database.close();
    rmSync(directory, { recursive: true, force: true });
  });

  async function sendRequest(url, { method, headers, body }) {
    const response = await server.inject({ method, url, headers, body, remoteAddress });
    const content = response.rawPayload.length > 0 ? response.rawPayload : null;
    return new Response(content, { status: response.statusCode });
  }

  const services = {
    apiUrl: '',
    clock: backend.clock,
    sqlite: { openDatabase: async () => database },
    fileStorage: createNodeFileStorage(directory),
    settingsStorage: createKeyValueStorage(),
    fetch(url, init) {
      const request = { url, method: init.method };
      phone.requests.push(request);
      return phone.intercept(request, () => sendRequest(url, init));
    },
  };

  const phone = {
    services,
    session,
    userId: session.user.id,
    requests: [],
    intercept: null,
    context: null,
    restart() {
      phone.intercept = (_request, send) => send();
      phone.context = startHeadlessPhone(services, () => phone.session.accessToken);
    },
    save: (input, original = null) => saveItem(phone.context, phone.userId, input, original),
    sync: () => syncItems(phone.context, phone.userId),
    async retry() {
      await requeueFailedItems(phone.context, phone.userId);
      await phone.sync();
    },
    listItems: () => listPhoneItems(phone.context, phone.userId),
    /** The failure, or null, of each item in the pending queue. */
    listQueue: async () => [...(await phone.context.itemStore.readState()).queue.values()],
    async takePhoto(width = 64) {
      const photoId = randomUUID();
      await services.fileStorage.writeFile(getPhotoPath(photoId), await createJpeg(width));
      return photoId;
    },
  };
  phone.restart();
  return phone;
}
