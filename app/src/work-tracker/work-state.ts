import { tenureIdSchema } from '@mining-claims/core/api/params';
import { claimRecordSchema } from '@mining-claims/core/claims/claim';
import { provinceCodeSchema } from '@mining-claims/core/provinces/province-config';
import { isSameValue } from '@mining-claims/core/saved-items/merge-items';
import { idSchema, workEntrySchema } from '@mining-claims/core/saved-items/saved-item';
import { entryFormValuesSchema } from '@mining-claims/core/work-tracker/entry-form';
import { formatClaimKey, type ClaimKey } from '@mining-claims/core/work-tracker/work-period';
import {
  selectTrackedClaims,
  type ClaimSettings,
} from '@mining-claims/core/work-tracker/work-settings';
import { atom } from 'jotai';
import { z } from 'zod';
import { runSync } from '../saved-items/run-sync';
import { getSyncContext, ownerIdAtom, savedItemsAtom } from '../saved-items/saved-item-state';
import { deleteItems } from '../saved-items/sync/edit-items';
import { createPersistedAtom, type PersistedAtom } from '../state/persisted-atom';
import type { AppStore } from '../state/services';
import { saveClaimSettings } from './edit-work-settings';

const claimKeySchema = z.object({ province: provinceCodeSchema, tenureId: tenureIdSchema });

/** The fields of a claim that progress needs. */
export const claimFactsSchema = claimRecordSchema.pick({
  province: true,
  kind: true,
  tenureRight: true,
  typeLabel: true,
  name: true,
  issuedAt: true,
  expiresAt: true,
  removedAt: true,
  areaHectares: true,
  cellKeys: true,
});
export type ClaimFacts = z.infer<typeof claimFactsSchema>;

const entryDraftSchema = claimKeySchema.extend({
  id: idSchema,
  values: entryFormValuesSchema,
  /** The stored entry as it was when the edit began. Null for a new entry. */
  original: workEntrySchema.nullable(),
});
export type EntryDraft = z.infer<typeof entryDraftSchema>;

interface UserState<Value> {
  valuesByUserAtom: PersistedAtom<Record<string, Value>>;
  /** The value of the current user. */
  valueAtom: PersistedAtom<Value>;
}

function createUserState<Value>(
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): UserState<Value> {
  const valuesByUserAtom = createPersistedAtom(key, z.record(z.string(), schema), {});
  const valueAtom: PersistedAtom<Value> = atom(
    (get) => get(valuesByUserAtom)[get(ownerIdAtom)] ?? defaultValue,
    (get, set, update) => {
      const value = update instanceof Function ? update(get(valueAtom)) : update;
      return set(valuesByUserAtom, (values) => ({ ...values, [get(ownerIdAtom)]: value }));
    },
  );
  return { valuesByUserAtom, valueAtom };
}

const claimFacts = createUserState('work-claim-facts', z.record(z.string(), claimFactsSchema), {});
const entryDrafts = createUserState('work-drafts', z.array(entryDraftSchema), []);

/** Each tracked claim as last read, by `formatClaimKey`, so that progress shows without a signal or a pack. */
export const claimFactsAtom = claimFacts.valueAtom;
/** Newest first. */
export const entryDraftsAtom = entryDrafts.valueAtom;

export async function storeClaimFacts(
  store: AppStore,
  userId: string,
  claimKey: ClaimKey,
  facts: ClaimFacts,
): Promise<void> {
  const key = formatClaimKey(claimKey);
  const factsByUser = store.get(claimFacts.valuesByUserAtom);
  if (isSameValue(factsByUser[userId]?.[key], facts)) return;
  await store.set(claimFacts.valuesByUserAtom, {
    ...factsByUser,
    [userId]: { ...factsByUser[userId], [key]: facts },
  });
}

/** Saves `changes` for the current user and starts a sync. Rejects when the phone's storage fails. */
export async function updateTrackedClaim(
  store: AppStore,
  claimKey: ClaimKey,
  changes: Partial<ClaimSettings>,
): Promise<void> {
  await saveClaimSettings(getSyncContext(store), store.get(ownerIdAtom), claimKey, changes);
  void runSync(store);
}

export async function deleteTrackedClaim(store: AppStore, claimKey: ClaimKey): Promise<void> {
  const itemIds = selectTrackedClaims(store.get(savedItemsAtom), claimKey).map(({ id }) => id);
  await deleteItems(getSyncContext(store), store.get(ownerIdAtom), itemIds);
  void runSync(store);
}

export function storeEntryDraft(store: AppStore, draft: EntryDraft): Promise<void> {
  return store.set(entryDraftsAtom, (drafts) => [
    draft,
    ...drafts.filter(({ id }) => id !== draft.id),
  ]);
}

export function deleteEntryDraft(store: AppStore, entryId: string): Promise<void> {
  return store.set(entryDraftsAtom, (drafts) => drafts.filter(({ id }) => id !== entryId));
}

/** Returns the receipts in the drafts of every user of the phone. */
export function listEntryDraftPhotoIds(store: AppStore): string[] {
  const drafts = Object.values(store.get(entryDrafts.valuesByUserAtom)).flat();
  return drafts.flatMap(({ values }) => values.photoIds);
}

/** Deletes the claim facts and the drafts of `userId` from the phone. */
export async function deleteWorkData(store: AppStore, userId: string): Promise<void> {
  const deleteValue = <Value>({ valuesByUserAtom }: UserState<Value>): Promise<void> =>
    store.set(valuesByUserAtom, (values) =>
      Object.fromEntries(Object.entries(values).filter(([id]) => id !== userId)),
    );
  await Promise.all([deleteValue(claimFacts), deleteValue(entryDrafts)]);
}
