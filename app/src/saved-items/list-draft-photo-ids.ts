import type { AppStore } from '../state/services';
import { listEntryDraftPhotoIds } from '../work-tracker/work-state';
import { allDraftsAtom } from './note-drafts';

/** Returns the photos of every user's unsaved notes and work entries. */
export function listDraftPhotoIds(store: AppStore): string[] {
  const notePhotoIds = store.get(allDraftsAtom).flatMap(({ input }) => input.photoIds);
  return [...notePhotoIds, ...listEntryDraftPhotoIds(store)];
}
