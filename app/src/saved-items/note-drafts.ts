import { noteSchema } from '@mining-claims/core/saved-items/saved-item';
import { atom } from 'jotai';
import { z } from 'zod';
import { createPersistedAtom } from '../state/persisted-atom';
import type { AppStore } from '../state/services';
import { ownerIdAtom } from './saved-item-state';
import { GUEST_ID } from './sync/local-record';

const noteDraftSchema = z.object({
  ownerId: z.string(),
  /** Its text may be empty or too long. */
  input: noteSchema
    .omit({ createdAt: true, updatedAt: true, isConflictCopy: true })
    .extend({ title: z.string(), body: z.string() }),
  /** The stored note as it was when the edit began. Null for a new note. */
  original: noteSchema.nullable(),
});
export type NoteDraft = z.infer<typeof noteDraftSchema>;

/** The drafts of every user of the phone. The editor writes one at each keystroke. */
export const allDraftsAtom = createPersistedAtom('note-drafts', z.array(noteDraftSchema), []);

export const draftsAtom = atom((get) =>
  get(allDraftsAtom).filter(({ ownerId }) => ownerId === get(ownerIdAtom)),
);

function omitDraft(drafts: NoteDraft[], noteId: string): NoteDraft[] {
  return drafts.filter(({ input }) => input.id !== noteId);
}

export function storeDraft(store: AppStore, draft: Omit<NoteDraft, 'ownerId'>): Promise<void> {
  return store.set(allDraftsAtom, (drafts) => [
    { ...draft, ownerId: store.get(ownerIdAtom) },
    ...omitDraft(drafts, draft.input.id),
  ]);
}

export function deleteDraft(store: AppStore, noteId: string): Promise<void> {
  return store.set(allDraftsAtom, (drafts) => omitDraft(drafts, noteId));
}

/** Gives the current user the drafts that were typed while signed out. */
export async function adoptGuestDrafts(store: AppStore): Promise<void> {
  const ownerId = store.get(ownerIdAtom);
  const drafts = store.get(allDraftsAtom);
  if (ownerId === GUEST_ID || !drafts.some((draft) => draft.ownerId === GUEST_ID)) return;
  await store.set(
    allDraftsAtom,
    drafts.map((draft) => (draft.ownerId === GUEST_ID ? { ...draft, ownerId } : draft)),
  );
}
