import { ApiError } from '@mining-claims/core/api/api-error';
import type { WorkEntry } from '@mining-claims/core/saved-items/saved-item';
import { estimateRequiredWork, type RequiredWork } from '@mining-claims/core/staking/required-work';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import { WORK_RULES } from '@mining-claims/core/work-tracker/provinces/work-rules-by-province';
import {
  formatClaimKey,
  getPeriodStart,
  isInPeriod,
  isSameClaim,
  type ClaimKey,
} from '@mining-claims/core/work-tracker/work-period';
import type { WorkRules } from '@mining-claims/core/work-tracker/work-rules';
import {
  getClaimSettings,
  selectTrackedClaims,
  type ClaimSettings,
} from '@mining-claims/core/work-tracker/work-settings';
import { computeTotals, type WorkTotals } from '@mining-claims/core/work-tracker/work-totals';
import { useAtomValue, useStore } from 'jotai';
import { useEffect, useMemo } from 'react';
import { useClaim } from '../claims/use-claim';
import { useFeeTable } from '../prospecting/use-fee-table';
import { ownerIdAtom, useSavedItems } from '../saved-items/saved-item-state';
import { useToday } from '../state/use-today';
import {
  claimFactsAtom,
  claimFactsSchema,
  storeClaimFacts,
  updateTrackedClaim,
  type ClaimFacts,
} from './work-state';

/** A claim with its entries and its progress. */
export interface WorkRecord extends ClaimKey {
  rules: WorkRules;
  today: CalendarDate;
  /** False until the user adds the claim or an entry. */
  isTracked: boolean;
  settings: ClaimSettings;
  /**
   * Set from a move of the due date until the user has reviewed `settings`. A later date usually
   * means that work was filed, which must not count again.
   */
  previousDueDate: CalendarDate | null;
  /** Null when the phone has never read the claim. */
  facts: ClaimFacts | null;
  /** Why the claim or the fee table could not be read. */
  loadError: unknown;
  isLoading: boolean;
  /** True when a failed read may leave filed work in `periodEntries`. */
  isPeriodUnknown: boolean;
  estimate: RequiredWork | null;
  /** The user's amount, or else the estimate. Null while `isPeriodUnknown`. */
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

export function isClaimNotFound(loadError: unknown): boolean {
  return loadError instanceof ApiError && loadError.statusCode === 404;
}

function compareNewestFirst(a: WorkEntry, b: WorkEntry): number {
  return b.date.localeCompare(a.date) || b.createdAt.localeCompare(a.createdAt);
}

function findPreviousDueDate(
  { reviewedDueDate }: ClaimSettings,
  facts: ClaimFacts | null,
): CalendarDate | null {
  const hasMoved = reviewedDueDate && facts?.expiresAt && facts.expiresAt > reviewedDueDate;
  return hasMoved ? reviewedDueDate : null;
}

export function useWorkRecord({ province, tenureId }: ClaimKey): WorkRecord {
  const store = useStore();
  const today = useToday(province);
  const claimQuery = useClaim(province, tenureId);
  const feeQuery = useFeeTable(province);
  const userEntries = useSavedItems('work-entry');
  const trackedClaims = selectTrackedClaims(useSavedItems('tracked-claim'), { province, tenureId });
  const settings = getClaimSettings(trackedClaims);
  const storedFacts = useAtomValue(claimFactsAtom)[formatClaimKey({ province, tenureId })];
  const entries = useMemo(
    () =>
      userEntries
        .filter((entry) => isSameClaim(entry, { province, tenureId }))
        .sort(compareNewestFirst),
    [userEntries, province, tenureId],
  );

  const claim = claimQuery.data;
  const isTracked = trackedClaims.length > 0 || entries.length > 0;
  const hasReviewedDueDate = settings.reviewedDueDate !== null;
  useEffect(() => {
    if (!claim || !isTracked) return;
    const facts = claimFactsSchema.parse(claim);
    storeClaimFacts(store, store.get(ownerIdAtom), claim, facts).catch(console.warn);
    if (claim.expiresAt && !hasReviewedDueDate)
      updateTrackedClaim(store, claim, { reviewedDueDate: claim.expiresAt }).catch(console.warn);
  }, [store, claim, isTracked, hasReviewedDueDate]);

  const rules = WORK_RULES[province];
  const { feeTable } = feeQuery;
  const facts = claim ?? storedFacts ?? null;
  const estimate = facts && feeTable ? estimateRequiredWork(feeTable, facts) : null;
  const defaultPeriodStart =
    facts && feeTable ? getPeriodStart(facts, feeTable.workPeriodYears, today) : null;
  const periodStart = settings.periodStart ?? defaultPeriodStart;
  const periodEntries = entries.filter((entry) => isInPeriod(entry, periodStart));
  const loadError: unknown =
    (facts ? undefined : claimQuery.error) ?? (feeTable ? undefined : feeQuery.error);
  const isPeriodUnknown = Boolean(loadError) && !isClaimNotFound(loadError);
  return {
    province,
    tenureId,
    rules,
    today,
    isTracked,
    settings,
    previousDueDate: findPreviousDueDate(settings, facts),
    facts,
    loadError,
    isLoading: !(facts && feeTable) && !loadError,
    isPeriodUnknown,
    estimate,
    requiredCents: isPeriodUnknown
      ? null
      : (settings.requiredCents ?? estimate?.amountCents ?? null),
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
