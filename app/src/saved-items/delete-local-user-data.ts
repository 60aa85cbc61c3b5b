import type { AppStore } from '../state/services';
import { deleteWorkData } from '../work-tracker/work-state';
import { listDraftPhotoIds } from './list-draft-photo-ids';
import { allDraftsAtom } from './note-drafts';
import { getSyncContext } from './saved-item-state';
import { deleteUnusedPhotos } from './sync/photo-files';

/** Deletes the items, drafts and photos of `userId` from the phone, synced or not. */
export async function deleteLocalUserData(store: AppStore, userId: string): Promise<void> {
  const { itemStore, fileStorage } = getSyncContext(store);
  await itemStore.deleteOwner(userId);
  await store.set(allDraftsAtom, (drafts) => drafts.filter(({ ownerId }) => ownerId !== userId));
  await deleteWorkData(store, userId);
  await deleteUnusedPhotos(fileStorage, itemStore, listDraftPhotoIds(store));
}
