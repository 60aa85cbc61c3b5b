import type { WorkEntry } from '@mining-claims/core/saved-items/saved-item';
import { estimateRequiredWork, type RequiredWork } from '@mining-claims/core/staking/required-work';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import { WORK_RULES } from '@mining-claims/core/work-tracker/provinces/work-rules-by-province';
import {
  getPeriodStart,
  isInPeriod,
  isSameClaim,
  type ClaimKey,
} from '@mining-claims/core/work-tracker/work-period';
import type { WorkRules } from '@mining-claims/core/work-tracker/work-rules';
import { computeTotals, type WorkTotals } from '@mining-claims/core/work-tracker/work-totals';
import { useAtomValue, useStore } from 'jotai';
import { useEffect, useMemo } from 'react';
import { useClaim } from '../claims/use-claim';
import { useFeeTable } from '../prospecting/use-fee-table';
import { useSavedItems } from '../saved-items/saved-item-state';
import type { AppStore } from '../state/services';
import { useToday } from '../state/use-today';
import {
  claimFactsSchema,
  trackedClaimsAtom,
  updateTrackedClaim,
  type ClaimFacts,
  type TrackedClaim,
} from './work-state';

/** A claim with its entries and its progress. */
export interface WorkRecord extends ClaimKey {
  rules: WorkRules;
  today: CalendarDate;
  /** Undefined until the user adds the claim or an entry. */
  trackedClaim: TrackedClaim | undefined;
  /** Null when the phone has never read the claim. */
  facts: ClaimFacts | null;
  /** Why the claim or the fee table could not be read. */
  loadError: unknown;
  isLoading: boolean;
  estimate: RequiredWork | null;
  /** The user's amount, or else the estimate. */
  requiredCents: number | null;
  defaultPeriodStart: CalendarDate | null;
  periodStart: CalendarDate | null;
  /** Both newest first. */
  periodEntries: WorkEntry[];
  earlierEntries: WorkEntry[];
  /** Of `periodEntries`. */
  totals: WorkTotals;
  reload(): void;
}

export function formatClaimTitle({ province, tenureId }: ClaimKey): string {
  return `${WORK_RULES[province].titleLabel} ${tenureId}`;
}

function compareNewestFirst(a: WorkEntry, b: WorkEntry): number {
  return b.date.localeCompare(a.date) || b.createdAt.localeCompare(a.createdAt);
}

/** A later due date usually means that work was filed, which must not count towards the next one. */
async function storeClaimFacts(
  store: AppStore,
  claimKey: ClaimKey,
  facts: ClaimFacts,
): Promise<void> {
  const stored = store.get(trackedClaimsAtom).find((claim) => isSameClaim(claim, claimKey));
  if (JSON.stringify(stored?.facts) === JSON.stringify(facts)) return;
  const storedDueDate = stored?.facts?.expiresAt;
  const hasMoved = storedDueDate && facts.expiresAt && facts.expiresAt > storedDueDate;
  await updateTrackedClaim(
    store,
    claimKey,
    hasMoved ? { facts, previousDueDate: storedDueDate } : { facts },
  );
}

export function useWorkRecord({ province, tenureId }: ClaimKey): WorkRecord {
  const store = useStore();
  const today = useToday(province);
  const claimQuery = useClaim(province, tenureId);
  const feeQuery = useFeeTable(province);
  const userEntries = useSavedItems('work-entry');
  const trackedClaim = useAtomValue(trackedClaimsAtom).find((claim) =>
    isSameClaim(claim, { province, tenureId }),
  );
  const entries = useMemo(
    () =>
      userEntries
        .filter((entry) => isSameClaim(entry, { province, tenureId }))
        .sort(compareNewestFirst),
    [userEntries, province, tenureId],
  );

  const claim = claimQuery.data;
  const isTracked = trackedClaim !== undefined || entries.length > 0;
  useEffect(() => {
    if (!claim || !isTracked) return;
    storeClaimFacts(store, claim, claimFactsSchema.parse(claim)).catch(console.warn);
  }, [store, claim, isTracked]);

  const rules = WORK_RULES[province];
  const { feeTable } = feeQuery;
  const facts = claim ?? trackedClaim?.facts ?? null;
  const estimate = facts && feeTable ? estimateRequiredWork(feeTable, facts) : null;
  const defaultPeriodStart =
    facts && feeTable ? getPeriodStart(facts, feeTable.workPeriodYears, today) : null;
  const periodStart = trackedClaim?.periodStart ?? defaultPeriodStart;
  const periodEntries = entries.filter((entry) => isInPeriod(entry, periodStart));
  const loadError: unknown =
    (facts ? undefined : claimQuery.error) ?? (feeTable ? undefined : feeQuery.error);
  return {
    province,
    tenureId,
    rules,
    today,
    trackedClaim,
    facts,
    loadError,
    isLoading: !(facts && feeTable) && !loadError,
    estimate,
    requiredCents: trackedClaim?.requiredCents ?? estimate?.amountCents ?? null,
    defaultPeriodStart,
    periodStart,
    periodEntries,
    earlierEntries: entries.slice(periodEntries.length),
    totals: computeTotals(rules, periodEntries),
    reload() {
      void claimQuery.mutate();
      feeQuery.retry();
    },
  };
}
