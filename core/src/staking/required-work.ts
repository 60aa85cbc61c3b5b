import type { ClaimRecord } from '../claims/claim';
import { PROSPECTING_RULES } from '../prospecting/prospecting-rules';
import type { CalendarDate } from '../time/calendar-date';
import { findFee, formatCharge, getChargeCents, type FeeTable } from './fee-table';

export type WorkClaim = Pick<
  ClaimRecord,
  | 'province'
  | 'kind'
  | 'tenureRight'
  | 'typeLabel'
  | 'issuedAt'
  | 'expiresAt'
  | 'removedAt'
  | 'areaHectares'
  | 'cellKeys'
>;

export interface RequiredWork {
  amountCents: number;
  dueDate: CalendarDate;
  /** The year of the claim's life, from 1, that selected the rate. */
  claimYear: number;
  /** The calculation, such as `4 cells × $400`. */
  basis: string;
  /** False when the rate was not found in an official source. */
  isConfirmed: boolean;
}

/** A pending renewal moves a due date up to a month past the anniversary, and starts no new year. */
const RENEWAL_EXTENSION_YEARS = 0.1;
const MILLISECONDS_PER_YEAR = 365.25 * 86_400_000;

/** Returns the year of the claim's life in which `dueDate` falls. An anniversary ends its year. */
function getClaimYear({ province, issuedAt }: WorkClaim, dueDate: CalendarDate): number {
  if (issuedAt === null) return 1;
  const { workScheduleStartDate = issuedAt } = PROSPECTING_RULES[province];
  const startTime = Math.max(Date.parse(issuedAt), Date.parse(workScheduleStartDate));
  const ageYears = (Date.parse(dueDate) - startTime) / MILLISECONDS_PER_YEAR;
  return Math.max(1, Math.ceil(ageYears - RENEWAL_EXTENSION_YEARS));
}

/**
 * Estimates the work that keeps `claim` for one more period. Banked credits are not published, so
 * none is deducted. Returns null for a title that owes no work by a date: an application, a lease,
 * a patent, or a claim that has left the registry. `claimYear` replaces the computed year.
 */
export function estimateRequiredWork(
  feeTable: FeeTable,
  claim: WorkClaim,
  claimYear?: number,
): RequiredWork | null {
  const { kind, removedAt, expiresAt: dueDate } = claim;
  if (kind !== 'claim' || removedAt !== null || dueDate === null) return null;
  const year = claimYear ?? getClaimYear(claim, dueDate);
  const isReduced = PROSPECTING_RULES[claim.province].hasReducedWork?.(claim) ?? false;
  const fee = findFee(feeTable, isReduced ? 'reduced-work' : 'work', claim.tenureRight, year);
  if (!fee) return null;
  const size = { cellCount: claim.cellKeys.length, areaHectares: claim.areaHectares };
  return {
    amountCents: getChargeCents(feeTable, fee, size),
    dueDate,
    claimYear: year,
    basis: formatCharge(feeTable, fee, size),
    isConfirmed: fee.isConfirmed,
  };
}
