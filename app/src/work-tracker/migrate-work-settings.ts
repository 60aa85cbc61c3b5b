import { PROVINCE_CODES, provinceCodeSchema } from '@mining-claims/core/provinces/province-config';
import { holderFieldsSchema, trackedClaimSchema } from '@mining-claims/core/saved-items/saved-item';
import { calendarDateSchema } from '@mining-claims/core/time/calendar-date';
import { z } from 'zod';
import { getSyncContext } from '../saved-items/saved-item-state';
import { createPersistedAtom } from '../state/persisted-atom';
import type { AppStore } from '../state/services';
import { saveClaimSettings, saveHolder } from './edit-work-settings';
import { claimFactsSchema, storeClaimFacts } from './work-state';

// The legacy settings hold claims and holder details by user ID, and do not sync.

const legacyClaimSchema = trackedClaimSchema
  .pick({ province: true, tenureId: true, requiredCents: true, periodStart: true })
  .extend({ facts: claimFactsSchema.nullable(), previousDueDate: calendarDateSchema.nullable() });

const legacyHolderSchema = z.object({
  name: z.string(),
  address: z.string(),
  phone: z.string(),
  email: z.string(),
  clientNumbers: z.partialRecord(provinceCodeSchema, z.string()),
});

const legacyClaimsAtom = createPersistedAtom(
  'work-claims',
  z.record(z.string(), z.array(legacyClaimSchema)),
  {},
);
const legacyHoldersAtom = createPersistedAtom(
  'work-holder',
  z.record(z.string(), legacyHolderSchema),
  {},
);

async function migrateClaims(store: AppStore): Promise<void> {
  const claimsByUser = Object.entries(store.get(legacyClaimsAtom));
  for (const [userId, claims] of claimsByUser) {
    for (const claim of claims) {
      const { facts, requiredCents, periodStart, previousDueDate } = claim;
      if (facts) await storeClaimFacts(store, userId, claim, facts);
      // A null must not clear what another phone has synced.
      const reviewedDueDate = previousDueDate ?? facts?.expiresAt;
      await saveClaimSettings(getSyncContext(store), userId, claim, {
        ...(requiredCents !== null && { requiredCents }),
        ...(periodStart && { periodStart }),
        ...(reviewedDueDate && { reviewedDueDate }),
      });
    }
  }
  if (claimsByUser.length > 0) await store.set(legacyClaimsAtom, {});
}

async function migrateHolders(store: AppStore): Promise<void> {
  const holdersByUser = Object.entries(store.get(legacyHoldersAtom));
  for (const [userId, { clientNumbers, ...contactDetails }] of holdersByUser) {
    for (const province of PROVINCE_CODES) {
      // It fails for a province without a client number, and for text that no worksheet accepts.
      const { data: holder } = holderFieldsSchema.safeParse({
        ...contactDetails,
        clientNumber: clientNumbers[province],
      });
      if (holder) await saveHolder(getSyncContext(store), userId, province, holder);
    }
  }
  if (holdersByUser.length > 0) await store.set(legacyHoldersAtom, {});
}

/** Moves the legacy settings of every user of the phone into saved items. Safe to repeat after a kill. */
export async function migrateWorkSettings(store: AppStore): Promise<void> {
  await migrateClaims(store);
  await migrateHolders(store);
}
