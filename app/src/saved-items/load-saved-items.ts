import type { AppStore } from '../state/services';
import { migrateWorkSettings } from '../work-tracker/migrate-work-settings';
import { listDraftPhotoIds } from './list-draft-photo-ids';
import { getSyncContext, hasLoadFailedAtom } from './saved-item-state';
import { deleteUnusedPhotos } from './sync/photo-files';

/** Reads the phone's items at startup, and deletes the photos that the last run left unused. */
export async function loadSavedItems(store: AppStore): Promise<void> {
  const { itemStore, fileStorage } = getSyncContext(store);
  store.set(hasLoadFailedAtom, false);
  try {
    await Promise.all([
      itemStore.readState(),
      // After a failure, the legacy settings stay for the next start.
      migrateWorkSettings(store).catch(console.error),
      deleteUnusedPhotos(fileStorage, itemStore, listDraftPhotoIds(store)),
    ]);
  } catch (error) {
    console.error(error);
    store.set(hasLoadFailedAtom, true);
  }
}
