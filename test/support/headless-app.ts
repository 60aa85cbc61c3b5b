import { randomUUID } from 'node:crypto';
import { storeSession } from '@mining-claims/app/src/account/session';
import { createAppStore } from '@mining-claims/app/src/create-app-store';
import { loadSavedItems } from '@mining-claims/app/src/saved-items/load-saved-items';
import { createBaseStandIns } from '../../dev/stand-ins/create-base-stand-ins';
import { createKeyValueStorage } from '../../dev/stand-ins/key-value-storage';
import { createSyncPhone } from './sync-phone';

/** A sync phone that can also run the app's state without screens, and so without their effects. */
export async function createHeadlessApp(api, session) {
  const phone = await createSyncPhone(api, session);
  const { clock } = api.backend;
  const services = {
    ...createBaseStandIns('', clock, phone.services.fetch),
    ...phone.services,
    secureStorage: createKeyValueStorage(),
    system: { createUuid: randomUUID },
  };
  await storeSession(services.secureStorage, session, clock.getNow());

  /** Returns the app's store. Another call is a restart. */
  async function startApp() {
    const store = await createAppStore(services);
    await loadSavedItems(store);
    return store;
  }

  return Object.assign(phone, { services, startApp });
}
