import { tenureIdSchema } from '@mining-claims/core/api/params';
import { claimRecordSchema } from '@mining-claims/core/claims/claim';
import { provinceCodeSchema } from '@mining-claims/core/provinces/province-config';
import { idSchema, workEntrySchema } from '@mining-claims/core/saved-items/saved-item';
import { calendarDateSchema } from '@mining-claims/core/time/calendar-date';
import { entryFormValuesSchema } from '@mining-claims/core/work-tracker/entry-form';
import { isSameClaim, type ClaimKey } from '@mining-claims/core/work-tracker/work-period';
import { atom } from 'jotai';
import { z } from 'zod';
import { ownerIdAtom } from '../saved-items/saved-item-state';
import { createPersistedAtom, type PersistedAtom } from '../state/persisted-atom';
import type { AppStore } from '../state/services';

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

const trackedClaimSchema = claimKeySchema.extend({
  /** As last read, so that progress shows without a signal or a pack. */
  facts: claimFactsSchema.nullable(),
  /** The user's overrides. */
  requiredCents: z.int().nullable(),
  periodStart: calendarDateSchema.nullable(),
  /** Set from a change of the due date until the user has reviewed the two values above. */
  previousDueDate: calendarDateSchema.nullable(),
});
export type TrackedClaim = z.infer<typeof trackedClaimSchema>;

const entryDraftSchema = claimKeySchema.extend({
  id: idSchema,
  values: entryFormValuesSchema,
  /** The stored entry as it was when the edit began. Null for a new entry. */
  original: workEntrySchema.nullable(),
});
export type EntryDraft = z.infer<typeof entryDraftSchema>;

/** As typed. Each registry issues its own client number. */
const holderDetailsSchema = z.object({
  name: z.string(),
  address: z.string(),
  phone: z.string(),
  email: z.string(),
  clientNumbers: z.partialRecord(provinceCodeSchema, z.string()),
});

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

const trackedClaims = createUserState('work-claims', z.array(trackedClaimSchema), []);
const entryDrafts = createUserState('work-drafts', z.array(entryDraftSchema), []);
const holderDetails = createUserState('work-holder', holderDetailsSchema, {
  name: '',
  address: '',
  phone: '',
  email: '',
  clientNumbers: {},
});

export const trackedClaimsAtom = trackedClaims.valueAtom;
/** Newest first. */
export const entryDraftsAtom = entryDrafts.valueAtom;
export const holderDetailsAtom = holderDetails.valueAtom;

/** Starts to track the claim if it is not tracked yet. */
export function updateTrackedClaim(
  store: AppStore,
  { province, tenureId }: ClaimKey,
  changes: Partial<Omit<TrackedClaim, keyof ClaimKey>>,
): Promise<void> {
  const newClaim = {
    province,
    tenureId,
    facts: null,
    requiredCents: null,
    periodStart: null,
    previousDueDate: null,
  };
  return store.set(trackedClaimsAtom, (claims) => [
    ...claims.filter((claim) => !isSameClaim(claim, newClaim)),
    { ...newClaim, ...claims.find((claim) => isSameClaim(claim, newClaim)), ...changes },
  ]);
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

/** Deletes the tracked claims, drafts and holder details of `userId` from the phone. */
export async function deleteWorkData(store: AppStore, userId: string): Promise<void> {
  const deleteValue = <Value>({ valuesByUserAtom }: UserState<Value>): Promise<void> =>
    store.set(valuesByUserAtom, (values) =>
      Object.fromEntries(Object.entries(values).filter(([id]) => id !== userId)),
    );
  await Promise.all([
    deleteValue(trackedClaims),
    deleteValue(entryDrafts),
    deleteValue(holderDetails),
  ]);
}
