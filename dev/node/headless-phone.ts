import { randomUUID } from 'node:crypto';
import { createApiClient } from '@mining-claims/app/src/api/api-client';
import type { PlatformServices } from '@mining-claims/app/src/platform/platform-services';
import { createItemStore, listRecords } from '@mining-claims/app/src/saved-items/sync/item-store';
import type { SyncContext } from '@mining-claims/app/src/saved-items/sync/sync-items';
import type { SavedItem } from '@mining-claims/core/saved-items/saved-item';

type HeadlessServices = Pick<
  PlatformServices,
  'apiUrl' | 'fetch' | 'clock' | 'sqlite' | 'fileStorage' | 'settingsStorage'
>;

/** Starts the app's sync engine without React. Another call with the same services is a restart. */
export function startHeadlessPhone(
  services: HeadlessServices,
  getAccessToken: () => string,
): SyncContext {
  return {
    itemStore: createItemStore(services),
    api: createApiClient(services, { getAccessToken, refreshAccessToken: async () => null }),
    fileStorage: services.fileStorage,
    clock: services.clock,
    createId: randomUUID,
  };
}

export async function listPhoneItems(
  { itemStore }: SyncContext,
  ownerId: string,
): Promise<SavedItem[]> {
  return listRecords(await itemStore.readState(), ownerId).flatMap(({ item }) => item ?? []);
}
