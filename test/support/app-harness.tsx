import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { storeSession } from '@mining-claims/app/src/account/session';
import { App } from '@mining-claims/app/src/App';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createBaseStandIns } from '../../dev/stand-ins/create-base-stand-ins';
import { createKeyValueStorage } from '../../dev/stand-ins/key-value-storage';
import { createFakeMap } from './fake-map';
import { loadNodeModule } from './load-node-module.cjs';
import { createTestPhotoPicker } from './test-photo-picker';

export { loadNodeModule };
export const { insertClaims, insertFeatures, markLayerLoaded } = loadNodeModule(
  'test/support/insert-records.ts',
);

const { createNodeFileStorage } = loadNodeModule('dev/node/node-file-storage.ts');
const { createNodePackStorage } = loadNodeModule('dev/node/node-pack-storage.ts');
const { createNodeSqlite } = loadNodeModule('dev/node/node-sqlite.ts');
const { createTemporaryBackend } = loadNodeModule('dev/server/create-temporary-backend.ts');
const { createUserSession } = loadNodeModule('dev/server/create-user-session.ts');
const { startLoopbackServer } = loadNodeModule('dev/server/start-loopback-server.ts');
const nodeGlobals = loadNodeModule('test/support/node-globals.ts');
const cleanups = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

/** Starts the real API on an empty database. Load other server modules with `loadNodeModule`. */
export async function startBackend() {
  const backend = await createTemporaryBackend(process.env.TEMPLATE_DATABASE_URL);
  cleanups.push(() => backend.dispose());
  const server = await startLoopbackServer(backend);
  cleanups.push(async () => {
    server.server.closeAllConnections();
    await server.close();
  });
  return backend;
}

function sendRequest(url, init = {}) {
  const controller = new nodeGlobals.AbortController();
  init.signal?.addEventListener('abort', () => controller.abort());
  return nodeGlobals.fetch(url, { ...init, signal: controller.signal });
}

/**
 * Creates a phone: its services, whose storage outlives `launchApp`, and its `map`.
 * `user` is `'free'`, `'pro'` or a session; `province: null` is a fresh install.
 */
export async function createPhone(backend, { user = null, province = 'ON' } = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'mining-claims-phone-'));
  // The app may still be writing a file, which fails the first attempt.
  cleanups.push(() => rmSync(directory, { recursive: true, force: true, maxRetries: 3 }));
  const standIns = createBaseStandIns(backend.settings.publicUrl, backend.clock, sendRequest);
  const map = createFakeMap();
  const services = {
    ...standIns,
    MapView: map.MapView,
    system: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      copyText: jest.fn(async () => {}),
      openUrl: jest.fn(async () => {}),
      openAppSettings: jest.fn(async () => {}),
      setScreenKeptOn: jest.fn(async () => {}),
      playSelectionHaptic: jest.fn(),
      createUuid: randomUUID,
    },
    settingsStorage: createKeyValueStorage({ 'current-province': JSON.stringify(province) }),
    secureStorage: createKeyValueStorage(),
    sqlite: createNodeSqlite(directory),
    fileStorage: createNodeFileStorage(directory),
    photoPicker: createTestPhotoPicker(directory),
    packStorage: createNodePackStorage(directory, standIns.fetch),
  };
  const session =
    typeof user === 'string' ? await createUserSession(backend, { isPro: user === 'pro' }) : user;
  if (session) await storeSession(services.secureStorage, session, backend.clock.getNow());
  return {
    services,
    map,
    session,
    setOnline: (isOnline) => act(async () => services.connectivity.update({ isOnline })),
  };
}

/** Starts the app on `phone`. For a restart, call `screen.unmount()` and then this again. */
export async function launchApp(phone) {
  render(<App services={phone.services} />);
  await screen.findAllByRole(/button|tab/);
}

/** Waits for the control that has this accessible name, and presses the topmost one. */
export async function press(name) {
  const controls = await screen.findAllByRole(/^(button|tab|radio|checkbox|switch|link)$/, {
    name,
    disabled: false,
  });
  await act(async () => fireEvent.press(controls.at(-1)));
}

/** Waits for the field that has this label, and replaces its text. */
export async function fill(label, text) {
  const fields = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.changeText(fields.at(-1), text));
}
