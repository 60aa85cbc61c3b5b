import { createStore } from 'jotai';
import { createAuthenticator, loadSession } from './account/session';
import { createApiClient } from './api/api-client';
import { createHttpGeodataRepository } from './api/geodata-repository';
import { apiAtom, geodataAtom } from './api/use-api';
import { loadPacks } from './offline/load-packs';
import { withOfflinePacks } from './offline/with-offline-packs';
import type { PlatformServices } from './platform/platform-services';
import { storedSettingsAtom } from './state/persisted-atom';
import { servicesAtom, type AppStore } from './state/services';

/** Reads what the phone has stored. Makes no request, so that a start without a signal is as fast. */
export async function createAppStore(services: PlatformServices): Promise<AppStore> {
  const store = createStore();
  store.set(servicesAtom, services);
  store.set(storedSettingsAtom, await services.settingsStorage.readAll());
  const api = createApiClient(services, createAuthenticator(store));
  store.set(apiAtom, api);
  store.set(geodataAtom, withOfflinePacks(createHttpGeodataRepository(api), store));
  await Promise.all([loadSession(store), loadPacks(store)]);
  return store;
}
